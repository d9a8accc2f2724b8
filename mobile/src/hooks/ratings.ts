import type { Criteria } from '@scanner/domain';

import type { Ratings } from '../services/shopper/ratings';
import { useShopper } from './appServices';
import { useFromRows } from './rows';

export const useRatingActions = (): Pick<Ratings, 'save' | 'withdraw'> => useShopper().ratings;

/** Null when the shopper has not rated it; undefined until the phone has been read. */
export function useOwnRating(barcode: string): Criteria | null | undefined {
  return useFromRows(useShopper().ratings, (rows) => (rows ? (rows.get(barcode) ?? null) : undefined));
}
