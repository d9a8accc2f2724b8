import { stripVTControlCharacters } from 'node:util';

import { foldText, LIMITS } from '@scanner/domain';
import { decodeHTMLAttribute } from 'entities';

import { memoize } from './memoize';

const HTML_TAG = /<\/?(?:a|b|br|div|em|font|i|p|span|strong|u)\b[^<>]*>/gi;
const INVISIBLE = /[\p{Cs}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff\ufffd]/gu;
const ESCAPING_BACKSLASH = /\\(?=['"])/g;
const ODD_SPACING = /[\s\p{Cc}]{2,}|[^\S ]|\p{Cc}/gu;
const LONG_DECIMAL = /(?<!\d)\d+[.,]\d{6,}/g;
/** Most cells hold only Latin letters and punctuation, and skip the passes above. */
const MAY_NEED_CLEANING = /[^ -~¡-¬®-ſ’]|[&<\\]| {2}|[.,]\d{6}/;
const LANGUAGE_PREFIX = /^[a-z]{2}:(?=\S)/;
const LOST_PERCENT = /(?<=:)\d+(?=-(less|more|natur|for|de|pur|vege))/;
const PLACEHOLDER = /^(undefined|null|nan|none|unknown|inconnue?|n\/a|#n\/a|#\p{L}+[!?]|[^\p{L}\p{N}]*)$/iu;

function roundDecimal(number: string): string {
  const mark = number.includes(',') ? ',' : '.';
  return String(Number(Number(number.replace(',', '.')).toFixed(2))).replace('.', mark);
}

/** Some records were escaped twice. */
function decodeEntities(text: string): string {
  return text.includes('&') ? decodeHTMLAttribute(decodeHTMLAttribute(text)) : text;
}

function withoutMarkup(cell: string): string {
  return stripVTControlCharacters(decodeEntities(cell))
    .replace(HTML_TAG, ' ')
    .replace(ESCAPING_BACKSLASH, '')
    .replace(INVISIBLE, '')
    .replace(ODD_SPACING, ' ')
    .replace(LONG_DECIMAL, roundDecimal)
    .normalize();
}

/** One line without markup, or nothing when the cell only stands in for a missing value. */
export function plainText(cell: string | undefined): string | undefined {
  if (!cell) return undefined;
  const text = (MAY_NEED_CLEANING.test(cell) ? withoutMarkup(cell) : cell).trim();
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
  return (/^[ -~]*$/.test(text) ? text.toLowerCase() : foldText(text)).replace(/[^\p{L}\p{N}]/gu, '');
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
  const text = shortText(
    LANGUAGE_PREFIX.test(item) ? item.replace(LOST_PERCENT, '$&%').replaceAll('-', ' ') : item,
  );
  return text?.replace(/^\p{Ll}(?!\p{Lu})/u, (initial) => initial.toUpperCase());
}

const itemKey = memoize(looseKey);

/** The first spelling of each item, or undefined rather than an empty list. */
export function distinct(items: (string | undefined)[], keyOf = itemKey): string[] | undefined {
  const firsts: string[] = [];
  const keys = new Set<string>();
  for (const item of items) {
    if (item !== undefined && keys.size < keys.add(keyOf(item)).size) firsts.push(item);
  }
  return firsts.length > 0 ? firsts : undefined;
}
