import type { ProductKind } from '@scanner/domain';
import { sql } from 'drizzle-orm';

import { type Db, rowsOf } from '../../database/database';
import { type FrontPhoto, openCreditOf } from '../../products/facts';
import { downloadPath } from './folder';

export interface WantedOptions {
  limit?: number;
  /** Food and beauty photos are two separate downloads. */
  kind?: ProductKind;
}

/** The front photos that the catalogue lacks: first what its own shoppers scan and list, then what others scan. */
export async function wantedPhotos(db: Db, { limit, kind }: WantedOptions): Promise<string[]> {
  const rows = await rowsOf<{ barcode: string; front: FrontPhoto }>(
    db,
    sql`with interest as (
        select barcode, count(*) as shoppers
        from (select distinct barcode, user_id from scans union all select barcode, null from list_items) uses
        group by barcode)
      select barcode, open_facts -> 'frontPhoto' as front from products left join interest using (barcode)
      where photo_digest is null and open_facts ? 'frontPhoto'
        ${kind ? sql`and open_facts ->> 'credit' = ${openCreditOf(kind)}` : sql``}
      order by shoppers desc nulls last, (open_facts ->> 'popularity')::int desc nulls last, barcode
      limit ${limit ?? null}`,
  );
  return rows.map(({ barcode, front }) => downloadPath(barcode, front));
}
