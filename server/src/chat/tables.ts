import type { Sender } from '@scanner/domain';
import { index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';

import { barcodeColumn, instantColumn } from '../database/columns';
import { makers } from '../makers/tables';
import { users } from '../users/tables';

export const threads = pgTable(
  'threads',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    makerId: uuid()
      .notNull()
      .references(() => makers.id),
    barcode: barcodeColumn().notNull(),
    keyVersion: integer().notNull(),
    encapsulation: text().notNull(),
    lastAt: instantColumn().notNull(),
    lastSeq: integer().notNull().default(0),
    userReadSeq: integer().notNull().default(0),
    makerReadSeq: integer().notNull().default(0),
  },
  (table) => [
    index('threads_by_user').on(table.userId),
    index('threads_by_maker').on(table.makerId, table.lastAt),
  ],
);

export const messages = pgTable(
  'messages',
  {
    threadId: uuid()
      .notNull()
      .references(() => threads.id, { onDelete: 'cascade' }),
    seq: integer().notNull(),
    id: uuid().notNull().defaultRandom(),
    sender: text().$type<Sender>().notNull(),
    clientId: uuid().notNull(),
    ciphertext: text().notNull(),
    sentAt: instantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.threadId, table.seq] }),
    unique('messages_once').on(table.threadId, table.sender, table.clientId),
  ],
);
