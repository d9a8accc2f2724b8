import { lazy } from '../../caching';
import type { Allergen } from '../../rules/vocabulary';
import { additiveCode, familyCode, mergeAdditives } from '../additives/codes';
import { compactName, isMisspelling, namesOfItem } from '../cosmetics/names';
import { splitCosmetics } from '../cosmetics/split';
import { type IngredientFacts, type IngredientText, parseIngredientText } from '../readIngredients';
import { withoutNegated } from '../text/negations';
import { type Span, spanOf, splitWords, type Word, type WordRange } from '../text/words';

/** Strongest first. "possible" is an ingredient whose origin the label does not give, such as plain gelatine. */
export const EVIDENCE = ['declared', 'named', 'trace', 'possible'] as const;
export type Evidence = (typeof EVIDENCE)[number];

/** One sign that a product holds something. It has no span when it is not in the ingredient text. */
export interface Clue {
  evidence: Evidence;
  span?: Span;
}

/** A product's facts, read once for all the questions asked of them. */
export interface Label extends IngredientText {
  facts: IngredientFacts;
  /** Declared or named. */
  additives: () => string[];
  cosmetics: () => { span: Span; names: string[] }[];
}

export function readLabel(facts: IngredientFacts): Label {
  const parsed = parseIngredientText(facts.ingredients, facts.kind);
  return {
    ...parsed,
    facts,
    additives: lazy(() =>
      mergeAdditives([...facts.additives, ...parsed.additiveWords().map(({ code }) => code)]),
    ),
    cosmetics: lazy(() =>
      splitCosmetics(parsed.text)
        .lists.flatMap(({ items }) => items)
        .map((span) => ({ span, names: namesOfItem(span.word).map(compactName) })),
    ),
  };
}

const bareSpan = ({ word, start, end }: Span): Span => ({ word, start, end });

export function allergenClues({ facts, allergenWords }: Label, allergen: Allergen): Clue[] {
  const clues = allergenWords()
    .filter((word) => word.allergen === allergen)
    .map((word): Clue => ({ evidence: word.isTrace ? 'trace' : 'named', span: bareSpan(word) }));
  if (facts.allergens.includes(allergen)) clues.push({ evidence: 'declared' });
  if (facts.traces.includes(allergen)) clues.push({ evidence: 'trace' });
  return clues;
}

/** Avoiding E150 covers E150d. A label that says only E150 may mean the E150d that is avoided. */
export function additiveClues({ additives, additiveWords }: Label, avoided: string): Clue[] {
  const wanted = additiveCode(avoided);
  return additives().flatMap((code): Clue[] => {
    const isCertain = code === wanted || familyCode(code) === wanted;
    if (!isCertain && code !== familyCode(wanted)) return [];
    const spans = additiveWords()
      .filter((word) => word.code === code)
      .map(bareSpan);
    if (spans.length === 0) return [{ evidence: isCertain ? 'declared' : 'possible' }];
    return spans.map((span) => ({ evidence: isCertain ? 'named' : 'possible', span }));
  });
}

/** Shorter words are inside too many others: "ail" is in "volaille". */
const MIN_PART_LENGTH = 6;
const withoutEnding = (key: string): string => (key.length > 4 ? key.replace(/(?:e|x|en)$/, '') : key);

function findTyped(words: Word[], typed: string): WordRange[] {
  const wanted = splitWords(typed).map(({ key }) => withoutEnding(key));
  const matches = (word: Word | undefined, key: string): boolean =>
    word !== undefined &&
    (key.length >= MIN_PART_LENGTH ? word.key.includes(key) : withoutEnding(word.key) === key);
  const ranges = words.flatMap((_, first) =>
    wanted.length > 0 && wanted.every((key, at) => matches(words[first + at], key))
      ? { first, last: first + wanted.length - 1 }
      : [],
  );
  return withoutNegated(words, ranges);
}

function textClues({ text, words, traces }: Label, typed: string): Clue[] {
  return findTyped(words, typed).map((range) => ({
    evidence: traces()[range.first] ? 'trace' : 'named',
    span: spanOf(text, words, range),
  }));
}

/** The shopper's own word, whatever its case, accents or plural. A typed E number is found under its name too. */
export function ownWordClues(label: Label, typed: string): Clue[] {
  const isIn = (names: readonly string[]): boolean =>
    names.some((name) => findTyped(splitWords(name), typed).length > 0);
  const clues = [
    ...textClues(label, typed),
    ...additiveClues(label, typed.trim()),
    ...listedClues(label, typed),
  ];
  if (isIn(label.facts.allergens)) clues.push({ evidence: 'declared' });
  if (isIn(label.facts.traces)) clues.push({ evidence: 'trace' });
  return clues;
}

function listedClues({ facts, cosmetics }: Label, name: string): Clue[] {
  if (facts.kind !== 'beauty') return [];
  const wanted = namesOfItem(name).map(compactName);
  return cosmetics()
    .filter(({ names }) =>
      names.some((listed) => wanted.some((one) => listed === one || isMisspelling(listed, one))),
    )
    .map(({ span }) => ({ evidence: 'named', span }));
}

/** Shorter names are words of other ingredients: cetearyl alcohol is not alcohol. */
const MIN_DISTINCT_NAME_LENGTH = 12;

/** Whole items are compared. A long name is found inside one too, since copied labels lose commas. */
export function cosmeticClues(label: Label, name: string): Clue[] {
  if (label.facts.kind !== 'beauty') return [];
  if (label.cosmetics().length === 0) return textClues(label, name);
  const listed = listedClues(label, name);
  const wanted = compactName(name);
  if (listed.length > 0 || wanted.length < MIN_DISTINCT_NAME_LENGTH) return listed;
  return textClues(label, name).filter(({ span }) => compactName(span?.word ?? '') === wanted);
}
