import fc from 'fast-check';

import { readScannedCode, readTypedCode } from './packCode';

const barcode = '09527001000804';
const pack = { barcode, lot: 'J204', useBy: '2027-02-12' };

test.each([
  ['ean13', '9527001000804', { barcode }],
  ['datamatrix', '01095270010008041727021210J204', pack],
  ['datamatrix', '\u001d010952700100080410J204\u001d17270212', pack],
  ['datamatrix', ']d2010952700100080421S1\u001d10J204\u001d17270212', pack],
  ['code128', ']C1010952700100080431030007501727021210J204', pack],
  ['datamatrix', '010952700100080417270200', { barcode, useBy: '2027-02-28' }],
  ['datamatrix', '01095270010008041527021210J204', { barcode, lot: 'J204' }],
  ['datamatrix', '01095270010008041727131210J204', { barcode, lot: 'J204' }],
  ['qr', 'https://id.valdoree.example/01/09527001000804/10/J205', { barcode, lot: 'J205' }],
  ['qr', 'HTTPS://A.EXAMPLE/fr/01/9527001000804/22/10/10/J204?utm=x&17=270212', pack],
  ['qr', 'https://a.example/01/09527001000804/10/A%2F12/21/7', { barcode, lot: 'A/12' }],
  ['qr', 'https://a.example/01/09527001000804', { barcode }],
  ['qr', 'https://a.example/01/09527001000805', null],
  ['qr', 'https://a.example/jeu-concours?ean=9527001000804', null],
  ['qr', '9527001000804', null],
  ['code128', '9527001000804', null],
  ['code128', '00095270010000000018', null],
])('%s %j', (type, text, code) => expect(readScannedCode(text, type)).toEqual(code));

test.each([
  ['04252614', '00042100005264'],
  ['01234531', '00012300000451'],
  ['01234543', '00012340000053'],
  ['01234565', '00012345000065'],
  ['0012345000065', '00012345000065'],
])('the UPC-E %s is the UPC-A %s', (text, key) => {
  expect(readScannedCode(text, 'upc_e')).toEqual({ barcode: key });
});

test.each([
  ['952 7001 00080 4', { barcode }],
  ['(01) 09527001000804 (17) 270212 (10) J204', pack],
  ['(01)09527001000804(10)J204(17)270212', pack],
  ['01234565', { barcode: '00000001234565' }],
  ['04252614', { barcode: '00042100005264' }],
  ['9527001000805', null],
  ['lait entier', null],
  ['', null],
])('typed: %j', (text, code) => expect(readTypedCode(text)).toEqual(code));

test('any lot comes back whole from a DataMatrix and from a link', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[\w./+%&-]{1,20}$/), (lot) => {
      const link = `https://a.example/01/${barcode}/10/${encodeURIComponent(lot)}?17=270212`;
      expect(readScannedCode(link, 'qr')).toEqual({ ...pack, lot });
      expect(readScannedCode(`01${barcode}10${lot}\u001d17270212`, 'datamatrix')).toEqual({ ...pack, lot });
    }),
    { seed: 21 },
  );
});
