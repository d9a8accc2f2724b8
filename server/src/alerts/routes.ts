import { api } from '@scanner/domain';
import { and, desc, eq, getTableColumns } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import { route } from '../http/route';
import { presentProduct } from '../products/present';
import { productRecord } from '../products/queries';
import { presentRecall } from '../recalls/present';
import { recalls } from '../recalls/tables';
import { alerts } from './tables';

export function alertRoutes(app: FastifyInstance): void {
  const { database, clock } = app.deps;
  const { db } = database;

  route(app, api.getAlerts, async ({ caller: { userId } }) => {
    const rows = await db
      .select({ ...getTableColumns(alerts), notice: recalls.notice, record: productRecord(alerts.barcode) })
      .from(alerts)
      .innerJoin(recalls, eq(recalls.id, alerts.recallId))
      .where(eq(alerts.userId, userId))
      .orderBy(desc(alerts.createdAt), desc(alerts.recallId), alerts.barcode);
    return {
      items: rows.map(({ notice, record, ...alert }) => ({
        ...alert,
        createdAt: alert.createdAt.toISOString(),
        recall: presentRecall(notice, clock(), alert.barcode),
        product: record && presentProduct(record),
      })),
    };
  });

  // An alert that has gone since the phone saw it is no error: nothing is left to read.
  route(app, api.readAlert, async ({ caller, params, body }) => {
    await db
      .update(alerts)
      .set({ read: true })
      .where(
        and(eq(alerts.id, params.id), eq(alerts.userId, caller.userId), eq(alerts.edition, body.edition)),
      );
  });
}
