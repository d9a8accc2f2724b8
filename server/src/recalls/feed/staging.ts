import { readNotice } from './notice';
import { feedRecords } from './records';
import { FeedError } from './source';

const ROWS_PER_COPY = 100;

export interface FeedCounts {
  /** Distinct notices in the feed. */
  notices: number;
  withoutBarcode: number;
  badCodes: number;
  badDates: number;
  /** Records with no `numero_fiche`. */
  unreadable: number;
}

/** Hands over a feed's notices as rows of id, version and notice, in COPY's text format. */
export async function stageFeed(
  bytes: AsyncIterable<Uint8Array>,
  onRows: (rows: Uint8Array) => void,
): Promise<FeedCounts> {
  const hasBarcode = new Map<string, boolean>();
  const rows: string[] = [];
  const handOver = (): void => onRows(Buffer.from(rows.splice(0).join('').replaceAll('\\', '\\\\')));
  const skipped = { badCodes: 0, badDates: 0, unreadable: 0 };

  for await (const record of feedRecords(bytes)) {
    const entry = readNotice(record);
    if (entry === null) {
      skipped.unreadable++;
      continue;
    }
    const { notice, version } = entry;
    skipped.badCodes += entry.badCodes;
    skipped.badDates += entry.badDates;
    hasBarcode.set(notice.id, notice.barcodes.length > 0);
    if (rows.push(`${notice.id}\t${version}\t${JSON.stringify(notice)}\n`) === ROWS_PER_COPY) handOver();
  }
  if (hasBarcode.size === 0) throw new FeedError('The feed holds no notice: no record has a numero_fiche.');
  if (rows.length > 0) handOver();

  const withoutBarcode = [...hasBarcode.values()].filter((has) => !has).length;
  return { notices: hasBarcode.size, withoutBarcode, ...skipped };
}
