import { api, LIMITS, type ScanEvent, scanEvent } from '@scanner/domain';
import { z } from 'zod';

import type { Change } from '../../types/change';
import { reportIfUnexpected } from '../../utils/errors';
import { inBackground, inBatches } from '../../utils/tasks';
import { newId } from '../device/ids';
import { scanCountry } from '../device/region';
import { isSameData, type Rows } from '../storage/collection';
import { ignoringWriteErrors } from '../storage/keyValueStore';
import { createSavedValue, type SavedValue } from '../storage/savedValue';
import { SCANS_LANE } from '../sync/lanes';
import { createSyncedCollection, type SyncedCollection } from '../sync/syncedCollection';
import type { ShopperContext } from './context';

/** All that the Scanner needs of history. The count never falls, so no medal is taken back. */
const scanStats = z.object({ scanCount: z.number(), lastBarcode: z.string().nullable() });
type ScanStats = z.infer<typeof scanStats>;

export const SCANS_PER_SCREEN = 8;

type CleanUp = (deleted: ScanEvent | 'all') => Promise<void>;

export interface History extends SyncedCollection<ScanEvent> {
  stats: SavedValue<ScanStats>;
  /** About a screen of the newest scans, without reading all the others. */
  peekNewest: () => Promise<Rows<ScanEvent>>;
  /** Tells `peekNewest` which they are, from all scans, newest first. */
  saveNewestIds: (scans: ScanEvent[]) => Promise<void>;
  record: (barcode: string) => Promise<void>;
  forget: (scan: ScanEvent) => Promise<void>;
  clear: () => Promise<void>;
  /** `forget` and `clear` resolve once these have removed what else the phone holds about those scans. */
  onDeleted: (cleanUp: CleanUp) => void;
  /** Whether a deletion of that scan waits to be sent. */
  isDeleted: (scan: ScanEvent) => boolean;
  /** Fetches history when one side has lost some: the phone by a reinstall, the server by a restore. True if so. */
  catchUp: (serverCount: number) => Promise<boolean>;
}

function lostScans(phone: Rows<ScanEvent>, server: Rows<ScanEvent>, scanCount: number): Change[] {
  if (scanCount === 0) return [];
  const batches = inBatches(
    [...phone.values()].filter(({ id }) => !server.has(id)),
    LIMITS.scansPerPage,
  );
  // The count is sent even with no scan, because medals outlast history.
  return (batches.length > 0 ? batches : [[]]).map((items) => ({ kind: 'scans.restore', items, scanCount }));
}

/** Those before the oldest kept scan go in one request, since a cleared history can hold thousands. */
function lostDeletions(phone: Rows<ScanEvent>, server: Rows<ScanEvent>): Change[] {
  const scans = [...server.values()].sort((one, other) => (one.scannedAt < other.scannedAt ? -1 : 1));
  const oldestKept = scans.find(({ id }) => phone.has(id));
  const cleared = scans.filter(({ scannedAt }) => !oldestKept || scannedAt < oldestKept.scannedAt);
  const deleted = scans.slice(cleared.length).filter(({ id }) => !phone.has(id));
  return [
    ...cleared.slice(-1).map(({ scannedAt }): Change => ({ kind: 'scans.clear', until: scannedAt })),
    ...deleted.map(({ id }): Change => ({ kind: 'scan.delete', id })),
  ];
}

