import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { barcodeColumn, bytesColumn, instantColumn } from '../database/columns';
import { users } from '../users/tables';
import type { ProductFacts } from './facts';

export const products = pgTable(
  'products',
  {
    barcode: barcodeColumn().primaryKey(),
    /** From the Open Food Facts and Open Beauty Facts exports. */
    openFacts: jsonb().$type<ProductFacts>(),
    /** From a spreadsheet or a shopper. Each fact here outranks the open one. */
    suppliedFacts: jsonb().$type<ProductFacts>(),
    status: text().$type<'verified' | 'pending'>().notNull().default('verified'),
    source: text().$type<'provider' | 'user'>().notNull().default('provider'),
    /** Set only while pending, so that deleting the shopper deletes the submission. */
    submittedBy: uuid().references(() => users.id, { onDelete: 'cascade' }),
    submittedAt: instantColumn(),
    photoDigest: text(),
    // No foreign key: makers are never deleted, and the check would slow every imported row.
    makerId: uuid(),
  },
  (table) => [
    index('products_by_maker')
      .on(table.makerId)
      .where(sql`${table.makerId} is not null`),
    index('products_by_submitter')
      .on(table.submittedBy)
      .where(sql`${table.submittedBy} is not null`),
  ],
);

export const photos = pgTable('photos', {
  barcode: barcodeColumn()
    .primaryKey()
    .references(() => products.barcode, { onDelete: 'cascade' }),
  jpeg: bytesColumn().notNull(),
});
