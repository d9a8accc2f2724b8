import type { Spellings } from '@scanner/domain';
import { sql } from 'drizzle-orm';

import type { Db } from '../database/database';

/** The spellings of a term that the catalogue has. */
export interface KnownSpellings extends Spellings {
  /** About how many products have one of them. */
  products: number;
}

/** Up to this length, a prefix has too many words to add up in a search, so the vocabulary keeps its total. */
const SHORT_PREFIX = 3;

const asPrefix = (prefix: string): string => `${prefix}*`;
const isShort = (prefix: string): boolean => [...prefix].length <= SHORT_PREFIX;

/** The rows of the vocabulary that count a word's products. */
export function vocabularyRowsOf(word: string): string[] {
  const letters = [...word].slice(0, SHORT_PREFIX);
  return [word, ...letters.map((_, at) => asPrefix(letters.slice(0, at + 1).join('')))];
}

export const wordsOutsidePrefixes = ({ words, prefixes }: Spellings): string[] =>
  words.filter((word) => !prefixes.some((prefix) => word.startsWith(prefix)));

export type VocabularyReader = (terms: Spellings[]) => Promise<KnownSpellings[]>;

export function prepareVocabularyReader(db: Db): VocabularyReader {
  const read = db
    .select({ spelling: sql<string>`spelling`, products: sql<number>`products::int` })
    .from(
      sql`(
        select word as spelling, products from search_words
        where word = any((select string_to_array(${sql.placeholder('words')}, ','))::text[])
        union all
        select prefix || '*', products from unnest((select string_to_array(${sql.placeholder('prefixes')}, ','))) prefix, lateral (
          select sum(products) as products
          from search_words where word >= prefix and word < prefix || chr(1114111)) counted
        where products > 0) known`,
    )
    .prepare('search_vocabulary');

  return async (terms) => {
    const allPrefixes = terms.flatMap(({ prefixes }) => prefixes);
    const rows = await read.execute({
      words: [...terms.flatMap(({ words }) => words), ...allPrefixes.filter(isShort).map(asPrefix)].join(),
      prefixes: allPrefixes.filter((prefix) => !isShort(prefix)).join(),
    });
    const counts = new Map(rows.map(({ spelling, products }) => [spelling, products]));
    const countOf = (spelling: string): number => counts.get(spelling) ?? 0;
    return terms.map((term) => {
      const words = term.words.filter((word) => counts.has(word));
      // The index reads a word much faster than a prefix, so a prefix stays only if it adds products.
      const prefixes = term.prefixes.filter(
        (prefix) => countOf(asPrefix(prefix)) > (words.includes(prefix) ? countOf(prefix) : 0),
      );
      const counted = [...wordsOutsidePrefixes({ words, prefixes }), ...prefixes.map(asPrefix)];
      return { words, prefixes, products: counted.reduce((sum, key) => sum + countOf(key), 0) };
    });
  };
}
