import { checkDigit } from './barcode';

/**
 * The start of a weighed pack's key that names the item: the first 7 printed digits. The rest is the pack's
 * own price or weight. Null for any other code.
 */
export function weighedItemPrefix(key: string): string | null {
  return /^0(02|2)/.test(key) ? key.slice(0, 8) : null;
}

/** How a notice names every pack of a weighed item: its prefix, zeros and a check digit. */
export function weighedItemKey(key: string): string | null {
  const body = weighedItemPrefix(key)?.padEnd(13, '0');
  return body === undefined ? null : `${body}${checkDigit(body)}`;
}

/** The codes by which a notice can name this pack. */
export function recallKeysOf(barcode: string): string[] {
  const item = weighedItemKey(barcode);
  return item === null || item === barcode ? [barcode] : [barcode, item];
}