export function createHistory({ storage, outbox, call }: ShopperContext): History {
  // Once the scan or its deletion is stored, the edit has succeeded. The server repairs a count that is behind.
  const stats = createSavedValue(ignoringWriteErrors(storage.quiet), 'tally', scanStats, {
    scanCount: 0,
    lastBarcode: null,
  });
  const newestIds = createSavedValue(
    ignoringWriteErrors(storage.quiet),
    'newestIds',
    z.array(z.string()),
    [],
  );
  const lastCounted = new Map<string, number>();

  const synced = createSyncedCollection(storage, outbox, {
    folder: 'scans',
    schema: scanEvent,
    effects: {
      'scan.add': { withoutRows: ({ scan }) => [[scan.id, scan]] },
      'scan.delete': { withoutRows: ({ id }) => [[id, undefined]] },
      'scans.restore': { withoutRows: ({ items }) => items.map((scan) => [scan.id, scan]) },
      'scans.clear': ({ until }, scans) =>
        [...scans.values()].filter((scan) => scan.scannedAt <= until).map((scan) => [scan.id, undefined]),
    },
    async fetch() {
      const scans = new Map<string, ScanEvent>();
      let cursor: string | undefined;
      do {
        const page = await call(api.getScans, { query: { cursor } });
        for (const scan of page.items) scans.set(scan.id, scan);
        cursor = page.next ?? undefined;
      } while (cursor !== undefined);
      return scans;
    },
    resend: (phone, server) => [
      ...lostDeletions(phone, server),
      ...lostScans(phone, server, Math.max(stats.value.getState().scanCount, phone.size)),
    ],
  });

  const lane = (): string => SCANS_LANE;
  outbox.route('scan.add', {
    lane,
    subject: ({ scan }) => `scans/${scan.id}`,
    send: ({ scan }) => call(api.addScan, { body: scan }),
  });
  outbox.route('scan.delete', {
    lane,
    subject: ({ id }) => `scans/${id}`,
    action: 'delete',
    send: ({ id }) => call(api.deleteScan, { params: { id } }),
  });
  outbox.route('scans.clear', {
    lane,
    subject: () => 'scans/',
    action: 'delete',
    send: ({ until }) => call(api.clearScans, { query: { until } }),
  });
  outbox.route('scans.restore', {
    lane,
    subject: ({ items }) => `scans/restored/${items[0]?.id}`,
    send: ({ items, scanCount }) => call(api.restoreScans, { body: { items, scanCount } }),
  });

  const scans = (): ScanEvent[] => [...synced.current().values()];

  const cleanUps: CleanUp[] = [];

  async function erase(deleted: ScanEvent | 'all', plan: () => Change[]): Promise<void> {
    await synced.load();
    await outbox.add(plan);
    await synced.purge();
    for (const cleanUp of cleanUps) await cleanUp(deleted).catch(reportIfUnexpected);
    await stats.update((current) =>
      scans().some((scan) => scan.barcode === current.lastBarcode)
        ? current
        : { ...current, lastBarcode: null },
    );
  }

  return {
    ...synced,
    stats,
    peekNewest: () => newestIds.load().then(synced.peek),
    saveNewestIds(newestFirst) {
      const ids = newestFirst.slice(0, SCANS_PER_SCREEN).map(({ id }) => id);
      return newestIds.update((known) => (isSameData(known, ids) ? known : ids));
    },

    async record(barcode) {
      const now = Date.now();
      const counts = Math.abs(now - (lastCounted.get(barcode) ?? 0)) > LIMITS.repeatScanMs;
      if (counts) {
        lastCounted.set(barcode, now);
        const scan = { id: newId(), barcode, scannedAt: new Date(now).toISOString(), country: scanCountry() };
        await outbox
          .add(() => [{ kind: 'scan.add', scan }])
          .catch((error: unknown) => {
            lastCounted.delete(barcode);
            throw error;
          });
        inBackground(newestIds.update((ids) => [scan.id, ...ids].slice(0, SCANS_PER_SCREEN)));
      }
      await stats.update(({ scanCount }) => ({
        scanCount: scanCount + Number(counts),
        lastBarcode: barcode,
      }));
    },

    onDeleted: (cleanUp) => void cleanUps.push(cleanUp),
    isDeleted: ({ id, scannedAt }) =>
      outbox.waiting
        .getState()
        .some(({ change }) =>
          change.kind === 'scans.clear'
            ? scannedAt <= change.until
            : change.kind === 'scan.delete' && change.id === id,
        ),

    forget: (scan) => erase(scan, () => [{ kind: 'scan.delete', id: scan.id }]),

    clear: () =>
      erase('all', () => {
        const until = scans().reduce(
          (latest, { scannedAt }) => (scannedAt > latest ? scannedAt : latest),
          new Date().toISOString(),
        );
        return [{ kind: 'scans.clear', until }];
      }),

    async catchUp(serverCount) {
      if (serverCount <= (await stats.load()).scanCount && !(await synced.isResendDue())) return false;
      await synced.refresh();
      await stats.update((current) => ({ ...current, scanCount: Math.max(current.scanCount, serverCount) }));
      return true;
    },
  };
}
