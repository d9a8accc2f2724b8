import { api, invitationUrl } from '@scanner/domain';
import type { FastifyInstance } from 'fastify';

import { raiseAlertsFor } from '../alerts/matching';
import { consumeRateLimit, type HourlyLimit } from '../http/rateLimit';
import { route } from '../http/route';
import { publicOrigin } from '../links/publicOrigin';
import { readEntries } from '../lists/rows';
import { withShopperLocked } from '../users/lock';
import { createInvitation, joinHousehold, previewInvitation } from './invitations';
import { leaveHousehold, presentMembers, removeMember } from './members';

export const NEW_INVITATIONS: HourlyLimit = { what: 'invitations', perHour: 60 };

export function householdRoutes(app: FastifyInstance): void {
  const { database, clock } = app.deps;
  const { db } = database;

  route(app, api.createInvitation, async ({ caller: { userId }, request }) => {
    await consumeRateLimit(db, clock(), NEW_INVITATIONS, userId);
    const { token, expiresAt } = await withShopperLocked(db, userId, (tx) =>
      createInvitation(tx, clock(), userId),
    );
    return { token, url: invitationUrl(publicOrigin(request), token), expiresAt: expiresAt.toISOString() };
  });

  route(app, api.getInvitation, ({ caller, params }) =>
    previewInvitation(db, clock(), caller.userId, params.token),
  );

  route(app, api.joinHousehold, async ({ caller: { userId }, body }) => {
    const members = await withShopperLocked(db, userId, (tx) =>
      joinHousehold(tx, clock(), userId, body.token),
    );
    const barcodes = (await readEntries(db, userId, 'repurchase')).flatMap((entry) => entry.barcode ?? []);
    for (const member of members) await raiseAlertsFor(db, clock(), member.userId, barcodes);
    return { members: presentMembers(members, userId) };
  });

  route(app, api.leaveHousehold, ({ caller: { userId } }) =>
    withShopperLocked(db, userId, (tx) => leaveHousehold(tx, clock(), userId)),
  );

  route(app, api.removeMember, ({ caller: { userId }, params }) =>
    withShopperLocked(db, userId, (tx) => removeMember(tx, clock(), userId, params.colour)),
  );
}
