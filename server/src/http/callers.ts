import { and, eq, gt, isNull, sql } from 'drizzle-orm';

import type { Dependencies } from '../dependencies';
import { makerSessions, representatives } from '../makers/tables';
import { operatorSessions } from '../review/tables';
import { users } from '../users/tables';

export interface Shopper {
  userId: string;
}

export interface Representative {
  makerId: string;
  email: string;
  tokenHash: string;
}

export interface Operator {
  email: string;
  tokenHash: string;
}

/** Who holds a token. Each role has its own table, so a token never works for another role. */
export interface Callers {
  shopper(tokenHash: string): Promise<Shopper | undefined>;
  maker(tokenHash: string): Promise<Representative | undefined>;
  operator(tokenHash: string): Promise<Operator | undefined>;
}

declare module 'fastify' {
  interface FastifyInstance {
    callers: Callers;
  }
}

export function prepareCallers({ database: { db }, clock, settings }: Dependencies): Callers {
  const shopperByToken = db
    .select({ userId: users.id })
    .from(users)
    .where(eq(users.tokenHash, sql.placeholder('tokenHash')))
    .prepare('shopper_by_token');

  return {
    shopper: async (tokenHash) => (await shopperByToken.execute({ tokenHash }))[0],
    maker: async (tokenHash) => {
      const [found] = await db
        .select({ makerId: representatives.makerId, email: representatives.email })
        .from(makerSessions)
        .innerJoin(representatives, eq(representatives.email, makerSessions.email))
        .where(
          and(
            eq(makerSessions.tokenHash, tokenHash),
            gt(makerSessions.expiresAt, clock()),
            isNull(representatives.revokedAt),
          ),
        );
      return found && { ...found, tokenHash };
    },
    operator: async (tokenHash) => {
      const [found] = await db
        .select()
        .from(operatorSessions)
        .where(and(eq(operatorSessions.tokenHash, tokenHash), gt(operatorSessions.expiresAt, clock())));
      return found && settings.OPERATOR_EMAILS.includes(found.email) ? found : undefined;
    },
  };
}
