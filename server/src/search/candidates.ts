import { type SQL, sql } from 'drizzle-orm';

import type { Db } from '../database/database';
import { quoted } from './entries';
import type { KnownSpellings } from './vocabulary';

export interface Candidate {
  barcode: string;
  name: string;
  words: string[];
}

/** Up to this many matches are quickly fetched and sorted. */
const RARE_PRODUCTS = 2000;
/** How far down the ranking a query of common words is tried first. */
const TOP_ENTRIES = sql.raw('20000');
/** The index lists every product of a prefix before it intersects, so a much commoner one is checked on the rows. */
const MAX_PREFIX_RATIO = 20;

function toTsQuery(terms: KnownSpellings[]): string {
  const choices = terms.map(({ words, prefixes }) => [
    ...words.map(quoted),
    ...prefixes.map((prefix) => `${quoted(prefix)}:*`),
  ]);
  return choices.map((spellings) => `(${spellings.join('|')})`).join('&');
}

/** The best-ranked products that have a spelling of every term. */
export type CandidateReader = (terms: KnownSpellings[], limit: number) => Promise<Candidate[]>;

/**
 * "lait" matches too many products to sort, but the top of the ranking has enough of them. A rare query has few
 * matches anywhere. Both ways give the same rows; the choice is made here because PostgreSQL guesses it badly.
 */
export function prepareCandidateReader(db: Db): CandidateReader {
  // As subqueries, the values are hidden from the planner, which then keeps one plan.
  const tsQuery = (name: string): SQL => sql`(select ${sql.placeholder(name)}::text::tsquery)`;
  const prepare = (
    name: string,
    entries: SQL,
  ): { execute(values: Record<string, unknown>): Promise<Candidate[]> } =>
    db
      .select({
        barcode: sql<string>`barcode`,
        name: sql<string>`(select name from search_entries where barcode = best.barcode)`,
        words: sql<string[]>`to_json(tsvector_to_array(words))`,
      })
      .from(
        sql`(select * from (select barcode, rank, words from search_entries ${entries}) entries
          where words @@ ${tsQuery('all')} order by rank desc, barcode
          limit (select ${sql.placeholder('limit')}::int)) best`,
      )
      .orderBy(sql`rank desc, barcode`)
      .prepare(name);
  const byRank = prepare('search_by_rank', sql`order by rank desc, barcode limit ${TOP_ENTRIES}`);
  const byWord = prepare('search_by_word', sql`where words @@ ${tsQuery('indexed')} offset 0`);

  return async (terms, limit) => {
    const rarest = Math.min(...terms.map(({ products }) => products));
    if (rarest === 0) return [];

    const all = toTsQuery(terms);
    if (rarest > RARE_PRODUCTS) {
      const found = await byRank.execute({ all, limit });
      if (found.length === limit) return found;
    }
    const indexed = terms.filter(
      ({ prefixes, products }) => prefixes.length === 0 || products <= rarest * MAX_PREFIX_RATIO,
    );
    return byWord.execute({ all, indexed: toTsQuery(indexed), limit });
  };
}
