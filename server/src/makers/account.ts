import type { MakerAccount } from '@scanner/domain';
import { eq } from 'drizzle-orm';

import type { Db } from '../database/database';
import type { Representative } from '../http/callers';
import { unauthorized } from '../http/httpError';
import { products } from '../products/tables';
import { keyPairOf } from './keys';
import { makers } from './tables';

export async function readAccount(db: Db, { makerId, email }: Representative): Promise<MakerAccount> {
  const [maker] = await db.select().from(makers).where(eq(makers.id, makerId));
  if (!maker) throw unauthorized();
  const productCount = await db.$count(products, eq(products.makerId, makerId));
  return {
    id: makerId,
    name: maker.name,
    email,
    storeUrl: maker.storeUrl,
    productCount,
    key: keyPairOf(maker),
  };
}
