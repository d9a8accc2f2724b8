import { foldText } from '@scanner/domain';
import { and, eq, sql } from 'drizzle-orm';

import { type Db, rowsOf } from '../database/database';
import { OperatorError } from '../operatorError';
import { dropSockets } from '../socket/events';
import { makers, makerSessions, representatives, signInCodes } from './tables';

export interface MakerListing {
  id: string;
  name: string;
  storeUrl: string | null;
  hasKey: boolean;
  productCount: number;
  representatives: { email: string; revoked: boolean }[];
}

export function listMakers(db: Db, nameKey?: string): Promise<MakerListing[]> {
  return rowsOf<MakerListing>(
    db,
    sql`select m.id, m.name, m.store_url as "storeUrl", m.public_key is not null as "hasKey",
        (select count(*)::int from products p where p.maker_id = m.id) as "productCount",
        (select coalesce(json_agg(json_build_object('email', r.email, 'revoked', r.revoked_at is not null)
            order by r.email), '[]')
          from representatives r where r.maker_id = m.id) as representatives
      from makers m ${nameKey === undefined ? sql`` : sql`where m.name_key = ${nameKey}`} order by m.name_key`,
  );
}

async function setRevokedAt(
  db: Db,
  typed: string,
  revokedAt: Date | null,
): Promise<{ email: string; makerName: string }> {
  const [changed] = await db
    .update(representatives)
    .set({ revokedAt })
    .from(makers)
    .where(and(eq(makers.id, representatives.makerId), eq(representatives.email, typed.trim().toLowerCase())))
    .returning({ email: representatives.email, makerName: makers.name });
  if (!changed) throw new OperatorError('No representative has this address. "maker list" shows them.');
  return changed;
}

/** Ends the person's access at once, open sockets included. Returns the maker's name. */
export function revokeRepresentative(db: Db, address: string, now: Date): Promise<string> {
  return db.transaction(async (tx) => {
    const { email, makerName } = await setRevokedAt(tx, address, now);
    await tx.delete(makerSessions).where(eq(makerSessions.email, email));
    await tx.delete(signInCodes).where(eq(signInCodes.email, email));
    await dropSockets(tx, { email });
    return makerName;
  });
}

/** Returns the maker's name. */
export async function restoreRepresentative(db: Db, address: string): Promise<string> {
  return (await setRevokedAt(db, address, null)).makerName;
}

/** The version stays, so that the next key has a higher one. Returns the maker's name. */
export async function resetMakerKey(db: Db, nameOrId: string): Promise<string> {
  const [maker] = await db
    .update(makers)
    .set({ publicKey: null, wrappedPrivateKey: null })
    .where(sql`${foldText(nameOrId)} in (${makers.nameKey}, ${makers.id}::text)`)
    .returning();
  if (!maker) throw new OperatorError('No maker has this name. "maker list" shows them.');
  return maker.name;
}
