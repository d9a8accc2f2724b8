import { boolean, pgTable } from 'drizzle-orm/pg-core';

import { instantColumn } from '../database/columns';

/** One row, which /health writes to learn whether the database takes writes. */
export const healthCheck = pgTable('health_check', {
  id: boolean().primaryKey().default(true),
  checkedAt: instantColumn().notNull(),
});
