import { boolean, pgTable, text } from 'drizzle-orm/pg-core';

/** One row, which tells a restored dump from the database that it was taken from. */
export const databaseOrigin = pgTable('database_origin', {
  id: boolean().primaryKey().default(true),
  fingerprint: text().notNull(),
});
