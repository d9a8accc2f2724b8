import { api } from '@scanner/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { request } from '../services/api/request';
import type { LoadState } from '../types/loading';
import type { OfflineSize, OfflineStatus } from '../types/offline';
import { inBackground } from '../utils/tasks';
import { useAppServices } from './appServices';
import { loadStateOf } from './loadState';

interface OfflineCatalogueControls extends OfflineStatus {
  download: () => void;
  remove: () => void;
}

export function useOfflineCatalogue(): OfflineCatalogueControls {
  const { status, load, download, remove } = useAppServices().offlineCatalogue;
  useEffect(() => inBackground(load()), [load]);
  return {
    ...useStore(status),
    download: () => inBackground(download()),
    remove: () => inBackground(remove()),
  };
}

export function sizeOfParts(parts: Partial<OfflineSize>[]): OfflineSize {
  const total = (name: keyof OfflineSize): number => parts.reduce((sum, part) => sum + (part[name] ?? 0), 0);
  return {
    products: total('products'),
    downloadBytes: total('downloadBytes'),
    storedBytes: total('storedBytes'),
  };
}

/** What a download would take, asked before any of it. */
export function useOfflineSize(): { size: OfflineSize | undefined; waiting: LoadState } {
  const query = useQuery({
    queryKey: ['offlineSize'],
    gcTime: 0,
    queryFn: async () => sizeOfParts((await request(api.getOfflineCatalogue, {})).parts),
    // A server that has just started is still building it.
    refetchInterval: ({ state }) => state.data?.products === 0 && 3000,
  });
  return { size: query.data, waiting: loadStateOf(query) };
}
