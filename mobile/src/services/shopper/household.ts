import {
  api,
  type HouseholdMember,
  householdMember,
  type InvitationLink,
  type InvitationPreview,
  type MemberColour,
} from '@scanner/domain';
import { z } from 'zod';

import { inBackground } from '../../utils/tasks';
import { NetworkError } from '../api/errors';
import { isSameData } from '../storage/collection';
import type { KeyValueStore } from '../storage/keyValueStore';
import { createSavedValue, type SavedValue } from '../storage/savedValue';
import type { ShopperContext } from './context';
import type { Lists } from './lists';
import { isListChange } from './listSync';

const savedMembership = z.object({
  members: z.array(householdMember),
  /** This phone was removed, or the server forgot it, and the shopper has not dismissed the warning yet. */
  wasDropped: z.boolean(),
});
export type MembershipState = z.infer<typeof savedMembership>;

export interface Membership extends SavedValue<MembershipState> {
  /** Takes in the members as the server lists them. */
  follow: (members: HouseholdMember[]) => Promise<void>;
}

export function createMembership(storage: KeyValueStore): Membership {
  const saved = createSavedValue(storage.quiet, 'household', savedMembership, {
    members: [],
    wasDropped: false,
  });
  return {
    ...saved,
    follow: (members) =>
      saved.update((before) => {
        if (isSameData(before.members, members)) return before;
        return { members, wasDropped: members.length === 0 && before.members.length > 1 };
      }),
  };
}

/** Each of these needs the server's answer, so none goes through the outbox. */
export interface Household {
  invite: () => Promise<InvitationLink>;
  preview: (token: string) => Promise<InvitationPreview>;
  join: (token: string) => Promise<void>;
  leave: () => Promise<void>;
  removeMember: (colour: MemberColour) => Promise<void>;
  dismissDroppedWarning: () => Promise<void>;
}

export function createHousehold(
  { call, outbox }: ShopperContext,
  { membership, memberRemovals, refresh }: Lists,
): Household {
  return {
    async invite() {
      const link = await call(api.createInvitation, {});
      await refresh();
      return link;
    },

    preview: (token) => call(api.getInvitation, { params: { token } }),

    async join(token) {
      // A removal that was meant for this phone's own list must not reach the household's.
      outbox.flush();
      await outbox.tried();
      if (outbox.waiting.getState().some(isListChange))
        throw new NetworkError('List edits are still waiting.');
      const { members } = await call(api.joinHousehold, { body: { token } });
      await membership.follow(members);
      inBackground(refresh());
    },

    async leave() {
      await memberRemovals.remove(null);
      await membership.update(() => ({ members: [], wasDropped: false }));
    },

    async removeMember(colour) {
      await memberRemovals.remove(colour);
      await membership.follow(
        membership.value.getState().members.filter((member) => member.colour !== colour),
      );
    },

    dismissDroppedWarning: () => membership.update((state) => ({ ...state, wasDropped: false })),
  };
}
