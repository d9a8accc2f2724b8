import { api } from '@scanner/domain';
import type { FastifyInstance } from 'fastify';

import { raiseAlertsFor } from '../alerts/matching';
import { route } from '../http/route';
import { putItem, readLists, removeItem } from './items';

export function listRoutes(app: FastifyInstance): void {
  const { database, clock } = app.deps;
  const { db } = database;

  route(app, api.getLists, async ({ caller }) => ({ items: await readLists(db, caller.userId) }));

  route(app, api.putListItem, async ({ caller: { userId }, params: { list, barcode }, body }) => {
    await putItem(db, clock(), { userId, list, itemKey: barcode }, { ...body, barcode });
    await raiseAlertsFor(db, clock(), userId, [barcode]);
  });

  route(app, api.putListLine, ({ caller: { userId }, params: { list, id }, body }) =>
    putItem(db, clock(), { userId, list, itemKey: id }, { ...body, id }),
  );

  route(app, api.deleteListItem, ({ caller: { userId }, params: { list, barcode }, query }) =>
    removeItem(db, clock(), { userId, list, itemKey: barcode }, query.revision),
  );

  route(app, api.deleteListLine, ({ caller: { userId }, params: { list, id }, query }) =>
    removeItem(db, clock(), { userId, list, itemKey: id }, query.revision),
  );
}
