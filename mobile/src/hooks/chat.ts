import { useIsFocused } from '@react-navigation/native';
import type { Product } from '@scanner/domain';
import { type QueryClient, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { chatLane, type Conversations } from '../services/chat/conversations';
import { loadSealing } from '../services/chat/sealing';
import type { ThreadStore } from '../services/chat/threadStore';
import type { Bubble, Resender, SavedThread, ThreadGroup } from '../types/chat';
import type { LoadState } from '../types/loading';
import { coalesce, inBackground } from '../utils/tasks';
import { useAppServices, useShopper } from './appServices';
import { loadStateOf } from './loadState';
import { useRow, useRows } from './rows';

/** The shopper's chat, or a maker's. */
interface ChatSide {
  conversations: Conversations;
  queryClient: QueryClient;
}

/** The latest first; null until they are read from the device. */
export function useThreads(threadStore: ThreadStore): SavedThread[] | null {
  const rows = useRows(threadStore.threads);
  return useMemo(
    () => rows && [...rows.values()].sort((one, other) => Date.parse(other.lastAt) - Date.parse(one.lastAt)),
    [rows],
  );
}

/** The threads as one conversation. They are marked read for as long as it is in view. */
export function useBubbles({ conversations, queryClient }: ChatSide, threads: SavedThread[]): Bubble[] {
  const [bubbles, setBubbles] = useState<Bubble[]>([]);
  const threadIds = threads.map(({ id }) => id).join();

  useEffect(() => {
    let isShown = true;
    const show = coalesce(async () => {
      const latest = await conversations.bubbles(threadIds.split(','));
      if (isShown) setBubbles(latest);
    });
    const stopWatching = conversations.watch(() => inBackground(show()));
    inBackground(show());
    return () => {
      isShown = false;
      stopWatching();
    };
  }, [conversations, threadIds]);

  const isInFront = useStore(useAppServices().status, (status) => status.isInFront);
  useQuery(
    {
      queryKey: ['reading', threads.map(({ id, lastSeq, unread }) => [id, lastSeq, unread])],
      queryFn: () => Promise.all(threads.map(conversations.read)),
      enabled: useIsFocused() && isInFront,
      retry: true,
      gcTime: 0,
    },
    queryClient,
  );
  return bubbles;
}

/** Where a message box keeps its text: by barcode for a shopper, by thread for a maker. */
export interface DraftPlace {
  conversations: Conversations;
  key: string;
}

/** Puts the stored draft in the box, then stores what is typed. */
export function useStoredDraft(
  { conversations, key }: DraftPlace,
  typed: string,
  setTyped: (text: string) => void,
): { discard: () => void } {
  const [isRead, setRead] = useState(false);
  useEffect(() => {
    // A browser gets the encryption code now, in case the network is gone by the time of sending.
    inBackground(loadSealing());
    inBackground(
      conversations.readDraft(key).then((text) => {
        if (text !== '') setTyped(text);
        setRead(true);
      }),
    );
  }, [conversations, key, setTyped]);
  useEffect(() => {
    if (isRead) inBackground(conversations.saveDraft(key, typed));
  }, [conversations, key, isRead, typed]);
  return { discard: () => inBackground(conversations.saveDraft(key, '')) };
}

/** One for each product and maker: after a key reset, they have several threads. */
export function useThreadGroups(): ThreadGroup[] | null {
  const { chat, outbox } = useShopper();
  const threads = useThreads(chat.threadStore);
  const refused = useRows(outbox.refused);
  return useMemo(() => {
    const unsent = [...(refused?.values() ?? [])].map(
      ({ change }) => change.kind === 'message.send' && change.threadId,
    );
    const groups = new Map<string, ThreadGroup>();
    for (const thread of threads ?? []) {
      const key = `${thread.barcode} ${thread.makerId}`;
      const group = groups.get(key) ?? { latest: thread, isUnread: false, hasUnsent: false };
      group.isUnread ||= thread.unread > 0;
      group.hasUnsent ||= unsent.includes(thread.id);
      groups.set(key, group);
    }
    return threads && [...groups.values()];
  }, [threads, refused]);
}

/** Loads a maker's next page of threads; null when there is none. */
export function useOlderThreads(
  threadStore: ThreadStore,
): { load: () => void; isBusy: boolean; hasFailed: boolean } | null {
  const { mutate, isPending, isError } = useMutation({ mutationFn: threadStore.loadMore });
  return useStore(threadStore.hasMore)
    ? { load: () => mutate(), isBusy: isPending, hasFailed: isError }
    : null;
}

/** One of a maker's threads, on whichever page. `waiting` is null once the server has been asked for it. */
export function useMakerThread(
  { threadStore, queryClient }: { threadStore: ThreadStore; queryClient: QueryClient },
  id: string,
): { thread: SavedThread | undefined; waiting: LoadState | null } {
  const query = useQuery(
    { queryKey: ['thread', id], queryFn: () => threadStore.include(id).then(() => null), gcTime: 0 },
    queryClient,
  );
  return { thread: useRow(threadStore.threads, id), waiting: query.isSuccess ? null : loadStateOf(query) };
}

export const useUnreadThreadCount = (): number =>
  useThreadGroups()?.filter(({ isUnread }) => isUnread).length ?? 0;

interface ShopperConversation {
  isLoaded: boolean;
  latest: SavedThread | undefined;
  bubbles: Bubble[];
  draft: DraftPlace;
  isLimited: boolean;
  /** The product now belongs to another maker, or to none. */
  hasMoved: boolean;
  /** Null when there is no key to seal a message with. */
  write: ((text: string) => Promise<void>) | null;
  resender: Resender | null;
}

/** With one maker: the one asked for, else the product's, else the last one written to. */
export function useConversation(
  barcode: string,
  product: Product | null,
  askedMakerId?: string,
): ShopperConversation {
  const { chat, outbox, queryClient } = useShopper();
  const all = useThreads(chat.threadStore);
  const ofProduct = all?.filter((thread) => thread.barcode === barcode) ?? [];
  // Fixed at the first message, so that the conversation stays in view if the product then changes maker.
  const [chosenId, setChosenId] = useState(askedMakerId);
  const makerId = chosenId ?? product?.makerId ?? ofProduct[0]?.makerId;
  const threads = ofProduct.filter((thread) => thread.makerId === makerId);
  const [latest] = threads;
  const hasMoved = product !== null && latest !== undefined && product.makerId !== makerId;

  const toPresentMaker = product?.makerKey
    ? async (text: string): Promise<void> => {
        await chat.write(product, text);
        setChosenId(product.makerId ?? undefined);
      }
    : null;
  // Between a reset and the maker's new key, the message waits in the outbox and is then sealed again.
  const toLatestThread = latest ? (text: string) => chat.conversations.write(latest, text) : null;
  const write = hasMoved ? null : (toPresentMaker ?? toLatestThread);
  const resend = hasMoved ? toPresentMaker : write;

  return {
    ...{ isLoaded: all !== null, latest, hasMoved, write },
    bubbles: useBubbles({ ...chat, queryClient }, threads),
    draft: { conversations: chat.conversations, key: barcode },
    isLimited: useStore(outbox.limitedLanes, (lanes) => lanes.includes(chatLane(barcode))),
    resender: resend && { write: resend, newMaker: hasMoved ? product.makerName : undefined },
  };
}
