import type { Criteria, Criterion } from '@scanner/domain';
import { bigint, boolean, index, integer, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { barcodeColumn, instantColumn, revisionColumn } from '../database/columns';
import { users } from '../users/tables';

export const ratings = pgTable(
  'ratings',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    barcode: barcodeColumn().notNull(),
    /** Both null once deleted: the row stays, so that a late request cannot bring the rating back. */
    criteria: jsonb().$type<Criteria>(),
    points: integer(),
    /** False while the cap on new shoppers' votes keeps it out of the score. */
    counted: boolean().notNull().default(true),
    revision: revisionColumn(),
    updatedAt: instantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.barcode] }),
    index('ratings_by_barcode').on(table.barcode),
  ],
);

/** Running totals of `ratings`, in whole points, so that the average is exact. */
export const scores = pgTable('scores', {
  barcode: barcodeColumn().primaryKey(),
  voteCount: integer().notNull(),
  totalPoints: bigint({ mode: 'number' }).notNull(),
  criterionTotals: jsonb()
    .$type<Partial<Record<Criterion, { voteCount: number; stars: number }>>>()
    .notNull()
    .default({}),
});
