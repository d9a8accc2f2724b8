import { printedBarcode } from '@scanner/domain';
import { useMemo } from 'react';

import { newestFirst } from '../utils/groupByDay';
import { makerOf, searchFor } from '../utils/productText';
import { useShopper } from './appServices';
import { entriesOf } from './lists';
import { useFromRows, useRows } from './rows';

const MOST_SHOWN = 50;

/** The barcodes of scans from the newest, then of favourites, that match what was typed. */
export function useSuggestions(typed: string): string[] {
  const { lists, history, sheets } = useShopper();
  const scans = useRows(history);
  const summaries = useRows(sheets.summaries);
  const favourites = useFromRows(lists, (rows) =>
    entriesOf(rows, 'favourite').flatMap((entry) => entry.barcode ?? []),
  );

  const scanned = useMemo(() => newestFirst(scans?.values() ?? []).map((scan) => scan.barcode), [scans]);
  return useMemo(() => {
    const matches = searchFor(typed);
    const found: string[] = [];
    for (const barcode of new Set([...scanned, ...favourites])) {
      const { product, standInName = '' } = summaries?.get(barcode) ?? {};
      const text = `${product?.name ?? standInName} ${makerOf(product)} ${product?.brand ?? ''} ${printedBarcode(barcode)}`;
      if (matches(text) && found.push(barcode) === MOST_SHOWN) break;
    }
    return found;
  }, [typed, favourites, scanned, summaries]);
}
