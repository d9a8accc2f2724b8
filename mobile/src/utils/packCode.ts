import { toBarcodeKey } from '@scanner/domain';
import { parseBarcode } from 'gs1-barcode-parser-mod';

/** What a code on a pack says. Only GS1's longer codes give a lot and a date. */
export interface PackCode {
  barcode: string;
  lot?: string;
  /** As YYYY-MM-DD. */
  useBy?: string;
}

const [GTIN, LOT, USE_BY] = ['01', '10', '17'];
/** Ends an element of variable length, such as a lot. */
const SEPARATOR = '\u001d';
const GS1_DATE = /^\d\d(0[1-9]|1[0-2])([0-2]\d|3[01])$/;
const DIGITAL_LINK = /^https?:\/\/[^?#]+?\/01\/(\d{8}|\d{12,14})(?=$|[/?#])([^?#]*)(?:\?([^#]*))?/i;

/** The codes that hold a product's number and nothing else, by expo-camera's names. */
export const RETAIL_TYPES = ['ean13', 'ean8', 'upc_a', 'upc_e'] as const;
export const GS1_TYPES = ['datamatrix', 'code128', 'qr'] as const;

export const isRetailType = (type: string): boolean => RETAIL_TYPES.some((retail) => retail === type);

/** A UPC-E is a UPC-A without its run of zeros. The digit before the check digit says where they were. */
function expandUpcE(digits: string): string {
  return digits
    .replace(
      /^([01]\d{2})(\d{3})([0-2])(\d)$/,
      (_, head, item, last, check) => `${head}${last}0000${item}${check}`,
    )
    .replace(/^([01]\d{3})(\d{2})3(\d)$/, (_, head, item, check) => `${head}00000${item}${check}`)
    .replace(/^([01]\d{4})(\d)4(\d)$/, (_, head, item, check) => `${head}00000${item}${check}`)
    .replace(/^([01]\d{5})([5-9]\d)$/, (_, head, tail) => `${head}0000${tail}`);
}

function readNumber(digits: string): PackCode | null {
  const barcode = toBarcodeKey(digits);
  return barcode === null ? null : { barcode };
}

function readElements(text: string): PackCode | null {
  const { parsedCodeItems } = parseBarcode(text.startsWith(SEPARATOR) ? text.slice(1) : text);
  const [gtin, lot, useBy] = [GTIN, LOT, USE_BY].map((id) => parsedCodeItems.find(({ ai }) => ai === id));
  const code = readNumber(gtin?.raw ?? '');
  if (code && lot?.raw) code.lot = lot.raw;
  // The parser would turn month 13 into next January.
  if (code && useBy && GS1_DATE.test(useBy.raw)) code.useBy = useBy.isoDate;
  return code;
}

/** The same elements as a DataMatrix would hold them. The address itself is never opened. */
function elementsOfLink([, gtin = '', path = '', query = '']: RegExpExecArray): string {
  const lot = /^(?:\/[^/]+\/[^/]+)*?\/10\/([^/]+)/.exec(path)?.[1];
  const useBy = /(?:^|&)17=(\d{6})(?:&|$)/.exec(query)?.[1];
  return [GTIN + gtin.padStart(14, '0'), useBy && USE_BY + useBy, lot && LOT + decodeURIComponent(lot)].join(
    '',
  );
}

function readGs1(text: string): PackCode | null {
  const link = DIGITAL_LINK.exec(text);
  try {
    return readElements(link ? elementsOfLink(link) : text);
  } catch {
    // Packs also carry advertising and factory codes.
    return null;
  }
}

/** A code that the camera read. Its type decides, because most UPC-Es also pass as an EAN-8. */
export function readScannedCode(text: string, type: string): PackCode | null {
  return isRetailType(type) ? readNumber(type === 'upc_e' ? expandUpcE(text) : text) : readGs1(text);
}

/** What is printed under a code, as a shopper types or pastes it. */
export function readTypedCode(typed: string): PackCode | null {
  const text = typed.replace(/\s/g, '');
  return readNumber(text) ?? readNumber(expandUpcE(text)) ?? readGs1(text);
}
