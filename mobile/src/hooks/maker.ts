import { api, type MakerAccount, type MakerProduct } from '@scanner/domain';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { MakerDesk } from '../services/maker/desk';
import type { KeyState, SavedThread } from '../types/chat';
import type { Waiting } from '../types/loading';
import { inBackground } from '../utils/tasks';
import { usePhone } from './phone';
import { waitingOf } from './waiting';

export const DeskContext = createContext<MakerDesk | null>(null);

export function useDesk(): MakerDesk {
  const desk = use(DeskContext);
  if (!desk) throw new Error('This screen needs a signed-in maker.');
  return desk;
}

/** `desk` is undefined while the saved session is read, and null when nobody is signed in. */
export function useMakerSession(): { desk: MakerDesk | null | undefined; waiting: Waiting } {
  const { maker } = usePhone();
  const loading = useQuery({ queryKey: ['makerSession'], queryFn: () => maker.load().then(() => null) });
  return { desk: useStore(maker.desk), waiting: waitingOf(loading) };
}

export const useMakerAccount = (): MakerAccount => useStore(useDesk().account.value);

export const useKeyState = (): KeyState => useStore(useDesk().keyring.state);

/** No frame tells of a key reset or of a colleague's work, so the server is asked whenever `view` changes. */
export function useDeskRefresh(view: string): void {
  const { keyring, book } = useDesk();
  useEffect(() => inBackground(Promise.all([keyring.inspect(), book.refresh()])), [keyring, book, view]);
}

export const useHoldsKeyOf = (thread: SavedThread | undefined): boolean =>
  useStore(useDesk().keyring.privateKeys, (keys) => thread !== undefined && thread.keyVersion in keys);

interface OwnProducts {
  products: MakerProduct[] | undefined;
  /** Why `products` is absent, incomplete or out of date. */
  waiting: Waiting | null;
  loadMore: () => void;
  /** Null removes the link. */
  setPage: (barcode: string, pageUrl: string | null) => Promise<void>;
}

const TYPING_PAUSE_MS = 200;

export function useOwnProducts(typed: string): OwnProducts {
  const { call, queryClient } = useDesk();
  const [search, setSearch] = useState(typed);
  useEffect(() => {
    const pause = setTimeout(() => setSearch(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed]);

  const query = useInfiniteQuery(
    {
      queryKey: ['products', search],
      queryFn: ({ pageParam }) => call(api.getMakerProducts, { query: { search, cursor: pageParam } }),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: ({ next }) => next,
      placeholderData: keepPreviousData,
      gcTime: 0,
    },
    queryClient,
  );
  const { data, isError, isFetching, isFetchingNextPage, hasNextPage, fetchNextPage } = query;

  return {
    products: data?.pages.flatMap(({ items }) => items),
    waiting: !data || isError || isFetchingNextPage ? waitingOf(query) : null,
    loadMore: () => void (hasNextPage && !isFetching && fetchNextPage()),
    async setPage(barcode, pageUrl) {
      await call(api.putProductPage, { params: { barcode }, body: { pageUrl } });
      await queryClient.invalidateQueries({ queryKey: ['products'] });
    },
  };
}
