import { type Alternative, api, type Product } from '@scanner/domain';
import { useQuery } from '@tanstack/react-query';

import { request } from '../services/api/request';
import { useAvoidVerdictOf } from './avoid';

const MAX_SHOWN = 5;
/** Every phone asks for this many, so that the request says nothing of what its owner avoids. */
const CANDIDATES = 20;

/** Better graded products of the same category. They have a request of their own, so they never delay a sheet. */
export function useAlternatives(product: Product | null | undefined): Alternative[] {
  const verdictOf = useAvoidVerdictOf();
  const barcode = product?.barcode ?? '';
  const { data = [] } = useQuery({
    queryKey: ['alternatives', barcode],
    queryFn: async () =>
      (await request(api.getAlternatives, { params: { barcode }, query: { limit: CANDIDATES } })).items,
    enabled: (product?.nutriScore ?? 'A') !== 'A',
  });

  // One that cannot be checked is left out too: being listed here would read as a recommendation.
  const isClear = (alternative: Alternative): boolean => {
    const verdict = verdictOf(alternative);
    return !verdict || (verdict.matches.length === 0 && verdict.missing === null);
  };
  return data.filter(isClear).slice(0, MAX_SHOWN);
}
