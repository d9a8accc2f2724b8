import { useIsFocused } from '@react-navigation/native';
import type { Product } from '@scanner/domain';
import { type QueryClient, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { chatLane, type Conversations } from '../services/chat/conversations';
import type { ThreadStore } from '../services/chat/threadStore';
import type { Bubble, SavedThread, ThreadGroup } from '../types/chat';
import { coalesce, inBackground } from '../utils/tasks';
import { useAppServices, useShopper } from './appServices';
import { useRows } from './rows';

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

/** One for each product: after a key reset, a product has several threads. */
export function useThreadGroups(): ThreadGroup[] | null {
  const threads = useThreads(useShopper().chat.threadStore);
  return useMemo(() => {
    const groups = new Map<string, ThreadGroup>();
    for (const thread of threads ?? []) {
      const { latest = thread, isUnread = false } = groups.get(thread.barcode) ?? {};
      groups.set(thread.barcode, { latest, isUnread: isUnread || thread.unread > 0 });
    }
    return threads && [...groups.values()];
  }, [threads]);
}

export const useUnreadThreadCount = (): number =>
  useThreadGroups()?.filter(({ isUnread }) => isUnread).length ?? 0;

interface ShopperConversation {
  isLoaded: boolean;
  latest: SavedThread | undefined;
  bubbles: Bubble[];
  isLimited: boolean;
  /** Null when there is no key to seal a message with. */
  write: ((text: string) => Promise<void>) | null;
}

export function useConversation(barcode: string, product: Product | null): ShopperConversation {
  const { chat, outbox, queryClient } = useShopper();
  const all = useThreads(chat.threadStore);
  const threads = all?.filter((thread) => thread.barcode === barcode) ?? [];

  function writer(): ShopperConversation['write'] {
    if (product?.makerKey) return (text) => chat.write(product, text);
    // Between a reset and the maker's new key, the message waits in the outbox and is then sealed again.
    const ongoing = threads.find(({ makerId }) => !product || makerId === product.makerId);
    return ongoing ? (text) => chat.conversations.write(ongoing, text) : null;
  }

  return {
    isLoaded: all !== null,
    latest: threads[0],
    bubbles: useBubbles({ ...chat, queryClient }, threads),
    isLimited: useStore(outbox.limitedLanes, (lanes) => lanes.includes(chatLane(barcode))),
    write: writer(),
  };
}
