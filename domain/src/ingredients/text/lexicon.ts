import { lazy } from '../../caching';
import { withoutNegated } from './negations';
import { findPhrases, type Hit, indexPhrases } from './phrases';
import { isOneEditApart } from './spelling';
import { entriesOf, expandChoices } from './tables';
import { cachedByTerm } from './terms';
import type { Word } from './words';

/** Comma-separated words by their meaning. Those under `lookAlike` mean nothing, and hide what they contain. */
export type WordTable<Meaning extends string> = Partial<Record<Meaning | 'lookAlike', string>>;

export interface Lexicon<Meaning extends string> {
  /** Whole words and phrases, as `indexPhrases` reads them. */
  phrases: WordTable<Meaning>[];
  /** Folded parts of compounds and of words run together. "^" and "$" tie one to the word's start or end. */
  stems?: WordTable<Meaning>;
  /** Folded words that are recognised with one wrong letter too. */
  misspelt?: WordTable<Meaning>;
}

const FREE_OF_SUFFIX = /^(frei|vrij|free)/;

function meaningsByEntry<Meaning extends string>(
  table: Partial<Record<Meaning, string>>,
): [string, Meaning][] {
  return (Object.entries(table) as [Meaning, string][]).flatMap(([meaning, list]) =>
    entriesOf(list)
      .flatMap(expandChoices)
      .map((entry): [string, Meaning] => [entry, meaning]),
  );
}

function stemSearch<Meaning extends string>(
  table: Partial<Record<Meaning, string>>,
): (word: string) => Meaning[] {
  const bare = (stem: string): string => stem.replace(/[$^]/g, '');
  const stems = meaningsByEntry(table).sort(([a], [b]) => bare(b).length - bare(a).length);
  if (stems.length === 0) return () => [];
  const meanings = new Map(stems.map(([stem, meaning]) => [bare(stem), meaning]));
  const pattern = new RegExp(stems.map(([stem]) => stem).join('|'), 'g');
  return (word) =>
    [...word.matchAll(pattern)]
      .filter((match) => !FREE_OF_SUFFIX.test(word.slice(match.index + match[0].length)))
      .flatMap(([stem]) => meanings.get(stem) ?? []);
}

/** A search for what a text names, leaving out look-alikes and what it says is absent. */
export function lexiconSearch<Meaning extends string>({
  phrases,
  stems = {},
  misspelt = {},
}: Lexicon<Meaning>): (words: Word[]) => Hit<Meaning>[] {
  type Entry = Meaning | 'lookAlike';
  const index = lazy(() => indexPhrases<Entry>(phrases));
  const findStems = lazy(() => stemSearch<Entry>(stems));
  const spellings = lazy(() => meaningsByEntry<Entry>(misspelt));
  const guess = cachedByTerm(({ folded, key }) => {
    const inside = findStems()(folded);
    if (inside.length > 0) return [...new Set(inside)];
    const nearest = spellings().find(([spelling]) => isOneEditApart(key, spelling));
    return nearest ? [nearest[1]] : [];
  });
  return (words) =>
    withoutNegated(words, findPhrases(index(), words, guess)).filter(
      (hit): hit is Hit<Meaning> => hit.meaning !== 'lookAlike',
    );
}
