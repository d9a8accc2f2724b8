import { expect, test } from 'vitest';

import { toCsv } from './csv';

test('quotes, separators and line breaks stay inside their cell', () => {
  expect(toCsv([['lait "bio"; 1,5 l\nentier', 2], ['<b>lait</b>']], ';')).toBe(
    '\ufeff"lait ""bio""; 1,5 l\nentier";"2"\r\n"<b>lait</b>"\r\n',
  );
});

test.each(['=1+1', '+33 1', '-2', '@SUM(A1)', '\t=1+1'])('%j stays text in a spreadsheet', (text) => {
  expect(toCsv([[text]], ',')).toBe(`\ufeff"'${text}"\r\n`);
});
