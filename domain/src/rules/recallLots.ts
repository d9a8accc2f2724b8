import { recallKeysOf } from './recallWeighedPacks';
import { foldText } from './text';

/** The lots of a notice that can concern one product: those of its other products are left out. */
export function lotsOf<Lot extends { barcode: string | null }>(
  { lots }: { lots: Lot[] },
  barcode?: string,
): Lot[] {
  if (barcode === undefined) return lots;
  const keys = recallKeysOf(barcode);
  return lots.filter((lot) => lot.barcode === null || keys.includes(lot.barcode));
}

/** `notListed` does not mean that a pack is unaffected: notices also describe lots in prose and in attachments. */
export type LotVerdict = 'named' | 'everyLot' | 'notListed';

const EVERY_LOT = /^(tous|tout|toutes)( les?)?( lots?)?( sont)?( concernes?| confondus?)?\W*$/;
const EXCEPTIONS = /\b(sauf|hors|hormis|excepte|a l'exception)\b(.*)/;
const BY_PREFIX = /\b(commen[a-z]+|debut[a-z]+) par\b/;
const LOT_SEPARATOR = /[,;:()+&°]+/;
/** A slash separates two lots only between long parts: "046/26" is one lot. */
const SLASH_BETWEEN_LOTS = /\/(?=[a-z\d]{5})/;
const MOST_WORDS_IN_A_LOT = 4;

/** Packs and notices differ in spaces, punctuation and the "L" or "Lot" in front. */
function bareLot(folded: string): string {
  return folded
    .replace(/^(lots?)? ?n ?°/, '')
    .replace(/[^a-z\d]/g, '')
    .replace(/^(lots?)?l?(?=.)/, '');
}

/** A lot can be written with spaces, in the middle of a sentence. */
function runsOfWords(text: string): string[] {
  const words = text.split(' ');
  return words.flatMap((_, start) =>
    Array.from({ length: MOST_WORDS_IN_A_LOT }, (_, more) => words.slice(start, start + more + 1).join('')),
  );
}

function namesLot(description: string, lot: string): boolean {
  const listed = description.replace(EXCEPTIONS, '');
  // A lot with no digit could be any word of a sentence.
  if (!/\d/.test(lot)) return listed.split(LOT_SEPARATOR).some((part) => bareLot(part) === lot);

  const codes = listed
    .split(LOT_SEPARATOR)
    .flatMap((part) => [part, ...part.split(SLASH_BETWEEN_LOTS)])
    .flatMap(runsOfWords)
    .map(bareLot);
  return BY_PREFIX.test(listed)
    ? codes.some((code) => /\d/.test(code) && lot.startsWith(code))
    : codes.includes(lot);
}

function coversEveryLot(description: string, lot: string): boolean {
  const excepted = EXCEPTIONS.exec(description)?.[2];
  return EVERY_LOT.test(description.replace(EXCEPTIONS, '')) && !(excepted && namesLot(excepted, lot));
}

/** Compares the lot of a pack, scanned or typed, with the lots of a notice. */
export function checkLot(lots: { lot: string | null }[], packLot: string): LotVerdict {
  const lot = bareLot(foldText(packLot));
  const descriptions = lots.map((one) => foldText(one.lot ?? ''));
  if (lot !== '' && descriptions.some((description) => namesLot(description, lot))) return 'named';
  return descriptions.some((description) => coversEveryLot(description, lot)) ? 'everyLot' : 'notListed';
}
