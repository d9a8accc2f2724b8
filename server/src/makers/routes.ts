import { api } from '@scanner/domain';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import type { Representative } from '../http/callers';
import { HttpError } from '../http/httpError';
import { type HourlyLimit, consumeRateLimit } from '../http/rateLimit';
import { route } from '../http/route';
import { dropSockets } from '../socket/events';
import { readAccount } from './account';
import { publishMakerKey } from './keys';
import { backgroundMailer } from './mailer';
import { linkChangeMail, signInMail } from './mails';
import { searchOwnProducts } from './ownProducts';
import { issueCode, liveRepresentatives, redeemCode } from './signIn';
import { type LinkChange, ownProduct, setProductPage, setStoreLink } from './storeLinks';
import { makerSessions, representatives } from './tables';

const CODES_PER_EMAIL: HourlyLimit = { what: 'sign-in codes for one e-mail address', perHour: 5 };
export const CODES_PER_CALLER: HourlyLimit = { what: 'sign-in requests from one address', perHour: 300 };
/** Each change sends mail to every representative. */
export const LINK_CHANGES: HourlyLimit = { what: 'link changes', perHour: 1000 };

export function makerRoutes(app: FastifyInstance): void {
  const { database, clock, mailer } = app.deps;
  const { db } = database;
  const sendMail = backgroundMailer(app);

  async function changeLink(
    { makerId, email }: Representative,
    edit: () => Promise<LinkChange>,
  ): Promise<void> {
    await consumeRateLimit(db, clock(), LINK_CHANGES, makerId);
    const colleagues = await liveRepresentatives(db, eq(representatives.makerId, makerId));
    const change = await edit();
    if (change.before === change.after) return;
    for (const colleague of colleagues) sendMail(linkChangeMail(colleague, email, change));
  }

  route(app, api.makerLogin, async ({ body: { email, language }, request, reply }) => {
    if (!mailer) {
      throw new HttpError(
        503,
        'mail_unavailable',
        'This server cannot send sign-in codes: its operator has not set SMTP_URL and MAIL_FROM.',
      );
    }
    await consumeRateLimit(db, clock(), CODES_PER_CALLER, request.ip);
    await consumeRateLimit(db, clock(), CODES_PER_EMAIL, email);
    const code = await issueCode(db, clock(), email, language);
    const [representative] = await liveRepresentatives(db, eq(representatives.email, email));
    // Up to the reply, every address costs the same work.
    await reply.send();
    if (representative) sendMail(signInMail({ email, language: language ?? representative.language }, code));
  });

  route(app, api.makerVerify, async ({ body }) => {
    const session = await redeemCode(db, clock(), body.email, body.code);
    return { token: session.token, maker: await readAccount(db, session) };
  });

  route(app, api.makerLogout, ({ caller: { tokenHash } }) =>
    db.transaction(async (tx) => {
      await tx.delete(makerSessions).where(eq(makerSessions.tokenHash, tokenHash));
      await dropSockets(tx, { tokenHash });
    }),
  );

  route(app, api.getMaker, ({ caller }) => readAccount(db, caller));

  route(app, api.putMakerStore, async ({ caller, body }) => {
    await changeLink(caller, () => setStoreLink(db, caller.makerId, body.storeUrl));
    return readAccount(db, caller);
  });

  route(app, api.getMakerProducts, ({ caller, query }) => searchOwnProducts(db, caller.makerId, query));

  route(app, api.putProductPage, async ({ caller, params: { barcode }, body }) => {
    await changeLink(caller, () => setProductPage(db, caller.makerId, barcode, body.pageUrl));
    return ownProduct(db, caller.makerId, barcode);
  });

  route(app, api.createMakerKey, ({ caller, body }) => publishMakerKey(db, caller.makerId, body));
}
