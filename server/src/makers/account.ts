import type { MakerAccount } from '@scanner/domain';
import { eq } from 'drizzle-orm';

import type { Db } from '../database/database';
import type { Representative } from '../http/callers';
import { unauthorized } from '../http/httpError';
import { products } from '../products/tables';
import { countClaimedProducts } from '../review/claims';
import { keyPairOf } from './keys';
import { makers, representatives } from './tables';

export async function readAccount(db: Db, { makerId, email }: Representative): Promise<MakerAccount> {
  const [found] = await db
    .select({ maker: makers, messageMails: representatives.messageMails })
    .from(makers)
    .innerJoin(representatives, eq(representatives.email, email))
    .where(eq(makers.id, makerId));
  if (!found) throw unauthorized();
  const { maker, messageMails } = found;
  return {
    id: makerId,
    name: maker.name,
    email,
    storeUrl: maker.storeUrl,
    productCount: await db.$count(products, eq(products.makerId, makerId)),
    productsInReview: await countClaimedProducts(db, makerId),
    messageMails,
    key: keyPairOf(maker),
  };
}
