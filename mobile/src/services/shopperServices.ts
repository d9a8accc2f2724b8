import { api, userSettings } from '@scanner/domain';

import type { Change } from '../types/change';
import type { AppProblem } from '../types/feedback';
import type { Preferences } from '../types/preferences';
import { reportIfUnexpected } from '../utils/errors';
import { coalesce, inBackground } from '../utils/tasks';
import { createIdentity } from './api/identity';
import { createSocket } from './api/socket';
import { createShopperChat, type ShopperChat } from './chat/shopperChat';
import type { OfflineCatalogue } from './offline/offlineCatalogue';
import { startAlertNotifier } from './push/alertNotifier';
import { createServerGateway, type PushGateway } from './push/gateway';
import { notifications } from './push/notifications';
import { type ActiveRecallList, createActiveRecallList } from './shopper/activeRecalls';
import { type Alerts, createAlerts } from './shopper/alerts';
import { type Avoid, createAvoid } from './shopper/avoid';
import { startCacheCleanup } from './shopper/cacheCleanup';
import type { ShopperContext } from './shopper/context';
import { createHistory, type History } from './shopper/history';
import { createHousehold, type Household } from './shopper/household';
import { createLists, type Lists } from './shopper/lists';
import { createQueryClient, persistQueries } from './shopper/queryCache';
import { createRatings, type Ratings } from './shopper/ratings';
import { createScannedLots, type ScannedLots } from './shopper/scannedLots';
import { createSheetCache, type SheetCache } from './shopper/sheetCache';
import { createSheets, type Sheets } from './shopper/sheets';
import { createSubmissions, type Submissions } from './shopper/submissions';
import { openKeyValueStore, ignoringWriteErrors } from './storage/keyValueStore';
import { photoFiles } from './storage/photoFiles';
import { createOutbox } from './sync/outbox';
import { createRevisionOffset } from './sync/revisionOffset';

/** Everything that belongs to one anonymous identity. "Delete my data" replaces it whole. */
export interface Shopper extends Omit<ShopperContext, 'storage'> {
  sheets: Sheets;
  sheetCache: SheetCache;
  activeRecalls: ActiveRecallList;
  lists: Lists;
  household: Household;
  history: History;
  scannedLots: ScannedLots;
  ratings: Ratings;
  avoid: Avoid;
  alerts: Alerts;
  chat: ShopperChat;
  push: PushGateway;
  submissions: Submissions;
  /** Reads the little that the first screen needs. */
  load: () => Promise<unknown>;
  sendSettings: () => Promise<void>;
  /** Sends what waits, connects the socket and refreshes behind the screen. */
  wake: () => void;
  sleep: () => void;
  /** The background task's whole job. */
  checkRecalls: () => Promise<void>;
  stop: () => void;
  wipe: () => Promise<void>;
}

export interface ShopperDependencies {
  report: (problem: AppProblem) => void;
  preferences: () => Preferences;
  readOffline: OfflineCatalogue['readSheet'];
  /** Replaces the gateway that listens to our server. */
  gateway?: PushGateway;
}

