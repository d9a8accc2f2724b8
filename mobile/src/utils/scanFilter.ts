import { invitationTokenOf } from '@scanner/domain';

import { isRetailType, type PackCode, readScannedCode } from './packCode';

/** Longer than the gap between two reads of a code that is held still. */
const LEFT_VIEW_MS = 2000;
/** A code that stayed in view is read this soon after the camera restarts. Later, the shopper brought it back. */
const STILL_IN_VIEW_MS = 1000;
/** How long a code outside the viewfinder must be the only one in view. */
const ALONE_MS = 800;
/** A pack's EAN and its GS1 code are read one after the other, within this time. */
const SAME_PACK_MS = 1000;
/** Part of a long code can pass for one of these, so they must be read twice. */
const SHORT_TYPES = ['ean8', 'upc_e'];

interface Read {
  text: string;
  type: string;
  /** From the viewfinder's middle: up to 1 is inside it. */
  distance: number;
}

export type FilterResult =
  /** `completed` adds a lot or a date to the scan that was just accepted. */
  | { kind: 'accepted' | 'completed'; code: PackCode }
  | { kind: 'invitation'; token: string }
  | { kind: 'unreadable' }
  | { kind: 'ignored' };

export interface ScanFilter {
  read: (read: Read, now: number) => FilterResult;
  /** Time with the camera off is not counted, or every code would seem to have left the view. */
  pause: (now: number) => void;
  resume: (now: number, warmUpMs?: number) => void;
}

/** One code, for as long as it stays in view. */
interface Sighting {
  product: string;
  since: number;
  goneAt: number;
  isScanned: boolean;
}

const IGNORED: FilterResult = { kind: 'ignored' };

/** Turns the camera's stream of reads into one scan for each time that a pack is shown. */
export function createScanFilter(): ScanFilter {
  const inView = new Map<string, Sighting>();
  let lastScan: { product: string; clock: number; detailsDistance: number } | null = null;
  let pausedAt: number | null = null;
  let timeOff = 0;

  function resume(clock: number, warmUpMs = 0): void {
    if (pausedAt === null) return;
    timeOff += clock - pausedAt;
    pausedAt = null;
    // The shopper is back, so another lot of that product is another pack, however soon it comes.
    lastScan = null;
    for (const seen of inView.values())
      seen.goneAt = Math.min(seen.goneAt, clock - timeOff + warmUpMs + STILL_IN_VIEW_MS);
  }

  function see(key: string, product: string, now: number): Sighting {
    const seen = inView.get(key) ?? { product, since: now, goneAt: now, isScanned: false };
    seen.goneAt = now + LEFT_VIEW_MS;
    inView.set(key, seen);
    return seen;
  }

  const isAlone = ({ product, since }: Sighting, now: number): boolean =>
    now - since >= ALONE_MS && [...inView.values()].every((other) => other.product === product);

  return {
    read({ text, type, distance }, clock) {
      const code = readScannedCode(text, type);
      const token = invitationTokenOf(text);
      if (!code && !token && !isRetailType(type)) return IGNORED;
      const now = (pausedAt ?? clock) - timeOff;
      inView.forEach(({ goneAt }, key) => now > goneAt && inView.delete(key));

      const product = code?.barcode ?? text;
      const key = code ? Object.values(code).join(' ') : text;
      const isFirstRead = !inView.has(key);
      const [seen, seenProduct] = [see(key, product, now), see(product, product, now)];
      const detailsDistance = key === product ? Infinity : distance;

      if (code && lastScan?.product === product && clock - lastScan.clock <= SAME_PACK_MS) {
        seen.isScanned = true;
        // The packs beside it are the same product, and may be of another lot.
        if (detailsDistance >= lastScan.detailsDistance) return IGNORED;
        lastScan.detailsDistance = detailsDistance;
        return { kind: 'completed', code };
      }

      if (pausedAt !== null || seen.isScanned || (isFirstRead && SHORT_TYPES.includes(type))) return IGNORED;
      if (distance > 1 && (seenProduct.isScanned || !isAlone(seen, now))) return IGNORED;
      seen.isScanned = seenProduct.isScanned = true;
      lastScan = { product, clock, detailsDistance };
      if (token) return { kind: 'invitation', token };
      return code ? { kind: 'accepted', code } : { kind: 'unreadable' };
    },
    pause(clock) {
      pausedAt ??= clock;
    },
    resume,
  };
}
