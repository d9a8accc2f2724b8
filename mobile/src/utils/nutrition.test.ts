import { mainReduction } from './nutrition';

const table = (values, fields = {}) => ({ per: '100g', values, lessThan: [], ...fields });
const biscuit = (...args) => ({ name: 'Sablé', categories: [], nutrition: table(...args) });

test.each([
  [
    'the largest step against its threshold',
    { sugars: 30, salt: 0.4 },
    { sugars: 18, salt: 0.1 },
    { nutrient: 'sugars', percent: 40 },
  ],
  [
    'salt, though its grams are few',
    { sugars: 8, salt: 2 },
    { sugars: 4, salt: 1 },
    { nutrient: 'salt', percent: 50 },
  ],
  ['100 % only when none is left', { sugars: 50 }, { sugars: 0.1 }, { nutrient: 'sugars', percent: 99 }],
  ['nothing for an amount that was low', { sugars: 2 }, { sugars: 0.5 }, null],
  ['nothing for a small difference', { sugars: 30 }, { sugars: 29 }, null],
  ['nothing for a missing amount', { sugars: 30 }, { fat: 1 }, null],
])('an alternative’s reason is %s', (_case, own, other, reason) => {
  expect(mainReduction(biscuit(own), table(other))).toEqual(reason);
});

test('no percentage is drawn from an upper limit, or across units', () => {
  expect(mainReduction(biscuit({ salt: 0.5 }, { lessThan: ['salt'] }), table({ salt: 0.1 }))).toBeNull();
  expect(mainReduction(biscuit({ sugars: 30 }), table({ sugars: 10 }, { per: '100ml' }))).toBeNull();
});
