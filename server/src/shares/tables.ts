import type { ListName, Share, SharedItem } from '@scanner/domain';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instantColumn } from '../database/columns';
import { users } from '../users/tables';

export const shares = pgTable(
  'shares',
  {
    token: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text().$type<Share['kind']>().notNull(),
    list: text().$type<ListName>(),
    items: jsonb().$type<Pick<SharedItem, 'barcode' | 'text' | 'quantity'>[]>().notNull(),
    createdAt: instantColumn().notNull(),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [index('shares_by_user').on(table.userId)],
);
