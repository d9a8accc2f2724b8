import { id, type Thread, type threadInput, type ThreadPage, type threadsQuery } from '@scanner/domain';
import { and, desc, eq, gt, ne, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Db } from '../database/database';
import { pageOf, readCursor } from '../http/cursor';
import { HttpError } from '../http/httpError';
import { type HourlyLimit, consumeRateLimit } from '../http/rateLimit';
import { makers } from '../makers/tables';
import { presentProduct } from '../products/present';
import { productRecord } from '../products/queries';
import { products } from '../products/tables';
import { keyChanged, OTHER, READ_SEQ, type Side, sideOf, threadsOf } from './sides';
import { messages, threads } from './tables';

type ThreadInput = z.output<typeof threadInput>;

/** Above the limit on messages, which each need at most one thread. */
export const THREAD_LIMIT: HourlyLimit = { what: 'new threads', perHour: 60 };

async function selectThreads(
  db: Db,
  { sender }: Side,
  which: SQL | undefined,
  limit?: number,
): Promise<Thread[]> {
  const isUnread = and(
    eq(messages.threadId, threads.id),
    gt(messages.seq, threads[READ_SEQ[sender]]),
    ne(messages.sender, sender),
  );
  const query = db
    .select({
      id: threads.id,
      barcode: threads.barcode,
      record: productRecord(threads.barcode),
      makerId: threads.makerId,
      makerName: makers.name,
      keyVersion: threads.keyVersion,
      encapsulation: threads.encapsulation,
      lastAt: threads.lastAt,
      lastSeq: threads.lastSeq,
      unread: db.$count(messages, isUnread),
      readUpTo: threads[READ_SEQ[OTHER[sender]]],
    })
    .from(threads)
    .innerJoin(makers, eq(makers.id, threads.makerId))
    .where(which)
    .orderBy(desc(threads.lastAt), desc(threads.id));
  const rows = await (limit ? query.limit(limit) : query);

  return rows.map(({ record, lastAt, ...thread }) => ({
    ...thread,
    productName: record ? presentProduct(record).name : '',
    lastAt: lastAt.toISOString(),
  }));
}

const position = z.tuple([z.iso.datetime(), id]);

export async function listThreads(
  db: Db,
  side: Side,
  { limit, cursor }: z.output<typeof threadsQuery> = {},
): Promise<ThreadPage> {
  const last = readCursor(cursor, position);
  const isOlder = last ? sql`(${threads.lastAt}, ${threads.id}) < (${last[0]}, ${last[1]})` : undefined;
  const which = and(threadsOf(side), gt(threads.lastSeq, 0), isOlder);
  const rows = await selectThreads(db, side, which, limit && limit + 1);
  return pageOf(rows, limit ?? rows.length, (thread) => [thread.lastAt, thread.id]);
}

/** The maker who can read what was sealed for `input`. */
async function addressedMakerId(db: Db, input: ThreadInput): Promise<string> {
  const [maker] = await db
    .select({ id: makers.id, keyVersion: makers.keyVersion, publicKey: makers.publicKey })
    .from(products)
    .innerJoin(makers, eq(makers.id, products.makerId))
    .where(eq(products.barcode, input.barcode));
  if (!maker) throw new HttpError(404, 'maker_unknown', 'No enrolled maker has this product.');

  const hasMoved = input.makerId !== undefined && input.makerId !== maker.id;
  if (hasMoved || maker.publicKey === null || maker.keyVersion !== input.keyVersion) throw keyChanged();
  return maker.id;
}

/** A replay finds the thread that it opened, whatever has become of the maker's key. */
export async function openThread(db: Db, now: Date, userId: string, input: ThreadInput): Promise<Thread> {
  const side = sideOf({ userId });
  const isThisThread = and(threadsOf(side, input.id), eq(threads.encapsulation, input.encapsulation));
  const [replayed] = await selectThreads(db, side, isThisThread);
  if (replayed) return replayed;

  const makerId = await addressedMakerId(db, input);
  await consumeRateLimit(db, now, THREAD_LIMIT, userId);
  await db
    .insert(threads)
    .values({ ...input, userId, makerId, lastAt: now })
    .onConflictDoNothing();

  const [opened] = await selectThreads(db, side, isThisThread);
  if (!opened) throw new HttpError(409, 'thread_exists', 'Another thread has this id.');
  return opened;
}
