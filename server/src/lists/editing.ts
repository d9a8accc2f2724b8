import { createLineIndex, type EntryState, LIMITS, type ListName } from '@scanner/domain';
import { and, eq, isNotNull } from 'drizzle-orm';

import type { Db } from '../database/database';
import { isOutdated } from '../database/revisions';
import { announceListChange, copyFor, lockHousehold, userIdsOf } from '../households/members';
import { withShopperLocked } from '../users/lock';
import { entryRow, isOnList, type ItemRow, listFull, removalRow, toEntry, writeRows } from './rows';
import { listItems } from './tables';

export interface EntryEdit {
  userId: string;
  list: ListName;
  key: string;
  revision?: number;
  /** A line that is being put. Another that reads the same takes its place in a household, or with `merge`. */
  line?: { text: string; merge?: boolean };
  /** What becomes of the entry; undefined for none. */
  apply: (entry: EntryState | undefined, isShared: boolean) => EntryState | undefined;
}

async function readRow(tx: Db, { userId, list }: EntryEdit, key: string): Promise<ItemRow | undefined> {
  const [row] = await tx
    .select()
    .from(listItems)
    .where(and(eq(listItems.userId, userId), eq(listItems.list, list), eq(listItems.itemKey, key)));
  return row;
}

const entryIn = (row: ItemRow | undefined): EntryState | undefined =>
  row && !row.removedAt ? toEntry(row) : undefined;

async function findSameLine(tx: Db, edit: EntryEdit, text: string): Promise<EntryState | undefined> {
  const lines = await tx
    .select({ key: listItems.itemKey, text: listItems.text })
    .from(listItems)
    .where(and(isOnList(edit.userId, edit.list), isNotNull(listItems.text)));
  const same = createLineIndex(lines).find(text);
  return same && entryIn(await readRow(tx, edit, same.key));
}

/** Edits an entry in the copy of each shopper who has the list, and returns those shoppers. */
export function editEntry(db: Db, now: Date, edit: EntryEdit): Promise<string[]> {
  const { userId, list, key, revision, line } = edit;
  return withShopperLocked(db, userId, async (tx) => {
    // Favourites take the lock too: a shopper's versions must be committed in their order.
    const household = await lockHousehold(tx, userId);
    const others = list === 'repurchase' ? household.filter((member) => member.userId !== userId) : [];
    const isShared = others.length > 0;

    const named = await readRow(tx, edit, key);
    const isReplay = isOutdated(revision, named?.revision);
    let before = entryIn(named?.mergedInto ? await readRow(tx, edit, named.mergedInto) : named);
    if (line && !isReplay && (isShared || line.merge) && before?.key !== key)
      before = await findSameLine(tx, edit, line.text);
    // A replay rewrites the entry unchanged, so that the phone, which has just applied its stale edit, fetches it again.
    const after = isReplay ? before : edit.apply(before, isShared);
    if (after && !before && (await tx.$count(listItems, isOnList(userId, list))) >= LIMITS.listItems)
      throw listFull();

    const place = { list, key: (after ?? before)?.key ?? named?.mergedInto ?? key };
    const row = after ? entryRow(after) : removalRow(place, now);
    const pointer = { ...removalRow(edit, now, place.key), revision };
    await writeRows(tx, now, userId, place.key === key ? [{ ...row, revision }] : [row, pointer]);

    const writer = household.find((member) => member.userId === userId);
    if (writer && !isReplay && (before ?? after)) {
      for (const other of others)
        await writeRows(tx, now, other.userId, [after ? entryRow(copyFor(other, after, writer)) : row]);
    }
    if (isShared) await announceListChange(tx, household);
    return [userId, ...userIdsOf(others)];
  });
}
