import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { barcodeColumn, bytesColumn, instantColumn } from '../database/columns';
import type { ConsoleAuthors, ConsoleFacts, Layer, ProductFacts } from './facts';

const contentColumns = {
  barcode: barcodeColumn().primaryKey(),
  /** From a maker's edits and uploads. Each fact here outranks the same fact in the layers below. */
  consoleFacts: jsonb().$type<ConsoleFacts>(),
  consoleAuthors: jsonb().$type<ConsoleAuthors>(),
  /** From the operator's spreadsheets. */
  suppliedFacts: jsonb().$type<ProductFacts>(),
  /** From the Open Food Facts and Open Beauty Facts exports. */
  openFacts: jsonb().$type<ProductFacts>(),
  /** From a shopper's approved submission. */
  shopperFacts: jsonb().$type<ProductFacts>(),
  photoDigest: text(),
  photoLayer: text().$type<Layer>(),
};

export const products = pgTable(
  'products',
  {
    ...contentColumns,
    // No foreign key: makers are never deleted, and the check would slow every imported row.
    makerId: uuid(),
    /** A trigger sets it to the start of the transaction that last wrote the row. */
    changedAt: instantColumn().notNull().defaultNow(),
  },
  (table) => [
    index('products_by_maker')
      .on(table.makerId)
      .where(sql`${table.makerId} is not null`),
  ],
);

export const photos = pgTable('photos', {
  barcode: barcodeColumn()
    .primaryKey()
    .references(() => products.barcode, { onDelete: 'cascade' }),
  jpeg: bytesColumn().notNull(),
  /** Made on first request where it is missing. */
  thumbnail: bytesColumn(),
  /** Of the file that it was made from, so that importing the same file again decodes nothing. */
  sourceDigest: text(),
});

/** A removed product leaves `products`, so that no query can show it by mistake. Imports skip these barcodes. */
export const removedProducts = pgTable('removed_products', {
  ...contentColumns,
  jpeg: bytesColumn(),
  removedAt: instantColumn().notNull().defaultNow(),
});
