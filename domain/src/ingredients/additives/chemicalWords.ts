import { cachedByTerm, createTerm, type Term } from '../text/terms';
import { OF, type Word } from '../text/words';
import { CATION_SPELLINGS } from './saltNames';

const SMALL_WORDS = new Set([
  OF,
  ...'l la au en em in et ou and e y und der degli dell delle 1 4 5'.split(' '),
]);
/** Food words that loose spelling would mistake for additives, such as "carotte" for "carotène". */
const FOOD_WORD = /^(?:[ck]arr?ott?[ae]?|karotten|advantage|carbonero|citroenpuree|milchsauer)$/;
const CATION_PATTERNS = Object.entries(CATION_SPELLINGS).map(([cation, spellings]) => ({
  cation,
  pattern: new RegExp(`^(?:monos?|bi|dis?|tris?|tetra|penta)?(?:${spellings})`),
}));

/** One key for a chemical word across languages and slips: "phosphates", "fosfato" and "fosfaat" are all "fosfat". */
function looseSpelling(word: string): string {
  return word
    .replace(/ph/g, 'f')
    .replace(/y/g, 'i')
    .replace(/que$|k/g, 'c')
    .replace(/([tgc])h/g, '$1')
    .replace(/([a-z])\1/g, '$1')
    .replace(/(.{3})(?:en|[aeio])$/, '$1');
}

function keysOf(key: string): string[] {
  if (SMALL_WORDS.has(key)) return [];
  if (FOOD_WORD.test(key)) return [`${key} (food)`];
  const metal = CATION_PATTERNS.find(({ pattern }) => pattern.test(key));
  if (!metal) return [looseSpelling(key)];
  const rest = key.replace(metal.pattern, '');
  return rest ? [metal.cation, looseSpelling(rest)] : [metal.cation];
}

const termsOfWord = cachedByTerm(({ folded, key }) => keysOf(key).map((part) => createTerm(folded, part)));
const termsOfPrefix = cachedByTerm(({ folded }) => keysOf(folded).map((part) => createTerm(folded, part)));

/** As in "mono - et diglycérides" and "di-, tri- et polyphosphates". Any other "di" is the Italian for "of". */
function isLonePrefix({ folded }: Word, next: Word | undefined): boolean {
  return (
    folded === 'mono' || folded === 'tri' || (folded === 'di' && /^(?:et|and|tri)$/.test(next?.key ?? ''))
  );
}

/** Words as additive names are compared: no small words, loose spelling, and "Dinatriumphosphat" as "Na" and "fosfat". */
export function toChemicalWords(words: Word[], correct = (term: Term): Term => term): Word[] {
  const chemical: Word[] = [];
  let startsItem = false;
  let gap = '';
  let followsPrefix = false;
  for (const [at, word] of words.entries()) {
    startsItem ||= word.startsItem && !followsPrefix;
    followsPrefix = isLonePrefix(word, words[at + 1]);
    gap += word.gap;
    for (const term of followsPrefix ? termsOfPrefix(word) : termsOfWord(word)) {
      const { folded, key, cache } = correct(term);
      chemical.push({ folded, key, cache, start: word.start, end: word.end, gap, startsItem });
      startsItem = false;
      gap = '';
    }
  }
  return chemical;
}
