import type { QueryClient } from '@tanstack/react-query';

import type { Call } from '../api/request';
import type { KeyValueStore } from '../storage/keyValueStore';
import type { Outbox } from '../sync/outbox';

/** The dependencies that the shopper's services share. */
export interface ShopperContext {
  storage: KeyValueStore;
  outbox: Outbox;
  call: Call;
  queryClient: QueryClient;
}
