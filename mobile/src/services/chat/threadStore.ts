import {
  api,
  type Message,
  message,
  type Sender,
  type ServerFrame,
  type Thread,
  type ThreadPage,
} from '@scanner/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type SavedThread, savedThread } from '../../types/chat';
import { reportIfUnexpected } from '../../utils/errors';
import { coalesce, createQueue, inBackground } from '../../utils/tasks';
import { ignoreNotFound } from '../api/errors';
import type { Call } from '../api/request';
import type { Socket } from '../api/socket';
import { type Collection, createCollection, isSameData } from '../storage/collection';
import type { KeyValueStore } from '../storage/keyValueStore';
import type { Outbox } from '../sync/outbox';

export const THREADS_PER_PAGE = 100;

const ENDPOINTS = {
  user: { messages: api.getMessages, read: api.readThread },
  maker: { messages: api.getMakerMessages, read: api.readMakerThread },
};

export interface ChatContext {
  side: Sender;
  storage: KeyValueStore;
  outbox: Outbox;
  socket: Socket;
  call: Call;
}

/** One side's threads and their sealed messages, kept in step with the server. A maker's are the latest pages. */
export interface ThreadStore {
  threads: Collection<SavedThread>;
  messages: Collection<Message>;
  hasMore: StoreApi<boolean>;
  revise: (id: string, revision: (thread: SavedThread) => Partial<SavedThread>) => Promise<void>;
  keep: (message: Message) => Promise<void>;
  refresh: () => Promise<void>;
  loadMore: () => Promise<void>;
  /** Refreshes, now and from now on, as many pages as it takes to reach that thread. */
  include: (threadId: string) => Promise<void>;
  /** Fetches what this device has missed of a thread, then marks it seen. */
  catchUpAndMarkSeen: (threadId: string, options: { sendsReadReceipt: boolean }) => Promise<void>;
}

const messageKey = (threadId: string, seq: number): string => `${threadId}/${seq}`;

/** A frame may have overtaken this answer, so counters only move forward. */
function merged(fetched: Thread, known: SavedThread | undefined): SavedThread {
  if (!known) return { ...fetched, stage: 'open', seenSeq: 0 };
  const readUpTo = Math.max(known.readUpTo, fetched.readUpTo);
  const unread = known.seenSeq >= fetched.lastSeq ? 0 : fetched.unread;
  if (known.lastSeq <= fetched.lastSeq) return { ...known, ...fetched, readUpTo, unread };
  // That frame can be our own message, sent after a reply that only this answer tells of.
  return { ...known, readUpTo, unread: Math.max(known.unread, unread) };
}

