import { QueryClient } from '@tanstack/react-query';
import { type PersistedClient, persistQueryClient } from '@tanstack/react-query-persist-client';
import { z } from 'zod';

import { inBackground } from '../../utils/tasks';
import type { KeyValueStore } from '../storage/keyValueStore';

/** The only queries kept across restarts. Sheets are too many for one key, and have their own. */
const PERSISTED = ['latest', 'recall'];
const KEY = 'queries';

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
        PERSISTED.includes(String(queryKey[0])) && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
    persister: {
      persistClient(client) {
        // This is called for every event of every query, and few of them concern it.
        const stamp = client.clientState.queries.map((query) => query.state.dataUpdatedAt).join();
        if (stamp !== saved) inBackground(storage.write([[KEY, client]]));
        saved = stamp;
      },
      restoreClient: () => storage.read(KEY, z.custom<PersistedClient>()),
      removeClient: () => storage.write([[KEY, undefined]]),
    },
  });
  inBackground(restored);
  return stop;
}
