import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { barcodeColumn, instantColumn } from '../database/columns';
import { users } from '../users/tables';

export const scans = pgTable(
  'scans',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    /** Null once deleted from history: the id stays, so that a replay is not counted again. */
    barcode: barcodeColumn(),
    scannedAt: instantColumn().notNull(),
    country: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('scans_by_user').on(table.userId, table.scannedAt),
    index('scans_by_barcode').on(table.barcode, table.userId),
  ],
);
