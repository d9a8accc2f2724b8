import type { Criteria } from '@scanner/domain';

import { useShopper } from './appServices';
import { useFromRows } from './rows';

/** Null when the shopper has not rated it; undefined until the phone has been read. */
export function useOwnRating(barcode: string): Criteria | null | undefined {
  return useFromRows(useShopper().ratings, (rows) => (rows ? (rows.get(barcode) ?? null) : undefined));
}
