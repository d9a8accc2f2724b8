import type { AlertOutcome } from '@scanner/domain';
import { boolean, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { barcodeColumn, instantColumn, revisionColumn } from '../database/columns';
import { recalls } from '../recalls/tables';
import { users } from '../users/tables';

export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    recallId: text()
      .notNull()
      .references(() => recalls.id, { onDelete: 'cascade' }),
    barcode: barcodeColumn().notNull(),
    createdAt: instantColumn().notNull(),
    read: boolean().notNull().default(false),
    edition: integer().notNull().default(1),
    outcome: text().$type<AlertOutcome>(),
    outcomeRevision: revisionColumn(),
  },
  (table) => [
    unique('alerts_once').on(table.userId, table.recallId, table.barcode),
    index('alerts_by_recall').on(table.recallId),
  ],
);
