import { LIMITS, type ListName } from '@scanner/domain';
import { useQueries } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { haptics } from '../services/device/beeps';
import type { ListEntry } from '../types/list';
import { entryId } from '../utils/listEntries';
import type { PackCode } from '../utils/packCode';
import { inBackground } from '../utils/tasks';
import { useShopper } from './appServices';
import { useAvoidVerdictOf } from './avoid';
import { useToast } from './toast';

type Concern = 'recall' | 'avoid';

export interface TickScan extends PackCode {
  /** The entry that this scan ticked: the product's own, or a typed line. */
  ticked?: { key: string; wasAdded: boolean };
  answered: Concern[];
}

interface ScanToTick {
  last: TickScan | undefined;
  /** The oldest scan that is recalled or avoided, until the shopper has said what to do. */
  warning: TickScan | undefined;
  scan: (pack: PackCode) => void;
  /** The lot of the pack just scanned, from its second code. */
  addLot: (pack: PackCode) => void;
  /** With no answer, the list goes back to what it was before the scan. */
  answerWarning: (isTaken?: boolean) => void;
  addAndTick: () => void;
  tickLine: (key: string) => void;
  undo: () => void;
}

export function useScanToTick(list: ListName): ScanToTick {
  const { t } = useTranslation();
  const { lists, activeRecalls, sheets, queryClient } = useShopper();
  const toast = useToast();
  // Every scan of this visit stays watched: its sheet, and with it a recall, can arrive several scans later.
  const [scans, setScans] = useState<TickScan[]>([]);
  const savedSheets = useQueries({ queries: scans.map(({ barcode }) => sheets.localQuery(barcode)) });
  const { isRecalled } = useStore(activeRecalls.index);
  const verdictOf = useAvoidVerdictOf();

  function unansweredConcerns(scan: TickScan): Concern[] {
    const product = savedSheets[scans.indexOf(scan)]?.data?.product;
    const found = { recall: isRecalled(scan.barcode), avoid: product && verdictOf(product)?.matches.length };
    return (['recall', 'avoid'] as const).filter(
      (concern) => found[concern] && !scan.answered.includes(concern),
    );
  }

  const last = scans.at(-1);
  const warning = scans.find((scan) => unansweredConcerns(scan).length > 0);
  const recalledBarcode = warning && unansweredConcerns(warning).includes('recall') ? warning.barcode : null;
  useEffect(() => {
    if (recalledBarcode) haptics.warn();
  }, [recalledBarcode]);

  const entryOf = (key: string): ListEntry | undefined => lists.current().get(entryId({ list, key }));
  const amend = (barcode: string, fields: Partial<TickScan>): void =>
    setScans((all) => all.map((scan) => (scan.barcode === barcode ? { ...scan, ...fields } : scan)));

  async function tick(barcode: string, key = barcode, wasAdded = false): Promise<void> {
    if (entryOf(key)?.ticked !== false) return;
    await lists.tick([{ list, key }]);
    amend(barcode, { ticked: { key, wasAdded } });
  }

  async function scan(pack: PackCode): Promise<void> {
    const { barcode } = pack;
    setScans((all) => [...all.filter((other) => other.barcode !== barcode), { ...pack, answered: [] }]);
    void queryClient.prefetchQuery(sheets.refreshQuery(barcode));
    await Promise.all([activeRecalls.load(), lists.load()]);
    if (!activeRecalls.index.getState().isRecalled(barcode)) await tick(barcode);
  }

  async function addAndTick(barcode: string): Promise<void> {
    const { overflow } = await lists.add(list, [{ barcode }]);
    if (overflow > 0) toast({ text: t('lists.full', { max: LIMITS.listItems }), isWarning: true });
    await tick(barcode, barcode, true);
  }

  async function undo({ barcode, ticked }: TickScan): Promise<void> {
    if (!ticked) return;
    const place = { list, key: ticked.key };
    await (ticked.wasAdded ? lists.remove([place]) : lists.update(place, () => ({ ticked: false })));
    amend(barcode, { ticked: undefined });
  }

  async function take(scan: TickScan): Promise<void> {
    const [concerns, entry] = [unansweredConcerns(scan), entryOf(scan.barcode)];
    amend(scan.barcode, { answered: [...scan.answered, ...concerns] });
    await tick(scan.barcode);
    if (entry && concerns.includes('recall')) await lists.habits.markWarned(entry);
  }

  async function drop(scan: TickScan, isLeft: boolean): Promise<void> {
    setScans((all) => all.filter((other) => other.barcode !== scan.barcode));
    await undo(scan);
    if (isLeft && entryOf(scan.barcode)?.ticked)
      await lists.update({ list, key: scan.barcode }, () => ({ ticked: false }));
  }

  return {
    last,
    warning,
    scan: (pack) => inBackground(scan(pack)),
    addLot: (pack) => amend(pack.barcode, pack),
    addAndTick: () => last && inBackground(addAndTick(last.barcode)),
    tickLine: (key) => last && inBackground(tick(last.barcode, key)),
    undo: () => last && inBackground(undo(last)),
    answerWarning: (isTaken) =>
      warning && inBackground(isTaken ? take(warning) : drop(warning, isTaken === false)),
  };
}
