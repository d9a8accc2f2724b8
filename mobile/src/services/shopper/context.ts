import type { QueryClient } from '@tanstack/react-query';

import type { Call } from '../api/request';
import type { Shelf } from '../storage/shelf';
import type { Outbox } from '../sync/outbox';

/** What each of the shopper's subjects is built on. */
export interface ShopperContext {
  shelf: Shelf;
  outbox: Outbox;
  call: Call;
  queryClient: QueryClient;
}
