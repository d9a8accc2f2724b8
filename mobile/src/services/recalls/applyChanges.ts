import {
  isMatchedByName,
  lastLotDay,
  type RecallBrief,
  type RecallChanges,
  recallPhase,
} from '@scanner/domain';

import type { RecallEntry, RecallList } from './recallFiles';

function entryOf(notice: RecallBrief): RecallEntry {
  const { id, barcodes, endDate, lots, brand, productName } = notice;
  return {
    id,
    barcodes,
    ...(endDate && { ends: { procedure: endDate, lots: lastLotDay(lots) } }),
    ...(isMatchedByName(notice) && { names: { brand, productName } }),
  };
}

/** The list after these pages, and the notices to store or, where undefined, to remove. */
export function applyChanges(
  before: RecallList,
  pages: RecallChanges[],
): { list: RecallList; notices: Map<string, RecallBrief | undefined> } {
  const notices = new Map<string, RecallBrief | undefined>();
  const last = pages.at(-1);
  if (!last) return { list: before, notices };

  const entries = new Map(before.entries.map((entry) => [entry.id, entry]));
  const staleBarcodes = new Set(before.staleBarcodes);

  function replace(id: string, notice?: RecallBrief): void {
    const old = entries.get(id);
    if (!old && !notice) return;
    for (const barcode of [...(old?.barcodes ?? []), ...(notice?.barcodes ?? [])]) staleBarcodes.add(barcode);
    notices.set(id, notice);
    if (notice) entries.set(id, entryOf(notice));
    else entries.delete(id);
  }

  for (const { isReset, items, removed } of pages) {
    if (isReset) for (const [id, entry] of entries) entries.set(id, { ...entry, isOutdated: true });
    for (const notice of items) replace(notice.id, notice);
    for (const id of removed) replace(id);
  }

  const { cursor, today, hasMore } = last;
  for (const { id, ends, isOutdated } of entries.values()) {
    const isPast = ends !== undefined && recallPhase(ends.procedure, ends.lots, today) === 'past';
    if (isPast || (isOutdated && !hasMore)) replace(id);
  }
  // A list that was cut short must not claim the server's check time.
  const { recallsCheckedAt, recallsAreSamples } = hasMore ? before : last;
  return {
    notices,
    list: {
      cursor,
      today,
      recallsCheckedAt,
      recallsAreSamples,
      entries: [...entries.values()],
      staleBarcodes: [...staleBarcodes],
    },
  };
}
