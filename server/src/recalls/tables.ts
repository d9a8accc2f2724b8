import type { Recall } from '@scanner/domain';
import { boolean, date, index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { barcodeColumn, instantColumn } from '../database/columns';

export type RecallNotice = Omit<Recall, 'active'>;

export const recalls = pgTable('recalls', {
  id: text().primaryKey(),
  version: integer().notNull(),
  /** The notice's own, repeated here for matching. */
  endDate: date(),
  notice: jsonb().$type<RecallNotice>().notNull(),
});

export const recallBarcodes = pgTable(
  'recall_barcodes',
  {
    barcode: barcodeColumn().notNull(),
    recallId: text()
      .notNull()
      .references(() => recalls.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.barcode, table.recallId] }),
    index('recall_barcodes_by_recall').on(table.recallId),
  ],
);

/** At most one row. */
export const recallFeed = pgTable('recall_feed', {
  id: boolean().primaryKey().default(true),
  checkedAt: instantColumn(),
  /** The last full read was of the demo's samples. */
  samples: boolean().notNull().default(false),
  noticeCount: integer().notNull().default(0),
  problem: text(),
});
