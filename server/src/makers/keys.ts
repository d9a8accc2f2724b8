import type { MakerKeyInput, MakerKeyPair } from '@scanner/domain';
import { and, eq, isNull, sql } from 'drizzle-orm';

import type { Db } from '../database/database';
import { HttpError } from '../http/httpError';
import { makers } from './tables';

export function keyPairOf(maker: typeof makers.$inferSelect): MakerKeyPair | null {
  const { keyVersion, publicKey, wrappedPrivateKey } = maker;
  return publicKey && wrappedPrivateKey ? { version: keyVersion, publicKey, wrappedPrivateKey } : null;
}

/** The first key wins until the operator resets it. Sending the same one again succeeds. */
export async function publishMakerKey(db: Db, makerId: string, input: MakerKeyInput): Promise<MakerKeyPair> {
  const { publicKey, wrappedPrivateKey } = input;
  await db
    .update(makers)
    .set({ publicKey, wrappedPrivateKey, keyVersion: sql`${makers.keyVersion} + 1` })
    .where(and(eq(makers.id, makerId), isNull(makers.publicKey)));

  const [maker] = await db.select().from(makers).where(eq(makers.id, makerId));
  const key = maker && keyPairOf(maker);
  if (key?.publicKey === publicKey && key.wrappedPrivateKey === wrappedPrivateKey) return key;
  throw new HttpError(409, 'key_exists', 'This maker already has a key. Unlock it with its recovery code.');
}
