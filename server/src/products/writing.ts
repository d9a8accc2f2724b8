import { printedBarcode } from '@scanner/domain';
import { eq, type SQL, sql } from 'drizzle-orm';

import type { Db } from '../database/database';
import { HttpError } from '../http/httpError';
import { lockLinks, relinkProducts } from '../makers/linking';
import type { ConsoleFacts, ProductFacts } from './facts';
import { products, removedProducts } from './tables';

export interface Editor {
  makerId: string;
  /** The representative's address, which only `product show` prints. */
  author: string;
  at: Date;
  fromFile?: true;
}

/** The `console_authors` entries that name `editor` for each fact of the JSON object `facts`. */
export function authorsOf(facts: SQL, { author, at, fromFile }: Omit<Editor, 'makerId'>): SQL {
  return sql`(select coalesce(jsonb_object_agg(fact, ${JSON.stringify({ author, at, fromFile })}::text::jsonb), '{}')
    from jsonb_object_keys(${facts}) fact)`;
}

async function lockForWriting(tx: Db, barcode: string): Promise<void> {
  await lockLinks(tx);
  if ((await tx.$count(removedProducts, eq(removedProducts.barcode, barcode))) === 0) return;
  throw new HttpError(
    404,
    'product_unknown',
    `The operator has removed ${printedBarcode(barcode)} from the catalogue, and must restore it first.`,
  );
}

/** Writes the highest layer. The product is created if need be, and then belongs to the editor's maker. */
export async function saveConsoleFacts(
  tx: Db,
  barcode: string,
  facts: ConsoleFacts,
  editor: Editor,
): Promise<void> {
  await lockForWriting(tx, barcode);
  const dated: ConsoleFacts = { ...facts, credit: 'maker', updatedOn: editor.at.toISOString().slice(0, 10) };
  const edit = sql`${JSON.stringify(dated)}::text::jsonb`;
  await tx.execute(
    sql`insert into products as p (barcode, console_facts, console_authors)
      values (${barcode}, ${edit}, ${authorsOf(edit, editor)})
      on conflict (barcode) do update set
        console_facts = coalesce(p.console_facts, '{}') || excluded.console_facts,
        console_authors = coalesce(p.console_authors, '{}') || excluded.console_authors`,
  );
  await relinkProducts(tx, barcode);
  // Named only where no rule gives it to this maker, so that the operator can still move the others.
  await tx.execute(
    sql`update products p
      set maker_id = m.id, console_facts = p.console_facts || jsonb_build_object('makerKey', m.name_key)
      from makers m
      where p.barcode = ${barcode} and m.id = ${editor.makerId} and p.maker_id is distinct from m.id`,
  );
}

/** Writes the lowest layer. The maker that the shopper typed stays text: only a prefix links the product. */
export async function addApprovedSubmission(
  tx: Db,
  barcode: string,
  facts: Pick<ProductFacts, 'name' | 'kind' | 'makerName' | 'updatedOn'>,
): Promise<void> {
  await lockForWriting(tx, barcode);
  const shopperFacts: ProductFacts = { ...facts, credit: 'shopper' };
  await tx
    .insert(products)
    .values({ barcode, shopperFacts })
    .onConflictDoUpdate({
      target: products.barcode,
      set: { shopperFacts: sql`excluded.shopper_facts || coalesce(${products.shopperFacts}, '{}')` },
    });
  await relinkProducts(tx, barcode);
}
