import { PRODUCTS_COLUMN } from './feed/notice';
import type { FeedCounts } from './feed/staging';

/** The feed only grows, so a read below this share of the last has lost something on the way. */
const SMALLEST_SHARE = 0.75;

export interface ReadCounts extends FeedCounts {
  /** Barcodes that newer, understood versions leave out while naming others. They are not lost. */
  withdrawnBarcodes: number;
}

export interface ReadFault {
  problem: string;
  /** An operator can accept such a read. */
  isShorter: boolean;
}

/** Why a read that reached its end cannot be trusted, or null. `last` is the last check of the same feed. */
export function judgeRead(
  { notices, barcodes, withdrawnBarcodes, withoutProductsColumn, unknownShape }: ReadCounts,
  last: { noticeCount: number; barcodeCount: number } | null = null,
): ReadFault | null {
  const isFarBelow = (count: number, expected: number): boolean => count < expected * SMALLEST_SHARE;
  const unreadable = (problem: string): ReadFault => ({ problem, isShorter: false });
  const shorter = (problem: string): ReadFault => ({ problem, isShorter: true });

  if (isFarBelow(notices - withoutProductsColumn, notices))
    return unreadable(
      `The feed has no ${PRODUCTS_COLUMN} column in ${withoutProductsColumn} of ${notices} notices.`,
    );
  if (isFarBelow(notices - unknownShape, notices))
    return unreadable(
      `The feed's ${PRODUCTS_COLUMN} has an unknown shape in ${unknownShape} of ${notices} notices.`,
    );
  if (last && isFarBelow(notices, last.noticeCount))
    return shorter(`The feed is far shorter than the last: ${notices} of ${last.noticeCount} notices.`);
  if (last && isFarBelow(barcodes + withdrawnBarcodes, last.barcodeCount))
    return shorter(`The feed names far fewer barcodes than the last: ${barcodes} of ${last.barcodeCount}.`);
  return null;
}
