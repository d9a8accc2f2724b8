import { sql } from 'drizzle-orm';
import { bigint, boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { barcodeColumn, instantColumn } from '../database/columns';
import { users } from '../users/tables';

export const scans = pgTable(
  'scans',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    /** Null for a repeat, or once deleted from history: the id stays, so that a replay is not counted. */
    barcode: barcodeColumn(),
    scannedAt: instantColumn().notNull(),
    /** What clamping took off a time in the future. The 5-second rule goes by the phone's own clock. */
    aheadMs: bigint({ mode: 'number' }).notNull().default(0),
    country: text().notNull(),
    feedsLatest: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('scans_by_user')
      .on(table.userId, table.scannedAt, table.id)
      .where(sql`${table.barcode} is not null`),
    index('scans_by_barcode').on(table.barcode, table.userId),
    index('scans_feeding_latest')
      .on(table.barcode, table.scannedAt)
      .where(sql`${table.feedsLatest}`),
  ],
);

/** The last scan in France of each code, known or not, so that "Latest" never reads `scans`. */
export const latestScans = pgTable(
  'latest_scans',
  { barcode: barcodeColumn().primaryKey(), scannedAt: instantColumn().notNull() },
  (table) => [index('latest_scans_by_time').on(table.scannedAt)],
);
