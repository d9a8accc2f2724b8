import { api, type MakerAccount, type MakerProduct } from '@scanner/domain';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { createContext, use, useEffect } from 'react';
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

/** No frame tells of a key reset or of a colleague's edit, so the account is checked whenever `view` changes. */
export function useAccountCheck(view: string): void {
  const { keyring } = useDesk();
  useEffect(() => inBackground(keyring.inspect()), [keyring, view]);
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

export function useOwnProducts(search: string): OwnProducts {
  const { call, queryClient } = useDesk();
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
      const saved = await call(api.putProductPage, { params: { barcode }, body: { pageUrl } });
      await queryClient.cancelQueries({ queryKey: ['products'] });
      queryClient.setQueriesData<typeof data>(
        { queryKey: ['products'] },
        (shown) =>
          shown && {
            ...shown,
            pages: shown.pages.map((page) => ({
              ...page,
              items: page.items.map((item) => (item.barcode === barcode ? saved : item)),
            })),
          },
      );
    },
  };
}