export function createThreadStore({ side, storage, outbox, socket, call }: ChatContext): ThreadStore {
  const endpoints = ENDPOINTS[side];
  const threads = createCollection(storage, 'threads', savedThread);
  const messages = createCollection(storage, 'messages', message);
  const hasMore = createStore(() => false);
  const enqueue = createQueue();
  const wanted: { count: number; threadId?: string } = { count: THREADS_PER_PAGE };

  const revise: ThreadStore['revise'] = (id, revision) =>
    enqueue(async () => {
      const thread = (await threads.load()).get(id);
      if (thread) await threads.write([[id, { ...thread, ...revision(thread) }]]);
    });

  async function keep(kept: Message): Promise<void> {
    await messages.write([[messageKey(kept.threadId, kept.seq), kept]]);
    await revise(kept.threadId, ({ lastSeq, seenSeq, unread }) => {
      const news = Number(kept.sender !== side && kept.seq > seenSeq);
      return kept.seq > lastSeq
        ? { lastSeq: kept.seq, lastAt: kept.sentAt, unread: unread + news }
        : { unread: Math.max(unread, news) };
    });
  }

  async function catchUp(id: string): Promise<void> {
    const [known, thread] = [await messages.load(), (await threads.load()).get(id)];
    let after = 0;
    while (known.has(messageKey(id, after + 1))) after++;
    if (!thread || after >= thread.lastSeq) return;
    const { items } = await call(endpoints.messages, { params: { id }, query: { after } });
    await messages.write(items.map((item) => [messageKey(id, item.seq), item]));
  }

  async function fetchThreads(): Promise<ThreadPage> {
    if (side === 'user') return { ...(await call(api.getThreads, {})), next: null };
    const { count, threadId } = wanted;
    const all: ThreadPage = { items: [], next: null };
    const lacksThread = (): boolean => threadId !== undefined && !all.items.some(({ id }) => id === threadId);
    do {
      const query = { limit: THREADS_PER_PAGE, cursor: all.next ?? undefined };
      const page = await call(api.getMakerThreads, { query });
      all.items.push(...page.items);
      all.next = page.next;
    } while (all.next !== null && (all.items.length < count || lacksThread()));
    // It is gone, and looking for it again would read every page.
    if (lacksThread() && wanted.threadId === threadId) wanted.threadId = undefined;
    return all;
  }

  const refresh = coalesce(async () => {
    const before = await threads.load();
    const { items, next } = await fetchThreads();
    await enqueue(async () => {
      const known = await threads.load();
      const listed = new Set(items.map((thread) => thread.id));
      const changed = items
        .map((thread) => merged(thread, known.get(thread.id)))
        .filter((thread) => !isSameData(thread, known.get(thread.id)));
      // A shopper who deletes their data takes their threads away from the maker too. One that got a message
      // meanwhile has only moved to an earlier page.
      const isGone = ({ id, lastSeq }: SavedThread): boolean =>
        side === 'maker' && !listed.has(id) && lastSeq === before.get(id)?.lastSeq;
      const gone = new Set([...known.values()].filter(isGone).map(({ id }) => id));
      await threads.write([
        ...changed.map((one) => [one.id, one] as const),
        ...[...gone].map((id) => [id, undefined] as const),
      ]);
      if (gone.size === 0) return;
      const orphans = [...(await messages.load())].filter(([, { threadId }]) => gone.has(threadId));
      await messages.write(orphans.map(([key]) => [key, undefined]));
    });
    hasMore.setState(next !== null, true);
    // A maker may have thousands of threads, and fetches each when it is opened.
    if (side === 'user') for (const { id } of items) await catchUp(id);
  });

  let isBehind = false;

  async function resync(): Promise<void> {
    isBehind = false;
    await refresh().catch((error: unknown) => {
      isBehind = true;
      reportIfUnexpected(error);
    });
  }

  const markSeen = (id: string, seq: number): Promise<void> =>
    revise(id, ({ lastSeq, seenSeq, unread }) => ({
      seenSeq: Math.max(seenSeq, seq),
      unread: lastSeq > seq ? unread : 0,
    }));

  async function receive(frame: ServerFrame): Promise<void> {
    if (frame.type === 'ready') isBehind = true;
    if (frame.type === 'message.new') {
      if (!(await threads.load()).has(frame.message.threadId)) isBehind = true;
      await keep(frame.message);
    }
    if (frame.type === 'message.state' && frame.state === 'read') {
      await revise(frame.threadId, ({ readUpTo }) => ({ readUpTo: Math.max(readUpTo, frame.seq) }));
    }
    if (frame.type === 'thread.read') await markSeen(frame.threadId, frame.seq);
    // Any frame, if only the next pong, repeats a resync that failed.
    if (isBehind) await resync();
  }
  socket.frames.listen((frame) => inBackground(receive(frame)));

  outbox.route('thread.read', {
    send: ({ threadId, seq }) =>
      ignoreNotFound(call(endpoints.read, { params: { id: threadId }, body: { seq } })),
  });

  return {
    ...{ threads, messages, hasMore, revise, keep, refresh },
    async loadMore() {
      wanted.count = (await threads.load()).size + 1;
      await refresh();
    },
    include(threadId) {
      wanted.threadId = threadId;
      return refresh();
    },
    async catchUpAndMarkSeen(threadId, { sendsReadReceipt }) {
      const thread = (await threads.load()).get(threadId);
      await catchUp(threadId);
      if (!thread?.unread) return;
      if (sendsReadReceipt) await outbox.add(() => [{ kind: 'thread.read', threadId, seq: thread.lastSeq }]);
      await markSeen(threadId, thread.lastSeq);
    },
  };
}
