import {
  findGrocery,
  type Language,
  type ProductSummary,
  searchMatcher,
  splitMeasure,
} from '@scanner/domain';

import type { ListEntry } from '../types/list';

/** The unticked typed line that a scanned product most likely answers: "lait" for a milk, not for a milk chocolate. */
export function matchingLine(
  entries: ListEntry[],
  product: ProductSummary,
  language: Language,
): ListEntry | undefined {
  const scanned = findGrocery(product.name, language);

  function answers(text: string): boolean {
    const wanted = findGrocery(text, language);
    if (wanted && wanted.term === scanned?.term) return true;
    const isElsewhere = wanted && product.aisle !== null && wanted.aisle !== product.aisle;
    return !isElsewhere && searchMatcher(splitMeasure(text).name)(product);
  }
  const closeness = ({ text }: ListEntry): number => (text && searchMatcher(text)(product) ? text.length : 0);

  return entries
    .filter(({ ticked, text }) => !ticked && text !== null && answers(text))
    .sort((one, other) => closeness(other) - closeness(one))[0];
}
