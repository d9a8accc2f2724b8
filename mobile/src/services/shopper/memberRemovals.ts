import { api, memberColour, type MemberColour } from '@scanner/domain';
import { z } from 'zod';

import { ignoringWriteErrors } from '../storage/keyValueStore';
import { createSavedValue } from '../storage/savedValue';
import { writeMark } from '../sync/restoreDetector';
import type { ShopperContext } from './context';

const MAX_REMEMBERED = 50;

/** A colour of null is this phone leaving. */
const removals = z.array(z.object({ colour: memberColour.nullable(), mark: writeMark }));

/** Remembers whom this phone took out of a household, since a restored database would let them read its list again. */
export interface MemberRemovals {
  remove: (colour: MemberColour | null) => Promise<void>;
  /** Repeats those made after the backup, and no other: a colour may since have gone to a new member. */
  repeatLost: () => Promise<void>;
  /** For a new identity, which is in no household. */
  forget: () => Promise<void>;
}

export function createMemberRemovals({ storage, call, outbox }: ShopperContext): MemberRemovals {
  const { restoreDetector } = outbox;
  const saved = createSavedValue(ignoringWriteErrors(storage.quiet), 'memberRemovals', removals, []);

  async function remove(colour: MemberColour | null): Promise<void> {
    await (colour ? call(api.removeMember, { params: { colour } }) : call(api.leaveHousehold, {}));
    const mark = await restoreDetector.mark();
    await saved.update((all) => [...all, { colour, mark }].slice(-MAX_REMEMBERED));
  }

  return {
    remove,
    async repeatLost() {
      for (const removal of await saved.load()) {
        if (!(await restoreDetector.wasLost(removal.mark))) continue;
        await remove(removal.colour);
        await saved.update((all) => all.filter((other) => other !== removal));
      }
    },
    forget: () => saved.update((all) => (all.length === 0 ? all : [])),
  };
}
