import { lazy } from '../../caching';
import { entriesOf, expandChoices, rowsOf } from '../text/tables';
import * as annexes from './annexes';
import { FRAGRANCE_ALLERGENS } from './fragranceAllergens';
import { compactName, isMisspelling, namesOfItem } from './names';
import { PLAIN_NAMES } from './plainNames';
import { PLANTS, SCENTED_PLANTS } from './plantNames';
import { COLOUR_NAMES } from './texts';

export type RuleKind =
  'annexII' | 'fragranceAllergen' | 'restricted' | 'preservative' | 'uvFilter' | 'colourant';

interface RuleTable {
  kind: RuleKind;
  annex: string;
  /** The key of its texts, where that is not its kind. */
  wording?: string;
  role?: string;
}

export interface Rule extends RuleTable {
  entry: string;
  /** In percent: "1", or "0.5-2.5" where it depends on the product. */
  maximum?: string;
}

export interface PlainWords {
  role?: string;
  /** In each language. */
  plainNames?: string[];
}

export interface Substance extends PlainWords {
  /** The INCI name in lower case. */
  key: string;
  /** Most important first. */
  rules: Rule[];
}

const COLOURANT: RuleTable = { kind: 'colourant', annex: 'IV', role: 'colourant' };
const RULE_TABLES: [string, RuleTable][] = [
  [annexes.ANNEX_II, { kind: 'annexII', annex: 'II' }],
  [FRAGRANCE_ALLERGENS, { kind: 'fragranceAllergen', annex: 'III', role: 'fragrance' }],
  [annexes.ALLOWED_IF_REFINED, { kind: 'restricted', annex: 'II', wording: 'refined' }],
  [annexes.HAIR_DYES, { kind: 'restricted', annex: 'III', wording: 'hairDye', role: 'hairDye' }],
  [annexes.RESTRICTED, { kind: 'restricted', annex: 'III' }],
  [annexes.PRESERVATIVES, { kind: 'preservative', annex: 'V', role: 'preservative' }],
  [annexes.UV_FILTERS, { kind: 'uvFilter', annex: 'VI', role: 'uvFilter' }],
  [annexes.NAMED_COLOURANTS, COLOURANT],
];

const namesIn = (cell: string): string[] =>
  cell
    .split(';')
    .flatMap(expandChoices)
    .map((name) => name.trim());

/** Everything that the tables know, by compact name. */
export const substances = lazy(() => {
  const all = new Map<string, Substance>();
  function named(key: string): Substance {
    const compact = compactName(key);
    const substance = all.get(compact) ?? { key, rules: [] };
    all.set(compact, substance);
    return substance;
  }

  for (const [table, rule] of RULE_TABLES) {
    for (const [entry, [names = '', maximum]] of rowsOf(table)) {
      for (const name of namesIn(names)) named(name).rules.push({ ...rule, entry, maximum });
    }
  }
  const colourNames = rowsOf(COLOUR_NAMES);
  for (const [colour, [entries = '']] of rowsOf(annexes.COLOURANTS)) {
    for (const [entry = '', number] of entriesOf(entries).map((pair) => pair.split(' '))) {
      Object.assign(named(`ci ${number}`), {
        plainNames: colourNames.get(colour),
        rules: [{ ...COLOURANT, entry }],
      });
    }
  }
  for (const [names, [role, ...plainNames]] of rowsOf(PLAIN_NAMES)) {
    for (const name of namesIn(names)) Object.assign(named(name), { role, plainNames });
  }
  return all;
});

function misspeltSubstance(name: string): Substance | undefined {
  const near = [...substances()].filter(([known]) => isMisspelling(name, known));
  return near.length === 1 ? near[0]?.[1] : undefined;
}

export function findSubstance(item: string): Substance | undefined {
  const names = [item, ...namesOfItem(item)].map(compactName);
  return (
    names.map((name) => substances().get(name)).find(Boolean) ?? names.map(misspeltSubstance).find(Boolean)
  );
}

const plants = lazy(() =>
  [PLANTS, SCENTED_PLANTS].flatMap((table) =>
    [...rowsOf(table)].flatMap(([starts, plainNames]) =>
      namesIn(starts).map((start) => ({
        start: `${start} `,
        plainNames,
        oilRole: table === PLANTS ? 'plantOil' : 'fragrance',
      })),
    ),
  ),
);

/** Botanical names are a species, a part and a preparation, so the species alone gives the plain name. */
export function findPlant(item: string): PlainWords | undefined {
  const names = namesOfItem(item).map((name) => `${name.replaceAll('/', ' ')} `);
  const plant = plants().find(({ start }) => names.some((name) => name.startsWith(start)));
  const isFat = /\b(oil|butter|cera|wax)\b/i.test(item);
  return plant && { plainNames: plant.plainNames, role: isFat ? plant.oilRole : 'plantExtract' };
}
