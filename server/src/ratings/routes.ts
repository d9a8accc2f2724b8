import { api, overallStars } from '@scanner/domain';
import { desc, eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import { HttpError } from '../http/httpError';
import { type HourlyLimit, consumeRateLimit, networkOf } from '../http/rateLimit';
import { route } from '../http/route';
import { isVisibleTo } from '../review/submissions';
import { ratings } from './tables';
import { castVote } from './votes';

/** High, because a phone sends all its ratings again when it gets a new identity. */
export const RATING_CHANGES: HourlyLimit = { what: 'rating changes', perHour: 5000 };

export function ratingRoutes(app: FastifyInstance): void {
  const { database, clock } = app.deps;
  const { db } = database;

  route(app, api.getRatings, async ({ caller }) => {
    const rows = await db
      .select()
      .from(ratings)
      .where(eq(ratings.userId, caller.userId))
      .orderBy(desc(ratings.updatedAt), ratings.barcode);
    return {
      items: rows.flatMap(({ barcode, criteria, updatedAt }) =>
        criteria
          ? { barcode, criteria, overall: overallStars(criteria), updatedAt: updatedAt.toISOString() }
          : [],
      ),
    };
  });

  route(app, api.putRating, async ({ caller: { userId }, params: { barcode }, body, request }) => {
    await consumeRateLimit(db, clock(), RATING_CHANGES, userId);
    if (!(await isVisibleTo(db, userId, barcode))) {
      throw new HttpError(404, 'product_unknown', 'Only a product in the catalogue can be rated.');
    }
    return castVote(db, clock(), { userId, barcode, ...body, network: networkOf(request) });
  });

  route(app, api.deleteRating, async ({ caller: { userId }, params: { barcode }, query }) => {
    await consumeRateLimit(db, clock(), RATING_CHANGES, userId);
    return castVote(db, clock(), { userId, barcode, criteria: null, ...query });
  });
}
