import type { UseQueryResult } from '@tanstack/react-query';

import { NetworkError } from '../services/api/errors';
import type { LoadState } from '../types/loading';

/** Why a query has nothing to show yet. */
export function loadStateOf({ error, refetch }: Pick<UseQueryResult, 'error' | 'refetch'>): LoadState {
  const failure = error instanceof NetworkError ? 'offline' : 'failed';
  return { state: error ? failure : 'loading', retry: () => void refetch() };
}
