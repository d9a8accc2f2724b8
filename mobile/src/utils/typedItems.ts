import {
  findGrocery,
  foldText,
  type Language,
  lineText,
  type ProductSummary,
  readTypedLine,
  searchWords,
  splitPastedLines,
  toBarcodeKey,
} from '@scanner/domain';

import type { Listable } from '../types/list';
import { makerOf } from './productText';

const DIGITS_OF_A_CODE = /^(\d *){8,14}$/;

export interface KnownProducts {
  onPhone: ProductSummary[];
  catalogue: ProductSummary[];
  language: Language;
}

export interface TypedItems {
  items: Listable[];
  /** The lines that cannot be added, which stay in the field. */
  refused: { line: string; reason: 'code' | 'text' }[];
}

/** Among several products of that name, the first is taken only if all are of one brand. */
export function productNamed(
  text: string,
  { onPhone, catalogue, language }: KnownProducts,
): ProductSummary | undefined {
  const folded = foldText(text);
  const isNamedSo = ({ name }: ProductSummary): boolean => foldText(name) === folded;
  // An everyday word such as "lait" stays a line of text, even if a product has exactly that name.
  const isEverydayWord =
    searchWords(findGrocery(text, language)?.term ?? '').join() === searchWords(text).join();
  const namesakes = isEverydayWord ? [] : catalogue.filter(isNamedSo);
  return (
    onPhone.find(isNamedSo) ??
    (new Set(namesakes.map((product) => foldText(makerOf(product)))).size === 1 ? namesakes[0] : undefined)
  );
}

/** What typed or pasted text puts on a list: one item a line, a product where a line is its barcode or its name. */
export function readTypedItems(typed: string, known: KnownProducts): TypedItems {
  const read: TypedItems = { items: [], refused: [] };
  for (const line of splitPastedLines(typed)) {
    // A number that is part of a product's name is no quantity.
    const { text, quantity } = productNamed(line, known)
      ? { text: line, quantity: undefined }
      : readTypedLine(line);
    const barcode = toBarcodeKey(text) ?? productNamed(text, known)?.barcode;
    if (barcode) read.items.push({ barcode, quantity });
    else if (DIGITS_OF_A_CODE.test(text)) read.refused.push({ line, reason: 'code' });
    else if (lineText.safeParse(text).success) read.items.push({ text, quantity });
    else read.refused.push({ line, reason: 'text' });
  }
  return read;
}
