import { boolean, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { bytesColumn, instantColumn } from '../database/columns';

export const offlineParts = pgTable('offline_parts', {
  part: integer().primaryKey(),
  version: integer().notNull(),
  digest: text().notNull(),
  products: integer().notNull(),
  storedBytes: integer().notNull(),
  /** The whole part as it is sent: JSON, gzipped. */
  reply: bytesColumn().notNull(),
  /** By barcode, the version that last changed or removed its line. */
  changedIn: jsonb().$type<Record<string, number>>().notNull(),
});

/** One row: the last build that went through every part. */
export const offlineBuilds = pgTable('offline_builds', {
  id: boolean().primaryKey().default(true),
  builtAt: instantColumn().notNull(),
  products: integer().notNull(),
  searchRevision: integer().notNull(),
});
