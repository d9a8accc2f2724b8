import type { api, Language } from '@scanner/domain';
import type { FastifyInstance } from 'fastify';

import { HttpError } from '../http/httpError';
import { consumeRateLimit, type HourlyLimit, networkOf } from '../http/rateLimit';
import { route } from '../http/route';
import { issueCode } from './codes';
import { backgroundMailer } from './mailer';
import { codeMail } from './mails';
import type { CodePurpose } from './tables';

export const CODES_PER_CALLER: HourlyLimit = { what: 'sign-in requests from one address', perHour: 300 };

interface CodeRoute {
  endpoint: (typeof api)['makerLogin' | 'operatorLogin' | 'applicationCode'];
  purpose: CodePurpose;
  limit?: HourlyLimit;
  /** Undefined for an address that gets no mail. */
  addressee: (email: string) => Promise<{ language?: Language } | undefined>;
}

/** Serves a request for a one-time code. */
export function codeRoute(
  app: FastifyInstance,
  { endpoint, purpose, limit = CODES_PER_CALLER, addressee }: CodeRoute,
): void {
  const { database, clock, mailer } = app.deps;
  const sendMail = backgroundMailer(app);

  route(app, endpoint, async ({ body, request, reply }) => {
    if (!mailer) {
      throw new HttpError(
        503,
        'mail_unavailable',
        'This server cannot send sign-in codes: its operator has not set SMTP_URL and MAIL_FROM.',
      );
    }
    const network = networkOf(request);
    await consumeRateLimit(database.db, clock(), limit, network);
    const code = await issueCode(database.db, { purpose, network, now: clock() }, body);
    const known = await addressee(body.email);
    // Reply before sending the mail, so that timing does not reveal whether the address is known.
    await reply.send();
    if (known && code)
      sendMail(codeMail({ email: body.email, language: body.language ?? known.language }, code));
  });
}
