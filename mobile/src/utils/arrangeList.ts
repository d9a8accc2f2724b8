import type { ListEntry, ListOrder } from '../types/list';
import type { SavedSummary } from '../types/sheet';
import { makerOf, productName, searchFor } from './productText';

/** A heading, when sorted by maker, or the key of an entry. */
export type ListSlot =
  { kind: 'maker'; name: string; storeUrl: string | null } | { kind: 'entry'; key: string };

type Placed = Pick<ListEntry, 'key' | 'text' | 'addedAt'>;

interface Arrangement {
  order: ListOrder;
  search: string;
  summaryOf: (key: string) => SavedSummary | undefined;
  compare: (one: string, other: string) => number;
}

/** Ticks and quantities play no part, so a row never moves under the finger. */
export function arrangeList(
  entries: Placed[],
  { order, search, summaryOf, compare }: Arrangement,
): ListSlot[] {
  const matches = searchFor(search);
  const rows = entries
    .map((entry) => {
      const { product, standInName } = summaryOf(entry.key) ?? {};
      return {
        entry,
        product,
        name: entry.text ?? productName(entry.key, product, standInName),
        maker: makerOf(product),
      };
    })
    .filter(({ name, maker, product }) => matches(`${name} ${maker} ${product?.brand ?? ''}`));

  type Row = (typeof rows)[number];
  const byAdded = ({ entry: one }: Row, { entry: other }: Row): number =>
    one.addedAt + one.key < other.addedAt + other.key ? -1 : 1;
  const byName = (one: Row, other: Row): number => compare(one.name, other.name) || byAdded(one, other);
  const byMaker = (one: Row, other: Row): number =>
    Number(one.maker === '') - Number(other.maker === '') ||
    compare(one.maker, other.maker) ||
    byName(one, other);
  rows.sort({ added: byAdded, name: byName, maker: byMaker }[order]);

  const stores = new Map(
    rows.flatMap(({ maker, product }) => (product?.makerStoreUrl ? [[maker, product.makerStoreUrl]] : [])),
  );
  return rows.flatMap(({ entry, maker }, index): ListSlot[] => {
    const slot = { kind: 'entry', key: entry.key } as const;
    if (order !== 'maker' || rows[index - 1]?.maker === maker) return [slot];
    return [{ kind: 'maker', name: maker, storeUrl: stores.get(maker) ?? null }, slot];
  });
}
