import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';

import { hasRealData, readData, readProducts } from '../../../test/realData';
import { LANGUAGES } from '../../rules/vocabulary';
import { checkAvoided } from '../avoid/checkAvoided';
import { NO_CHOICES } from '../avoid/choices';
import { explainCosmetic, listCosmetics } from './explain';
import { compactName } from './names';
import { splitCosmetics } from './split';
import { substances } from './substances';

test.each([
  ['Petrolatum', ['restricted']],
  ['Linalool*', ['fragranceAllergen']],
  ['CI 19140/Yellow 5', ['colourant']],
  ['SODIUM METHYLPARABEN', ['preservative']],
  ['Octocrylene', ['uvFilter']],
  ['Butylphenyl Methylpropional', ['annexII']],
  ['Aqua/Water', []],
])('%s is %j', (item, kinds) => {
  expect(explainCosmetic(item, 'en').findings.map(({ kind }) => kind)).toEqual(kinds);
});

test('a limit comes with its entry and date', () => {
  expect(explainCosmetic('Phenoxyethanol', 'en').findings).toMatchObject([
    { tag: 'Allowed up to 1 %', source: 'Regulation (EC) 1223/2009, Annex V/29', date: '2024-02' },
  ]);
});

test('a plant is named by its species, and an unknown ingredient is not guessed', () => {
  expect(explainCosmetic('Prunus Amygdalus Dulcis Oil', 'en').plainName).toMatch(/sweet almond/i);
  expect(explainCosmetic('Valdorium', 'en')).toMatchObject({ plainName: null, role: null, findings: [] });
});

test.each(LANGUAGES)('every plain name has a function, and every rule its words, in %s', (language) => {
  const all = listCosmetics(language).map(({ key }) => explainCosmetic(key, language));
  const named = all.filter(({ plainName }) => plainName);
  expect(named.length).toBeGreaterThan(300);
  expect(named.filter(({ role }) => !role)).toEqual([]);
  expect(all.flatMap(({ findings }) => findings).filter(({ tag, text }) => !tag || !text)).toEqual([]);
});

/** INCI names of substances that CosIng gives by their chemical name only, or misspells. */
const NAMED_OTHERWISE = [
  'sodium isobutylparaben',
  'olaflur',
  'damascenone',
  'steartrimonium chloride',
  'citrus aurantium bergamia fruit oil',
  'eugenyl acetate',
].map(compactName);

describe.skipIf(!hasRealData)('against ../shared/data, where it is present', () => {
  test.each(['II', 'III', 'IV', 'V', 'VI'])(
    "each name and limit of Annex %s is in CosIng's entry",
    (annex) => {
      const rows = parse(readData(`reference/cosing-annex-${annex}.csv`), {
        columns: true,
        relaxColumnCount: true,
        relaxQuotes: true,
      });
      const wrong = [...substances()].flatMap(([name, { rules }]) =>
        rules
          .filter((rule) => rule.annex === annex)
          .filter(({ entry, maximum }) => {
            const text = rows
              .filter((row) => row.reference_number === entry)
              .flatMap(Object.values)
              .join(' ');
            const amounts =
              text
                .replaceAll(',', '.')
                .match(/\d+(\.\d+)?(?=\s*%)/g)
                ?.map(Number) ?? [];
            const isNamed = compactName(text).includes(name) || NAMED_OTHERWISE.includes(name);
            return !isNamed || maximum?.split('-').some((one) => !amounts.includes(Number(one)));
          })
          .map(({ entry }) => `${entry} ${name}`),
      );
      expect(wrong).toEqual([]);
    },
  );

  test('nine items in ten of real labels are explained, and each can be avoided from its explanation', () => {
    const explained = readProducts('obf-api-2025-09.jsonl').flatMap(
      ({ ingredients_text: ingredients = '' }) => {
        const items = splitCosmetics(ingredients).lists.flatMap((list) =>
          list.items.map(({ word }) => explainCosmetic(word, 'fr')),
        );
        const cosmetics = items.map(({ key }) => key);
        const facts = { kind: 'beauty', ingredients, allergens: [], traces: [], additives: [] };
        expect(checkAvoided(facts, { ...NO_CHOICES, cosmetics }).matches.map(({ key }) => key)).toEqual(
          cosmetics,
        );
        return items;
      },
    );
    expect(explained.filter(({ role }) => role).length / explained.length).toBeGreaterThan(0.9);
  });
});

test('a fragrance carries the allergens listed in its brackets, and a translation adds none', () => {
  expect(explainCosmetic('Parfum (Linalool, Citral)', 'en')).toMatchObject({
    key: 'parfum',
    findings: [/^Linalool\. /, /^Citral\. /].map((text) => ({
      kind: 'fragranceAllergen',
      text: expect.stringMatching(text),
    })),
  });
  expect(explainCosmetic('Parfum (Fragrance)', 'en').findings).toEqual([]);
});
