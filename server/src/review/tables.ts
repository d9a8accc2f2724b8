import type { ApplicationFields, Language, ReviewKind, SubmissionFields } from '@scanner/domain';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { barcodeColumn, bytesColumn, instantColumn } from '../database/columns';
import { makers } from '../makers/tables';
import type { ConsoleFacts } from '../products/facts';
import { users } from '../users/tables';

export interface ClaimedProduct {
  barcode: string;
  facts: ConsoleFacts;
}

/** The columns that each kind fills. */
interface ColumnsByKind {
  product: { barcode: string; content: SubmissionFields };
  photo: { barcode: string; content: object };
  report: { barcode: string; content: { text: string } };
  application: { content: ApplicationFields & { email: string; language: Language | null } };
  claim: { makerId: string; content: { email: string; rows: ClaimedProduct[] } };
}

/** What waits for the operator. It is kept out of the catalogue, so that no query can show it by mistake. */
export const submissions = pgTable(
  'submissions',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: text().$type<ReviewKind>().notNull(),
    barcode: barcodeColumn(),
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    makerId: uuid().references(() => makers.id, { onDelete: 'cascade' }),
    content: jsonb().$type<ColumnsByKind[ReviewKind]['content']>().notNull(),
    photoDigest: text(),
    jpeg: bytesColumn(),
    submittedAt: instantColumn().notNull(),
    /** Only a report stays once approved, without its sender, for the maker to read. */
    approvedAt: instantColumn(),
  },
  (table) => [
    index('submissions_by_shopper').on(table.userId, table.barcode),
    index('submissions_by_time').on(table.submittedAt, table.id),
    uniqueIndex('submissions_once')
      .on(table.barcode, table.kind, table.userId)
      .where(sql`${table.kind} <> 'report'`),
  ],
);

export type Submission<Kind extends ReviewKind = ReviewKind> = {
  [K in Kind]: Omit<typeof submissions.$inferSelect, 'content'> & { kind: K } & ColumnsByKind[K];
}[Kind];

export const operatorSessions = pgTable('operator_sessions', {
  tokenHash: text().primaryKey(),
  email: text().notNull(),
  expiresAt: instantColumn().notNull(),
});
