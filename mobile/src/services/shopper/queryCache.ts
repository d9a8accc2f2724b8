import { productPreview, recall } from '@scanner/domain';
import { QueryClient } from '@tanstack/react-query';
import { type PersistedClient, persistQueryClient } from '@tanstack/react-query-persist-client';
import { z } from 'zod';

import { inBackground } from '../../utils/tasks';
import type { KeyValueStore } from '../storage/keyValueStore';

/** The only queries kept across restarts. Sheets are too many for one key, and have their own. */
const PERSISTED: Record<string, z.ZodType> = { latest: z.array(productPreview), recall };
const KEY = 'queries';

const savedQuery = z.union(
  Object.entries(PERSISTED).map(([name, data]) =>
    z.looseObject({
      queryKey: z.tuple([z.literal(name)], z.unknown()),
      queryHash: z.string(),
      state: z.looseObject({ data, dataUpdatedAt: z.number() }),
    }),
  ),
);

/** The fields left unchecked are react-query's own bookkeeping. */
const savedClient: z.ZodType = z.object({
  timestamp: z.number(),
  buster: z.string(),
  clientState: z.object({ mutations: z.array(z.never()), queries: z.array(savedQuery) }),
});

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Every query has a saved copy or a retry button, so it fails at once rather than pause or repeat.
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Restores the allowed queries and keeps saving them, until the returned function is called. */
export function persistQueries(queryClient: QueryClient, storage: KeyValueStore): () => void {
  let saved = '';
  const [stop, restored] = persistQueryClient({
    queryClient,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        String(queryKey[0]) in PERSISTED && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
    persister: {
      persistClient(client) {
        // This is called for every event of every query, and few of them concern it.
        const stamp = client.clientState.queries.map((query) => query.state.dataUpdatedAt).join();
        if (stamp !== saved) inBackground(storage.write([[KEY, client]]));
        saved = stamp;
      },
      restoreClient: () => storage.read(KEY, savedClient as z.ZodType<PersistedClient>),
      removeClient: () => storage.write([[KEY, undefined]]),
    },
  });
  inBackground(restored);
  return stop;
}
