import { type SQL, sql } from 'drizzle-orm';

import type { Db } from '../database/database';
import { quoted } from './entries';
import { type KnownSpellings, wordsOutsidePrefixes } from './vocabulary';

export interface Candidate {
  barcode: string;
  name: string;
  words: string[];
}

/** Up to this many matches are quickly fetched and sorted. */
const FEW_TO_SORT = 2000;
/** A broad query is first tried on this many of the best-ranked products, to see how common its matches are. */
const SAMPLE_SIZE = 2000;
/** With fewer matches in that sample, sorting them all is quicker than walking down the ranking. */
const COMMON_IN_SAMPLE = 4;
/** A walk down the ranking that has no full page by here gives way to sorting all the matches. */
const DEEPEST_RANK = 40_000;
/** The index lists every product of a term's spellings before it intersects, so a much commoner term is checked on the rows. */
const MAX_INDEXED_RATIO = 15;

const isOneWord = ({ words, prefixes }: KnownSpellings): boolean =>
  words.length === 1 && prefixes.length === 0;

function toTsQuery(terms: KnownSpellings[]): string {
  const choices = terms.map((term) => [
    ...wordsOutsidePrefixes(term).map(quoted),
    ...term.prefixes.map((prefix) => `${quoted(prefix)}:*`),
  ]);
  return choices.map((spellings) => `(${spellings.join('|')})`).join('&');
}

/** The best-ranked products that have a spelling of every term. */
export type CandidateReader = (terms: KnownSpellings[], limit: number) => Promise<Candidate[]>;

interface Statement {
  execute(values: Record<string, unknown>): Promise<Candidate[]>;
}

// As subqueries, the values are hidden from the planner, which then keeps one plan.
const tsQuery = (name: string): SQL => sql`(select ${sql.placeholder(name)}::text::tsquery)`;
const integer = (name: string): SQL => sql`(select ${sql.placeholder(name)}::int)`;

const matchesInTop = (depth: number): SQL => sql`select *
  from (select barcode, rank, words from search_entries order by rank desc, barcode limit ${sql.raw(String(depth))}) top
  where words @@ ${tsQuery('all')}`;

const MATCHES_BY_WORD = sql`select *
  from (select barcode, rank, words from search_entries where words @@ ${tsQuery('indexed')} offset 0) indexed
  where words @@ ${tsQuery('all')}`;

function prepareBestOf(db: Db, name: string, matches: SQL): Statement {
  return db
    .select({
      barcode: sql<string>`barcode`,
      name: sql<string>`(select name from search_entries where barcode = best.barcode)`,
      words: sql<string[]>`to_json(tsvector_to_array(words))`,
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
  const inSample = prepareBestOf(db, 'search_sample', matchesInTop(SAMPLE_SIZE));
  const byRank = prepareBestOf(db, 'search_by_rank', matchesInTop(DEEPEST_RANK));
  const byWord = prepareBestOf(db, 'search_by_word', MATCHES_BY_WORD);

  return async (terms, limit) => {
    const rarest = Math.min(...terms.map(({ products }) => products));
    if (rarest === 0) return [];

    const indexed = terms.filter((term) => isOneWord(term) || term.products <= rarest * MAX_INDEXED_RATIO);
    const values = { all: toTsQuery(terms), indexed: toTsQuery(indexed), limit };
    let best = rarest < FEW_TO_SORT ? [] : await inSample.execute(values);
    if (best.length >= COMMON_IN_SAMPLE && best.length < limit) best = await byRank.execute(values);
    return best.length === limit ? best : byWord.execute(values);
  };
}
