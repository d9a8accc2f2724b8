import {
  closestFirst,
  type Searchable,
  searchDistance,
  searchTerms,
  TYPO_DISTANCE,
  wordsOfItem,
} from '@scanner/domain';

import type { SavedSummary } from '../types/sheet';

const MOST_SUGGESTED = 50;
/** The catalogue's results come below these, and must stay within reach. */
const MOST_FOUND = 15;
/** Shorter words are too often one letter from another: "pain" must not put "bain" above the catalogue's breads. */
const SHORTEST_MISTYPED = 5;

/** Folding thousands of names again at each keystroke would slow the typing. */
const wordsBySummary = new WeakMap<SavedSummary, string[]>();

function wordsOf(item: Searchable, summary: SavedSummary | undefined): string[] {
  if (!summary) return [];
  const words = wordsBySummary.get(summary) ?? wordsOfItem(item);
  wordsBySummary.set(summary, words);
  return words;
}

/** The barcodes of the phone's products that match, closest first, then in the order of `preferred`. */
export function findSavedProducts(
  query: string,
  preferred: string[],
  summaries: ReadonlyMap<string, SavedSummary>,
): string[] {
  if (query.trim() === '') return [...new Set(preferred)].slice(0, MOST_SUGGESTED);

  const distanceOf = searchDistance(query);
  const measured = [...new Set([...preferred, ...summaries.keys()])].map((barcode) => {
    const summary = summaries.get(barcode);
    const item = summary?.product ?? { barcode, name: summary?.standInName };
    return { barcode, distance: distanceOf(item, wordsOf(item, summary)) };
  });
  const matches = closestFirst(measured, ({ distance }) => distance);
  const asTyped = matches.filter(({ distance }) => distance < TYPO_DISTANCE);
  const mayBeMistyped =
    asTyped.length === 0 && searchTerms(query).some(({ typed }) => typed.length >= SHORTEST_MISTYPED);
  return (mayBeMistyped ? matches : asTyped).slice(0, MOST_FOUND).map(({ barcode }) => barcode);
}
