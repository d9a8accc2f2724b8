import { api } from '@scanner/domain';
import type { FastifyInstance } from 'fastify';

import { type HourlyLimit, spendAllowance } from '../http/rateLimit';
import { route } from '../http/route';
import { hashToken, newToken } from '../http/tokens';
import { users } from './tables';

/** High, because a mobile carrier puts thousands of honest shoppers behind one address. */
const NEW_IDENTITIES: HourlyLimit = { what: 'new identities from one address', perHour: 3000 };

export function userRoutes(app: FastifyInstance): void {
  const { database, clock } = app.parts;
  const { db } = database;

  route(app, api.createIdentity, async ({ request }) => {
    await spendAllowance(db, clock(), NEW_IDENTITIES, request.ip);
    const identity = { id: crypto.randomUUID(), token: newToken() };
    await db
      .insert(users)
      .values({ id: identity.id, tokenHash: hashToken(identity.token), createdAt: clock() });
    return identity;
  });
}
