import type { QueryClient } from '@tanstack/react-query';

import type { Call } from '../api/request';
import type { KeyValueStore } from '../storage/keyValueStore';
import type { Outbox } from '../sync/outbox';

/** What each of the shopper's subjects is built on. */
export interface ShopperContext {
  storage: KeyValueStore;
  outbox: Outbox;
  call: Call;
  queryClient: QueryClient;
}
