import { LANGUAGES } from '@scanner/domain';

import { i18n } from '.';
import { formatsFor } from './formats';

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`),
  );

/** The app's texts, and the system's permission prompts. */
const textsOf = (language) =>
  flatten({
    ...jest.requireActual(`./locales/${language}`)[language],
    prompts: jest.requireActual(`../../locales/${language}.json`),
  });

const placeholdersOf = (language) =>
  Object.fromEntries(textsOf(language).map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]));

describe.each(LANGUAGES)('%s', (language) => {
  const texts = textsOf(language);

  test('has the keys and placeholders of English, and no blank text or stray brace', () => {
    expect(placeholdersOf(language)).toEqual(placeholdersOf('en'));
    expect(texts.filter(([, text]) => !text.trim() || /[{}]/.test(text.replace(/{{\w+}}/g, '')))).toEqual([]);
  });

  test('has each plural form that its counts call for', async () => {
    await i18n.loadLanguages(language);
    const counted = texts.flatMap(([key]) => key.match(/^(.*)_(one|other)$/)?.[1] ?? []);
    const rules = new Intl.PluralRules(language);
    const wanted = counted.flatMap((key) =>
      [0, 1, 2, 21, 1000].map((count) => `${key}_${rules.select(count)}`),
    );
    expect(counted.length).toBeGreaterThan(0);
    expect(wanted.filter((key) => i18n.getResource(language, 'translation', key) === undefined)).toEqual([]);
  });
});

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  '%s has no sentence left in English',
  (language) => {
    const english = new Map(textsOf('en'));
    const isSentence = (text) => text.replace(/{{.*?}}/g, '').split(/\p{L}{2,}/u).length > 4;
    expect(textsOf(language).filter(([key, text]) => isSentence(text) && text === english.get(key))).toEqual(
      [],
    );
  },
);

test('a shopper’s words stay text inside a translation', () => {
  const name = '<b>{{name}}</b> & $t(recall.tag)';
  expect(i18n.getFixedT('en')('recall.notification', { name })).toBe(`Recall: ${name}`);
});

test.each([
  ['en', 0, '0'],
  ['en', 0.001, '< 0.01'],
  ['fr', 0.25, '0,25'],
  ['de', 1234.56000001, '1.234,6'],
])('in %s the amount %d reads %s', (language, value, text) => {
  expect(formatsFor(language).amount(value)).toBe(text);
});

test('a calendar day is that day, and an instant is in the phone’s time', () => {
  expect(formatsFor('fr').day('2027-03-31')).toBe('31 mars 2027');
  expect(formatsFor('en').dateAndTime('2027-03-31T22:30:00Z')).toBe('1 Apr 2027, 00:30');
});
