import { printedBarcode, type Product, type ProductSummary } from '@scanner/domain';

export const joinDetails = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export const productName = (
  barcode: string,
  product: ProductSummary | null | undefined,
  standInName?: string,
): string => product?.name ?? standInName ?? printedBarcode(barcode);

/** Who to name as the maker: open data often gives only a brand. */
export const makerOf = (product: ProductSummary | null | undefined): string =>
  product?.makerName || product?.brand || '';

export function isOneOf<Known extends string>(known: readonly Known[], value: string): value is Known {
  return (known as readonly string[]).includes(value);
}

/** Keeps a number on one line with the word after it, as in "250 ml" or "31 Mar". */
export const unbroken = (text: string): string => text.replace(/(\d) (?=[a-z%])/gi, '$1\u00a0');

/** Lets a host or an e-mail address wrap between its parts, not in the middle of one. */
export const wrappable = (address: string): string => address.replace(/[.@]/g, '\u200b$&');

const NOVA_GROUPS = [1, 2, 3, 4] as const;

export const novaGroup = ({ nova }: Product): (typeof NOVA_GROUPS)[number] | undefined =>
  NOVA_GROUPS.find((group) => group === nova);
