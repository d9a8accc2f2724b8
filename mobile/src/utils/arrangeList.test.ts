import { formatsFor } from '../i18n/formats';
import { arrangeList } from './arrangeList';

const PRODUCTS = {
  '09521234000013': {
    name: 'Miel',
    makerName: 'Rucher',
    brand: 'Abeille',
    makerStoreUrl: 'https://miel.example/',
  },
  '09521234000020': { name: 'Éclairs', makerName: '', brand: 'Biscuiterie', makerStoreUrl: null },
  '09521234000037': { name: 'Cire', makerName: 'Rucher', brand: '', makerStoreUrl: null },
};
const [miel, eclairs, cire] = Object.keys(PRODUCTS);
const unseen = '09521234000044';
const ENTRIES = [miel, 'line', eclairs, unseen, cire].map((key, index) => ({
  key,
  barcode: key === 'line' ? null : key,
  note: '',
  text: key === 'line' ? 'bananes' : null,
  addedAt: `2027-01-0${index + 1}T10:00:00.000Z`,
}));

const arrange = (order, search = '', entries = [...ENTRIES].reverse()) =>
  arrangeList(entries, {
    order,
    search,
    summaryOf: (key) => ({ product: PRODUCTS[key] }),
    compare: formatsFor('fr').compare,
  }).map((slot) => (slot.kind === 'entry' ? slot.key : { name: slot.name, storeUrl: slot.storeUrl }));

test('by date added, and in one order when the dates are equal', () => {
  expect(arrange('added')).toEqual([miel, 'line', eclairs, unseen, cire]);
  const together = ENTRIES.map((entry) => ({ ...entry, addedAt: ENTRIES[0].addedAt }));
  expect(arrange('added', '', together)).toEqual(arrange('added', '', [...together].reverse()));
});

test('by name, as the language sorts; a product not yet seen goes by its code', () => {
  expect(arrange('name')).toEqual([unseen, 'line', cire, eclairs, miel]);
});

test('by maker, under headings with their store, and what has no maker last', () => {
  const heading = (name, storeUrl = null) => ({ name, storeUrl });
  expect(arrange('maker')).toEqual([
    ...[heading('Biscuiterie'), eclairs],
    ...[heading('Rucher', 'https://miel.example/'), cire, miel],
    ...[heading(''), unseen, 'line'],
  ]);
});

test('numbers sort by value, and a maker’s spellings share one heading', () => {
  const products = { a: { name: '20 crêpes', brand: 'Nestlé' }, b: { name: '4 crêpes', brand: 'nestle' } };
  const entries = Object.keys(products).map((key) => ({ key, text: null }));
  const summaryOf = (key) => ({ product: products[key] });
  expect(arrangeList(entries, { order: 'maker', search: '', summaryOf, ...formatsFor('fr') })).toMatchObject([
    { name: 'Nestlé' },
    { key: 'b' },
    { key: 'a' },
  ]);
});

test.each([
  ['9521234000020', [eclairs]],
  ['ECLAIR', [eclairs]],
  [' rucher  mi ', [miel]],
  ['abeille', [miel]],
  ['.*', []],
])('searching "%s"', (search, keys) => expect(arrange('added', search)).toEqual(keys));
