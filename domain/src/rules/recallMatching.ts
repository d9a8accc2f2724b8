import { splitWords, stemOf } from '../search/words';
import { foldText } from './text';

const wordSet = (words: string): Set<string> => new Set(words.split(' ').map(stemOf));

const SMALL_WORDS = wordSet('a au aux d de des du en et l la le les ou par pour s sur un une');
/** Words that say how a product is packed, sold or praised, and not what it is. */
const PACK_WORDS = wordSet(
  'aoc aop bac barquette bio biologique bocal boite bouteille brique bte caissette coupe environ etui fermier ' +
    'fermiere flacon igp lot maison pack paquet piece pot pur rayon sachet stg tube vendu vendue veritable vrac x',
);
const PACK_PHRASES = /\b(au lait cru|sous vide|sous atmosphere|label rouge)\b/g;
const QUANTITY = /\bx?\d+([.,x/]\d+)*(?![\d.,]* ?%) ?(k?gr?s?|mg|[mc]?l|litres?|grammes?|tranches?)?\b/g;

/** One key for each brand of a list such as "Grand Frais / Fresh", the same however it is punctuated. */
export function brandKeys(brands: string): string[] {
  const keyOf = (brand: string): string =>
    splitWords(brand)
      .join(' ')
      .replace(/^(marque )?(l|la|le|les) |^marque | et /g, '')
      .replace(/ /g, '');
  return [...new Set(brands.split(/[/,;]| - /).map(keyOf))].filter(Boolean);
}

function distinctiveWords(name: string, brands: string): string[] {
  const ofBrand = new Set(splitWords(brands));
  const words = splitWords(foldText(name).replace(PACK_PHRASES, ' ').replace(QUANTITY, ' '))
    .filter((word) => !SMALL_WORDS.has(word) && !ofBrand.has(word))
    .map(stemOf);
  return [...new Set(words)].filter((word) => !PACK_WORDS.has(word));
}

/**
 * The same words, or one name that only adds a few to the other. Both must then start alike, since "pizza au
 * jambon cru" is no "jambon cru", and share two words, since "fromage" would mark a retailer's whole range.
 */
function isSameName(one: string[], other: string[]): boolean {
  const [shorter, longer] = one.length <= other.length ? [one, other] : [other, one];
  if (shorter.length === 0 || !shorter.every((word) => longer.includes(word))) return false;
  if (shorter.length === longer.length) return true;
  return shorter.length >= 2 && shorter[0] === longer[0] && longer.length < shorter.length * 2;
}

export interface NamedNotice {
  productName: string;
  brand: string;
}

export interface NamedProduct {
  name: string;
  brand: string;
  makerName: string;
}

/** Only a notice with no usable barcode is matched by name: one that has barcodes has said which products it means. */
export function isMatchedByName(notice: NamedNotice & { barcodes: string[] }): boolean {
  return notice.barcodes.length === 0 && notice.brand !== '' && notice.productName !== '';
}

/** Finds, among `notices`, those with a product's brand and the distinctive words of its name. */
export function createNameMatcher<Notice extends NamedNotice>(
  notices: Notice[],
): (product: NamedProduct) => Notice[] {
  const byBrand = new Map<string, { notice: Notice; words?: string[] }[]>();
  for (const notice of notices) {
    const entry = { notice };
    for (const key of brandKeys(notice.brand)) {
      if (!byBrand.get(key)?.push(entry)) byBrand.set(key, [entry]);
    }
  }

  return (product) => {
    const brand = product.brand || product.makerName;
    const candidates = new Set(brandKeys(brand).flatMap((key) => byBrand.get(key) ?? []));
    if (candidates.size === 0) return [];
    const words = distinctiveWords(product.name, brand);
    return [...candidates]
      .filter((entry) =>
        isSameName(words, (entry.words ??= distinctiveWords(entry.notice.productName, entry.notice.brand))),
      )
      .map(({ notice }) => notice);
  };
}
