import type { Recall, RecallBrief, RecallFeedState, RecallPhase } from '@scanner/domain';

/** A notice from the server, or the part of it that the phone's list holds. */
export type KnownRecall = RecallBrief & Partial<Recall>;

/** What a row says, gravest first. The first two are red, and the others amber. */
export const RECALL_MARKS = ['active', 'weighed', 'possible', 'ended'] as const;
export type RecallMark = (typeof RECALL_MARKS)[number];

/** How a notice reaches a product. */
export type RecallMatch = 'barcode' | 'weighedPack' | 'name';

export interface RecallWarning {
  recall: KnownRecall;
  match: RecallMatch;
  phase: RecallPhase;
}

export interface SheetRecalls {
  /** Gravest first. */
  warnings: RecallWarning[];
  past: KnownRecall[];
  /** The phone knows that this barcode is recalled, and not yet why. */
  isAwaitingDetails: boolean;
  mark: RecallMark | null;
  /** Changes when a warning arrives. Empty with none. */
  warningKey: string;
  feed: RecallFeedState;
}
