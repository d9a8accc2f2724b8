import { api, type MakerAccount, type MakerProduct } from '@scanner/domain';
import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { MakerServices } from '../services/maker/makerServices';
import type { MakerSession } from '../services/maker/session';
import type { KeyState, SavedThread } from '../types/chat';
import type { LoadState } from '../types/loading';
import { inBackground } from '../utils/tasks';
import { useAppServices } from './appServices';
import { loadStateOf } from './loadState';
import { type Pages, usePages } from './pages';

export const MakerServicesContext = createContext<MakerServices | null>(null);

export function useMakerServices(): MakerServices {
  const services = use(MakerServicesContext);
  if (!services) throw new Error('This screen needs a signed-in maker.');
  return services;
}

/** `services` is undefined while the saved session is read, and null when nobody is signed in. */
export function useMakerSession(): Pick<MakerSession, 'signIn' | 'signOut'> & {
  services: MakerServices | null | undefined;
  waiting: LoadState;
} {
  const { maker } = useAppServices();
  const loading = useQuery({ queryKey: ['makerSession'], queryFn: () => maker.load().then(() => null) });
  return { ...maker, services: useStore(maker.services), waiting: loadStateOf(loading) };
}

export const useMakerAccount = (): MakerAccount => useStore(useMakerServices().account.value);

export function useSetMessageMails(): UseMutationResult<void, Error, boolean> {
  const { call, account } = useMakerServices();
  return useMutation({
    async mutationFn(messageMails) {
      await call(api.patchMaker, { body: { messageMails } });
      await account.update((current) => ({ ...current, messageMails }));
    },
  });
}

export const useKeyState = (): KeyState => useStore(useMakerServices().keyring.state);

/** No frame announces the operator's key reset, so the console refreshes whenever `view` changes. */
export function useMakerRefresh(view: string): void {
  const { keyring, threadStore } = useMakerServices();
  useEffect(
    () => inBackground(Promise.all([keyring.inspect(), threadStore.refresh()])),
    [keyring, threadStore, view],
  );
}

export const useHoldsKeyOf = (thread: SavedThread | undefined): boolean =>
  useStore(
    useMakerServices().keyring.privateKeys,
    (keys) => thread !== undefined && thread.keyVersion in keys,
  );

interface OwnProducts extends Pages<MakerProduct> {
  /** Null removes the link. */
  setPage: (barcode: string, pageUrl: string | null) => Promise<void>;
}

const TYPING_PAUSE_MS = 200;

export function useOwnProducts(typed: string): OwnProducts {
  const { call, queryClient } = useMakerServices();
  const [search, setSearch] = useState(typed);
  useEffect(() => {
    const pause = setTimeout(() => setSearch(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed]);

  return {
    ...usePages(
      ['products', search],
      (cursor) => call(api.getMakerProducts, { query: { search, cursor } }),
      queryClient,
    ),
    async setPage(barcode, pageUrl) {
      await call(api.putProductPage, { params: { barcode }, body: { pageUrl } });
      await queryClient.invalidateQueries({ queryKey: ['products'] });
    },
  };
}
