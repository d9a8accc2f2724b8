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
const FEW_TO_SORT = 2000;
/** For estimating matches: each further word keeps a share of them, its product count divided by this. */
const VERY_COMMON = 150_000;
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

interface Statement {
  execute(values: Record<string, unknown>): Promise<(Candidate & { matches: number })[]>;
}

// As subqueries, the values are hidden from the planner, which then keeps one plan.
const tsQuery = (name: string): SQL => sql`(select ${sql.placeholder(name)}::text::tsquery)`;
const integer = (name: string): SQL => sql`(select ${sql.placeholder(name)}::int)`;

const MATCHES_BY_RANK = sql`select *, 0 as matches
  from (select barcode, rank, words from search_entries order by rank desc, barcode limit ${TOP_ENTRIES}) top
  where words @@ ${tsQuery('all')}`;

const MATCHES_BY_WORD = sql`select *, count(*) over ()::int as matches from (
  select * from (select barcode, rank, words from search_entries where words @@ ${tsQuery('indexed')} offset 0) indexed
  where words @@ ${tsQuery('all')} limit ${integer('atMost')}) found`;

function prepareBestOf(db: Db, name: string, matches: SQL): Statement {
  return db
    .select({
      barcode: sql<string>`barcode`,
      name: sql<string>`(select name from search_entries where barcode = best.barcode)`,
      words: sql<string[]>`to_json(tsvector_to_array(words))`,
      matches: sql<number>`matches`,
    })
    .from(
      sql`(select * from (${matches}) matches order by rank desc, barcode limit ${integer('limit')}) best`,
    )
    .orderBy(sql`rank desc, barcode`)
    .prepare(name);
}

/**
 * "lait" matches too many products to sort, but the top of the ranking has enough of them. A rare query has few
 * matches anywhere. Both ways give the same rows; the choice is made here because PostgreSQL guesses it badly.
 */
export function prepareCandidateReader(db: Db): CandidateReader {
  const byRank = prepareBestOf(db, 'search_by_rank', MATCHES_BY_RANK);
  const byWord = prepareBestOf(db, 'search_by_word', MATCHES_BY_WORD);

  return async (terms, limit) => {
    const [rarest = 0, ...others] = terms.map(({ products }) => products).sort((one, other) => one - other);
    if (rarest === 0) return [];

    const indexed = terms.filter(
      ({ prefixes, products }) => prefixes.length === 0 || products <= rarest * MAX_PREFIX_RATIO,
    );
    const values = { all: toTsQuery(terms), indexed: toTsQuery(indexed), limit };
    const expected = others.reduce((kept, products) => kept * Math.min(products / VERY_COMMON, 1), rarest);
    if (expected < FEW_TO_SORT) {
      // Words such as "huile" and "olive" go together, and then match far more than expected.
      const found = await byWord.execute({ ...values, atMost: FEW_TO_SORT });
      if (found[0]?.matches !== FEW_TO_SORT) return found;
    }
    const top = await byRank.execute(values);
    return top.length === limit ? top : byWord.execute({ ...values, atMost: null });
  };
}
