import { api } from '@scanner/domain';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import type { Representative } from '../http/callers';
import { type HourlyLimit, consumeRateLimit, networkOf } from '../http/rateLimit';
import { route } from '../http/route';
import { dropSockets } from '../socket/events';
import { readAccount } from './account';
import { codeRoute } from './codeRoute';
import { redeemCode } from './codes';
import { publishMakerKey } from './keys';
import { colleagueMailer } from './mailer';
import { linkChangeMail } from './mails';
import { makerProductRoutes } from './productRoutes';
import { liveRepresentatives, openMakerSession } from './signIn';
import { type LinkChange, ownProduct, setProductPage, setStoreLink } from './storeLinks';
import { makerSessions, representatives } from './tables';

/** Each change sends mail to every representative. */
export const LINK_CHANGES: HourlyLimit = { what: 'link changes', perHour: 1000 };

export function makerRoutes(app: FastifyInstance): void {
  const { database, clock } = app.deps;
  const { db } = database;
  const mailColleagues = colleagueMailer(app);

  async function changeLink(
    { makerId, email }: Representative,
    edit: () => Promise<LinkChange>,
  ): Promise<void> {
    await consumeRateLimit(db, clock(), LINK_CHANGES, makerId);
    const change = await edit();
    if (change.before !== change.after)
      await mailColleagues({ makerId }, (to) => linkChangeMail(to, email, change));
  }

  codeRoute(app, {
    endpoint: api.makerLogin,
    purpose: 'console',
    addressee: async (email) => (await liveRepresentatives(db, eq(representatives.email, email)))[0],
  });

  route(app, api.makerVerify, async ({ body, request }) => {
    const { language } = await redeemCode(
      db,
      { purpose: 'console', network: networkOf(request), now: clock() },
      body,
    );
    const session = await openMakerSession(db, clock(), body.email, language);
    return { token: session.token, maker: await readAccount(db, session) };
  });

  route(app, api.makerLogout, ({ caller: { tokenHash } }) =>
    db.transaction(async (tx) => {
      await tx.delete(makerSessions).where(eq(makerSessions.tokenHash, tokenHash));
      await dropSockets(tx, { tokenHash });
    }),
  );

  route(app, api.getMaker, ({ caller }) => readAccount(db, caller));

  route(app, api.patchMaker, async ({ caller, body }) => {
    await db.update(representatives).set(body).where(eq(representatives.email, caller.email));
    return readAccount(db, caller);
  });

  route(app, api.putMakerStore, async ({ caller, body }) => {
    await changeLink(caller, () => setStoreLink(db, caller.makerId, body.storeUrl));
    return readAccount(db, caller);
  });

  makerProductRoutes(app);

  route(app, api.putProductPage, async ({ caller, params: { barcode }, body }) => {
    await changeLink(caller, () => setProductPage(db, caller.makerId, barcode, body.pageUrl));
    return ownProduct(db, caller.makerId, barcode);
  });

  route(app, api.createMakerKey, ({ caller, body }) => publishMakerKey(db, caller.makerId, body));
}
