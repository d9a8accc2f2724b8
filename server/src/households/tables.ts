import type { MemberColour } from '@scanner/domain';
import { boolean, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { instantColumn } from '../database/columns';
import { users } from '../users/tables';

/** A household is the members that have its id. Each holds a copy of the list in `list_items`. */
export const householdMembers = pgTable(
  'household_members',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    householdId: uuid().notNull(),
    colour: text().$type<MemberColour>().notNull(),
  },
  (table) => [unique('household_members_colour').on(table.householdId, table.colour)],
);

export const householdInvitations = pgTable(
  'household_invitations',
  {
    tokenHash: text().primaryKey(),
    invitedBy: uuid()
      .notNull()
      .references(() => householdMembers.userId, { onDelete: 'cascade' }),
    expiresAt: instantColumn().notNull(),
    used: boolean().notNull().default(false),
  },
  (table) => [index('household_invitations_by_member').on(table.invitedBy)],
);
