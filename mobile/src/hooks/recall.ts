import { type Alert, type AlertOutcome, api, type RecallPhase } from '@scanner/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { request } from '../services/api/request';
import { alertsAbout } from '../services/shopper/alerts';
import type { LoadState } from '../types/loading';
import type { KnownRecall } from '../types/recall';
import { phaseOf } from '../utils/recallMarks';
import { inBackground } from '../utils/tasks';
import { useShopper } from './appServices';
import { loadStateOf } from './loadState';
import { useListedNotices, useRecallIndex } from './recallState';
import { useFromRows } from './rows';
import { useSavedSheet } from './sheet';

interface RecallState {
  recall: KnownRecall | undefined;
  phase: RecallPhase;
  /** The shopper's alert about this notice and product. */
  alert: Alert | undefined;
  /** Null reopens the alert. */
  settle: (outcome: AlertOutcome | null) => void;
  waiting: LoadState;
}

/** A notice: the phone's copy at once, then the server's. Showing it marks its alerts as read. */
export function useRecall(id: string, barcode?: string): RecallState {
  const { alerts } = useShopper();
  const alert = useFromRows(alerts, (rows) =>
    rows && barcode ? alertsAbout(rows, id, barcode)[0] : undefined,
  );
  const sheet = useSavedSheet(barcode);
  const [listed] = useListedNotices([id]);
  const { today } = useRecallIndex();
  const query = useQuery({
    queryKey: ['recall', id],
    queryFn: () => request(api.getRecall, { params: { id } }),
  });

  const isFresh = query.isFetchedAfterMount && query.isSuccess;
  const onSheet = sheet && [...sheet.recalls, ...sheet.possibleRecalls].find((one) => one.id === id);
  const opened = query.data && { ...query.data, lots: listed?.lots ?? query.data.lots };
  const recall = isFresh ? query.data : (alert?.recall ?? onSheet ?? opened ?? listed);

  const isShown = recall !== undefined;
  useEffect(() => {
    if (isShown) inBackground(alerts.markRead(id, barcode));
  }, [alerts, id, barcode, isShown, alert?.edition]);

  return {
    recall,
    phase: recall ? phaseOf(recall, today, barcode) : 'active',
    alert,
    settle: (outcome) => alert && inBackground(alerts.settle(alert, outcome)),
    waiting: loadStateOf(query),
  };
}
