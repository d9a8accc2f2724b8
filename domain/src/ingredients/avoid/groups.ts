import { lazy } from '../../caching';
import type { Allergen } from '../../rules/vocabulary';
import {
  FORMER_FRAGRANCE_ALLERGENS,
  FRAGRANCE_ALLERGENS,
  FRAGRANCE_SPELLINGS,
} from '../cosmetics/fragranceAllergens';
import { lexiconSearch } from '../text/lexicon';
import { rowsOf } from '../text/tables';
import { type Span, spanOf } from '../text/words';
import type { AvoidGroup } from './choices';
import { additiveClues, allergenClues, type Clue, cosmeticClues, type Label } from './clues';
import { ADDITIVE_ORIGINS, BEAUTY_ORIGINS, COSMETIC_ALCOHOLS, FOOD_ORIGINS, type Origin } from './groupWords';

interface GroupRule {
  certain: Origin[];
  possible: Origin[];
  allergens: Allergen[];
}

const SEAFOOD: Allergen[] = ['fish', 'crustaceans', 'molluscs'];

const RULES: Record<Exclude<AvoidGroup, 'fragranceAllergens'>, GroupRule> = {
  pork: { certain: ['pork'], possible: ['maybePork'], allergens: [] },
  meatAndFish: { certain: ['pork', 'maybePork', 'meat'], possible: ['maybeMeat'], allergens: SEAFOOD },
  animalProducts: {
    certain: ['pork', 'maybePork', 'meat', 'animal'],
    possible: ['maybeMeat', 'maybeAnimal'],
    allergens: [...SEAFOOD, 'milk', 'eggs'],
  },
  palmOil: { certain: ['palm'], possible: ['maybePalm'], allergens: [] },
  alcohol: { certain: ['alcohol'], possible: [], allergens: [] },
};

const ORIGIN_SEARCHES = { food: lexiconSearch(FOOD_ORIGINS), beauty: lexiconSearch(BEAUTY_ORIGINS) };

const fragranceSearch = lazy(() => {
  const names = [...rowsOf(FRAGRANCE_ALLERGENS).values()].join().replaceAll(';', ',');
  return lexiconSearch({
    phrases: [
      {
        allergen: [names, FORMER_FRAGRANCE_ALLERGENS, FRAGRANCE_SPELLINGS].join(),
        lookAlike: '{methylbenzylidene|benzylidene} camphor, camphor benzalkonium',
      },
    ],
    misspelt: { allergen: 'limonene, linalool, geraniol, citronellol, coumarin, hydroxycitronellal' },
  });
});

/** "Citrus Limon (Lemon) Peel Oil" is one name, so the text is also searched without such brackets. */
function fragranceClues({ text, words }: Label): Clue[] {
  const asides = [...text.matchAll(/\([^(),]*\)(?= ?[a-z])/gi)];
  const outside = words
    .filter(
      ({ start }) => !asides.some(({ index, 0: aside }) => index < start && start < index + aside.length),
    )
    .map((word) => (word.gap.trim() === ')' ? { ...word, startsItem: false } : word));
  return [words, outside].flatMap((searched) =>
    fragranceSearch()(searched).map((hit): Clue => ({
      evidence: 'named',
      span: spanOf(text, searched, hit),
    })),
  );
}

/** "Huiles végétales (colza)" and "E471 d'origine végétale" go on to say what they are. */
function isOriginGiven(origin: Origin, text: string, span: Span | undefined): boolean {
  const after = span ? text.slice(span.end, span.end + 40) : '';
  if (origin === 'maybeAnimal') return /^[^,;.]*v[ée]g[ée]ta/i.test(after);
  return origin === 'maybePalm' && /^[\s\d,.%*]*[(:[{]|^[^,;.]*(colza|tournesol)/i.test(after);
}

function originClues(label: Label, { certain, possible }: GroupRule): Clue[] {
  const { text, words, facts } = label;
  const hits = ORIGIN_SEARCHES[facts.kind](words);
  const cluesOf = (origin: Origin): Clue[] => [
    ...hits
      .filter(({ meaning }) => meaning === origin)
      .map((hit): Clue => ({
        evidence: label.traces()[hit.first] ? 'trace' : 'named',
        span: spanOf(text, words, hit),
      })),
    ...(ADDITIVE_ORIGINS[origin]?.match(/\S+/g) ?? []).flatMap((code) => additiveClues(label, code)),
  ];
  const doubts = possible.flatMap((origin) =>
    cluesOf(origin).filter(({ span }) => !isOriginGiven(origin, text, span)),
  );
  return [...certain.flatMap(cluesOf), ...doubts.map((clue): Clue => ({ ...clue, evidence: 'possible' }))];
}

/** A diet is about the recipe, so traces do not count: "may contain milk" is on many vegan foods. */
export function groupClues(label: Label, group: AvoidGroup): Clue[] {
  if (group === 'fragranceAllergens') return label.facts.kind === 'beauty' ? fragranceClues(label) : [];
  const rule = RULES[group];
  return [
    ...originClues(label, rule),
    ...rule.allergens.flatMap((allergen) => allergenClues(label, allergen)),
    ...(group === 'alcohol' ? COSMETIC_ALCOHOLS.flatMap((name) => cosmeticClues(label, name)) : []),
  ].filter(({ evidence }) => evidence !== 'trace');
}
