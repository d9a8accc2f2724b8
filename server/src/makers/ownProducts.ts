import { foldText, LIMITS, type MakerProduct, searchMatcher } from '@scanner/domain';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';

import { type Db, rowsOf } from '../database/database';
import { pageOf, readCursor } from '../http/cursor';
import { factColumn } from '../products/factColumn';
import { pageUrlOf, presentProduct } from '../products/present';
import { productRecord } from '../products/queries';
import { products } from '../products/tables';

const PRODUCTS_PER_PAGE = 50;

/** Those of `barcodes` that are this maker's, in the same order. */
export async function ownProducts(db: Db, makerId: string, barcodes: string[]): Promise<MakerProduct[]> {
  const rows = await db
    .select({ record: productRecord(sql`products.barcode`) })
    .from(products)
    .where(and(eq(products.makerId, makerId), inArray(products.barcode, barcodes)));
  return rows
    .flatMap(({ record }) => (record ? { ...presentProduct(record), pageUrl: pageUrlOf(record) } : []))
    .sort((one, other) => barcodes.indexOf(one.barcode) - barcodes.indexOf(other.barcode));
}

/** Names are folded here rather than in SQL, so that the console matches text exactly as the app does. */
export async function searchOwnProducts(
  db: Db,
  makerId: string,
  { search = '', cursor }: { search?: string; cursor?: string },
): Promise<{ items: MakerProduct[]; next: string | null }> {
  const after = readCursor(cursor, z.string()) ?? '';
  const isMatch = searchMatcher(search);
  const named = await rowsOf<Record<'barcode' | 'name' | 'brand' | 'format', string>>(
    db,
    sql`select barcode, ${factColumn('name')} as name, ${factColumn('brand')} as brand, ${factColumn('format')} as format
      from products p where maker_id = ${makerId}`,
  );

  const matches = named
    .filter(isMatch)
    .map(({ barcode, name }) => ({
      barcode,
      key: `${foldText(name).slice(0, LIMITS.nameLength)}\t${barcode}`,
    }))
    .filter(({ key }) => key > after)
    .sort((one, other) => (one.key < other.key ? -1 : 1));
  const { items, next } = pageOf(matches, PRODUCTS_PER_PAGE, ({ key }) => key);
  const barcodes = items.map(({ barcode }) => barcode);
  return { items: await ownProducts(db, makerId, barcodes), next };
}
