import { printedBarcode, toBarcodeKey } from '@scanner/domain';

/** Longer than the gap between two reads of a code that is held still. */
const LEFT_VIEW_MS = 2000;
const SHORT_CODE_LENGTH = 8;

export type FilterResult =
  { kind: 'accepted'; barcode: string } | { kind: 'unreadable' } | { kind: 'ignored' };

export interface ScanFilter {
  read: (raw: string, now: number) => FilterResult;
  /** While the camera is off, nobody can tell that a code has left the view, so time stands still. */
  pause: (now: number) => void;
  resume: (now: number) => void;
}

/** Turns the camera's stream of reads into one scan for each time that a code is shown. */
export function createScanFilter(): ScanFilter {
  const lastSeen = new Map<string, number>();
  let previous: { code: string; at: number } | null = null;
  let pausedAt: number | null = null;
  let timeOff = 0;

  function resume(now: number): void {
    timeOff += now - (pausedAt ?? now);
    pausedAt = null;
  }

  return {
    read(raw, clock) {
      resume(clock);
      const now = clock - timeOff;
      lastSeen.forEach((at, code) => now - at > LEFT_VIEW_MS && lastSeen.delete(code));

      const barcode = toBarcodeKey(raw);
      const code = barcode ?? raw;
      const agrees = previous?.code === code && now - previous.at <= LEFT_VIEW_MS;
      previous = { code, at: now };

      const isHeld = lastSeen.has(code);
      // Part of a long code can pass for an EAN-8, so a short one must be read twice.
      const isShort = barcode !== null && printedBarcode(barcode).length === SHORT_CODE_LENGTH;
      if (isShort && !agrees && !isHeld) return { kind: 'ignored' };

      lastSeen.set(code, now);
      if (isHeld) return { kind: 'ignored' };
      return barcode === null ? { kind: 'unreadable' } : { kind: 'accepted', barcode };
    },
    pause(now) {
      pausedAt ??= now;
    },
    resume,
  };
}
