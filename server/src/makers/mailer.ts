import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { createTransport } from 'nodemailer';

import type { Mail, Mailer } from '../dependencies';
import { logFailure } from '../http/errors';
import { OperatorError } from '../operatorError';
import type { Settings } from '../settings';
import type { Addressee } from './mails';
import { liveRepresentatives } from './signIn';
import { representatives } from './tables';

const TIMEOUT_MS = 15_000;

/** Null when no SMTP server is set. */
export function smtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer | null {
  if (SMTP_URL === undefined) return null;
  if (MAIL_FROM === undefined) throw new OperatorError('MAIL_FROM: must be set together with SMTP_URL');
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return async (mail) => {
    await transport.sendMail({ ...mail, from: MAIL_FROM });
  };
}

/** Sends without making any reply wait. A failure is logged, and closing waits for mails on their way. */
export function backgroundMailer(app: FastifyInstance): (mail: Mail) => void {
  const { mailer, log } = app.deps;
  const onTheirWay = new Set<Promise<void>>();
  app.addHook('onClose', () => Promise.all(onTheirWay));

  return (mail) => {
    if (!mailer) return;
    const sending: Promise<void> = mailer(mail)
      .catch((error: unknown) => logFailure(log, 'mail', error))
      .finally(() => onTheirWay.delete(sending));
    onTheirWay.add(sending);
  };
}

/** Mails every representative of a maker, the author of a change included: it may not have been them. */
export function colleagueMailer(
  app: FastifyInstance,
): (maker: { makerId: string }, write: (to: Addressee) => Mail) => Promise<void> {
  const sendMail = backgroundMailer(app);
  return async ({ makerId }, write) => {
    const colleagues = await liveRepresentatives(app.deps.database.db, eq(representatives.makerId, makerId));
    for (const colleague of colleagues) sendMail(write(colleague));
  };
}
