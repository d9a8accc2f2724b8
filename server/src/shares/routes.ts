import { api, LIMITS } from '@scanner/domain';
import type { FastifyInstance } from 'fastify';

import { type HourlyLimit, consumeRateLimit } from '../http/rateLimit';
import { route } from '../http/route';
import { newToken } from '../http/tokens';
import { publicOrigin } from '../links/publicOrigin';
import { DAY_MS, addMilliseconds } from '../time';
import { sharePageRoute } from './page/route';
import { prepareShareReader } from './reader';
import { shares } from './tables';

export const NEW_SHARES: HourlyLimit = { what: 'shares', perHour: 200 };
const TOKEN_BYTES = 16;

export function shareRoutes(app: FastifyInstance): void {
  const { database, clock } = app.deps;
  const { db } = database;
  const readShare = prepareShareReader(db);

  route(app, api.createShare, async ({ caller: { userId }, body, request }) => {
    const createdAt = clock();
    await consumeRateLimit(db, createdAt, NEW_SHARES, userId);
    const token = newToken(TOKEN_BYTES);
    const expiresAt = addMilliseconds(createdAt, LIMITS.shareDays * DAY_MS);
    const { list, items } =
      body.kind === 'list' ? body : { list: null, items: [{ barcode: body.barcode, quantity: 1 }] };
    await db.insert(shares).values({
      token,
      userId,
      kind: body.kind,
      list,
      items: items.map((item) => ({ barcode: null, text: null, ...item })),
      createdAt,
      expiresAt,
    });
    return { token, url: `${publicOrigin(request)}/s/${token}`, expiresAt: expiresAt.toISOString() };
  });

  route(app, api.getShare, ({ params }) => readShare(params.token, clock()));

  sharePageRoute(app, readShare, publicOrigin);
}
