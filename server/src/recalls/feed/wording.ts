import { foldText } from '@scanner/domain';

// The feed is all lower case. These rules restore its capitals.

const SMALL_WORDS = new Set('a au aux de des du en et la le les ou par sur un une'.split(' '));
const LOT_WORDS = new Set([...SMALL_WORDS, ...'aucun est lot lots non pas tous tout'.split(' ')]);
const NO_BRAND =
  /^(sans( marque)?|neutre|aucune?( marque)?|pas de marque|non concerne|inconnue?|[^\p{L}\d]*)$|sans marque/u;

/** The first letter of the text, of a line, or after a full stop that ends no abbreviation. */
const SENTENCE_START = /(?<=^|\n|(?<!(?:^|[\s(])(?:\p{L}|cf|env|ex|r[eé]f|spp))[.!?] )\p{Ll}/gu;

const upper = (text: string): string => text.toUpperCase();
const capitalised = (text: string): string => text.replace(/^\p{Ll}/u, upper);

function asProperName(word: string): string {
  return SMALL_WORDS.has(foldText(word)) ? word : word.replace(/(?<=^|^[dl]['’])\p{Ll}(?!['’])/u, upper);
}

/** The feed's list items (`|`), each with its line breaks (`¤`) and without stray spaces. */
export function listItems(text: string): string[] {
  const linesOf = (item: string): string[] =>
    item.split(/[¤\n]/).map((line) => line.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim());
  return text
    .split('|')
    .map((item) => linesOf(item).filter(Boolean).join('\n'))
    .filter(Boolean);
}

export function oneLine(text: string): string {
  return listItems(text).join(', ').replaceAll('\n', ', ');
}

export function sentences(text: string): string {
  return listItems(text).join(', ').replace(SENTENCE_START, upper);
}

/** Codes get the capitals that packs print; the words around them stay words. */
export function lotWording(text: string): string {
  const lot = oneLine(text);
  const holdsCode = /\d/.test(lot) || !lot.includes(' ');
  const isCode = (word: string): boolean =>
    /\d/.test(word) || (holdsCode && /^[a-z]+$/.test(word) && (word.length <= 3 || word === lot));
  const words = /[\p{L}\d'’]+/gu;
  return capitalised(
    lot.replace(words, (word) => (isCode(word) && !LOT_WORDS.has(word) ? upper(word) : word)),
  );
}

export function nameWording(text: string): string {
  return capitalised(oneLine(text));
}

/** Brands and shops. */
export function properNames(text: string): string {
  return capitalised(oneLine(text).split(' ').map(asProperName).join(' '));
}

/** Empty where the notice says that there is no brand. */
export function brandWording(text: string): string {
  return NO_BRAND.test(foldText(oneLine(text))) ? '' : properNames(text);
}

/** "Name – Brand", unless there is no brand or the name already says it. */
export function titleWording(nameText: string, brandText: string): string {
  const name = nameWording(nameText);
  const brand = brandWording(brandText);
  const wordsOf = (text: string): string =>
    ` ${foldText(text)
      .replace(/[^\p{L}\d]+/gu, ' ')
      .trim()} `;
  return wordsOf(name).includes(wordsOf(brand)) ? name : [name, brand].filter(Boolean).join(' – ');
}