export function createShopper({ report, preferences, readOffline, gateway }: ShopperDependencies): Shopper {
  const storage = openKeyValueStore('shopper', report);
  const revisionOffset = createRevisionOffset(storage, async () => (await call(api.getMe, {})).lastRevision);
  const outbox = createOutbox(storage, report, revisionOffset);
  const queryClient = createQueryClient();
  const identity = createIdentity(storage, outbox.restoreDetector.request, resendEverything);
  const { call } = identity;
  const socket = createSocket({
    token: identity.token,
    onTokenRejected: () => inBackground(call(api.getMe, {})),
  });
  const context = { storage, outbox, call, queryClient };

  // Ignore storage-full errors here: recalls must still show, and can be fetched again.
  const recallStorage = ignoringWriteErrors(storage);
  const activeRecalls = createActiveRecallList(recallStorage, async (hasChanged) =>
    sheets.fetchMany((await sheets.savedBarcodes()).filter(hasChanged)),
  );
  const sheets: Sheets = createSheets(context, activeRecalls.mergeFromSheets, readOffline);
  const lists = createLists(context, sheets.mergeSummaries);
  const history = createHistory(context);
  const ratings = createRatings(context, sheets);
  const avoid = createAvoid(storage);
  const alerts = createAlerts({ ...context, storage: recallStorage });
  const sheetCache = createSheetCache(sheets, lists, history);
  const chat = createShopperChat({ ...context, side: 'user', socket }, sheets.fetch);
  const push = gateway ?? createServerGateway(alerts);
  const notifier = startAlertNotifier(push, recallStorage, () => preferences().notificationsOn);
  const scannedLots = createScannedLots(storage);
  const stopCleanup = startCacheCleanup(context, { sheets, lists, history, scannedLots });
  const stopPersisting = persistQueries(queryClient, storage);

  const settingsChange = (): Change => ({ kind: 'settings', settings: userSettings.parse(preferences()) });
  outbox.route('settings', {
    subject: () => 'settings',
    action: 'replace',
    send: ({ settings }, revision) => call(api.patchMe, { body: { ...settings, revision } }),
  });

  async function resendEverything(): Promise<void> {
    await outbox.restoreDetector.reset();
    await lists.memberRemovals.forget();
    await Promise.all([lists.load(), history.load(), history.stats.load(), ratings.load(), chat.closeAll()]);
    await outbox.add(() => [
      settingsChange(),
      ...lists.everything(),
      ...history.everything(),
      ...ratings.everything(),
    ]);
  }

  outbox.onDelivered(async (change) => {
    if (change.kind === 'list.add' || change.kind === 'list.put') inBackground(sheetCache.prefetchSheets());
    if (change.kind === 'list.remove' && activeRecalls.index.getState().isRecalled(change.key))
      inBackground(alerts.refresh());
    if (change.kind === 'scan.delete' || change.kind === 'scans.clear') inBackground(alerts.refresh());
    // A scan made offline gets its sheet now.
    if (
      change.kind === 'scan.add' &&
      !history.isDeleted(change.scan) &&
      !(await sheets.read(change.scan.barcode))
    ) {
      inBackground(queryClient.fetchQuery(sheets.refreshQuery(change.scan.barcode)));
    }
  });

  let isStopped = false;
  let isStale = true;

  const refreshIfStale = coalesce(async () => {
    if (!isStale) return;
    isStale = false;
    const outcomes = await Promise.allSettled([
      activeRecalls.refresh(),
      lists.refresh().then(sheetCache.prefetchSheets),
      ratings.refresh(),
      call(api.getMe, {}).then(async (me) => {
        if (await history.catchUp(me.scanCount)) await sheetCache.prefetchSheets();
      }),
    ]);
    for (const outcome of outcomes) {
      if (outcome.status === 'fulfilled') continue;
      isStale = true;
      reportIfUnexpected(outcome.reason);
    }
    await sheetCache.trim();
  });

  // Each collection's refresh sends what the server lost of it.
  outbox.restoreDetector.onRestore(() => {
    isStale = true;
    inBackground(refreshIfStale());
    inBackground(outbox.add(() => [settingsChange()]));
  });

  const retryFailedQueries = (): void =>
    inBackground(
      queryClient.invalidateQueries(
        { predicate: (query) => query.state.status === 'error' },
        { cancelRefetch: false },
      ),
    );
  const pollRecalls = (): void => inBackground(Promise.all([alerts.refresh(), activeRecalls.refresh()]));
  const pollLists = (): void => inBackground(lists.refresh().then(sheetCache.prefetchSheets));

  socket.frames.listen(({ type }) => {
    if (type === 'alert.new') {
      alerts.refreshWithRetries();
      inBackground(activeRecalls.refresh());
    }
    if (type === 'list.changed') pollLists();
    if (type !== 'ready') return;
    outbox.flush();
    // Asked only now, so that no alert can fall between the answer and the first frame.
    alerts.refreshWithRetries();
    inBackground(refreshIfStale());
    retryFailedQueries();
  });
  // Poll for alerts after each failed connection, since some networks block WebSockets.
  socket.outages.listen(() => {
    isStale = true;
    alerts.stopRetrying();
    pollRecalls();
    if (lists.membership.value.getState().members.length > 0) pollLists();
  });

  return {
    ...{ outbox, call, queryClient, sheets, sheetCache, activeRecalls },
    ...{ lists, history, ratings, avoid, alerts, chat, push },
    scannedLots,
    household: createHousehold(context, lists),
    submissions: createSubmissions(context, sheets),
    load: () => Promise.all([outbox.load(), history.stats.load(), avoid.load()]),
    sendSettings: () => outbox.add(() => [settingsChange()]),

    wake() {
      if (isStopped) return;
      outbox.flush();
      socket.connect();
      isStale = true;
      inBackground(refreshIfStale());
      retryFailedQueries();
    },
    sleep() {
      socket.disconnect();
      alerts.stopRetrying();
    },

    async checkRecalls() {
      const restores = await outbox.restoreDetector.restores();
      outbox.flush();
      // A scan made offline raises its alert only once the server has it.
      await outbox.tried();
      await alerts.refresh();
      const wasRestored = restores !== (await outbox.restoreDetector.restores());
      if (wasRestored || (await history.isResendDue()) || (await lists.isResendDue())) {
        // The system may end this process before the refresh that a restore starts has finished.
        await refreshIfStale();
        await outbox.tried();
        await alerts.refresh();
      }
      await notifier.settled();
      await activeRecalls.refresh();
    },

    stop() {
      isStopped = true;
      alerts.stopRetrying();
      for (const stop of [
        identity.close,
        outbox.stop,
        socket.disconnect,
        notifier.stop,
        stopPersisting,
        stopCleanup,
      ])
        stop();
    },

    async wipe() {
      await chat.forgetKeys();
      await Promise.all([storage.destroy(), photoFiles.wipe(), notifications.clear()]);
    },
  };
}
