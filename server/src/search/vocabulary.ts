import type { Spellings } from '@scanner/domain';
import { sql } from 'drizzle-orm';

import type { Db } from '../database/database';

/** The spellings of a term that the catalogue has. */
export interface KnownSpellings extends Spellings {
  /** About how many products have one of them. */
  products: number;
}

/** A prefix with this many words is taken to be common, without counting the rest. */
const COUNTED_COMPLETIONS = sql.raw('100');
const PRODUCTS_OF_COMMON_PREFIX = sql.raw('20000');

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
          select greatest(sum(products), (count(*) / ${COUNTED_COMPLETIONS}) * ${PRODUCTS_OF_COMMON_PREFIX}) as products
          from (select products from search_words where word >= prefix and word < prefix || chr(1114111)
            order by word limit ${COUNTED_COMPLETIONS}) completions) counted
        where products > 0) known`,
    )
    .prepare('search_vocabulary');

  return async (terms) => {
    const rows = await read.execute({
      words: terms.flatMap(({ words }) => words).join(),
      prefixes: terms.flatMap(({ prefixes }) => prefixes).join(),
    });
    const counts = new Map(rows.map(({ spelling, products }) => [spelling, products]));
    return terms.map((term) => {
      const words = term.words.filter((word) => counts.has(word));
      const prefixes = term.prefixes.filter((prefix) => counts.has(`${prefix}*`));
      const counted = [
        ...words.filter((word) => !prefixes.some((prefix) => word.startsWith(prefix))),
        ...prefixes.map((prefix) => `${prefix}*`),
      ];
      return { words, prefixes, products: counted.reduce((sum, key) => sum + (counts.get(key) ?? 0), 0) };
    });
  };
}
