import { createScanFilter } from './scanFilter';

const [A, B, SHORT] = ['9521234000013', '9521234000020', '95212340'];

/** What comes of reads 500 ms apart; null is a moment with no code in view. */
function film(filter, reads, start = 0) {
  return reads.flatMap((raw, index) => {
    const verdict = raw && filter.read(raw, start + index * 500);
    return !verdict || verdict.kind === 'ignored'
      ? []
      : (verdict.barcode?.replace(/^0+/, '') ?? verdict.kind);
  });
}

test.each([
  ['a code held for 20 s counts once', Array(40).fill(A), [A]],
  ['another code counts at once, and two in view count once each', [A, B, A, B, A], [A, B]],
  ['a code counts again once it has left the view', [A, null, null, A, ...Array(5).fill(null), A], [A, A]],
  ['a short code read once is ignored', [SHORT, A], [A]],
  ['a short code needs two reads in a row', [SHORT, SHORT, SHORT], [SHORT]],
  ['two spellings of a UPC-A are one code', ['012345006784', '0012345006784'], ['12345006784']],
  ['a wrong check digit is reported once', ['9521234000014', '9521234000014'], ['unreadable']],
])('%s', (_, reads, scans) => expect(film(createScanFilter(), reads)).toEqual(scans));

test('a code still in view after going back from its sheet does not open it again', () => {
  const filter = createScanFilter();
  film(filter, [A]);
  filter.pause(50);
  filter.resume(60_000);
  expect(film(filter, [A, A, B], 61_000)).toEqual([B]);
});

test('a code that left the view before the camera went off counts as soon as it is back on', () => {
  const filter = createScanFilter();
  film(filter, [A]);
  filter.pause(10_000);
  filter.resume(60_000);
  expect(film(filter, [A], 60_100)).toEqual([A]);
});

test('short looks between other scans add up to having left the view', () => {
  const filter = createScanFilter();
  const scans = [A, B, '9521234000037', A].flatMap((code, turn) => {
    filter.resume(turn * 10_000);
    const opened = film(filter, [code], turn * 10_000 + 900);
    filter.pause(turn * 10_000 + 950);
    return opened;
  });
  expect(scans.at(-1)).toBe(A);
});
