import {
  type Aisle,
  aisleOfText,
  AISLES,
  foldText,
  type Language,
  type ProductSummary,
  searchMatcher,
  splitMeasure,
} from '@scanner/domain';

import type { ListEntry, ListOrder } from '../types/list';
import type { SavedSummary } from '../types/sheet';
import { makerOf, productName } from './productText';

/** A heading, or an entry as it was when the list was arranged. */
export type ListSlot = { key: string } & (
  | { kind: 'maker'; name: string; storeUrl: string | null }
  | { kind: 'aisle'; aisle: Aisle | null }
  | { kind: 'entry'; entry: ListEntry }
);

interface Arrangement {
  order: ListOrder;
  search: string;
  language: Language;
  firstAisles: Aisle[];
  summaryOf: (key: string) => SavedSummary | undefined;
  compare: (one: string, other: string) => number;
}

interface Row {
  entry: ListEntry;
  product: ProductSummary | null;
  name: string;
}

export const aisleOfEntry = (
  { aisle, text }: ListEntry,
  product: ProductSummary | null,
  language: Language,
): Aisle | null => aisle ?? product?.aisle ?? aisleOfText(text ?? product?.name ?? '', language);

export const walkingOrder = (firstAisles: Aisle[]): Aisle[] => [...new Set([...firstAisles, ...AISLES])];

const slotOf = ({ entry }: Row): ListSlot => ({ kind: 'entry', key: entry.key, entry });

function groupBy<Key>(rows: Row[], keyOf: (row: Row) => Key): Map<Key, Row[]> {
  const groups = new Map<Key, Row[]>();
  for (const row of rows) {
    const key = keyOf(row);
    if (!groups.get(key)?.push(row)) groups.set(key, [row]);
  }
  return groups;
}

function underAisles(rows: Row[], { language, firstAisles }: Arrangement): ListSlot[] {
  const groups = groupBy(rows, ({ entry, product }) => aisleOfEntry(entry, product, language));
  return [...walkingOrder(firstAisles), null].flatMap((aisle): ListSlot[] => {
    const group = groups.get(aisle);
    return group ? [{ kind: 'aisle', key: `aisle ${aisle}`, aisle }, ...group.map(slotOf)] : [];
  });
}

function underMakers(rows: Row[], { compare }: Arrangement): ListSlot[] {
  return [...groupBy(rows, ({ product }) => foldText(makerOf(product)).replace(/[ '.-]/g, ''))]
    .sort(([one], [other]) => Number(one === '') - Number(other === '') || compare(one, other))
    .flatMap(([maker, group]): ListSlot[] => {
      const spellings = group.map(({ product }) => makerOf(product));
      const name = spellings.find((spelling) => spelling !== spelling.toLowerCase()) ?? spellings[0] ?? '';
      const storeUrl = group.map(({ product }) => product?.makerStoreUrl).find(Boolean) ?? null;
      return [{ kind: 'maker', key: `maker ${maker}`, name, storeUrl }, ...group.map(slotOf)];
    });
}

/** Ticks and quantities play no part, so a row never moves under the finger. */
export function arrangeList(entries: ListEntry[], arrangement: Arrangement): ListSlot[] {
  const { order, search, summaryOf, compare } = arrangement;
  const matches = searchMatcher(search);
  const rows = entries
    .map((entry): Row => {
      const { product = null, standInName } = summaryOf(entry.key) ?? {};
      const name =
        entry.text === null ? productName(entry.key, product, standInName) : splitMeasure(entry.text).name;
      return { entry, product, name };
    })
    .filter(
      ({ entry, product, name }) =>
        search === '' ||
        matches({
          ...product,
          name: `${entry.text ?? name} ${entry.note}`,
          barcode: entry.barcode ?? undefined,
        }),
    );

  const byAdded = ({ entry: one }: Row, { entry: other }: Row): number =>
    (one.addedAt === other.addedAt ? one.key < other.key : one.addedAt < other.addedAt) ? -1 : 1;
  const byName = (one: Row, other: Row): number => compare(one.name, other.name) || byAdded(one, other);
  rows.sort(order === 'name' || order === 'maker' ? byName : byAdded);

  if (order === 'aisle') return underAisles(rows, arrangement);
  return order === 'maker' ? underMakers(rows, arrangement) : rows.map(slotOf);
}
