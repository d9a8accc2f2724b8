import { z } from 'zod';

export const OFFLINE_PRODUCTS = 100_000;

/** A prime, so that a maker's numbering spreads evenly. Phones store parts by it: it cannot change. */
export const OFFLINE_PARTS = 251;

const BARCODE_LENGTH = 14;

export const offlinePart = z.object({
  part: z.int(),
  version: z.int().describe('Rises when the part changes'),
  digest: z.hash('sha256').describe("Of the part's whole text"),
  products: z.int(),
  storedBytes: z.int(),
});
export type OfflinePart = z.infer<typeof offlinePart>;

export const partOf = (barcode: string): number => Number(barcode.slice(0, -1)) % OFFLINE_PARTS;

/** A part's text has one line a product, in the order of the barcodes that start them. */
export function linesByBarcode(text: string): Map<string, string> {
  const lines = text.split('\n').filter(Boolean);
  return new Map(lines.map((line) => [line.slice(0, BARCODE_LENGTH), line]));
}

export const joinLines = (lines: Iterable<string>): string => [...lines].sort().join('\n');

export function findLine(text: string, barcode: string): string | null {
  const start = text.indexOf(`\n${barcode}`) + 1;
  if (!text.startsWith(barcode, start)) return null;
  const end = text.indexOf('\n', start);
  return text.slice(start, end < 0 ? undefined : end);
}

/** A changed line replaces its product's; one that is only a barcode removes it. */
export function applyChanges(text: string, changes: string): string {
  const lines = linesByBarcode(`${text}\n${changes}`).values();
  return joinLines([...lines].filter((line) => line.length > BARCODE_LENGTH));
}
