import { lastLotDay, lotsOf, type RecallPhase, recallPhase, weighedItemKey } from '@scanner/domain';

import { type KnownRecall, RECALL_MARKS, type RecallMark, type RecallMatch } from '../types/recall';

export const isRedMark = (mark: RecallMark | null): boolean => mark === 'active' || mark === 'weighed';

export function gravestMark(marks: (RecallMark | null)[]): RecallMark | null {
  return RECALL_MARKS.find((mark) => marks.includes(mark)) ?? null;
}

export function markOf({ match, phase }: { match: RecallMatch; phase: RecallPhase }): RecallMark | null {
  if (phase === 'past') return null;
  if (match === 'name') return 'possible';
  if (phase === 'ended') return 'ended';
  return match === 'barcode' ? 'active' : 'weighed';
}

/** Shops reuse the numbers of weighed packs, so a notice that names one may mean another shop's product. */
export const matchByCode = (barcode: string): RecallMatch =>
  weighedItemKey(barcode) ? 'weighedPack' : 'barcode';

/** `serverDay` is the last day heard from the server. A copy that was already inactive may be newer than that. */
export function phaseOf(recall: KnownRecall, serverDay: string, barcode?: string): RecallPhase {
  const lotsEnd = lastLotDay(lotsOf(recall, barcode));
  const phase = recallPhase(recall.endDate, lotsEnd, serverDay);
  if (phase !== 'active' || recall.active !== false) return phase;
  return (lotsEnd ?? '') > (recall.endDate ?? '') ? 'ended' : 'past';
}
