import { type InvitationPreview, LIMITS, MEMBER_COLOURS, type MemberColour } from '@scanner/domain';
import { eq } from 'drizzle-orm';

import type { Db } from '../database/database';
import { HttpError } from '../http/httpError';
import { hashToken, newToken } from '../http/tokens';
import { addMilliseconds, DAY_MS } from '../time';
import { announceListChange, lockHousehold, type Member, readMembers, userIdsOf } from './members';
import { mergeLists } from './mergeLists';
import { householdInvitations, householdMembers } from './tables';

const TOKEN_BYTES = 16;

function freeColour(members: Member[]): MemberColour {
  const colour = MEMBER_COLOURS.find((candidate) => members.every((member) => member.colour !== candidate));
  if (colour) return colour;
  throw new HttpError(409, 'household_full', `A household has at most ${MEMBER_COLOURS.length} phones.`);
}

/** A shopper's first invitation makes their household. */
export async function createInvitation(
  tx: Db,
  now: Date,
  userId: string,
): Promise<{ token: string; expiresAt: Date }> {
  const members = await lockHousehold(tx, userId);
  const colour = freeColour(members);
  if (members.length === 0)
    await tx.insert(householdMembers).values({ userId, householdId: crypto.randomUUID(), colour });

  const token = newToken(TOKEN_BYTES);
  const expiresAt = addMilliseconds(now, LIMITS.invitationDays * DAY_MS);
  await tx.insert(householdInvitations).values({ tokenHash: hashToken(token), invitedBy: userId, expiresAt });
  return { token, expiresAt };
}

/** To a member of its household an invitation is never spent, so a join whose reply was lost can be repeated. */
async function readInvitation(
  db: Db,
  now: Date,
  userId: string,
  token: string,
): Promise<{ inviter: Member; members: Member[]; isMember: boolean }> {
  const [invitation] = await db
    .select()
    .from(householdInvitations)
    .where(eq(householdInvitations.tokenHash, hashToken(token)));
  const members = invitation ? await readMembers(db, invitation.invitedBy) : [];
  const inviter = members.find((member) => member.userId === invitation?.invitedBy);
  if (!invitation || !inviter)
    throw new HttpError(404, 'invitation_unknown', 'No invitation has this token.');

  const isMember = userIdsOf(members).includes(userId);
  if (!isMember && (invitation.used || invitation.expiresAt <= now))
    throw new HttpError(410, 'invitation_expired', 'This invitation has been used, or has expired.');
  return { inviter, members, isMember };
}

export async function previewInvitation(
  db: Db,
  now: Date,
  userId: string,
  token: string,
): Promise<InvitationPreview> {
  const { members, isMember } = await readInvitation(db, now, userId, token);
  return { memberCount: members.length, isMember };
}

/** Returns the household as it is afterwards. */
export async function joinHousehold(tx: Db, now: Date, userId: string, token: string): Promise<Member[]> {
  const beforeLock = await readInvitation(tx, now, userId, token);
  const former = await lockHousehold(tx, userId, beforeLock.inviter.userId);
  const { inviter, members, isMember } = await readInvitation(tx, now, userId, token);
  if (isMember) return members;
  if (former.length > 1)
    throw new HttpError(409, 'household_joined', 'Leave your household before joining another.');

  const joiner = { userId, householdId: inviter.householdId, colour: freeColour(members) };
  await tx.delete(householdMembers).where(eq(householdMembers.userId, userId));
  await tx.insert(householdMembers).values(joiner);
  await tx
    .update(householdInvitations)
    .set({ used: true })
    .where(eq(householdInvitations.tokenHash, hashToken(token)));

  const everyone = [...members, joiner];
  await mergeLists(tx, now, { inviter, joiner, everyone });
  await announceListChange(tx, everyone);
  return everyone;
}
