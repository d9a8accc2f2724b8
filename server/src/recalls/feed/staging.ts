import { hash } from 'node:crypto';

import { type FeedEntry, PRODUCTS_COLUMN, readNotice } from './notice';
import { feedRecords, isOfOlderDataset } from './records';
import { FeedError, OFFICIAL_DATASET } from './source';

const ROWS_PER_COPY = 100;
export const STAGED_COLUMNS = 'id, version, products, search_words, notice, digest';

const NO_NOTICE = 'The feed holds no notice: no record has a numero_fiche.';
const OLDER_DATASET = `This is the older RappelConso dataset, which has reference_fiche. Export ${OFFICIAL_DATASET} as JSON instead.`;

export interface FeedCounts {
  /** Distinct notices in the feed. */
  notices: number;
  /** A barcode counts once in each notice that names it. */
  barcodes: number;
  withoutBarcode: number;
  withoutProductsColumn: number;
  /** Notices whose products are written in a way that this release cannot read. */
  unknownShape: number;
  badCodes: number;
  badDates: number;
  /** Records with no `numero_fiche`. */
  unreadable: number;
}

function rowOf({ notice, version, products, searchWords }: FeedEntry): string {
  const row = [notice.id, version, products, searchWords.join(' '), JSON.stringify(notice)].join('\t');
  return `${row}\t${hash('sha1', row, 'base64url')}\n`;
}

/** Hands over a feed's notices as rows of `STAGED_COLUMNS`, in COPY's text format. */
export async function stageFeed(
  bytes: AsyncIterable<Uint8Array>,
  onRows: (rows: Uint8Array) => void,
): Promise<FeedCounts> {
  const barcodeCounts = new Map<string, number>();
  const rows: string[] = [];
  const handOver = (): void => onRows(Buffer.from(rows.splice(0).join('').replaceAll('\\', '\\\\')));
  const flaws = { withoutProductsColumn: 0, unknownShape: 0, badCodes: 0, badDates: 0, unreadable: 0 };
  let isOlderDataset = false;

  for await (const record of feedRecords(bytes)) {
    const entry = readNotice(record);
    if (entry === null) {
      flaws.unreadable++;
      isOlderDataset ||= isOfOlderDataset(record);
      continue;
    }
    if (!(PRODUCTS_COLUMN in (record as object))) flaws.withoutProductsColumn++;
    if (entry.products === 'unknownShape') flaws.unknownShape++;
    flaws.badCodes += entry.badCodes;
    flaws.badDates += entry.badDates;
    barcodeCounts.set(entry.notice.id, entry.notice.barcodes.length);
    if (rows.push(rowOf(entry)) === ROWS_PER_COPY) handOver();
  }
  if (barcodeCounts.size === 0) throw new FeedError(isOlderDataset ? OLDER_DATASET : NO_NOTICE);
  if (rows.length > 0) handOver();

  const counts = [...barcodeCounts.values()];
  return {
    notices: counts.length,
    barcodes: counts.reduce((sum, count) => sum + count, 0),
    withoutBarcode: counts.filter((count) => count === 0).length,
    ...flaws,
  };
}
