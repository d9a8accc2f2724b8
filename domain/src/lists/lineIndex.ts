import { foldText } from '../rules/text';

/** A text's accents, each with the letter that it is on. */
const accentsOf = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .match(/.[\u0300-\u036f]/g)
    ?.join('') ?? '';

export interface LineIndex<Line> {
  add: (line: Line) => void;
  find: (text: string) => Line | undefined;
}

/**
 * Finds the line that reads the same as a text. Case and missing accents make no difference ("Œufs" and "oeufs",
 * "café" and "cafe"), but different accents do ("pâte" and "pâté").
 */
export function createLineIndex<Line extends { text: string | null }>(
  lines: Iterable<Line>,
): LineIndex<Line> {
  const byFolded = new Map<string, Map<string, Line>>();

  function add(line: Line): void {
    if (line.text === null) return;
    const folded = foldText(line.text);
    byFolded.set(folded, (byFolded.get(folded) ?? new Map<string, Line>()).set(accentsOf(line.text), line));
  }

  function find(text: string): Line | undefined {
    const spellings = byFolded.get(foldText(text));
    if (!spellings) return undefined;
    const accents = accentsOf(text);
    const [plainest = ''] = [...spellings.keys()].sort();
    return spellings.get(accents) ?? spellings.get(accents === '' ? plainest : '');
  }

  for (const line of lines) add(line);
  return { add, find };
}
