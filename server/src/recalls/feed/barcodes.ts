import { barcodeInsideCase, toBarcodeKey, weighedItemKey } from '@scanner/domain';

const LABEL = String.raw`\b(?:ean(?: ?-?(?:8|13)\b)?|gtin|gencode?|codes?[ -](?:[àa] )?barres?)s?[\s:=.n°-]{0,8}`;
const DIGITS = String.raw`(?:\d{12,14}|\d{8}|\d(?: ?\d){12})(?!\d)`;
/** "EAN: 9521234000013, 9521234000020". */
const LABELLED_CODES = new RegExp(String.raw`${LABEL}(${DIGITS}(?: ?(?:[,;/]|et|ou) ?${DIGITS})*)`, 'gi');
/** One number in ten passes the check digit, so without a label only the length of an EAN-13 is trusted. */
const BARE_CODE = /(?<![\p{L}\d]|\d[./-]|\b(?:lots?|s[ée]ries?)\b\D{0,8})\d{13}(?![\p{L}\d]|[.-]\d)/giu;

/** Notices name a weighed item by its first 7 digits and zeros, mostly with a wrong check digit. */
function keysOf(spelling: string): string[] {
  const digits = spelling.replace(/ /g, '');
  const item = /^\d{6,8}[0x]{5}[\dx]$/i.test(digits) ? weighedItemKey(digits.padStart(14, '0')) : null;
  const key = item ?? toBarcodeKey(spelling);
  // An outer case brings the product inside it, which is what shoppers scan.
  return key === null ? [] : [key, barcodeInsideCase(key) ?? []].flat();
}

/** The barcodes of a cell that is meant for one, and may list several. */
export function barcodesInCell(cell: string): string[] {
  const whole = keysOf(cell);
  return whole.length > 0 ? whole : (cell.match(/\d+/g) ?? []).flatMap(keysOf);
}

export function labelledBarcodes(text: string): string[] {
  return [...text.matchAll(LABELLED_CODES)].flatMap(([, codes = '']) =>
    (codes.match(new RegExp(DIGITS, 'g')) ?? []).flatMap(keysOf),
  );
}

/** The barcodes of free text, such as a lot or a description. */
export function barcodesInText(text: string): string[] {
  return [...labelledBarcodes(text), ...(text.match(BARE_CODE) ?? []).flatMap(keysOf)];
}

/** "ean 9521234000013 lot g88" is the lot "g88". */
export function withoutLabelledBarcodes(lot: string): string {
  if (labelledBarcodes(lot).length === 0) return lot;
  return lot.replace(LABELLED_CODES, ' ').replace(/^[\s,;/-]*(lot\b[\s:]*)?/i, '');
}
