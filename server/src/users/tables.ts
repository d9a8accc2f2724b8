import type { UserSettings } from '@scanner/domain';
import { bigint, boolean, date, integer, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';

import { instantColumn, revisionColumn } from '../database/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  tokenHash: text().notNull().unique('users_token_hash'),
  createdAt: instantColumn().notNull(),
  language: text().$type<UserSettings['language']>().notNull().default('fr'),
  handedness: text().$type<UserSettings['handedness']>().notNull().default('right'),
  logo: smallint().$type<UserSettings['logo']>().notNull().default(1),
  beep: text().$type<UserSettings['beep']>().notNull().default('classic'),
  notificationsOn: boolean().notNull().default(true),
  pushToken: text(),
  settingsRevision: revisionColumn(),
  scanCount: integer().notNull().default(0),
  /** On how many days scans have arrived, and the last of them. Both stop once the shopper is established. */
  scanDays: smallint().notNull().default(0),
  lastScanDay: date(),
  writeCount: bigint({ mode: 'number' }).notNull().default(0),
  lastRevision: revisionColumn(),
});
