import { LIMITS, type SheetLookup } from '@scanner/domain';
import DataLoader from 'dataloader';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Db } from '../database/database';
import { scoreRecord } from '../ratings/score';
import { createRecallChecker, type RecallColumns, recallColumns } from '../recalls/sheetRecalls';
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

/** All that the database holds for one sheet. */
interface SheetSource extends RecallColumns {
  barcode: string;
  record: ProductRecord | null;
}

export interface SheetRow {
  /** A `SheetSource`, as JSON. */
  source: string;
  /** Null when the token is absent or unknown. */
  viewerId: string | null;
}

const { notices, feed } = recallColumns(sql`asked.barcode`);
const sheetColumns = {
  source: sql<string>`json_build_object(
    'barcode', asked.barcode, 'record', ${productRecord(sql`asked.barcode`)}, 'notices', ${notices}, 'feed', ${feed})::text`,
  viewerId: sql<string | null>`(select id from users where users.token_hash = asked.token_hash)`,
};

export interface SheetReader {
  readRow(barcode: string, tokenHash: string | null): Promise<SheetRow>;
  present(row: SheetRow, now: Date): Promise<SheetLookup>;
  /** Both steps, for several barcodes. */
  read(
    barcodes: string[],
    tokenHash: string | null,
    now: Date,
  ): Promise<{ viewerId: string | null; items: SheetLookup[] }>;
}

interface SheetKey {
  barcode: string;
  tokenHash: string | null;
}

/**
 * The server's hot path. Requests that arrive together share one prepared statement, which reads their sheets
 * and recalls and checks their tokens. Nothing is kept: each statement starts after its requests came in.
 */
export function prepareSheetReader(db: Db): SheetReader {
  const checkRecalls = createRecallChecker(db);
  // The subquery hides the list's length from PostgreSQL, which would otherwise plan each call again.
  const list = (name: string): SQL => sql`(select string_to_array(${sql.placeholder(name)}, ','))`;
  const statement = db
    .select(sheetColumns)
    .from(
      sql`unnest(${list('barcodes')}, ${list('tokenHashes')}) with ordinality asked (barcode, token_hash, place)`,
    )
    .orderBy(sql`asked.place`)
    .prepare('sheets');
  const loader = new DataLoader(
    (keys: readonly SheetKey[]) =>
      statement.execute({
        barcodes: keys.map((key) => key.barcode).join(),
        tokenHashes: keys.map((key) => key.tokenHash).join(),
      }),
    { cache: false, maxBatchSize: LIMITS.sheetsPerLookup, batchScheduleFn: (run) => setImmediate(run) },
  );

  const readRow: SheetReader['readRow'] = (barcode, tokenHash) => loader.load({ barcode, tokenHash });

  async function present(row: SheetRow, now: Date): Promise<SheetLookup> {
    const source = JSON.parse(row.source) as SheetSource;
    const product = source.record && presentProduct(source.record);
    return { barcode: source.barcode, product, ...(await checkRecalls(source, product, now)) };
  }

  return {
    readRow,
    present,
    async read(barcodes, tokenHash, now) {
      const rows = await Promise.all(barcodes.map((code, at) => readRow(code, at === 0 ? tokenHash : null)));
      const items: SheetLookup[] = [];
      for (const row of rows) items.push(await present(row, now));
      return { viewerId: rows[0]?.viewerId ?? null, items };
    },
  };
}
