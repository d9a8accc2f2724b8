import { api } from '@scanner/domain';
import type { FastifyInstance } from 'fastify';

import { route } from '../http/route';
import { readFeedRecord } from '../recalls/queries';
import { healthCheck } from './tables';

const ONLY_SAMPLES = 'The notices are samples, not a real recall feed.';

export function healthRoutes(app: FastifyInstance): void {
  const { database, clock } = app.deps;

  route(app, api.getHealth, async ({ reply }) => {
    reply.header('cache-control', 'no-store');
    const probe = { checkedAt: clock() };
    await database.db
      .insert(healthCheck)
      .values(probe)
      .onConflictDoUpdate({ target: healthCheck.id, set: probe });
    const feed = await readFeedRecord(database.db);
    const checkedAt = feed?.checkedAt ?? null;
    return {
      status: 'ok' as const,
      recallsCheckedAt: checkedAt && checkedAt.toISOString(),
      recallsAgeSeconds: checkedAt && Math.round((clock().getTime() - checkedAt.getTime()) / 1000),
      recallsProblem: feed?.problem ?? (feed?.samples ? ONLY_SAMPLES : null),
    };
  });
}
