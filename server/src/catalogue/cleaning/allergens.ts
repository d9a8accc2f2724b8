import { type Allergen, foldText } from '@scanner/domain';

import { memoize } from './memoize';
import { distinct, looseKey, readableTag, splitList } from './text';

/** The words of EU regulation 1169/2011, annex II, and the everyday ones for the same things. */
const WORDS: Record<Allergen, string> = {
  gluten:
    'céréales contenant du gluten, cereals containing gluten, blé, seigle, orge, avoine, épeautre, wheat, rye, barley, oats, spelt',
  crustaceans: 'crustacés',
  eggs: 'œufs',
  fish: 'poissons',
  peanuts: 'arachides, cacahuètes',
  soybeans: 'soja, soy, soya',
  milk: 'lait, lactose, produits laitiers, dairy',
  nuts: 'fruits à coque, tree nuts, amandes, noisettes, noix, noix de cajou, noix de pécan, pistaches, almonds, hazelnuts, walnuts, cashews, pecans, pistachios',
  celery: 'céleri',
  mustard: 'moutarde',
  'sesame-seeds': 'sésame, graines de sésame',
  'sulphur-dioxide-and-sulphites':
    'sulfites, sulphites, anhydride sulfureux, sulphur dioxide, sulfur dioxide',
  lupin: 'lupins',
  molluscs: 'mollusques, mollusks',
};

const LEAD_IN = /^((contient|contains|autres|other|du|des|de la|de) |d')+/;
const TRACES_LEAD_IN =
  /^((peut contenir|may contain|des traces|traces?|[ée]ventuelles?|possibles?|of)\b[\s:]*)+/i;
const CONJUNCTION = / (?:et|and|mais|but|ou|or|-|\+) |(?<!\bn)\/|[()]|\.(?= |$)/i;
const NOTHING =
  /^(aucune?|neant|non?|none|rien|ras|na|nc|0|sans|pas|without|ne contient (pas|aucun))($|[ '])|[ -]free$/;

const singularKey = (words: string): string => looseKey(foldText(words).replace(/s\b/g, ''));

const BY_WORD = new Map(
  Object.entries(WORDS).flatMap(([id, words]) =>
    [id, ...words.split(',')].map((word) => [singularKey(word), id]),
  ),
);

function readAllergen(item: string): string | undefined {
  const text = readableTag(item);
  if (!text) return undefined;
  const folded = foldText(text);
  if (NOTHING.test(folded)) return undefined;
  return BY_WORD.get(singularKey(folded.replace(LEAD_IN, ''))) ?? text;
}

/** "Sans gluten mais contient du lait" must not be dropped for its first word. */
const clausesOf = (item: string): string[] => item.split(CONJUNCTION).map((clause) => clause.trim());

const allergensIn = memoize((item) => clausesOf(item).map(readAllergen));
const tracesIn = memoize((item) =>
  clausesOf(item).map((clause) => readAllergen(clause.replace(TRACES_LEAD_IN, ''))),
);

function readDeclared(read: typeof allergensIn, cells: (string | undefined)[]): string[] | undefined {
  const declared: (string | undefined)[] = [];
  for (const cell of cells)
    for (const item of splitList(cell)) for (const name of read(item)) declared.push(name);
  return distinct(declared);
}

/** What the cells declare: one of the 14 allergens where they name one, else their own words. */
export function readAllergens(...cells: (string | undefined)[]): string[] | undefined {
  return readDeclared(allergensIn, cells);
}

export function readTraces(...cells: (string | undefined)[]): string[] | undefined {
  return readDeclared(tracesIn, cells);
}
