import { api, instantInput, MOST_ALERTS_PER_PAGE } from '@scanner/domain';
import { and, desc, eq, getTableColumns, lt, type SQL, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { pageOf, readCursor } from '../http/cursor';
import { route } from '../http/route';
import { presentProduct } from '../products/present';
import { productRecord } from '../products/queries';
import { presentRecall } from '../recalls/present';
import { recalls } from '../recalls/tables';
import { alerts } from './tables';

const position = z.tuple([instantInput, api.getRecall.params.shape.id, z.string().regex(/^\d+$/)]);

function isAfter([createdAt, recallId, barcode]: z.infer<typeof position>): SQL {
  // The barcodes are swapped in this comparison, because only that column is sorted in ascending order.
  return sql`(${alerts.createdAt}, ${alerts.recallId}, ${barcode}::text) < (${createdAt}::timestamptz, ${recallId}, ${alerts.barcode})`;
}

function isEdition(userId: string, id: string, edition: number): SQL | undefined {
  return and(eq(alerts.id, id), eq(alerts.userId, userId), eq(alerts.edition, edition));
}

export function alertRoutes(app: FastifyInstance): void {
  const { database, clock } = app.deps;
  const { db } = database;

  route(app, api.getAlerts, async ({ caller: { userId }, query }) => {
    const after = readCursor(query.cursor, position);
    const size = query.limit ?? (after ? MOST_ALERTS_PER_PAGE : undefined);
    const sorted = db
      .select({ ...getTableColumns(alerts), notice: recalls.notice, record: productRecord(alerts.barcode) })
      .from(alerts)
      .innerJoin(recalls, eq(recalls.id, alerts.recallId))
      .where(and(eq(alerts.userId, userId), after ? isAfter(after) : undefined))
      .orderBy(desc(alerts.createdAt), desc(alerts.recallId), alerts.barcode);
    const rows = await (size ? sorted.limit(size + 1) : sorted);
    const { items, next } = pageOf(rows, size ?? rows.length, (row) => [
      row.createdAt,
      row.recallId,
      row.barcode,
    ]);
    return {
      next,
      items: items.map(({ notice, record, ...alert }) => ({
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
      .where(isEdition(caller.userId, params.id, body.edition));
  });

  route(app, api.settleAlert, async ({ caller, params, body: { edition, outcome, revision } }) => {
    const isLatest = revision === undefined ? undefined : lt(alerts.outcomeRevision, revision);
    await db
      .update(alerts)
      .set({ read: true, outcome, outcomeRevision: revision })
      .where(and(isEdition(caller.userId, params.id, edition), isLatest));
  });
}
