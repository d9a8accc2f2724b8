import { api, userSettings } from '@scanner/domain';

import type { Change } from '../../types/change';
import type { Notice } from '../../types/notice';
import type { Preferences } from '../../types/preferences';
import { coalesce, inBackground } from '../../utils/tasks';
import { createIdentity } from '../api/identity';
import { createSocket } from '../api/socket';
import { createShopperChat, type ShopperChat } from '../chat/shopperChat';
import { announceAlerts } from '../push/announcer';
import { createServerGateway, type PushGateway } from '../push/gateway';
import { notifications } from '../push/notifications';
import { photoFiles } from '../storage/photoFiles';
import { openShelf, whereThereIsRoom } from '../storage/shelf';
import { createOutbox } from '../sync/outbox';
import { type ActiveRecallList, createActiveRecallList } from './activeRecalls';
import { type Alerts, createAlerts } from './alerts';
import type { ShopperContext } from './context';
import { createHistory, type History } from './history';
import { createLists, type Lists } from './lists';
import { createQueryClient, persistQueries } from './queryCache';
import { createRatings, type Ratings } from './ratings';
import { createSheets, type Sheets } from './sheets';
import { createSheetUpkeep, type SheetUpkeep } from './sheetUpkeep';
import { createSubmissions, type SubmitProduct } from './submissions';

/** Everything that belongs to one anonymous identity. "Delete my data" replaces it whole. */
export interface Shopper extends Omit<ShopperContext, 'shelf'> {
  sheets: Sheets;
  upkeep: SheetUpkeep;
  activeRecalls: ActiveRecallList;
  lists: Lists;
  history: History;
  ratings: Ratings;
  alerts: Alerts;
  chat: ShopperChat;
  push: PushGateway;
  submitProduct: SubmitProduct;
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

export interface ShopperSurroundings {
  report: (notice: Notice) => void;
  preferences: () => Preferences;
  /** Replaces the gateway that listens to our server. */
  gateway?: PushGateway;
}

export function createShopper({ report, preferences, gateway }: ShopperSurroundings): Shopper {
  const shelf = openShelf('shopper', report);
  const outbox = createOutbox(shelf, report);
  const queryClient = createQueryClient();
  const identity = createIdentity(shelf, resendEverything);
  const { call } = identity;
  const socket = createSocket({ token: identity.token, doubt: () => inBackground(call(api.getMe, {})) });
  const context = { shelf, outbox, call, queryClient };

  // A full phone must still warn, and the server can send all of this again.
  const recallShelf = whereThereIsRoom(shelf);
  const activeRecalls = createActiveRecallList(recallShelf, async (barcodes) =>
    sheets.fetchMany((await sheets.savedBarcodes()).filter((barcode) => barcodes.has(barcode))),
  );
  const sheets: Sheets = createSheets(context, activeRecalls.learn);
  const lists = createLists(context, sheets.learn);
  const history = createHistory(context);
  const ratings = createRatings(context, sheets);
  const alerts = createAlerts({ ...context, shelf: recallShelf });
  const upkeep = createSheetUpkeep(sheets, lists, history);
  const chat = createShopperChat({ ...context, side: 'user', socket }, sheets);
  const push = gateway ?? createServerGateway(alerts);
  const announcer = announceAlerts(push, recallShelf, () => preferences().notificationsOn);
  const stopPersisting = persistQueries(queryClient, shelf);

  const settingsChange = (): Change => ({ kind: 'settings', settings: userSettings.parse(preferences()) });
  outbox.route('settings', {
    send: ({ settings }, revision) => call(api.patchMe, { body: { ...settings, revision } }),
  });

  async function resendEverything(): Promise<void> {
    await Promise.all([lists.load(), history.load(), history.tally.load(), ratings.load(), chat.closeAll()]);
    await outbox.add(() => [
      settingsChange(),
      ...lists.everything(),
      ...history.everything(),
      ...ratings.everything(),
    ]);
  }

  outbox.onDelivered(async (change) => {
    if (change.kind === 'list.put' && !change.entry.ticked) inBackground(upkeep.stockUp());
    if (change.kind === 'scan.delete' || change.kind === 'scans.clear') inBackground(alerts.refresh());
    // A scan made offline gets its sheet now.
    if (change.kind === 'scan.add' && !(await sheets.read(change.scan.barcode))) {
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
      lists.refresh().then(upkeep.stockUp),
      ratings.refresh(),
      call(api.getMe, {}).then(async (me) => {
        if (await history.catchUp(me.scanCount)) await upkeep.stockUp();
      }),
    ]);
    if (outcomes.some(({ status }) => status === 'rejected')) isStale = true;
    await upkeep.trim();
  });

  const retryFailedQueries = (): void =>
    inBackground(
      queryClient.invalidateQueries(
        { predicate: (query) => query.state.status === 'error' },
        { cancelRefetch: false },
      ),
    );
  const pollRecalls = (): void => inBackground(Promise.all([alerts.refresh(), activeRecalls.refresh()]));

  socket.frames.listen(({ type }) => {
    if (type === 'alert.new') pollRecalls();
    if (type !== 'ready') return;
    outbox.flush();
    // Asked only now, so that no alert can fall between the answer and the first frame.
    inBackground(alerts.refresh());
    inBackground(refreshIfStale());
    retryFailedQueries();
  });
  // On a network that lets no socket through, each failed try is a poll.
  socket.outages.listen(() => {
    isStale = true;
    pollRecalls();
  });

  return {
    ...{ outbox, call, queryClient, sheets, upkeep, activeRecalls },
    ...{ lists, history, ratings, alerts, chat, push },
    submitProduct: createSubmissions(context, sheets),
    load: () => Promise.all([outbox.load(), history.tally.load()]),
    sendSettings: () => outbox.add(() => [settingsChange()]),

    wake() {
      if (isStopped) return;
      outbox.flush();
      socket.connect();
      isStale = true;
      inBackground(refreshIfStale());
      retryFailedQueries();
    },
    sleep: socket.disconnect,

    async checkRecalls() {
      outbox.flush();
      // A scan made offline raises its alert only once the server has it.
      await outbox.tried();
      await alerts.refresh();
      await announcer.settled();
      await activeRecalls.refresh();
    },

    stop() {
      isStopped = true;
      for (const stop of [identity.close, outbox.stop, socket.disconnect, announcer.stop, stopPersisting])
        stop();
    },

    async wipe() {
      await chat.forgetKeys();
      await Promise.all([shelf.destroy(), photoFiles.wipe(), notifications.clear()]);
    },
  };
}
