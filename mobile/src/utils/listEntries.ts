import { createLineIndex, type ListName } from '@scanner/domain';

import type { EntryPlace, Listable, ListEntry } from '../types/list';

/** What an entry is about: a product, or a line of text. */
export type Subject = Pick<ListEntry, 'barcode' | 'text'>;

export const entryId = ({ list, key }: EntryPlace): string => `${list}/${key}`;

export const entriesOf = (rows: ReadonlyMap<string, ListEntry> | null, list: ListName): ListEntry[] =>
  [...(rows?.values() ?? [])].filter((entry) => entry.list === list);

export const otherList = (list: ListName): ListName => (list === 'favourite' ? 'repurchase' : 'favourite');

export const subjectOf = (item: Listable): Subject =>
  'barcode' in item ? { barcode: item.barcode, text: null } : { barcode: null, text: item.text };

export const listableOf = ({ barcode, text }: Subject): Listable =>
  barcode === null ? { text: text ?? '' } : { barcode };

export interface SubjectIndex<Row> {
  add: (row: Row) => void;
  /** The row of the same product, or of a line that reads the same. */
  find: (subject: Subject) => Row | undefined;
}

export function createSubjectIndex<Row extends Subject>(rows: Row[]): SubjectIndex<Row> {
  const lines = createLineIndex(rows);
  const products = new Map(rows.map((row) => [row.barcode, row]));
  return {
    add(row) {
      lines.add(row);
      products.set(row.barcode, row);
    },
    find: ({ barcode, text }) => (text === null ? products.get(barcode) : lines.find(text)),
  };
}
