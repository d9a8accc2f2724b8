import type { ScanEvent } from '@scanner/domain';

export type HistorySlot = { kind: 'day'; at: string; daysAgo: number } | { kind: 'scan'; scan: ScanEvent };

const DAY_MS = 24 * 60 * 60 * 1000;

/** The phone's own calendar day, as a count that changes of clock do not disturb. */
const dayNumber = (date: Date): number =>
  Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;

export const newestFirst = (scans: Iterable<ScanEvent>): ScanEvent[] =>
  [...scans].sort((one, other) => (one.scannedAt < other.scannedAt ? 1 : -1));

/** `scans` are newest first. */
export function groupByDay(scans: ScanEvent[], now: Date): HistorySlot[] {
  let previous: number | undefined;
  return scans.flatMap((scan): HistorySlot[] => {
    const daysAgo = dayNumber(now) - dayNumber(new Date(scan.scannedAt));
    if (daysAgo === previous) return [{ kind: 'scan', scan }];
    previous = daysAgo;
    return [
      { kind: 'day', at: scan.scannedAt, daysAgo },
      { kind: 'scan', scan },
    ];
  });
}
