import { type EntryState, type HouseholdMember, MEMBER_COLOURS, type MemberColour } from '@scanner/domain';
import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';

import type { Db } from '../database/database';
import { nextVersion } from '../lists/rows';
import { listItems } from '../lists/tables';
import { publish } from '../socket/events';
import { householdInvitations, householdMembers } from './tables';

export type Member = typeof householdMembers.$inferSelect;

export const userIdsOf = (members: { userId: string }[]): string[] => members.map((member) => member.userId);

/** The shopper's household, that shopper included, or nobody. */
export function readMembers(db: Db, userId: string): Promise<Member[]> {
  const { householdId } = householdMembers;
  const own = db.select({ householdId }).from(householdMembers).where(eq(householdMembers.userId, userId));
  return db.select().from(householdMembers).where(inArray(householdId, own));
}

export const presentMembers = (members: Member[], userId: string): HouseholdMember[] =>
  members
    .map((member) => ({ colour: member.colour, isMe: member.userId === userId }))
    .sort((one, other) => MEMBER_COLOURS.indexOf(one.colour) - MEMBER_COLOURS.indexOf(other.colour));

/** One member's entry as another's copy holds it: a tick names its member in every copy but that member's own. */
export function copyFor(reader: Member, entry: EntryState, owner: Member): EntryState {
  const tickedBy = entry.tickedBy ?? owner.colour;
  return { ...entry, tickedBy: entry.ticked && tickedBy !== reader.colour ? tickedBy : null };
}

/**
 * Makes the writes of a household run one at a time, and returns its members. Lock the shopper first: nobody
 * else can make them a member. `inviterId` locks a second household, in an order that rules out deadlocks.
 */
export async function lockHousehold(tx: Db, userId: string, inviterId = userId): Promise<Member[]> {
  const households = await tx
    .selectDistinct({ id: householdMembers.householdId })
    .from(householdMembers)
    .where(inArray(householdMembers.userId, [userId, inviterId]))
    .orderBy(householdMembers.householdId);
  for (const { id } of households)
    await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${id}, 0))`);
  // Read after the wait, during which the shopper may have been removed.
  return households.length === 0 ? [] : readMembers(tx, userId);
}

export async function announceListChange(tx: Db, members: { userId: string }[]): Promise<void> {
  for (const { userId } of members) await publish(tx, { userId }, { type: 'list.changed' });
}

async function dropMember(tx: Db, now: Date, members: Member[], userId: string): Promise<void> {
  await tx.delete(householdMembers).where(eq(householdMembers.userId, userId));
  await tx
    .update(listItems)
    .set({ tickedBy: null, version: nextVersion(userId, now) })
    .where(and(eq(listItems.userId, userId), isNotNull(listItems.tickedBy)));
  await announceListChange(tx, members);
}

export async function leaveHousehold(tx: Db, now: Date, userId: string): Promise<void> {
  const members = await lockHousehold(tx, userId);
  if (members.length > 0) await dropMember(tx, now, members, userId);
}

export async function removeMember(tx: Db, now: Date, userId: string, colour: MemberColour): Promise<void> {
  const members = await lockHousehold(tx, userId);
  const removed = members.find((member) => member.colour === colour);
  if (!removed) return;
  // The removed member may have seen any open invitation, and could come back with it.
  await tx.delete(householdInvitations).where(inArray(householdInvitations.invitedBy, userIdsOf(members)));
  await dropMember(tx, now, members, removed.userId);
}
