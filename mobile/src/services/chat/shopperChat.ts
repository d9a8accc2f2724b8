import { api, type Product, type SheetLookup } from '@scanner/domain';

import type { SavedThread } from '../../types/chat';
import { createQueue } from '../../utils/tasks';
import { ApiError, isPermanentError, isApiError, NetworkError } from '../api/errors';
import { newId } from '../device/ids';
import { secrets } from '../storage/secrets';
import { chatLane, type Conversations, createConversations, type OutgoingMessage } from './conversations';
import { loadSealing } from './sealing';
import { type ChatContext, createThreadStore, type ThreadStore } from './threadStore';

const secretName = (threadId: string): string => `thread.${threadId}`;

export interface ShopperChat {
  threadStore: ThreadStore;
  conversations: Conversations;
  /** Works offline, because the maker's key came with the sheet. */
  write: (product: Product, text: string) => Promise<void>;
  /** The server lost this shopper, and their threads with them. */
  closeAll: () => Promise<void>;
  forgetKeys: () => Promise<void>;
}

export function createShopperChat(
  context: ChatContext,
  fetchSheet: (barcode: string) => Promise<SheetLookup>,
): ShopperChat {
  const { outbox, call } = context;
  const threadStore = createThreadStore(context);
  const keys = new Map<string, string | null>();
  const enqueue = createQueue();

  async function keyOf({ id }: SavedThread): Promise<string | null> {
    if (!keys.has(id)) keys.set(id, await secrets.get(secretName(id)));
    return keys.get(id) ?? null;
  }
  const conversations = createConversations(context, threadStore, keyOf);

  /** The thread with the product's maker under its present key; made now if there is none. */
  const threadWith = ({ barcode, name, maker, makerKey }: Product): Promise<SavedThread> =>
    enqueue(async () => {
      if (!maker || !makerKey) throw new NetworkError('The maker has no key at present.');
      for (const thread of (await threadStore.threads.load()).values()) {
        const fits =
          thread.barcode === barcode && thread.makerId === maker.id && thread.keyVersion === makerKey.version;
        if (fits && thread.stage !== 'closed' && (await keyOf(thread))) return thread;
      }
      const id = newId();
      const { threadKey, encapsulation } = await (await loadSealing()).startThreadKey(makerKey.publicKey, id);
      await secrets.set(secretName(id), threadKey);
      const thread: SavedThread = {
        ...{ id, barcode, productName: name, makerId: maker.id, makerName: maker.name },
        ...{ keyVersion: makerKey.version, encapsulation, stage: 'draft' },
        ...{ lastAt: new Date().toISOString(), lastSeq: 0, unread: 0, readUpTo: 0, seenSeq: 0 },
      };
      await threadStore.threads.write([[id, thread]]);
      return thread;
    });

  /** False when the thread can take no more messages. */
  async function sendInto(thread: SavedThread, message: OutgoingMessage): Promise<boolean> {
    const { id, barcode, makerId, keyVersion, encapsulation } = thread;
    try {
      if (thread.stage === 'draft') {
        await call(api.createThread, { body: { id, barcode, makerId, keyVersion, encapsulation } });
        await threadStore.revise(id, () => ({ stage: 'open' }));
      }
      await conversations.transmit(message);
      return true;
    } catch (error) {
      if (!isApiError(error, 'key_changed') && !(isPermanentError(error) && error.status === 404))
        throw error;
      await threadStore.revise(id, () => ({ stage: 'closed' }));
      return false;
    }
  }

  outbox.route('message.send', {
    lane: ({ barcode }) => chatLane(barcode),
    async send(message) {
      const { clientId, barcode } = message;
      const original = (await threadStore.threads.load()).get(message.threadId);
      if (original && original.stage !== 'closed' && (await sendInto(original, message))) return;

      // Sealed again for the same maker's new key, and never for anyone else.
      const { product } = await fetchSheet(barcode);
      const text = await conversations.unseal(message, 'user');
      if (text === null || !product || product.makerId !== original?.makerId)
        throw new ApiError(409, 'maker_changed');
      const thread = await threadWith(product);
      if (!(await sendInto(thread, { ...message, ...(await conversations.seal(thread, clientId, text)) }))) {
        throw new NetworkError('The key changed again.');
      }
    },
  });

  const threadIds = async (): Promise<string[]> => [...(await threadStore.threads.load()).keys()];

  return {
    threadStore,
    conversations,
    write: async (product, text) => conversations.write(await threadWith(product), text),
    async closeAll() {
      for (const id of await threadIds()) {
        await threadStore.revise(id, ({ stage }) => (stage === 'open' ? { stage: 'closed' } : {}));
      }
    },
    async forgetKeys() {
      for (const id of await threadIds()) await secrets.remove(secretName(id));
    },
  };
}
