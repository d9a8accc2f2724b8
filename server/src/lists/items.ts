import { LIMITS, type ListItem, type ListName } from '@scanner/domain';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';

import type { Db } from '../database/database';
import { isOutdated } from '../database/revisions';
import { HttpError } from '../http/httpError';
import { presentProduct } from '../products/present';
import { productRecord } from '../products/queries';
import { withOwnSubmissions } from '../review/ownSubmissions';
import { withShopperLocked } from '../users/lock';
import { listItems } from './tables';

export interface ItemPlace {
  userId: string;
  list: ListName;
  itemKey: string;
}

type ItemContent = ({ barcode: string } | { id: string; text: string }) & {
  ticked: boolean;
  quantity: number;
  addedAt?: string;
  revision?: number;
};

type ItemRow = typeof listItems.$inferSelect;
type ItemChange = Partial<ItemRow> & { addedAt: Date };

/** Writes what `change` makes of the item now on the list, if any, unless the request is outdated. */
function editItem(
  db: Db,
  place: ItemPlace,
  revision: number | undefined,
  change: (tx: Db, current: ItemRow | undefined) => Promise<ItemChange> | ItemChange,
): Promise<void> {
  const { userId, list, itemKey } = place;
  return withShopperLocked(db, userId, async (tx) => {
    const [stored] = await tx
      .select()
      .from(listItems)
      .where(and(eq(listItems.userId, userId), eq(listItems.list, list), eq(listItems.itemKey, itemKey)));
    if (isOutdated(revision, stored?.revision)) return;

    const columns = { ...(await change(tx, stored?.removedAt ? undefined : stored)), revision };
    await tx
      .insert(listItems)
      .values({ ...place, ...columns })
      .onConflictDoUpdate({ target: [listItems.userId, listItems.list, listItems.itemKey], set: columns });
  });
}

async function assertListNotFull(tx: Db, { userId, list }: ItemPlace): Promise<void> {
  const isOnList = and(eq(listItems.userId, userId), eq(listItems.list, list), isNull(listItems.removedAt));
  if ((await tx.$count(listItems, isOnList)) >= LIMITS.listItems) {
    throw new HttpError(
      409,
      'list_full',
      `A list holds at most ${LIMITS.listItems} items. Remove one first.`,
    );
  }
}

export function putItem(db: Db, now: Date, place: ItemPlace, content: ItemContent): Promise<void> {
  return editItem(db, place, content.revision, async (tx, current) => {
    if (!current) await assertListNotFull(tx, place);
    return { ...content, addedAt: new Date(content.addedAt ?? current?.addedAt ?? now), removedAt: null };
  });
}

export function removeItem(db: Db, now: Date, place: ItemPlace, revision?: number): Promise<void> {
  return editItem(db, place, revision, () => ({ barcode: null, text: null, addedAt: now, removedAt: now }));
}

/** Newest first. */
export async function readLists(db: Db, userId: string): Promise<ListItem[]> {
  const rows = await db
    .select({ item: listItems, record: productRecord(sql`list_items.barcode`) })
    .from(listItems)
    .where(and(eq(listItems.userId, userId), isNull(listItems.removedAt)))
    .orderBy(desc(listItems.addedAt), listItems.itemKey);
  const items = rows.map(({ item, record }) => ({
    ...item,
    addedAt: item.addedAt.toISOString(),
    product: record && presentProduct(record),
  }));
  return withOwnSubmissions(db, userId, items);
}
