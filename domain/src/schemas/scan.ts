import { z } from 'zod';

import { LIMITS } from '../rules/limits';
import { barcodeInput, barcodeKey, id, instant, instantInput } from './common';

const country = z.string().regex(/^[A-Z]{2}$/, 'must be two capital letters');

export const scanEvent = z.object({ id, barcode: barcodeKey, scannedAt: instant, country });
export type ScanEvent = z.infer<typeof scanEvent>;

export const scanInput = z.object({ id, barcode: barcodeInput, scannedAt: instantInput, country });

export const scanCountReply = z.object({ scanCount: z.int() });

/** History sent again under a new identity. It is not counted a second time. */
export const scanRestore = z.object({
  items: z.array(scanInput).max(LIMITS.scansPerPage),
  scanCount: z.int().min(0).max(10_000_000),
});

export const scanPage = z.object({
  items: z.array(scanEvent),
  next: z.string().nullable().describe('The cursor of the next, older page'),
});
