import { api, type User } from '@scanner/domain';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import { limitLockWaits } from '../database/database';
import { isOutdated } from '../database/revisions';
import { leaveHousehold } from '../households/members';
import { unauthorized } from '../http/httpError';
import { type HourlyLimit, consumeRateLimit, networkOf } from '../http/rateLimit';
import { route } from '../http/route';
import { hashToken, newToken } from '../http/tokens';
import { withdrawVotes } from '../ratings/votes';
import { eraseScans } from '../scans/history';
import { dropSockets } from '../socket/events';
import { type UserRow, withShopperLocked } from './lock';
import { users } from './tables';
import { countShopperWrites } from './writeCount';

/** High, because a mobile carrier puts thousands of honest shoppers behind one address. */
export const NEW_IDENTITIES: HourlyLimit = { what: 'new identities from one address', perHour: 3000 };

function presentUser(user: UserRow | undefined): User {
  if (!user) throw unauthorized();
  return { ...user, anonId: user.id, createdAt: user.createdAt.toISOString() };
}

export function userRoutes(app: FastifyInstance): void {
  const { database, clock } = app.deps;
  const { db } = database;
  countShopperWrites(app);

  route(app, api.createIdentity, async ({ request }) => {
    await consumeRateLimit(db, clock(), NEW_IDENTITIES, networkOf(request));
    const identity = { id: crypto.randomUUID(), token: newToken() };
    await db
      .insert(users)
      .values({ id: identity.id, tokenHash: hashToken(identity.token), createdAt: clock() });
    return identity;
  });

  route(app, api.getMe, async ({ caller }) => {
    const [user] = await db.select().from(users).where(eq(users.id, caller.userId));
    return presentUser(user);
  });

  route(app, api.patchMe, ({ caller, body: { revision, ...settings } }) =>
    withShopperLocked(db, caller.userId, async (tx, user) => {
      if (isOutdated(revision, user.settingsRevision)) return presentUser(user);
      const [changed] = await tx
        .update(users)
        .set({ ...settings, settingsRevision: revision ?? user.settingsRevision })
        .where(eq(users.id, user.id))
        .returning();
      return presentUser(changed);
    }),
  );

  route(app, api.deleteMe, ({ caller: { userId } }) =>
    withShopperLocked(db, userId, async (tx) => {
      await leaveHousehold(tx, clock(), userId);
      // Scores and Latest in France are derived from the shopper's rows. Everything else cascades.
      await withdrawVotes(tx, userId);
      await eraseScans(tx, userId);
      await limitLockWaits(tx);
      await tx.delete(users).where(eq(users.id, userId));
      await dropSockets(tx, { userId });
    }),
  );
}
