import {
  closestFirst,
  type Searchable,
  searchDistance,
  searchMatcher,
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

const searchableOf = (barcode: string, summary: SavedSummary | undefined): Searchable =>
  summary?.product ?? { barcode, name: summary?.standInName };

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
    const item = searchableOf(barcode, summary);
    return { barcode, distance: distanceOf(item, wordsOf(item, summary)) };
  });
  const matches = closestFirst(measured, ({ distance }) => distance);
  const asTyped = matches.filter(({ distance }) => distance < TYPO_DISTANCE);
  const mayBeMistyped =
    asTyped.length === 0 && searchTerms(query).some(({ typed }) => typed.length >= SHORTEST_MISTYPED);
  return (mayBeMistyped ? matches : asTyped).slice(0, MOST_FOUND).map(({ barcode }) => barcode);
}

/** The rows, such as scans, whose product matches. Each product is tried once, however many rows name it. */
export function filterByProduct<Row extends { barcode: string }>(
  rows: Row[],
  query: string,
  summaries: ReadonlyMap<string, SavedSummary> | null,
): Row[] {
  if (query.trim() === '') return rows;
  const matches = searchMatcher(query);
  const barcodes = [...new Set(rows.map(({ barcode }) => barcode))];
  const found = new Set(
    barcodes.filter((barcode) => matches(searchableOf(barcode, summaries?.get(barcode)))),
  );
  return rows.filter(({ barcode }) => found.has(barcode));
}
