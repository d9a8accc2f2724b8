import type { Product } from '@scanner/domain';
import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { AvoidVerdict } from '../types/avoid';
import type { Contents } from '../types/contents';
import { newestFirst } from '../utils/groupByDay';
import { useShopper } from './appServices';
import { useAvoidVerdictOf } from './avoid';
import { useContentsOf } from './contents';
import { useRows } from './rows';

const MAX_RECENT = 15;

export interface ComparedProduct {
  product: Product;
  contents: Contents;
  verdict: AvoidVerdict | null;
}

/** From the phone's copies. Null stands for a product that is unknown, or whose sheet has not come. */
export function useComparedProducts(barcodes: string[]): (ComparedProduct | null)[] {
  const { sheets } = useShopper();
  const contentsOf = useContentsOf();
  const verdictOf = useAvoidVerdictOf();
  return useQueries({ queries: barcodes.map((barcode) => sheets.localQuery(barcode)) }).map(({ data }) => {
    const product = data?.product;
    return product ? { product, contents: contentsOf(product), verdict: verdictOf(product) } : null;
  });
}

/** The known products scanned last, each once. */
export function useRecentBarcodes(): string[] {
  const { history, sheets } = useShopper();
  const scans = useRows(history);
  const summaries = useRows(sheets.summaries);
  return useMemo(() => {
    const barcodes = new Set(newestFirst(scans?.values() ?? []).map((scan) => scan.barcode));
    return [...barcodes].filter((barcode) => summaries?.get(barcode)?.product).slice(0, MAX_RECENT);
  }, [scans, summaries]);
}
