import type { ListName } from '@scanner/domain';
import { boolean, index, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';

import { barcodeColumn, instantColumn, revisionColumn } from '../database/columns';
import { users } from '../users/tables';

export const listItems = pgTable(
  'list_items',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    list: text().$type<ListName>().notNull(),
    /** The barcode of a product, or the id of a line of text. */
    itemKey: text().notNull(),
    id: uuid().notNull().defaultRandom(),
    barcode: barcodeColumn(),
    text: text(),
    ticked: boolean().notNull().default(false),
    quantity: smallint().notNull().default(1),
    addedAt: instantColumn().notNull(),
    revision: revisionColumn(),
    /** A removed item keeps its key and revision alone, so that a late request cannot bring it back. */
    removedAt: instantColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.list, table.itemKey] }),
    index('list_items_by_barcode').on(table.barcode),
  ],
);
