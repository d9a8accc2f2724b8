import { expect, test } from 'vitest';

import { ADDITIVE_NAMES } from '../additives/names';
import * as additiveTexts from '../additives/texts';
import { PLAIN_NAMES } from '../cosmetics/plainNames';
import * as plantNames from '../cosmetics/plantNames';
import * as cosmeticTexts from '../cosmetics/texts';
import { LABEL_NAMES } from '../labelNames';
import { expandChoices, rowsOf } from './tables';

test('a bar inside choices does not end a cell', () => {
  const [names, empty, limit] = rowsOf('12 | {sodium |potassium }paraben | | 0.4').get('12');
  expect([expandChoices(names), empty, limit]).toEqual([['sodium paraben', 'potassium paraben'], '', '0.4']);
});

const TABLES = {
  ADDITIVE_NAMES,
  LABEL_NAMES,
  PLAIN_NAMES,
  ...additiveTexts,
  ...cosmeticTexts,
  ...plantNames,
};

test.each(Object.keys(TABLES))('each row of %s has one text or seven, and promises no safety', (name) => {
  const rows = [...rowsOf(TABLES[name]).values()].map((cells) => cells.slice(name === 'PLAIN_NAMES' ? 1 : 0));
  expect(rows.filter((texts) => ![1, 7].includes(texts.length) || texts.includes(''))).toEqual([]);
  expect(rows.filter(([english]) => /\b(safe|harmless|suitable|banned)\b/i.test(english))).toEqual([]);
});
