import type { SubmissionFields } from '@scanner/domain';
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { barcodeColumn, bytesColumn, instantColumn } from '../database/columns';
import { users } from '../users/tables';

/** What waits for the operator. It is kept out of the catalogue, so that no query can show it by mistake. */
export const submissions = pgTable(
  'submissions',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: text().$type<'product'>().notNull(),
    barcode: barcodeColumn().notNull(),
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    content: jsonb().$type<SubmissionFields>().notNull(),
    photoDigest: text(),
    jpeg: bytesColumn(),
    submittedAt: instantColumn().notNull(),
  },
  (table) => [
    uniqueIndex('submissions_by_shopper').on(table.userId, table.barcode, table.kind),
    index('submissions_by_time').on(table.submittedAt, table.id),
  ],
);
