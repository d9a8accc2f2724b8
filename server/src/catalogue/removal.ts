import { printedBarcode } from '@scanner/domain';
import { eq } from 'drizzle-orm';

import type { Db } from '../database/database';
import { lockLinks, relinkProducts } from '../makers/linking';
import { OperatorError } from '../operatorError';
import { photos, products, removedProducts } from '../products/tables';

/** Its ratings, list entries and recalls stay: they belong to the barcode. */
export async function removeProduct(tx: Db, barcode: string): Promise<void> {
  await lockLinks(tx);
  const [photo] = await tx.select().from(photos).where(eq(photos.barcode, barcode));
  const [product] = await tx.delete(products).where(eq(products.barcode, barcode)).returning();
  if (!product) {
    throw new OperatorError(`The catalogue has no product ${printedBarcode(barcode)}. Nothing was changed.`);
  }
  await tx.insert(removedProducts).values({ ...product, jpeg: photo?.jpeg });
}

export async function restoreProduct(tx: Db, barcode: string): Promise<void> {
  await lockLinks(tx);
  const [removed] = await tx.delete(removedProducts).where(eq(removedProducts.barcode, barcode)).returning();
  if (!removed) throw new OperatorError(`${printedBarcode(barcode)} was not removed. Nothing was changed.`);
  await tx.insert(products).values(removed);
  if (removed.jpeg) await tx.insert(photos).values({ barcode, jpeg: removed.jpeg });
  await relinkProducts(tx, barcode);
}
