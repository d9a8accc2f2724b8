const KEY_LENGTH = 14;
const PRINTED_LENGTHS = [8, 12, 13, 14];

export type BarcodeUse = 'product' | 'shopBrand' | 'shopLabel' | 'publication';

/** The GS1 check digit that follows `body`. */
export function checkDigit(body: string): number {
  let sum = 0;
  for (let fromRight = 0; fromRight < body.length; fromRight++) {
    sum += Number(body[body.length - 1 - fromRight]) * (fromRight % 2 === 0 ? 3 : 1);
  }
  return (10 - (sum % 10)) % 10;
}

/**
 * The 14-digit key of a code in any spelling, or null if it is no barcode. Each platform and the
 * recall feed spell a UPC-A differently, so raw strings are never compared.
 */
export function toBarcodeKey(spelling: string): string | null {
  const digits = spelling.replace(/[\s-]/g, '');
  if (!PRINTED_LENGTHS.includes(digits.length) || !/^\d+$/.test(digits) || /^0+$/.test(digits)) return null;
  return checkDigit(digits.slice(0, -1)) === Number(digits.at(-1)) ? digits.padStart(KEY_LENGTH, '0') : null;
}

/** The form printed on the pack: EAN-8, UPC-A, EAN-13 or a case's 14 digits. */
export function printedBarcode(key: string): string {
  if (key.startsWith('000000')) return key.slice(6);
  if (key.startsWith('00')) return key.slice(2);
  return key.startsWith('0') ? key.slice(1) : key;
}

/** The product inside an outer case, which is what shoppers scan; null for any other code. */
export function barcodeInsideCase(key: string): string | null {
  if (!/^[1-8]/.test(key)) return null;
  const body = `0${key.slice(1, -1)}`;
  return `${body}${checkDigit(body)}`;
}

/** Shops hand out some prefixes themselves, so those codes do not name one product. */
export function barcodeUse(key: string): BarcodeUse {
  if (key.startsWith('000000')) return /^[02]/.test(key.slice(6)) ? 'shopBrand' : 'product';
  if (/^0(02|04|2)/.test(key)) return 'shopLabel';
  return /^097[7-9]/.test(key) ? 'publication' : 'product';
}

export function canBeSubmitted(key: string): boolean {
  return ['product', 'shopBrand'].includes(barcodeUse(key));
}
