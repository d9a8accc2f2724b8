import { z } from 'zod';

import {
  household,
  invitationLink,
  invitationPreview,
  invitationToken,
  memberColour,
} from '../schemas/household';
import type { Endpoint } from './endpoint';

export const householdEndpoints = {
  createInvitation: {
    method: 'POST',
    path: '/household/invitations',
    summary: 'Invite one phone to share the Repurchase list; 409 household_full',
    access: 'shopper',
    reply: invitationLink,
  },
  getInvitation: {
    method: 'GET',
    path: '/household/invitations/:token',
    summary: 'Check an invitation without using it; 404 invitation_unknown, 410 invitation_expired',
    access: 'shopper',
    params: invitationToken,
    reply: invitationPreview,
  },
  joinHousehold: {
    method: 'POST',
    path: '/household/members',
    summary:
      'Use an invitation, and merge both Repurchase lists; 409 household_full, household_joined or list_full',
    access: 'shopper',
    body: invitationToken,
    reply: household,
  },
  leaveHousehold: {
    method: 'DELETE',
    path: '/household/members/me',
    summary: 'Leave the household, with a copy of its list',
    access: 'shopper',
  },
  removeMember: {
    method: 'DELETE',
    path: '/household/members/:colour',
    summary: "Remove a member, who keeps a copy, and end the household's open invitations",
    access: 'shopper',
    params: z.object({ colour: memberColour }),
  },
} as const satisfies Record<string, Endpoint>;
