import { api } from '@scanner/domain';
import { eq, lte, type SQL } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import { dropUnwatchedAlerts, raiseAlertsFor } from '../alerts/matching';
import { consumeRateLimit, type HourlyLimit, networkOf } from '../http/rateLimit';
import { route } from '../http/route';
import { withShopperLocked } from '../users/lock';
import { eraseScans, readHistory, restoreHistory, countScan } from './history';
import { latestProducts } from './latest';
import { scans } from './tables';

export const SCANS: HourlyLimit = { what: 'scans', perHour: 1000 };
export const RESTORES: HourlyLimit = { what: 'pages of restored scans', perHour: 40 };
/** High, because a mobile carrier puts thousands of honest shoppers behind one address. */
export const SCANS_BY_NETWORK: HourlyLimit = { what: 'scans from one address', perHour: 100_000 };

export function scanRoutes(app: FastifyInstance): void {
  const { database, clock } = app.deps;
  const { db } = database;

  const removeFromHistory = (userId: string, which?: SQL): Promise<void> =>
    withShopperLocked(db, userId, async (tx) => {
      const barcodes = await eraseScans(tx, userId, which);
      if (barcodes.length > 0) await dropUnwatchedAlerts(tx, userId, barcodes);
    });

  route(app, api.addScan, async ({ caller: { userId }, body, request }) => {
    await consumeRateLimit(db, clock(), SCANS, userId);
    await consumeRateLimit(db, clock(), SCANS_BY_NETWORK, networkOf(request));
    const scanCount = await countScan(db, clock(), userId, body);
    await raiseAlertsFor(db, clock(), userId, [body.barcode]);
    return { scanCount };
  });

  route(app, api.restoreScans, async ({ caller: { userId }, body, request }) => {
    await consumeRateLimit(db, clock(), RESTORES, userId);
    await consumeRateLimit(db, clock(), SCANS_BY_NETWORK, networkOf(request), body.items.length);
    const scanCount = await restoreHistory(db, clock(), userId, body);
    const barcodes = body.items.map((scan) => scan.barcode);
    await raiseAlertsFor(db, clock(), userId, barcodes);
    return { scanCount };
  });

  route(app, api.getScans, ({ caller, query }) => readHistory(db, caller.userId, query.cursor));

  route(app, api.deleteScan, ({ caller, params }) =>
    removeFromHistory(caller.userId, eq(scans.id, params.id)),
  );

  route(app, api.clearScans, ({ caller, query: { until } }) =>
    removeFromHistory(caller.userId, until ? lte(scans.scannedAt, new Date(until)) : undefined),
  );

  route(app, api.getLatest, async () => ({ items: await latestProducts(db, clock()) }));
}
