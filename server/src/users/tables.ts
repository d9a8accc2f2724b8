import type { UserSettings } from '@scanner/domain';
import { boolean, integer, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';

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
});
