import { api } from '@scanner/domain';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import { type Db, limitLockWaits } from '../database/database';
import type { Mail } from '../dependencies';
import type { Operator } from '../http/callers';
import { networkOf } from '../http/rateLimit';
import { route } from '../http/route';
import { hashToken, newToken } from '../http/tokens';
import { codeRoute } from '../makers/codeRoute';
import { codeInvalid, redeemCode } from '../makers/codes';
import { backgroundMailer } from '../makers/mailer';
import { addMilliseconds, DAY_MS } from '../time';
import { approve, reject, type Reviewer } from './decisions';
import { pageOfWaiting, readWaiting } from './queue';
import { operatorSessions } from './tables';

const SESSION_DAYS = 7;

export function operatorRoutes(app: FastifyInstance): void {
  const { database, clock, settings } = app.deps;
  const { db } = database;
  const sendMail = backgroundMailer(app);
  const isOperator = (email: string): boolean => settings.OPERATOR_EMAILS.includes(email);

  // Showing or approving an application reads the whole catalogue, for longer than a pooled query may last.
  const withoutTimeLimit = <Result>(work: (db: Db) => Promise<Result>): Promise<Result> =>
    database.withSession((session) => work(session.db));

  async function decide(
    { email }: Operator,
    decision: (tx: Db, reviewer: Reviewer) => Promise<Mail | undefined>,
  ): Promise<void> {
    const mail = await withoutTimeLimit((db) =>
      db.transaction(async (tx) => {
        await limitLockWaits(tx);
        return decision(tx, { author: email, at: clock(), settings });
      }),
    );
    if (mail) sendMail(mail);
  }

  codeRoute(app, {
    endpoint: api.operatorLogin,
    purpose: 'review',
    addressee: (email) => Promise.resolve(isOperator(email) ? {} : undefined),
  });

  route(app, api.operatorVerify, async ({ body, request }) => {
    await redeemCode(db, { purpose: 'review', network: networkOf(request), now: clock() }, body);
    if (!isOperator(body.email)) throw codeInvalid();
    const token = newToken();
    const expiresAt = addMilliseconds(clock(), SESSION_DAYS * DAY_MS);
    await db.insert(operatorSessions).values({ tokenHash: hashToken(token), email: body.email, expiresAt });
    return { token };
  });

  route(app, api.operatorLogout, async ({ caller }) => {
    await db.delete(operatorSessions).where(eq(operatorSessions.tokenHash, caller.tokenHash));
  });

  route(app, api.getReviewItems, ({ query }) => pageOfWaiting(db, query));

  route(app, api.getReviewItem, ({ params }) => withoutTimeLimit((db) => readWaiting(db, params.id)));

  route(app, api.approveReviewItem, ({ caller, params, body }) =>
    decide(caller, (tx, reviewer) => approve(tx, params.id, reviewer, body)),
  );

  route(app, api.rejectReviewItem, ({ caller, params }) =>
    decide(caller, (tx, reviewer) => reject(tx, params.id, reviewer)),
  );
}
