import type { Recall } from '@scanner/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { barcodeColumn, instantColumn } from '../database/columns';

export type RecallNotice = Omit<Recall, 'active'>;

const wordsColumn = customType<{ data: string }>({ dataType: () => 'tsvector' });

export const recalls = pgTable(
  'recalls',
  {
    id: text().primaryKey(),
    version: integer().notNull(),
    /**
     * The newest version that named every stored barcode. Only a later one can take a barcode away.
     * A migration sets it to -1 when the parser changes, so that the next read replaces the lots.
     */
    productsVersion: integer().notNull().default(-1),
    /** Of the record last read, so that an unchanged one is skipped. */
    digest: text(),
    /** These two are the notice's own, repeated here for sorting and matching. */
    startDate: text()
      .notNull()
      .generatedAlwaysAs(sql`notice ->> 'startDate'`),
    endDate: date(),
    notice: jsonb().$type<RecallNotice>().notNull(),
    /** Stored but not yet compared with histories and lists. It outlives a crash between the two. */
    awaitsMatching: boolean().notNull().default(false),
    searchWords: wordsColumn().notNull().default(''),
    /** Rises with each change. It follows the clock, so that a restored database never reuses a phone's cursor. */
    changeNumber: bigint({ mode: 'number' }).notNull().default(0),
  },
  (table) => [
    index('recalls_by_date').on(table.startDate, table.id),
    index('recalls_by_change').on(table.changeNumber, table.id),
    index('recalls_by_word').using('gin', table.searchWords),
  ],
);

export const recallBarcodes = pgTable(
  'recall_barcodes',
  {
    /** A weighed item has a second row, which holds only its `weighedItemPrefix`. */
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
  barcodeCount: integer().notNull().default(0),
  problem: text(),
  /** Reads that did not count since the last one that did. */
  failures: integer().notNull().default(0),
  nextReadAt: instantColumn(),
  /** Of the location last tried, which may hold a password. */
  locationHash: text(),
  /** Changes with every change to the notices, so that a process knows when its cache is old. */
  generation: uuid().notNull().defaultRandom(),
  /** Never changes. A phone whose cursor has another one got its list from another database. */
  listId: uuid().notNull().defaultRandom(),
});
