import { api, type Message, message, type Sender, type ServerFrame, type Thread } from '@scanner/domain';

import { type SavedThread, savedThread } from '../../types/chat';
import { coalesce, createQueue, inBackground } from '../../utils/tasks';
import { ignoreNotFound } from '../api/errors';
import type { Call } from '../api/request';
import type { Socket } from '../api/socket';
import { type Collection, createCollection, isSameData } from '../storage/collection';
import type { KeyValueStore } from '../storage/keyValueStore';
import type { Outbox } from '../sync/outbox';

const ENDPOINTS = {
  user: { threads: api.getThreads, messages: api.getMessages, read: api.readThread },
  maker: { threads: api.getMakerThreads, messages: api.getMakerMessages, read: api.readMakerThread },
};

export interface ChatContext {
  side: Sender;
  storage: KeyValueStore;
  outbox: Outbox;
  socket: Socket;
  call: Call;
}

/** One side's threads and their sealed messages, kept in step with the server. */
export interface ThreadStore {
  threads: Collection<SavedThread>;
  messages: Collection<Message>;
  revise: (id: string, revision: (thread: SavedThread) => Partial<SavedThread>) => Promise<void>;
  keep: (message: Message) => Promise<void>;
  refresh: () => Promise<void>;
  /** Fetches what this device has missed of a thread, then marks it seen. */
  see: (threadId: string, options: { tellsSender: boolean }) => Promise<void>;
}

const messageKey = (threadId: string, seq: number): string => `${threadId}/${seq}`;

export function createThreadStore({ side, storage, outbox, socket, call }: ChatContext): ThreadStore {
  const endpoints = ENDPOINTS[side];
  const threads = createCollection(storage, 'threads', savedThread);
  const messages = createCollection(storage, 'messages', message);
  const enqueue = createQueue();

  const revise: ThreadStore['revise'] = (id, revision) =>
    enqueue(async () => {
      const thread = (await threads.load()).get(id);
      if (thread) await threads.write([[id, { ...thread, ...revision(thread) }]]);
    });

  async function keep(kept: Message): Promise<void> {
    await messages.write([[messageKey(kept.threadId, kept.seq), kept]]);
    await revise(kept.threadId, ({ lastSeq, unread }) =>
      kept.seq > lastSeq
        ? { lastSeq: kept.seq, lastAt: kept.sentAt, unread: unread + Number(kept.sender !== side) }
        : {},
    );
  }

  async function catchUp(id: string): Promise<void> {
    const [known, thread] = [await messages.load(), (await threads.load()).get(id)];
    let after = 0;
    while (known.has(messageKey(id, after + 1))) after++;
    if (!thread || after >= thread.lastSeq) return;
    const { items } = await call(endpoints.messages, { params: { id }, query: { after } });
    await messages.write(items.map((item) => [messageKey(id, item.seq), item]));
  }

  /** A frame may have overtaken this answer, so counters only move forward. */
  function merged(fetched: Thread, known: SavedThread | undefined): SavedThread {
    if (!known) return { ...fetched, stage: 'open', seenSeq: 0 };
    const latest = known.lastSeq > fetched.lastSeq ? known : { ...known, ...fetched };
    return {
      ...latest,
      readUpTo: Math.max(known.readUpTo, fetched.readUpTo),
      unread: latest.seenSeq >= latest.lastSeq ? 0 : latest.unread,
    };
  }

  const refresh = coalesce(async () => {
    const { items } = await call(endpoints.threads, {});
    await enqueue(async () => {
      const known = await threads.load();
      const listed = new Set(items.map((thread) => thread.id));
      const changed = items
        .map((thread) => merged(thread, known.get(thread.id)))
        .filter((thread) => !isSameData(thread, known.get(thread.id)));
      // A shopper who deletes their data takes their threads away from the maker too.
      const gone = side === 'maker' ? [...known.keys()].filter((id) => !listed.has(id)) : [];
      await threads.write([
        ...changed.map((one) => [one.id, one] as const),
        ...gone.map((id) => [id, undefined] as const),
      ]);
      if (gone.length === 0) return;
      const orphans = [...(await messages.load())].filter(([, { threadId }]) => gone.includes(threadId));
      await messages.write(orphans.map(([key]) => [key, undefined]));
    });
    // A maker may have thousands of threads, and fetches each when it is opened.
    if (side === 'user') for (const { id } of items) await catchUp(id);
  });

  let isBehind = false;

  async function resync(): Promise<void> {
    isBehind = false;
    await refresh().catch(() => (isBehind = true));
  }

  async function receive(frame: ServerFrame): Promise<void> {
    if (frame.type === 'ready') isBehind = true;
    if (frame.type === 'message.new') {
      if (!(await threads.load()).has(frame.message.threadId)) isBehind = true;
      await keep(frame.message);
    }
    if (frame.type === 'message.state' && frame.state === 'read') {
      await revise(frame.threadId, ({ readUpTo }) => ({ readUpTo: Math.max(readUpTo, frame.seq) }));
    }
    // Any frame, if only the next pong, repeats a resync that failed.
    if (isBehind) await resync();
  }
  socket.frames.listen((frame) => inBackground(receive(frame)));

  outbox.route('thread.read', {
    send: ({ threadId, seq }) =>
      ignoreNotFound(call(endpoints.read, { params: { id: threadId }, body: { seq } })),
  });

  return {
    threads,
    messages,
    revise,
    keep,
    refresh,
    async see(threadId, { tellsSender }) {
      const thread = (await threads.load()).get(threadId);
      await catchUp(threadId);
      if (!thread?.unread) return;
      if (tellsSender) await outbox.add(() => [{ kind: 'thread.read', threadId, seq: thread.lastSeq }]);
      await revise(threadId, ({ lastSeq, unread }) => ({
        seenSeq: thread.lastSeq,
        unread: lastSeq > thread.lastSeq ? unread : 0,
      }));
    },
  };
}
