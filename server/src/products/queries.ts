import type { SheetLookup } from '@scanner/domain';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Db } from '../database/database';
import { scoreRecord } from '../ratings/score';
import { createRecallChecker, recallColumns } from '../recalls/sheetRecalls';
import { presentProduct, type ProductRecord } from './present';

/**
 * A column that holds the product of `barcode`, or null. Any query can select it beside its own, as
 * long as `barcode` names its table.
 */
export function productRecord(barcode: SQLWrapper): SQL<ProductRecord | null> {
  return sql`(
    select json_build_object(
      'barcode', p.barcode, 'facts', product_facts(p), 'photoDigest', p.photo_digest, 'photoLayer', p.photo_layer,
      'credits', array[
        p.console_facts ->> 'credit', p.supplied_facts ->> 'credit', p.open_facts ->> 'credit', p.shopper_facts ->> 'credit'],
      'maker', (
        select json_build_object(
          'id', m.id, 'name', m.name, 'storeUrl', m.store_url, 'keyVersion', m.key_version, 'publicKey', m.public_key)
        from makers m where m.id = p.maker_id),
      'page', (
        select json_build_object('url', g.url)
        from product_pages g where g.barcode = p.barcode and g.maker_id = p.maker_id),
      'score', ${scoreRecord(sql`p.barcode`)})
    from products p where p.barcode = ${barcode})`;
}

const sheetColumns = {
  barcode: sql<string>`asked.barcode`,
  record: productRecord(sql`asked.barcode`),
  ...recallColumns(sql`asked.barcode`),
  viewerId: sql<string | null>`(select id from users where token_hash = ${sql.placeholder('tokenHash')})`,
};

export interface SheetReader {
  /** `viewerId` is null when the token is absent or unknown. */
  (
    barcodes: string[],
    tokenHash: string | null,
    now: Date,
  ): Promise<{ viewerId: string | null; items: SheetLookup[] }>;
}

/** Sheets, recalls and the token check in one prepared statement: this is the server's hot path. */
export function prepareSheetReader(db: Db): SheetReader {
  const checkRecalls = createRecallChecker(db);
  const barcodes = sql.placeholder('barcodes');
  // PostgreSQL plans an array of unknown length again on each call, so one barcode has its own statement.
  const readOne = db
    .select(sheetColumns)
    .from(sql`(select ${barcodes}::text as barcode) asked`)
    .prepare('sheet');
  const readMany = db
    .select(sheetColumns)
    .from(sql`unnest(string_to_array(${barcodes}, ',')) asked (barcode)`)
    .prepare('sheets');

  return async (asked, tokenHash, now) => {
    const rows = await (asked.length === 1 ? readOne : readMany).execute({
      barcodes: asked.join(),
      tokenHash,
    });
    return {
      viewerId: rows[0]?.viewerId ?? null,
      items: await Promise.all(
        rows.map(async (row) => {
          const product = row.record && presentProduct(row.record);
          return { barcode: row.barcode, product, ...(await checkRecalls(row, product, now)) };
        }),
      ),
    };
  };
}
