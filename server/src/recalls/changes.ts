import { api, parisDay, recallBrief, type RecallChanges } from '@scanner/domain';
import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Db } from '../database/database';
import { readCursor } from '../http/cursor';
import { createFeedCache } from './feedCache';
import { isPossibleMatch, stillWarns } from './possibleMatches';
import { type PreparedJson, prepareJson } from './preparedJson';
import { presentFeedState } from './present';
import { type FeedRecord, readFeedRecord } from './queries';
import { type RecallNotice, recalls } from './tables';

/** Few enough for a phone to read between two frames, and to get on a weak signal. */
export const CHANGES_PER_PAGE = 500;
/** Every page of the full list, and the latest updates. */
const CACHED_PAGES = 80;

/** The database's list, then the change number and id of the last notice sent. */
const position = z.tuple([z.string(), z.int(), api.getRecall.params.shape.id]);
type Position = z.infer<typeof position>;

async function readChanges(
  db: Db,
  now: Date,
  feed: FeedRecord | undefined,
  asked: Position | null,
): Promise<RecallChanges> {
  const listId = feed?.listId ?? '';
  const isReset = asked?.[0] !== listId;
  const [, changeNumber, id] = asked && !isReset ? asked : [listId, -1, ''];
  const rows = await db
    .select({ id: recalls.id, changeNumber: recalls.changeNumber, notice: recalls.notice })
    .from(recalls)
    .where(sql`(${recalls.changeNumber}, ${recalls.id}) > (${changeNumber}, ${id})`)
    .orderBy(recalls.changeNumber, recalls.id)
    .limit(CHANGES_PER_PAGE);

  const today = parisDay(now);
  const isKept = (notice: RecallNotice): boolean =>
    (notice.barcodes.length > 0 || isPossibleMatch(notice)) && stillWarns(notice, today);
  const notices = rows.map((row) => row.notice);
  const last = rows.at(-1) ?? { changeNumber, id };
  return {
    ...presentFeedState(feed),
    today,
    isReset,
    items: notices
      .filter(isKept)
      .map((notice) => recallBrief.parse({ ...notice, risk: notice.risk || notice.reason })),
    removed: notices.filter((notice) => !isKept(notice)).map((notice) => notice.id),
    cursor: Buffer.from(JSON.stringify([listId, last.changeNumber, last.id])).toString('base64url'),
    hasMore: rows.length === CHANGES_PER_PAGE,
  };
}

/** Caches pages by cursor, since all phones request the same ones. */
export function cacheChanges(db: Db): (cursor: string | undefined, now: Date) => Promise<PreparedJson> {
  const cache = createFeedCache<PreparedJson>(CACHED_PAGES);
  return async (cursor, now) => {
    const asked = readCursor(cursor, position);
    const feed = await readFeedRecord(db);
    return cache(JSON.stringify([parisDay(now), feed, cursor]), async () =>
      prepareJson(await readChanges(db, now, feed, asked)),
    );
  };
}
