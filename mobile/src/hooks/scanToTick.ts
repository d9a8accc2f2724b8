import { LIMITS, type ListName } from '@scanner/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { haptics } from '../services/device/beeps';
import { entryId } from '../services/shopper/lists';
import { inBackground } from '../utils/tasks';
import { useShopper } from './appServices';
import { useToast } from './toast';

interface ScanToTick {
  /** The last one scanned. */
  barcode: string | null;
  /** It is recalled, and the shopper has not said what to do. */
  isWarning: boolean;
  scan: (barcode: string) => void;
  /** With no answer, the tick stays as it was before the scan. */
  answerWarning: (isTaken?: boolean) => void;
  addAndTick: () => void;
}

export function useScanToTick(list: ListName): ScanToTick {
  const { t } = useTranslation();
  const { lists, activeRecalls } = useShopper();
  const toast = useToast();
  const [last, setLast] = useState<{ barcode: string; wasTicked: boolean; isAnswered: boolean } | null>(null);
  // The index also learns from the sheet that the scan fetches, so a recall newer than the phone's list still warns.
  const isWarning = useStore(
    activeRecalls.index,
    (index) => last?.isAnswered === false && index.isRecalled(last.barcode),
  );
  useEffect(() => {
    if (isWarning) haptics.warn();
  }, [isWarning]);

  const setTicked = (key: string, ticked: boolean): Promise<void> =>
    lists.update({ list, key }, () => ({ ticked }));

  async function scan(barcode: string): Promise<void> {
    const wasTicked = lists.current().get(entryId({ list, key: barcode }))?.ticked ?? false;
    setLast({ barcode, wasTicked, isAnswered: false });
    await activeRecalls.load();
    if (!activeRecalls.index.getState().isRecalled(barcode)) await setTicked(barcode, true);
  }

  async function addAndTick(barcode: string): Promise<void> {
    const { overflow } = await lists.add(list, [{ barcode }]);
    if (overflow > 0) toast({ text: t('lists.full', { max: LIMITS.listItems }), isWarning: true });
    await setTicked(barcode, true);
  }

  return {
    barcode: last?.barcode ?? null,
    isWarning,
    scan: (barcode) => inBackground(scan(barcode)),
    addAndTick: () => last && inBackground(addAndTick(last.barcode)),
    answerWarning(isTaken) {
      if (!last) return;
      setLast(isTaken ? { ...last, isAnswered: true } : null);
      inBackground(setTicked(last.barcode, isTaken ?? last.wasTicked));
    },
  };
}
