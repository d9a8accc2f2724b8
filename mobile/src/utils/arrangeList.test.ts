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
  text: key === 'line' ? 'bananes' : null,
  addedAt: `2027-01-0${index + 1}T10:00:00.000Z`,
}));

const arrange = (order, search = '', entries = [...ENTRIES].reverse()) =>
  arrangeList(entries, {
    order,
    search,
    summaryOf: (key) => ({ product: PRODUCTS[key] }),
    compare: new Intl.Collator('fr').compare,
  }).map((slot) => slot.key ?? slot);

test('by date added, and in one order when the dates are equal', () => {
  expect(arrange('added')).toEqual([miel, 'line', eclairs, unseen, cire]);
  const together = ENTRIES.map((entry) => ({ ...entry, addedAt: ENTRIES[0].addedAt }));
  expect(arrange('added', '', together)).toEqual(arrange('added', '', [...together].reverse()));
});

test('by name, as the language sorts; a product not yet seen goes by its code', () => {
  expect(arrange('name')).toEqual([unseen, 'line', cire, eclairs, miel]);
});

test('by maker, under headings with their store, and what has no maker last', () => {
  const heading = (name, storeUrl = null) => ({ kind: 'maker', name, storeUrl });
  expect(arrange('maker')).toEqual([
    ...[heading('Biscuiterie'), eclairs],
    ...[heading('Rucher', 'https://miel.example/'), cire, miel],
    ...[heading(''), unseen, 'line'],
  ]);
});

test.each([
  ['ECLAIR', [eclairs]],
  [' rucher  mi ', [miel]],
  ['abeille', [miel]],
  ['.*', []],
])('searching "%s"', (search, keys) => expect(arrange('added', search)).toEqual(keys));
