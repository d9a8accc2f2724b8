import { bigint, boolean, customType, index, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { barcodeColumn } from '../database/columns';

const wordsColumn = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** One row a verified product. The migration also includes `words` in the index by rank, which drizzle cannot say. */
export const searchEntries = pgTable(
  'search_entries',
  {
    barcode: barcodeColumn().primaryKey(),
    rank: integer().notNull(),
    name: text().notNull(),
    words: wordsColumn().notNull(),
  },
  (table) => [
    index('search_entries_by_word').using('gin', table.words),
    index('search_entries_by_rank').on(table.rank.desc(), table.barcode),
  ],
);

/** Every word of the entries, and every short prefix such as "ch*", with how many entries have it. */
export const searchWords = pgTable('search_words', {
  word: text().primaryKey(),
  products: integer().notNull(),
});

/** One row, whose revision rises whenever products are indexed. */
export const searchState = pgTable('search_state', {
  id: boolean().primaryKey().default(true),
  revision: integer().notNull(),
});

/** Triggers add each product that changes, so that no writer can forget the index. */
export const searchQueue = pgTable('search_queue', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity({ cache: 1000 }),
  barcode: barcodeColumn().notNull(),
});
