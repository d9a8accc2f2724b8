import { api, type Recall } from '@scanner/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { request } from '../services/api/request';
import type { LoadState } from '../types/loading';
import { inBackground } from '../utils/tasks';
import { useShopper } from './appServices';
import { loadStateOf } from './loadState';
import { useFromRows } from './rows';
import { useSavedSheet } from './sheet';

/** A notice: the copy that came with an alert or a sheet at once, then the server's. Showing it reads its alerts. */
export function useRecall(id: string, barcode?: string): { recall: Recall | undefined; waiting: LoadState } {
  const { alerts } = useShopper();
  const alert = useFromRows(alerts, (rows) =>
    [...(rows?.values() ?? [])].find((one) => one.recallId === id && one.barcode === barcode),
  );
  const sheet = useSavedSheet(barcode);
  const query = useQuery({
    queryKey: ['recall', id],
    queryFn: () => request(api.getRecall, { params: { id } }),
  });

  const isFresh = query.isFetchedAfterMount && query.isSuccess;
  const saved = alert?.recall ?? sheet?.recalls.find((one) => one.id === id);
  const recall = isFresh ? query.data : (saved ?? query.data);

  const isShown = recall !== undefined;
  useEffect(() => {
    if (isShown) inBackground(alerts.markRead(id, barcode));
  }, [alerts, id, barcode, isShown, alert?.edition]);

  return { recall, waiting: loadStateOf(query) };
}
