import { foldText } from '@scanner/domain';

export const TOO_WIDE = 'more cells than the header has columns';
export const MAX_ROWS_ABOVE_HEADER = 50;

/** The headings under which each field may come, the preferred one first. */
export type Headings<Field extends string> = Record<Field, readonly string[]>;

export type Cells<Field extends string> = Partial<Record<Field, string>>;

/** One record of a file, or the reason why it cannot be read. */
export type Row<Field extends string> =
  { line: number; cells: Cells<Field> } | { line: number; fault: string };

export interface Header<Field extends string> {
  titles: string[];
  columns: [field: Field, index: number][];
  /** Every row starts as a copy of this, which is several times quicker than adding its fields one by one. */
  blank: Cells<Field>;
  /** Headings that name no field. */
  unused: string[];
}

/** Gives the header that these cells make, if they are one. */
export type HeaderReader<Field extends string> = (titles: string[]) => Header<Field> | undefined;

/** A remark in brackets, unless it changes what the column's numbers mean. */
const REMARK = /\((?![^)]*(k(j|cal)|\bmg\b|portion|serving|prepar))[^()]*\)/g;
const PER_100 = /(\/|\bpour|\bper) ?100 ?(g|ml)/g;

/** "Matières grasses (g)" and "matieres_grasses" are one heading; "Énergie (kJ)" keeps its unit. */
export function headingKey(heading: string): string {
  return foldText(heading.slice(0, 200))
    .replace(REMARK, '')
    .replace(PER_100, '')
    .replace(/[^a-z\d]/g, '');
}

export function readHeader<Field extends string>(titles: string[], headings: Headings<Field>): Header<Field> {
  const keys = titles.map(headingKey);
  const columns = (Object.keys(headings) as Field[]).flatMap((field): [Field, number][] => {
    const index = headings[field].map((name) => keys.indexOf(headingKey(name))).find((found) => found >= 0);
    return index === undefined ? [] : [[field, index]];
  });
  const unused = titles.filter((title, at) => title.trim() && !columns.some(([, index]) => index === at));
  const blank = Object.fromEntries(columns.map(([field]) => [field, undefined])) as Cells<Field>;
  return { titles, columns, blank, unused };
}

export function hasColumn<Field extends string>(header: Header<Field>, field: Field): boolean {
  return field in header.blank;
}

export const hasText = (values: string[]): boolean => values.some((value) => value.trim());

export function rowUnder<Field extends string>(
  header: Header<Field>,
  line: number,
  values: string[],
): Row<Field> {
  // A stray separator has moved the later cells under the wrong headings.
  if (hasText(values.slice(header.titles.length))) return { line, fault: TOO_WIDE };
  const cells = { ...header.blank };
  for (const [field, index] of header.columns) cells[field] = values[index]?.trim() || undefined;
  return { line, cells };
}
