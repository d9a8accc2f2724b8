import type { Aisle, ListName, MemberColour } from '@scanner/domain';
import { bigint, boolean, index, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';

import { barcodeColumn, instantColumn, revisionColumn } from '../database/columns';
import { users } from '../users/tables';

/** Each member of a household has a copy of its list, and a write changes them all. */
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
    /** Null in the copy of the member who ticked. */
    tickedBy: text().$type<MemberColour>(),
    note: text().notNull().default(''),
    aisle: text().$type<Aisle>(),
    addedAt: instantColumn().notNull(),
    askedAt: instantColumn(),
    /** Rises with each write to this shopper's lists, so that a phone can ask for what changed. */
    version: bigint({ mode: 'number' }).notNull().default(0),
    /** The revision of this shopper's own last request, not of other members'. */
    revision: revisionColumn(),
    /** A removed item keeps its key and revision alone, so that a late request cannot bring it back. */
    removedAt: instantColumn(),
    /** The line that already read the same. Edits that name this one go to it. */
    mergedInto: text(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.list, table.itemKey] }),
    index('list_items_by_barcode').on(table.barcode),
    index('list_items_by_version').on(table.userId, table.version),
  ],
);
