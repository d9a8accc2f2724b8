import { canBeSubmitted } from '@scanner/domain';
import { sql } from 'drizzle-orm';

import { type Db, rowsOf } from '../database/database';

interface MissingProduct {
  barcode: string;
  shoppers: number;
  scans: number;
}

/** Leaves out removed products, and the codes that name no product: shops' labels, books and magazines. */
export async function missingProducts(db: Db, limit: number): Promise<MissingProduct[]> {
  const unknown = await rowsOf<MissingProduct>(
    db,
    sql`select barcode, count(distinct user_id)::int as shoppers, count(*)::int as scans from scans s
      where barcode is not null and not exists (select from products p where p.barcode = s.barcode)
        and not exists (select from removed_products r where r.barcode = s.barcode)
      group by barcode order by shoppers desc, scans desc, barcode`,
  );
  return unknown.filter(({ barcode }) => canBeSubmitted(barcode)).slice(0, limit);
}
