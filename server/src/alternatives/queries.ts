import { type Alternative, nutriScore } from '@scanner/domain';
import { sql } from 'drizzle-orm';

import { type Db, rowsOf } from '../database/database';
import { presentProduct, type ProductRecord } from '../products/present';
import { productRecord } from '../products/queries';
import { hasActiveRecall } from '../recalls/queries';

// Written as in the index `products_by_category_and_grade`, or each request would read the whole catalogue.
const CATEGORY = sql`specific_category(product_facts(other) -> 'categories')`;
const GRADE = sql`product_facts(other) ->> 'nutriScore'`;
const IS_GRADED = sql`${GRADE} in ('A', 'B', 'C', 'D', 'E')`;
const BEST_FIRST = sql`${GRADE}, product_facts(other) -> 'popularity' desc nulls last, other.barcode`;

interface Classification {
  category: string | null;
  grade: string | null;
}

/** A last category that no other product has is often mistyped. The last `en:` one then stands for it. */
async function classify(db: Db, barcode: string): Promise<Classification | undefined> {
  const [row] = await rowsOf<Classification>(
    db,
    sql`select facts ->> 'nutriScore' as grade, coalesce(
          (select ${CATEGORY} from products other
           where ${IS_GRADED} and ${CATEGORY} = specific_category(facts -> 'categories') and other.barcode <> ${barcode}
           order by ${BEST_FIRST} limit 1),
          specific_category(jsonb_path_query_array(facts, '$.categories[*] ? (@ starts with "en:")'))) as category
        from (select product_facts(p) as facts from products p where p.barcode = ${barcode}) scanned`,
  );
  return row;
}

/** Best grade first, then the most scanned. Null for an unknown product. */
export async function findAlternatives(
  db: Db,
  now: Date,
  barcode: string,
  limit: number,
): Promise<Alternative[] | null> {
  const scanned = await classify(db, barcode);
  if (!scanned) return null;
  if (!scanned.category || !nutriScore.safeParse(scanned.grade).success) return [];

  const rows = await rowsOf<{ record: ProductRecord }>(
    db,
    sql`select ${productRecord(sql`other.barcode`)} as record from products other
        where ${IS_GRADED} and ${CATEGORY} = ${scanned.category} and ${GRADE} < ${scanned.grade}
          and coalesce(product_facts(other) -> 'countries' ? 'fr', true)
          and not ${hasActiveRecall(sql`other.barcode`, now)}
        order by ${BEST_FIRST} limit ${limit}`,
  );
  return rows.map(({ record }) => presentProduct(record));
}
