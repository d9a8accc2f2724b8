import { createScanFilter } from './scanFilter';

const [A, B, SHORT] = ['9521234000013', '9521234000020', '95212340'];

const inside = (read) =>
  read.text ? read : { text: read, type: read.length === 8 ? 'ean8' : 'ean13', distance: 0.2 };
const outside = (read, distance = 2) => ({ ...inside(read), distance });
const matrix = (lot) => ({ text: `010${A}10${lot}`, type: 'datamatrix', distance: 0.6 });
const ADVERT = { text: 'https://jeu.example', type: 'qr', distance: 0 };

function describeResult({ kind, code }) {
  if (kind === 'completed') return `+${code.lot}`;
  return code ? [code.barcode.replace(/^0+/, ''), code.lot].join(' ').trim() : kind;
}

/** What comes of frames 500 ms apart. A frame holds one read, several, or none (null). */
function scansOf(filter, reads, start = 0) {
  return reads.flatMap((raw, index) => {
    const results = [raw ?? []].flat().map((read) => filter.read(inside(read), start + index * 500));
    return results.filter(({ kind }) => kind !== 'ignored').map(describeResult);
  });
}

test.each([
  ['a code held for 20 s counts once', Array(40).fill(A), [A]],
  ['another code counts at once, and two in view count once each', [A, B, A, B, A], [A, B]],
  ['a code counts again once it has left the view', [A, null, null, A, ...Array(5).fill(null), A], [A, A]],
  ['a short code read once is ignored', [SHORT, A], [A]],
  ['a short code needs two reads in a row', [SHORT, SHORT, SHORT], [SHORT]],
  ['two spellings of a UPC-A are one code', ['012345006784', '0012345006784'], ['12345006784']],
  ['the code in the viewfinder wins over one that is read first', Array(9).fill([outside(B), A]), [A]],
  ['of two codes outside the viewfinder, neither counts', Array(9).fill([outside(A), outside(B)]), []],
  ['a code that passes by on the way to another does not count', [outside(B), outside(B), A], [A]],
  ['a code that stays alone in view counts wherever it is', Array(9).fill(outside(A)), [A]],
  [
    'a code moved into the viewfinder counts',
    [
      [A, outside(B)],
      [outside(A), B],
    ],
    [A, B],
  ],
  [
    'a household’s invitation counts once',
    Array(5).fill({ ...ADVERT, text: `https://a.example/app/join/${'a'.repeat(22)}` }),
    ['invitation'],
  ],
  ['an advertising code changes nothing', [ADVERT, [ADVERT, SHORT], [ADVERT, SHORT]], [SHORT]],
  ['an EAN then a DataMatrix are one scan with a lot', Array(9).fill([A, matrix('J204')]), [A, '+J204']],
  ['a DataMatrix then an EAN are one scan with a lot', Array(9).fill([matrix('J204'), A]), [`${A} J204`]],
  [
    'the nearest lot is the pack’s own',
    Array(9).fill([A, outside(matrix('J204'), 1.2), outside(matrix('K9'), 3)]),
    [A, '+J204'],
  ],
  [
    'a second pack of another lot is another scan',
    [...Array(4).fill(matrix('J204')), matrix('J205')],
    [`${A} J204`, `${A} J205`],
  ],
  ['a wrong check digit is reported once', ['9521234000014', '9521234000014'], ['unreadable']],
])('%s', (_, reads, scans) => expect(scansOf(createScanFilter(), reads)).toEqual(scans));

test('a code still in view after going back from its sheet does not open it again', () => {
  const filter = createScanFilter();
  scansOf(filter, [A]);
  filter.pause(50);
  filter.resume(60_000);
  expect(scansOf(filter, [A, A, B], 61_000)).toEqual([B]);
});

test('a code that left the view before the camera went off counts as soon as it is back on', () => {
  const filter = createScanFilter();
  scansOf(filter, [A]);
  filter.pause(10_000);
  filter.resume(60_000);
  expect(scansOf(filter, [A], 60_100)).toEqual([A]);
});

test('short looks between other scans add up to having left the view', () => {
  const filter = createScanFilter();
  const scans = [A, B, '9521234000037', A].flatMap((code, turn) => {
    filter.resume(turn * 10_000);
    const opened = scansOf(filter, [code], turn * 10_000 + 900);
    filter.pause(turn * 10_000 + 950);
    return opened;
  });
  expect(scans.at(-1)).toBe(A);
});

test('a code brought back soon after leaving its sheet counts again', () => {
  const filter = createScanFilter();
  scansOf(filter, [A]);
  filter.pause(50);
  filter.resume(4000);
  expect(scansOf(filter, [A], 5100)).toEqual([A]);
});

test('a lot read just after the camera went off still completes the scan', () => {
  const filter = createScanFilter();
  scansOf(filter, [A]);
  filter.pause(20);
  expect(scansOf(filter, [[matrix('J204'), B]], 60)).toEqual(['+J204']);
});

test('another lot of the same product is a new scan, however soon the shopper comes back', () => {
  const filter = createScanFilter();
  expect(scansOf(filter, [matrix('J204')])).toEqual([`${A} J204`]);
  filter.pause(100);
  filter.resume(700);
  expect(scansOf(filter, [matrix('J205')], 800)).toEqual([`${A} J205`]);
});
