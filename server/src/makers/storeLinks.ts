import { type MakerProduct, printedBarcode, readStoreUrl, STORE_URL_PROBLEMS } from '@scanner/domain';
import { eq } from 'drizzle-orm';

import type { Db } from '../database/database';
import { HttpError, unauthorized } from '../http/httpError';
import { ownProducts } from './ownProducts';
import { makers, productPages } from './tables';

type Link = string | null;

/** Of a maker's store, or of one product's page. */
export type LinkChange = { before: Link; after: Link } & ({ makerName: string } | { product: string });

export function pageChange(
  { barcode, name = '' }: { barcode: string; name?: string },
  before: Link,
  after: Link,
): LinkChange {
  return { product: `${name} (${printedBarcode(barcode)})`, before, after };
}

export function linkFrom(typed: string | null): string | null {
  if (!typed?.trim()) return null;
  const result = readStoreUrl(typed);
  if (result.ok) return result.url;
  throw new HttpError(
    400,
    'store_url_invalid',
    `This link is refused: ${STORE_URL_PROBLEMS[result.problem]}.`,
  );
}

/** Holding the maker's row makes `before` exact when two colleagues edit at once. */
async function lockMaker(tx: Db, makerId: string): Promise<typeof makers.$inferSelect> {
  const [maker] = await tx.select().from(makers).where(eq(makers.id, makerId)).for('no key update');
  if (!maker) throw unauthorized();
  return maker;
}

export async function ownProduct(db: Db, makerId: string, barcode: string): Promise<MakerProduct> {
  const [product] = await ownProducts(db, makerId, [barcode]);
  if (product) return product;
  throw new HttpError(404, 'product_unknown', 'This maker has no product with this barcode.');
}

export function setStoreLink(db: Db, makerId: string, typed: string | null): Promise<LinkChange> {
  const storeUrl = linkFrom(typed);
  return db.transaction(async (tx) => {
    const maker = await lockMaker(tx, makerId);
    await tx.update(makers).set({ storeUrl, storeUrlSetByMaker: true }).where(eq(makers.id, makerId));
    return { makerName: maker.name, before: maker.storeUrl, after: storeUrl };
  });
}

export function setProductPage(
  db: Db,
  makerId: string,
  barcode: string,
  typed: string | null,
): Promise<LinkChange> {
  const url = linkFrom(typed);
  return db.transaction(async (tx) => {
    await lockMaker(tx, makerId);
    const { name, pageUrl } = await ownProduct(tx, makerId, barcode);
    await tx
      .insert(productPages)
      .values({ barcode, makerId, url })
      .onConflictDoUpdate({ target: [productPages.barcode, productPages.makerId], set: { url } });
    return pageChange({ barcode, name }, pageUrl, url);
  });
}
