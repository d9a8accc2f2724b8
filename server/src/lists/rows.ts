import { type EntryState, lastAskedAt, LIMITS, type ListName } from '@scanner/domain';
import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';

import type { Db } from '../database/database';
import { HttpError } from '../http/httpError';
import { listItems } from './tables';

export type ItemRow = typeof listItems.$inferSelect;
export type RowContent = Omit<typeof listItems.$inferInsert, 'userId' | 'version'>;

export const listFull = (): HttpError =>
  new HttpError(409, 'list_full', `A list holds at most ${LIMITS.listItems} items. Remove some first.`);

export const isOnList = (userId: string, list: ListName): SQL | undefined =>
  and(eq(listItems.userId, userId), eq(listItems.list, list), isNull(listItems.removedAt));

export function toEntry(row: ItemRow): EntryState {
  const { list, itemKey: key, barcode, text, ticked, tickedBy, quantity, note, aisle } = row;
  const dates = { addedAt: row.addedAt.toISOString(), askedAt: (row.askedAt ?? row.addedAt).toISOString() };
  return { list, key, barcode, text, ticked, tickedBy, quantity, note, aisle, ...dates };
}

export function entryRow(entry: EntryState): RowContent {
  const { key, ...columns } = entry;
  return {
    ...columns,
    itemKey: key,
    id: entry.barcode === null ? key : undefined,
    addedAt: new Date(entry.addedAt),
    askedAt: new Date(lastAskedAt(entry)),
  };
}

export function removalRow(
  { list, key }: Pick<EntryState, 'list' | 'key'>,
  now: Date,
  mergedInto: string | null = null,
): RowContent {
  return { list, itemKey: key, addedAt: now, removedAt: now, mergedInto };
}

export async function readEntries(db: Db, userId: string, list: ListName): Promise<EntryState[]> {
  const rows = await db.select().from(listItems).where(isOnList(userId, list)).orderBy(listItems.addedAt);
  return rows.map(toEntry);
}

/** It follows the clock, so that it also passes the versions that phones saw before a database was restored. */
export const nextVersion = (userId: string, now: Date): SQL =>
  sql`(select greatest(max(version) + 1, ${now.getTime()}) from list_items where user_id = ${userId})`;

/** Replaces rows of one shopper's lists. The shopper, or their household, must be locked. */
export async function writeRows(tx: Db, now: Date, userId: string, rows: RowContent[]): Promise<void> {
  if (rows.length === 0) return;
  const next = tx.$with('next', {}).as(sql`select ${nextVersion(userId, now)} as version`);
  await tx
    .with(next)
    .insert(listItems)
    .values(rows.map((row) => ({ ...row, userId, version: sql`(select version from next)` })))
    .onConflictDoUpdate({
      target: [listItems.userId, listItems.list, listItems.itemKey],
      set: {
        id: sql`case when excluded.text is null then list_items.id else excluded.id end`,
        barcode: sql`excluded.barcode`,
        text: sql`excluded.text`,
        ticked: sql`excluded.ticked`,
        tickedBy: sql`excluded.ticked_by`,
        quantity: sql`excluded.quantity`,
        note: sql`excluded.note`,
        aisle: sql`excluded.aisle`,
        addedAt: sql`excluded.added_at`,
        askedAt: sql`excluded.asked_at`,
        removedAt: sql`excluded.removed_at`,
        mergedInto: sql`excluded.merged_into`,
        version: sql`excluded.version`,
        revision: sql`greatest(list_items.revision, excluded.revision)`,
      },
    });
}
