import { lazy } from '../../caching';
import type { Language } from '../../rules/vocabulary';

/** The order of the language columns in every table. */
const COLUMNS: Record<Language, number> = { en: 0, fr: 1, it: 2, de: 3, es: 4, pt: 5, nl: 6 };

/** The entries of a comma-separated list, which may wrap anywhere. */
export function entriesOf(list: string): string[] {
  return list
    .split(',')
    .map((entry) => entry.trim())
    .filter(Boolean);
}

const cellsOf = (row: string): string[] => row.split(/ \|(?= |$)/).map((cell) => cell.trim());

/** A table with one row a line and " | " between cells, by its first cell. */
export function rowsOf(table: string): Map<string, string[]> {
  const rows = table.split('\n').filter(Boolean).map(cellsOf);
  return new Map(rows.map(([key = '', ...cells]) => [key, cells]));
}

/** A row with a single cell reads the same in every language. */
export function inLanguage(cells: readonly string[], language: Language): string {
  return cells[COLUMNS[language]] ?? cells[0] ?? '';
}

/** "{lait|crème} de coco" is "lait de coco" and "crème de coco". */
export function expandChoices(pattern: string): string[] {
  const open = pattern.indexOf('{');
  if (open < 0) return [pattern];
  const close = pattern.indexOf('}', open);
  const endings = expandChoices(pattern.slice(close + 1));
  return pattern
    .slice(open + 1, close)
    .split('|')
    .flatMap((choice) => endings.map((ending) => pattern.slice(0, open) + choice + ending));
}

/** Looks up a table of texts, which is parsed on first use. */
export function textLookup(table: string): (key: string, language: Language) => string | null {
  const rows = lazy(() => rowsOf(table));
  return (key, language) => {
    const cells = rows().get(key);
    return cells ? inLanguage(cells, language) : null;
  };
}

export const withCapital = (text: string): string =>
  text.replace(/^(?:ij|.)/, (initial) => initial.toUpperCase());
