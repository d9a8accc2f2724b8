import type { Message, Sender } from '@scanner/domain';
import { z } from 'zod';

import type { Change, ChangeOf } from '../../types/change';
import type { Bubble, SavedThread } from '../../types/chat';
import type { Unsubscribe } from '../../utils/emitter';
import { ApiError } from '../api/errors';
import { newId } from '../device/ids';
import { loadSealing } from './sealing';
import type { ChatContext, ThreadStore } from './threadStore';

export type OutgoingMessage = ChangeOf<'message.send'>;
type Sealed = { threadId: string; clientId: string; ciphertext: string };

/** Null when this device has no key for that thread. */
export type ThreadKeys = (thread: SavedThread) => Promise<string | null>;

export const chatLane = (barcode: string): string => `chat/${barcode}`;

/** What shopper and maker do alike: seal, send, and read threads as bubbles. */
export interface Conversations {
  seal: (thread: SavedThread, clientId: string, text: string) => Promise<Sealed>;
  /** Seals the text and puts it in the outbox. */
  write: (thread: SavedThread, text: string) => Promise<void>;
  /** Sends over the socket, and resolves once the server has stored the message. */
  transmit: (sealed: Sealed) => Promise<void>;
  unseal: (sealed: Sealed, sender: Sender) => Promise<string | null>;
  /** For a thread on screen. Without its key, the sender is not told that it was read. */
  read: (thread: SavedThread) => Promise<void>;
  /** What was typed and not sent, or ''. */
  readDraft: (key: string) => Promise<string>;
  saveDraft: (key: string, text: string) => Promise<void>;
  bubbles: (threadIds: string[]) => Promise<Bubble[]>;
  /** Calls back whenever `bubbles` may answer differently. */
  watch: (listener: () => void) => Unsubscribe;
}

/** By time across threads, but by number inside each, whatever the servers' clocks say. */
function inReadingOrder(messages: Message[]): Message[] {
  const latest = new Map<string, number>();
  return [...messages]
    .sort((one, other) => one.seq - other.seq)
    .map((message) => {
      const time = Math.max(Date.parse(message.sentAt), latest.get(message.threadId) ?? 0);
      latest.set(message.threadId, time);
      return { message, time };
    })
    .sort((one, other) => one.time - other.time || one.message.seq - other.message.seq)
    .map(({ message }) => message);
}

export function createConversations(
  { side, storage, outbox, socket }: ChatContext,
  threadStore: ThreadStore,
  keyOf: ThreadKeys,
): Conversations {
  const opened = new Map<string, string>();

  async function seal(thread: SavedThread, clientId: string, text: string): Promise<Sealed> {
    const key = await keyOf(thread);
    if (key === null) throw new Error('This device has no key for the thread.');
    const address = { threadId: thread.id, clientId };
    return {
      ...address,
      ciphertext: (await loadSealing()).sealMessage(key, { ...address, sender: side }, text),
    };
  }

  async function unseal({ threadId, clientId, ciphertext }: Sealed, sender: Sender): Promise<string | null> {
    const cacheKey = `${threadId} ${sender} ${clientId} ${ciphertext}`;
    const thread = (await threadStore.threads.load()).get(threadId);
    if (thread && !opened.has(cacheKey)) {
      const key = await keyOf(thread);
      const text =
        key && (await loadSealing()).unsealMessage(key, { threadId, sender, clientId }, ciphertext);
      if (text !== null) opened.set(cacheKey, text);
    }
    return opened.get(cacheKey) ?? null;
  }

  async function unsentBubble(change: OutgoingMessage, refusal?: Bubble['refusal']): Promise<Bubble> {
    const { clientId, writtenAt: at } = change;
    const state = refusal ? 'refused' : 'pending';
    return { clientId, isMine: true, text: await unseal(change, side), at, state, refusal };
  }

  return {
    seal,
    unseal,
    readDraft: async (key) => (await storage.read(`drafts/${key}`, z.string())) ?? '',
    saveDraft: (key, text) => storage.quiet.write([[`drafts/${key}`, text === '' ? undefined : text]]),
    read: async (thread) =>
      threadStore.catchUpAndMarkSeen(thread.id, { sendsReadReceipt: (await keyOf(thread)) !== null }),

    async write(thread, text) {
      const sealed = await seal(thread, newId(), text);
      const writtenAt = new Date().toISOString();
      await outbox.add(() => [{ kind: 'message.send', ...sealed, barcode: thread.barcode, writtenAt }]);
    },

    async transmit({ threadId, clientId, ciphertext }) {
      const reply = await socket.ask({ type: 'message.send', threadId, clientId, ciphertext }, (frame) =>
        frame.type === 'message.state' && frame.state !== 'read' && frame.clientId === clientId
          ? frame
          : undefined,
      );
      if (reply.state === 'refused')
        throw new ApiError(reply.status, reply.error, { retryAfterSeconds: reply.retryAfter });
      await threadStore.keep(reply.message);
    },

    async bubbles(threadIds) {
      const [threads, refused] = await Promise.all([threadStore.threads.load(), outbox.refused.load()]);
      // Read before the stored messages, or a message delivered between the two reads would be missing from both.
      const waiting = outbox.waiting.getState().map((entry) => entry.change);
      const stored = inReadingOrder(
        [...(await threadStore.messages.load()).values()].filter((one) => threadIds.includes(one.threadId)),
      );

      const sent = await Promise.all(
        stored.map(async (one): Promise<Bubble> => ({
          clientId: one.clientId,
          isMine: one.sender === side,
          text: await unseal(one, one.sender),
          at: one.sentAt,
          state: one.seq <= (threads.get(one.threadId)?.readUpTo ?? 0) ? 'read' : 'sent',
        })),
      );
      const isHere = (change: Change): change is OutgoingMessage =>
        change.kind === 'message.send' && threadIds.includes(change.threadId);
      const unsent = await Promise.all([
        ...[...refused].flatMap(([key, { change, error }]) =>
          isHere(change)
            ? unsentBubble(change, { error, remove: () => outbox.refused.write([[key, undefined]]) })
            : [],
        ),
        ...waiting.filter(isHere).map((change) => unsentBubble(change)),
      ]);
      return [...sent, ...unsent.filter(({ clientId }) => !sent.some((one) => one.clientId === clientId))];
    },

    watch(listener) {
      const sources = [
        threadStore.threads.rows,
        threadStore.messages.rows,
        outbox.waiting,
        outbox.refused.rows,
      ];
      const stops = sources.map((source) => source.subscribe(listener));
      return () => stops.forEach((stop) => stop());
    },
  };
}
