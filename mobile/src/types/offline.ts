import { offlinePart } from '@scanner/domain';
import { z } from 'zod';

/** A complete copy of the offline catalogue. Its parts' files are all on the phone. */
export const offlineCopy = z.object({
  builtAt: z.string(),
  /** When the server last had nothing newer. */
  checkedAt: z.number(),
  parts: z.array(offlinePart),
});
export type OfflineCopy = z.infer<typeof offlineCopy>;

export type DownloadProblem = 'offline' | 'noRoom' | 'unavailable' | 'failed';

export interface OfflineStatus {
  /** The shopper has asked for it. Null until that is read. */
  isWanted: boolean | null;
  copy: OfflineCopy | null;
  /** From 0 to 1 during a download, else null. */
  progress: number | null;
  problem: DownloadProblem | null;
}

export interface OfflineSize {
  products: number;
  downloadBytes: number;
  storedBytes: number;
}
