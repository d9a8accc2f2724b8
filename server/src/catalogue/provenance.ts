import { printedBarcode } from '@scanner/domain';
import { eq, sql } from 'drizzle-orm';

import { tableLines } from '../cli/printing';
import type { Db } from '../database/database';
import { OperatorError } from '../operatorError';
import { type Layer, LAYERS, type ProductFacts } from '../products/facts';
import { pageUrlOf, photoPath } from '../products/present';
import { productRecord } from '../products/queries';
import { products, removedProducts } from '../products/tables';
import { factAsText, type ShownFact, SHOWN_FACTS } from './factText';

type StoredProduct = typeof products.$inferSelect;

function sourceName(product: StoredProduct, layer: Layer): string {
  const open = product.openFacts?.credit === 'openBeautyFacts' ? 'Open Beauty Facts' : 'Open Food Facts';
  return { console: 'console', supplied: 'spreadsheet', open, shopper: 'shopper' }[layer];
}

function factRow(product: StoredProduct, facts: ProductFacts, fact: ShownFact): string[][] {
  const layer =
    LAYERS.find((name) => product[`${name}Facts`]?.[fact] !== undefined) ??
    LAYERS.find((name) => fact in (product[`${name}Facts`]?.fallback ?? {}));
  if (!layer) return [];
  const edit = layer === 'console' ? product.consoleAuthors?.[fact] : undefined;
  const source = [sourceName(product, layer), edit?.author].filter(Boolean).join(', ');
  const day = edit?.at.slice(0, 10) ?? product[`${layer}Facts`]?.updatedOn ?? '-';
  return [[fact, source, day, factAsText(facts[fact]) || '(cleared)']];
}

async function explainAbsence(db: Db, barcode: string): Promise<never> {
  const [removed] = await db.select().from(removedProducts).where(eq(removedProducts.barcode, barcode));
  const printed = printedBarcode(barcode);
  throw new OperatorError(
    removed
      ? `${printed} was removed on ${removed.removedAt.toISOString().slice(0, 10)}. "product restore ${printed}" puts it back.`
      : `The catalogue has no product ${printed}.`,
  );
}

/** Each fact of the sheet, with the source that it comes from. */
export async function provenanceLines(db: Db, barcode: string): Promise<string[]> {
  const [found] = await db
    .select({ product: products, record: productRecord(sql`products.barcode`) })
    .from(products)
    .where(eq(products.barcode, barcode));
  if (!found?.record) return explainAbsence(db, barcode);
  const { product, record } = found;

  const rows = SHOWN_FACTS.flatMap((fact) => factRow(product, record.facts, fact));
  if (record.page) rows.push(['page', 'console', '-', pageUrlOf(record) ?? '(cleared)']);
  if (product.photoDigest && product.photoLayer) {
    const source =
      product.photoLayer === 'supplied' ? 'photo folder' : sourceName(product, product.photoLayer);
    rows.push(['photo', source, '-', photoPath(barcode, product.photoDigest)]);
  }
  return [
    `${printedBarcode(barcode)} belongs to ${record.maker?.name ?? 'no enrolled maker'}.`,
    ...tableLines([['Fact', 'Source', 'Date', 'Value'], ...rows]),
  ];
}
