import { foldText, LIMITS } from '@scanner/domain';
import { decodeHTMLAttribute } from 'entities';

const HTML_TAG = /<\/?(?:a|b|br|div|em|font|i|p|span|strong|u)\b[^<>]*>/gi;
const INVISIBLE = /[\p{Cs}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff\ufffd]/gu;
const ODD_SPACING = /[\s\p{Cc}]{2,}|[^\S ]|\p{Cc}/gu;
const LONG_DECIMAL = /\d+[.,]\d{6,}/g;
const LANGUAGE_PREFIX = /^[a-z]{2}:(?=\S)/;
const PLACEHOLDER = /^(undefined|null|nan|none|unknown|inconnue?|n\/a|#n\/a|#\p{L}+[!?]|[^\p{L}\p{N}]*)$/iu;

function roundDecimal(number: string): string {
  const mark = number.includes(',') ? ',' : '.';
  return String(Number(Number(number.replace(',', '.')).toFixed(2))).replace('.', mark);
}

/** Some records were escaped twice. */
function decodeEntities(text: string): string {
  return text.includes('&') ? decodeHTMLAttribute(decodeHTMLAttribute(text)) : text;
}

/** One line without markup, or nothing when the cell only stands in for a missing value. */
export function plainText(cell: string | undefined): string | undefined {
  if (!cell) return undefined;
  const text = decodeEntities(cell)
    .replace(HTML_TAG, ' ')
    .replace(INVISIBLE, '')
    .replace(ODD_SPACING, ' ')
    .replace(LONG_DECIMAL, roundDecimal)
    .trim()
    .normalize();
  return PLACEHOLDER.test(text) ? undefined : text;
}

/** A name, a brand or a format: plain text that fits a heading. */
export function shortText(cell: string | undefined): string | undefined {
  const text = plainText(cell?.replaceAll('_', ' ').trim().replace(LANGUAGE_PREFIX, ''));
  if (!text || text.length <= LIMITS.nameLength) return text;
  return `${text.slice(0, LIMITS.nameLength - 1).replace(INVISIBLE, '')}…`;
}

/** What is left of a name without case, accents, spaces and punctuation. */
export function looseKey(text: string): string {
  return foldText(text).replace(/[^\p{L}\p{N}]/gu, '');
}

/** The items of a list. A comma between digits is a decimal mark. */
export function splitList(cell: string | undefined): string[] {
  if (!cell) return [];
  return decodeEntities(cell)
    .split(/[;|\n]|,(?!(?<=\d,)\d)/)
    .map((item) => item.trim())
    .filter(Boolean);
}

/** "en:glass-jar" reads "Glass jar". An item that is no tag keeps its hyphens. */
export function readableTag(item: string): string | undefined {
  const text = shortText(LANGUAGE_PREFIX.test(item) ? item.replaceAll('-', ' ') : item);
  return text?.replace(/^\p{Ll}(?!\p{Lu})/u, (initial) => initial.toUpperCase());
}

/** The first spelling of each item. */
export function distinct(items: (string | undefined)[], keyOf = looseKey): string[] {
  const firsts = new Map<string, string>();
  for (const item of items) {
    if (item === undefined) continue;
    const key = keyOf(item);
    if (!firsts.has(key)) firsts.set(key, item);
  }
  return [...firsts.values()];
}
