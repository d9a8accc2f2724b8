import { WRITE_COUNT_HEADER } from '@scanner/domain';
import { eq, sql } from 'drizzle-orm';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { HttpError } from '../http/httpError';
import { users } from './tables';

type WithRevision = { revision?: unknown } | null | undefined;

const shopperOf = ({ caller }: FastifyRequest): string | undefined =>
  caller && 'userId' in caller ? caller.userId : undefined;

function revisionOf({ body, query }: FastifyRequest): number | undefined {
  const revision = (body as WithRevision)?.revision ?? (query as WithRevision)?.revision;
  return Number.isSafeInteger(revision) ? Number(revision) : undefined;
}

/**
 * Lets a phone detect that the database was restored, whatever the kind of backup. Each write
 * is answered with the number of the shopper's writes so far, and the phone sends the highest that it has
 * seen with each request. The highest revision is kept too, for an app that is installed again.
 */
export function countShopperWrites(app: FastifyInstance): void {
  const { db } = app.deps.database;
  const storedCount = db
    .select({ writeCount: users.writeCount })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('write_count');

  async function assertNoWritesLost(userId: string, seen: number, reply: FastifyReply): Promise<void> {
    const [user] = await storedCount.execute({ userId });
    if (user && user.writeCount < seen) {
      reply.header(WRITE_COUNT_HEADER, user.writeCount);
      throw new HttpError(409, 'writes_lost', 'The server has lost some of your changes. Send them again.');
    }
  }

  async function countWrite(userId: string, revision = -1): Promise<number | undefined> {
    const [user] = await db
      .update(users)
      .set({
        writeCount: sql`${users.writeCount} + 1`,
        lastRevision: sql`greatest(${users.lastRevision}, ${revision})`,
      })
      .where(eq(users.id, userId))
      .returning({ writeCount: users.writeCount });
    return user?.writeCount;
  }

  // Callbacks, because these run for every sheet too, where a promise would be most of their cost.
  app.addHook('preHandler', (request, reply, done) => {
    const [userId, seen] = [shopperOf(request), Number(request.headers[WRITE_COUNT_HEADER])];
    if (userId && seen > 0) assertNoWritesLost(userId, seen, reply).then(() => done(), done);
    else done();
  });

  app.addHook('onSend', (request, reply, _, done) => {
    const userId = shopperOf(request);
    if (!userId || ['GET', 'HEAD'].includes(request.method) || reply.statusCode >= 300) return done();
    const revision = revisionOf(request);
    if (revision === undefined && !(WRITE_COUNT_HEADER in request.headers)) return done();
    countWrite(userId, revision).then((count) => {
      if (count !== undefined) reply.header(WRITE_COUNT_HEADER, count);
      done();
    }, done);
  });
}
