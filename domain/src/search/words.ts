import { foldText } from '../rules/text';

/** Letters and digits are apart, so that "500g" finds "500 g". The length keeps a word within an index entry. */
const WORD = /\p{L}{1,30}|\p{N}{1,30}/gu;
const HYPHENATED = /\p{L}+(?:[-‐‑]\p{L}+)+/gu;

/** Articles and prepositions, which names use or leave out at will. Not "the", which is also tea. */
const STOP_WORDS = new Set('a au aux d de des du en et l la le les and of'.split(' '));

export const isStopWord = (word: string): boolean => STOP_WORDS.has(word);

/** The words of a text, without case, accents or punctuation. */
export const splitWords = (text: string): string[] => foldText(text).match(WORD) ?? [];

/** One form for a folded word and its plural. It need not be a real word: "bocal" and "bocaux" give "bocau". */
export function stemOf(word: string): string {
  if (word.length < 4) return word;
  if (word.endsWith('s') || word.endsWith('ux')) word = word.slice(0, -1);
  return word.endsWith('al') ? `${word.slice(0, -1)}u` : word;
}

/**
 * The words under which a text is found. "Coca-Cola" is also found as "cocacola".
 * The server stores these: a change here needs a migration that queues every product for the index again.
 */
export function searchWords(text: string): string[] {
  const joined = (text.normalize().match(HYPHENATED) ?? []).map((compound) =>
    compound.replace(/\P{L}/gu, ''),
  );
  return [...new Set(splitWords([text, ...joined].join(' ')).map(stemOf))];
}

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Every spelling that is one wrong, missing, extra or swapped letter away from `word`. */
export function oneEditAway(word: string): string[] {
  const spellings = new Set<string>();
  for (let at = 0; at <= word.length; at++) {
    const [before, letter, after] = [word.slice(0, at), word.charAt(at), word.slice(at + 1)];
    spellings.add(before + after).add(before + after.charAt(0) + letter + after.slice(1));
    for (const other of LETTERS) spellings.add(before + other + after).add(before + other + letter + after);
  }
  spellings.delete(word);
  return [...spellings];
}
