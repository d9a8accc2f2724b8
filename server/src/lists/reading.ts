import type { ListChanges } from '@scanner/domain';
import { and, desc, eq, gt, isNull, sql } from 'drizzle-orm';

import type { Db } from '../database/database';
import { presentMembers, readMembers } from '../households/members';
import { presentPreview } from '../products/present';
import { productRecord } from '../products/queries';
import { withOwnSubmissions } from '../review/ownSubmissions';
import { toEntry } from './rows';
import { listItems } from './tables';

async function readSnapshot(tx: Db, userId: string, since?: number): Promise<ListChanges> {
  const isOwn = eq(listItems.userId, userId);
  const rows = await tx
    .select({ item: listItems, record: productRecord(sql`list_items.barcode`) })
    .from(listItems)
    .where(and(isOwn, since === undefined ? isNull(listItems.removedAt) : gt(listItems.version, since)))
    .orderBy(desc(listItems.addedAt), listItems.itemKey);
  const [counts] = await tx
    .select({
      total: sql`count(*) filter (where removed_at is null)`.mapWith(Number),
      version: sql`coalesce(max(version), 0)`.mapWith(Number),
    })
    .from(listItems)
    .where(isOwn);

  const items = rows
    .filter(({ item }) => !item.removedAt)
    .map(({ item, record }) => ({
      ...toEntry(item),
      id: item.id,
      product: record && presentPreview(record),
    }));
  return {
    ...counts,
    items: await withOwnSubmissions(tx, userId, items),
    removed: rows.filter(({ item }) => item.removedAt).map(({ item }) => toEntry(item)),
    members: presentMembers(await readMembers(tx, userId), userId),
  };
}

/** Both lists, newest first, or only what changed after the version `since`. */
export function readLists(db: Db, userId: string, since?: number): Promise<ListChanges> {
  return db.transaction((tx) => readSnapshot(tx, userId, since), { isolationLevel: 'repeatable read' });
}
