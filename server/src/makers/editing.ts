import { CELL_FIELDS, type Cells } from '@scanner/domain';
import { and, eq, inArray, sql } from 'drizzle-orm';

import { cellsOf, readConsoleEdit } from '../catalogue/consoleEdit';
import type { Db } from '../database/database';
import { HttpError } from '../http/httpError';
import type { ConsoleFacts } from '../products/facts';
import { pageUrlOf, type ProductRecord } from '../products/present';
import { productRecord } from '../products/queries';
import { products } from '../products/tables';
import { type Editor, saveConsoleFacts } from '../products/writing';
import { productPages } from './tables';

export function blankRecord(barcode: string): ProductRecord {
  return {
    barcode,
    facts: {},
    credits: [],
    photoDigest: null,
    photoLayer: null,
    maker: null,
    page: null,
    score: null,
  };
}

export async function readRecords(db: Db, barcodes: string[]): Promise<Map<string, ProductRecord>> {
  const rows = await db
    .select({ record: productRecord(sql`products.barcode`) })
    .from(products)
    .where(inArray(products.barcode, barcodes));
  return new Map(rows.flatMap(({ record }) => (record ? [[record.barcode, record]] : [])));
}

export async function readRecord(db: Db, barcode: string): Promise<ProductRecord | undefined> {
  return (await readRecords(db, [barcode])).get(barcode);
}

export function editableCells(record: ProductRecord): Cells {
  const cells = { ...cellsOf(record.facts), storeUrl: pageUrlOf(record) };
  return Object.fromEntries(CELL_FIELDS.flatMap((field) => (cells[field] ? [[field, cells[field]]] : [])));
}

/** The facts that these cells change. Throws if the importer would leave any of them out. */
export function factsOfEdit(record: ProductRecord, cells: Cells): ConsoleFacts {
  const current = { ...record.facts, pageUrl: pageUrlOf(record) ?? undefined };
  const { facts, problems } = readConsoleEdit(current.name ? current : undefined, cells);
  if (facts.pageUrl === null) facts.pagePath = null;
  if (problems.length === 0) return facts;
  const causes = problems.map(({ cause }) => cause);
  throw new HttpError(400, 'cells_invalid', `${causes.join('; ')}. Nothing was changed.`, {
    details: { problems },
  });
}

/** The record as it would be after an edit, which is not saved. */
export function withEdit(record: ProductRecord, edit: ConsoleFacts): ProductRecord {
  const facts = Object.entries({ ...edit.fallback, ...record.facts, ...edit }).filter(
    ([, value]) => value !== null,
  );
  return { ...record, facts: Object.fromEntries(facts), page: 'pageUrl' in edit ? null : record.page };
}

/** A product that changes hands must not go on leading to its former maker's shop. */
export function withoutFormerPage(
  known: ProductRecord | undefined,
  makerId: string,
  facts: ConsoleFacts = {},
): ConsoleFacts {
  return known?.maker && known.maker.id !== makerId ? { pageUrl: null, pagePath: null, ...facts } : facts;
}

export async function saveEdit(tx: Db, barcode: string, facts: ConsoleFacts, editor: Editor): Promise<void> {
  await saveConsoleFacts(tx, barcode, facts, editor);
  // A link set on its own would outrank the one just saved.
  if ('pageUrl' in facts) {
    await tx
      .delete(productPages)
      .where(and(eq(productPages.barcode, barcode), eq(productPages.makerId, editor.makerId)));
  }
}
