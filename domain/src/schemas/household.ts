import { z } from 'zod';

import { instant } from './common';

/** Members are identified only by colour, so the number of colours is also a household's size limit. */
export const MEMBER_COLOURS = ['green', 'pink', 'yellow', 'blue', 'orange', 'purple', 'red', 'grey'] as const;
export const memberColour = z.enum(MEMBER_COLOURS);
export type MemberColour = z.infer<typeof memberColour>;

export const householdMember = z.object({ colour: memberColour, isMe: z.boolean() });
export type HouseholdMember = z.infer<typeof householdMember>;

export const household = z.object({
  members: z.array(householdMember).default([]).describe('Empty for a shopper who is in no household'),
});

export const invitationToken = z.object({ token: z.string().max(200) });
export const invitationLink = z.object({ token: z.string(), url: z.string(), expiresAt: instant });
export type InvitationLink = z.infer<typeof invitationLink>;

export const invitationPreview = z.object({ memberCount: z.int(), isMember: z.boolean() });
export type InvitationPreview = z.infer<typeof invitationPreview>;
