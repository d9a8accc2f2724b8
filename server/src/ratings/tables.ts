import type { Criteria } from '@scanner/domain';
import { bigint, integer, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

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
    revision: revisionColumn(),
    updatedAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.barcode] })],
);

/** Running totals of `ratings`, in whole points, so that the average is exact. */
export const scores = pgTable('scores', {
  barcode: barcodeColumn().primaryKey(),
  voteCount: integer().notNull(),
  totalPoints: bigint({ mode: 'number' }).notNull(),
});
