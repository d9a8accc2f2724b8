import {
  api,
  productSummary,
  SEARCH_LIMITS,
  type ListName,
  type ProductPreview,
  searchMatcher,
} from '@scanner/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { request } from '../services/api/request';
import { createSubjectIndex, entriesOf, type Subject } from '../utils/listEntries';
import { productNamed, readTypedItems, type TypedItems } from '../utils/typedItems';
import { usePreference, useShopper } from './appServices';
import { type ProductSearch, useProductSearch } from './productSearch';
import { useRows } from './rows';

const MOST_A_GROUP = 30;

export type SuggestionGroup = 'listed' | 'cleared' | 'onPhone' | 'catalogue';
export type Suggestion = Subject & { preview?: ProductPreview };

interface Suggestions extends Omit<ProductSearch, 'onPhone'> {
  groups: [SuggestionGroup, Suggestion[]][];
  readItems: (typed: string) => TypedItems;
  /** For a line added before the catalogue answered. If it names a product, that takes its place, and is returned. */
  resolveLine: (text: string) => Promise<string | undefined>;
}

/** What the Add panel offers for the text typed, each item once. With no text, `justAdded` comes first. */
export function useSuggestions(list: ListName, typed: string, justAdded: Subject[]): Suggestions {
  const { lists, sheets } = useShopper();
  const language = usePreference('language').selected;
  const { onPhone, ...search } = useProductSearch(typed);
  const cleared = useStore(lists.habits.value, (habits) => habits.cleared);
  const summaries = useRows(sheets.summaries);
  const matches = useMemo(() => searchMatcher(typed), [typed]);
  // Read once for each text, so that a suggestion stays in its place after it is added.
  const listedLines = useMemo(
    () => entriesOf(lists.current(), list).filter(({ text }) => text !== null && matches({ name: text })),
    [lists, list, matches],
  );

  const offered = createSubjectIndex<Suggestion>([]);
  function notYetOffered(suggestions: Suggestion[]): Suggestion[] {
    return suggestions.filter((suggestion) => {
      if (offered.find(suggestion)) return false;
      offered.add(suggestion);
      return true;
    });
  }
  const frequent = cleared
    .filter(({ barcode, text }) => matches(summaries?.get(barcode ?? '')?.product ?? { name: text ?? '' }))
    .sort((one, other) => other.times - one.times);

  return {
    ...search,
    groups: [
      ['listed', notYetOffered(typed.trim() === '' ? justAdded : listedLines.slice(0, MOST_A_GROUP))],
      ['cleared', notYetOffered(frequent.slice(0, MOST_A_GROUP))],
      ['onPhone', notYetOffered(onPhone.map((barcode) => ({ barcode, text: null })))],
      [
        'catalogue',
        notYetOffered(search.catalogue.map((preview) => ({ barcode: preview.barcode, text: null, preview }))),
      ],
    ],
    async resolveLine(text) {
      if (search.status !== 'loading' || text.length > SEARCH_LIMITS.length) return undefined;
      const { items } = await request(api.searchProducts, { query: { q: text } });
      const product = productNamed(text, { onPhone: [], catalogue: items, language });
      if (!product) return undefined;
      await sheets.mergeSummaries([productSummary.parse(product)]);
      await lists.replaceLine(list, text, product.barcode);
      return product.barcode;
    },
    readItems(text) {
      const barcodes = [...frequent.flatMap(({ barcode }) => barcode ?? []), ...onPhone];
      const products = barcodes.flatMap((barcode) => summaries?.get(barcode)?.product ?? []);
      return readTypedItems(text, { onPhone: products, catalogue: search.catalogue, language });
    },
  };
}
