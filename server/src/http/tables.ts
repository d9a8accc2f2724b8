import { integer, pgTable, text } from 'drizzle-orm/pg-core';

import { instantColumn } from '../database/columns';

export const rateWindows = pgTable('rate_windows', {
  key: text().primaryKey(),
  used: integer().notNull(),
  endsAt: instantColumn().notNull(),
});
