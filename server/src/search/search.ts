import {
  asFirstWord,
  asMistyped,
  asTyped,
  closestFirst,
  FEW_MATCHES,
  isStopWord,
  searchDistance,
  type SearchTerm,
  searchTerms,
  type Spellings,
  splitWords,
  TERMS_OF_A_LABEL,
} from '@scanner/domain';

import type { Db } from '../database/database';
import { type Candidate, prepareCandidateReader } from './candidates';
import { wholeNameWord } from './entries';
import { type KnownSpellings, prepareVocabularyReader } from './vocabulary';

/** Candidates are put in their final order this many at a time, so that a later page never reorders an earlier one. */
const WINDOW = 40;

const withoutRepeats = (candidates: Candidate[]): Candidate[] => [
  ...new Map(candidates.map((candidate) => [candidate.barcode, candidate])).values(),
];

/** Several words are unlikely to match a product by mistake. */
const areEnough = (matches: Candidate[], terms: SearchTerm[]): boolean =>
  matches.length >= (terms.length >= TERMS_OF_A_LABEL ? 1 : FEW_MATCHES);

/** "liebig legumes ver" may be meant as "verts" or "vermicelles": the best of each comes before the second of either. */
function varyCompletions(query: string, candidates: Candidate[]): Candidate[] {
  const terms = searchTerms(query);
  const last = terms.at(-1);
  if (!last || terms.length < TERMS_OF_A_LABEL) return candidates;
  const seen = new Set<string>();
  const firsts = candidates.filter(({ name, words }) => {
    const completion = splitWords(name).find((word) => word.startsWith(last.typed));
    return (
      words.includes(last.stem) || completion === undefined || (!seen.has(completion) && seen.add(completion))
    );
  });
  return withoutRepeats([...firsts, ...candidates]);
}

/** The barcodes that match a query, best first: more than `count` of them if there are more. */
export type Search = (query: string, count: number) => Promise<string[]>;

export function prepareSearch(db: Db): Search {
  const readVocabulary = prepareVocabularyReader(db);
  const readCandidates = prepareCandidateReader(db);

  /** A word that no product has must be mistyped. Correcting the others too is slower, and seldom needed. */
  async function findMistyped(
    terms: SearchTerm[],
    known: KnownSpellings[],
    limit: number,
  ): Promise<Candidate[]> {
    const isUnknown = known.map(({ products }) => products === 0);
    const find = async (spellings: Spellings[]): Promise<Candidate[]> =>
      readCandidates(await readVocabulary(spellings), limit);
    const likely =
      isUnknown.includes(true) && isUnknown.includes(false)
        ? await find(terms.map((term, at) => (isUnknown[at] ? asMistyped(term) : asTyped(term))))
        : [];
    return areEnough(likely, terms) ? likely : [...likely, ...(await find(terms.map(asMistyped)))];
  }

  /** Whole names, then first words, whole words, a completed last word, and typos. Each kind is in order of rank. */
  async function findCandidates(query: string, limit: number): Promise<Candidate[]> {
    const terms = searchTerms(query);
    const last = terms.at(-1);
    if (!last) return [];

    const [firstWords, ...known] = await readVocabulary([
      { words: terms.map(({ stem }) => asFirstWord(stem)), prefixes: [] },
      ...terms.map(asTyped),
    ]);
    const matches = await readCandidates(known, limit);
    if (!areEnough(matches, terms)) return [...matches, ...(await findMistyped(terms, known, limit))];
    if (matches.length <= WINDOW || isStopWord(last.typed) || known.at(-1)?.words.length === 0)
      return matches;

    const name = wholeNameWord(query);
    const whole = known.map((term) => ({ ...term, prefixes: [] }));
    const closerKinds = [
      name && [{ words: [name], prefixes: [], products: 1 }],
      firstWords && [firstWords, ...whole],
      matches.some(({ words }) => !words.includes(last.stem)) && whole,
    ];
    let closer: Candidate[] = [];
    for (const kind of closerKinds)
      if (kind && closer.length < limit)
        closer = withoutRepeats([...closer, ...(await readCandidates(kind, limit))]);
    return [...closer, ...matches];
  }

  return async (query, count) => {
    const limit = Math.ceil(count / WINDOW) * WINDOW + 1;
    const candidates = withoutRepeats(await findCandidates(query, limit)).slice(0, limit);
    const distanceOf = searchDistance(query);
    const ordered: Candidate[] = [];
    for (let start = 0; start < candidates.length; start += WINDOW) {
      const window = candidates.slice(start, start + WINDOW);
      ordered.push(
        ...varyCompletions(
          query,
          closestFirst(window, ({ name, words }) => distanceOf({ name }, words)),
        ),
      );
    }
    return ordered.map(({ barcode }) => barcode);
  };
}
