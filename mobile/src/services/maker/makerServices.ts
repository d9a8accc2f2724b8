import { api, type MakerAccount, makerAccount } from '@scanner/domain';
import type { QueryClient } from '@tanstack/react-query';

import type { SavedThread } from '../../types/chat';
import type { AppProblem } from '../../types/feedback';
import { coalesce, inBackground } from '../../utils/tasks';
import { isApiError } from '../api/errors';
import { type Call, request } from '../api/request';
import { createSocket } from '../api/socket';
import { chatLane, type Conversations, createConversations } from '../chat/conversations';
import { loadSealing } from '../chat/sealing';
import { createThreadStore, type ThreadStore } from '../chat/threadStore';
import { createQueryClient } from '../shopper/queryCache';
import { openKeyValueStore } from '../storage/keyValueStore';
import { createSavedValue, type SavedValue } from '../storage/savedValue';
import { createOutbox } from '../sync/outbox';
import { createKeyring, type Keyring } from './keyring';

/** One signed-in representative's console. It shares nothing with the shopper on the same device. */
export interface MakerServices {
  token: string;
  call: Call;
  queryClient: QueryClient;
  account: SavedValue<MakerAccount>;
  keyring: Keyring;
  threadStore: ThreadStore;
  conversations: Conversations;
  /** Null removes the link. */
  setStore: (storeUrl: string | null) => Promise<void>;
  wake: () => void;
  sleep: () => void;
  stop: () => void;
  wipe: () => Promise<void>;
}

interface MakerDependencies {
  token: string;
  maker: MakerAccount;
  report: (problem: AppProblem) => void;
  onSignedOut: () => void;
}

export function createMakerServices({ token, maker, report, onSignedOut }: MakerDependencies): MakerServices {
  // By maker, so that unsent replies outlive a session that has expired and reach no other maker's console.
  const storage = openKeyValueStore(`maker/${maker.id}`, report);
  const outbox = createOutbox(storage, report);
  const account = createSavedValue(storage, 'account', makerAccount, maker);

  const call: Call = (endpoint, input, options) =>
    request(endpoint, input, { ...options, token }).catch((error: unknown) => {
      if (isApiError(error, 'unauthorized')) onSignedOut();
      throw error;
    });

  // One at a time, so that a late answer never replaces a newer one.
  const refreshAccount = coalesce(async () => {
    const fresh = await call(api.getMaker, {});
    await account.update(() => fresh);
  });

  const socket = createSocket({
    token: () => Promise.resolve(token),
    onTokenRejected: () => inBackground(refreshAccount()),
  });
  const keyring = createKeyring(maker.id, account, call, refreshAccount);
  const context = { side: 'maker', storage, outbox, socket, call } as const;
  const threadStore = createThreadStore(context);

  // Deriving a thread's key takes tens of milliseconds on a phone, so it is done once.
  const threadKeys = new Map<string, Promise<string | null>>();
  async function keyOf(thread: SavedThread): Promise<string | null> {
    const privateKey = keyring.privateKeys.getState()[thread.keyVersion];
    if (!privateKey) return null;
    const key = threadKeys.get(thread.id) ?? (await loadSealing()).joinThreadKey(privateKey, thread);
    threadKeys.set(thread.id, key);
    return key;
  }

  const conversations = createConversations(context, threadStore, keyOf);
  outbox.route('message.send', {
    lane: ({ barcode }) => chatLane(barcode),
    send: (message) =>
      conversations.transmit(message).catch((error: unknown) => {
        // The shopper has deleted their data, so this device's copy goes too.
        if (isApiError(error, 'thread_unknown')) inBackground(threadStore.refresh());
        throw error;
      }),
  });
  const queryClient = createQueryClient();
  socket.frames.listen(({ type }) => {
    if (type === 'ready') outbox.flush();
    // After a break in the connection, a colleague's change may have been missed.
    if (type !== 'ready' && type !== 'maker.changed') return;
    inBackground(keyring.inspect());
    inBackground(queryClient.invalidateQueries(undefined, { cancelRefetch: type !== 'ready' }));
  });

  return {
    ...{ token, call, account, keyring, threadStore, conversations },
    queryClient,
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
      await storage.destroy();
    },
  };
}
