import { api, type MakerAccount, makerAccount } from '@scanner/domain';
import type { QueryClient } from '@tanstack/react-query';

import type { SavedThread } from '../../types/chat';
import type { Notice } from '../../types/notice';
import { coalesce, inBackground } from '../../utils/tasks';
import { isRefusal } from '../api/failures';
import { type Call, request } from '../api/request';
import { createSocket } from '../api/socket';
import { chatLane, type Conversations, createConversations } from '../chat/conversations';
import { sealing } from '../chat/sealing';
import { createThreadBook, type ThreadBook } from '../chat/threads';
import { createQueryClient } from '../shopper/queryCache';
import { createSavedValue, type SavedValue } from '../storage/savedValue';
import { openShelf } from '../storage/shelf';
import { createOutbox } from '../sync/outbox';
import { createKeyring, type Keyring } from './keyring';

/** One signed-in representative's console. It shares nothing with the shopper on the same device. */
export interface MakerDesk {
  call: Call;
  queryClient: QueryClient;
  account: SavedValue<MakerAccount>;
  keyring: Keyring;
  book: ThreadBook;
  conversations: Conversations;
  /** Null removes the link. */
  setStore: (storeUrl: string | null) => Promise<void>;
  wake: () => void;
  sleep: () => void;
  stop: () => void;
  wipe: () => Promise<void>;
}

interface DeskSurroundings {
  token: string;
  maker: MakerAccount;
  report: (notice: Notice) => void;
  onSignedOut: () => void;
}

export function createMakerDesk({ token, maker, report, onSignedOut }: DeskSurroundings): MakerDesk {
  // By maker, so that unsent replies outlive a session that has expired and reach no other maker's console.
  const shelf = openShelf(`maker/${maker.id}`, report);
  const outbox = createOutbox(shelf, report);
  const account = createSavedValue(shelf, 'account', makerAccount, maker);

  const call: Call = (endpoint, input, options) =>
    request(endpoint, input, { ...options, token }).catch((error: unknown) => {
      if (isRefusal(error, 'unauthorized')) onSignedOut();
      throw error;
    });

  // One at a time, so that a late answer never replaces a newer one.
  const refreshAccount = coalesce(async () => {
    const fresh = await call(api.getMaker, {});
    await account.update(() => fresh);
  });

  const socket = createSocket({
    token: () => Promise.resolve(token),
    doubt: () => inBackground(refreshAccount()),
  });
  const keyring = createKeyring(maker.id, account, call, refreshAccount);
  const context = { side: 'maker', shelf, outbox, socket, call } as const;
  const book = createThreadBook(context);

  // Deriving a thread's key takes tens of milliseconds on a phone, so it is done once.
  const threadKeys = new Map<string, Promise<string | null>>();
  async function keyOf(thread: SavedThread): Promise<string | null> {
    const privateKey = keyring.privateKeys.getState()[thread.keyVersion];
    if (!privateKey) return null;
    const key = threadKeys.get(thread.id) ?? sealing().joinThreadKey(privateKey, thread);
    threadKeys.set(thread.id, key);
    return key;
  }

  const conversations = createConversations(context, book, keyOf);
  outbox.route('message.send', {
    lane: ({ barcode }) => chatLane(barcode),
    send: (message) =>
      conversations.transmit(message).catch((error: unknown) => {
        // The shopper has deleted their data, so this device's copy goes too.
        if (isRefusal(error, 'thread_unknown')) inBackground(book.refresh());
        throw error;
      }),
  });
  socket.frames.listen(({ type }) => {
    if (type !== 'ready') return;
    outbox.flush();
    inBackground(keyring.inspect());
  });

  return {
    ...{ call, account, keyring, book, conversations },
    queryClient: createQueryClient(),
    async setStore(typed) {
      const { storeUrl } = await call(api.putMakerStore, { body: { storeUrl: typed } });
      await account.update((current) => ({ ...current, storeUrl }));
      inBackground(refreshAccount());
    },
    wake() {
      socket.connect();
      inBackground(outbox.load().then(outbox.flush));
      inBackground(keyring.inspect());
    },
    sleep: socket.disconnect,
    stop() {
      outbox.stop();
      socket.disconnect();
    },
    async wipe() {
      await keyring.forget();
      await shelf.destroy();
    },
  };
}
