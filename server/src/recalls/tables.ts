import type { Recall } from '@scanner/domain';
import { boolean, date, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { barcodeColumn, instantColumn } from '../database/columns';

export type RecallNotice = Omit<Recall, 'active'>;

export const recalls = pgTable('recalls', {
  id: text().primaryKey(),
  version: integer().notNull(),
  /** The notice's own, repeated here for matching. */
  endDate: date(),
  notice: jsonb().$type<RecallNotice>().notNull(),
  /** Stored but not yet compared with histories and lists. It outlives a crash between the two. */
  awaitsMatching: boolean().notNull().default(false),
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
  /** Reads that did not count since the last one that did. */
  failures: integer().notNull().default(0),
  nextReadAt: instantColumn(),
  /** Of the location last tried, which may hold a password. */
  locationHash: text(),
  /** Changes with every change to the notices, so that a process knows when its cache is old. */
  generation: uuid().notNull().defaultRandom(),
});
