import type { UseQueryResult } from '@tanstack/react-query';

import { Unreachable } from '../services/api/failures';
import type { Waiting } from '../types/loading';

/** Why a query has nothing to show yet. */
export function waitingOf({ error, refetch }: Pick<UseQueryResult, 'error' | 'refetch'>): Waiting {
  const failure = error instanceof Unreachable ? 'offline' : 'failed';
  return { state: error ? failure : 'loading', retry: () => void refetch() };
}
