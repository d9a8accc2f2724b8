import { describe, expect, test } from 'vitest';

import { hasRealData, readTaxonomy } from '../../../test/realData';
import { LANGUAGES } from '../../rules/vocabulary';
import { readIngredients } from '../readIngredients';
import { additiveCode } from './codes';
import { explainAdditive, listAdditives, statedRoles } from './explain';
import { FUNCTION_WORDS, NEEDS_FUNCTION } from './synonyms';

const findingsOn = (code) => explainAdditive(code, 'en')?.findings ?? [];

test('an additive has its name, its function and what each authority says, cautions first', () => {
  expect(explainAdditive('en:e250', 'fr')).toMatchObject({
    code: 'E250',
    name: 'Nitrite de sodium',
    role: 'Conservateur',
    findings: [
      { kind: 'exceeded', tone: 'caution', source: 'EFSA', date: '2017-06-15' },
      { kind: 'colorectalCancer', tone: 'caution', source: 'ANSES' },
      { kind: 'ofInterest', tone: 'neutral' },
      { kind: 'authorised', tag: null },
    ],
  });
});

test.each([
  ['jambon, stabilisant : diphosphates', ['Stabiliser']],
  ['farine, diphosphates', ['Raising agent']],
  ['agent de traitement de la farine E300', ['Flour treatment agent']],
  ['stabilisants (E450, E412), E330', ['Stabiliser', 'Stabiliser', 'Acid']],
  ['stabilisants : E450 et E412, E330', ['Stabiliser', 'Stabiliser', 'Acid']],
  ['conservateur : E202 - acide citrique', ['Preservative', 'Acid']],
  ['soya lecithin (emulsifier), citric acid E300', ['Emulsifier', 'Acid', 'Antioxidant']],
  ['niacin, riboflavin (B2)', ['Vitamin or colour']],
  ['colorant : riboflavine', ['Colour']],
])('the additives of %j have the functions %j', (text, expected) => {
  const { additives, additiveWords } = readIngredients(text, 'food');
  const roles = statedRoles(text, additiveWords);
  expect(additives.map((code) => explainAdditive(code, 'en', roles.get(code)).role)).toEqual(expected);
});

test('a withdrawn additive is not called authorised, and an unknown number is not explained', () => {
  expect(findingsOn('E171').map(({ kind }) => kind)).toEqual(['withdrawn', 'genotoxicity', 'ofInterest']);
  for (const code of ['E799', 'E160f', 'E905a']) expect(explainAdditive(code, 'en')).toBeNull();
});

test('a later opinion takes the caution off an earlier one', () => {
  expect(findingsOn('E202').find(({ kind }) => kind === 'exceeded')).toMatchObject({
    tone: 'neutral',
    tag: null,
  });
});

test.each(LANGUAGES)('every additive is explained in %s, and read back from its name', (language) => {
  const additives = listAdditives(language);
  expect(additives.length).toBeGreaterThan(330);
  const faulty = additives.filter(({ code, name }) => {
    const { role, explanation, findings } = explainAdditive(code, language);
    const lead = FUNCTION_WORDS[NEEDS_FUNCTION[code]]?.split(',')[0] ?? '';
    const isRead = readIngredients(`${lead} : ${name}`, 'food').additives.join() === code;
    return !isRead || !role || !explanation || findings.some(({ text, date }) => !text || !date);
  });
  expect(faulty).toEqual([]);
});

describe.skipIf(!hasRealData)('against ../shared/data, where it is present', () => {
  const lacking = (property, isMatch) =>
    readTaxonomy('off-additives.txt')
      .entries.map(({ names, properties }) => [additiveCode(names.en?.[0] ?? ''), properties[property]])
      .filter(
        ([code, value]) => value && value !== 'en:no-group' && explainAdditive(code, 'en')?.code === code,
      )
      .filter(([code, value]) => !findingsOn(code).some((finding) => isMatch(finding, value)))
      .map(([code]) => code);

  test("ANSES's additives of interest are all marked", () => {
    expect(lacking('anses_additives_of_interest', ({ kind }) => kind === 'ofInterest')).toEqual([]);
  });

  test('every intake that EFSA found too high is reported', () => {
    // The taxonomy marks the chlorides too, but EFSA set no acceptable daily intake for them.
    const chlorides = ['E507', 'E508', 'E509', 'E511'];
    expect(
      lacking('efsa_evaluation_exposure_mean_greater_than_adi', ({ kind }) => kind === 'exceeded'),
    ).toEqual([]);
    expect(
      lacking('efsa_evaluation_exposure_95th_greater_than_adi', ({ kind }) => kind.startsWith('exceeded')),
    ).toEqual(chlorides);
  });
});
