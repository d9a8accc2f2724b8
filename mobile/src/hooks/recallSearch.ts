import { api, type Recall, type RecallScope } from '@scanner/domain';

import { request } from '../services/api/request';
import { type Pages, usePages } from './pages';

export function useRecallSearch(typed: string, scope: RecallScope): Pages<Recall> {
  const q = typed.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim();
  return usePages(['recallSearch', q, scope], (cursor) =>
    request(api.getRecalls, { query: { q, scope, cursor } }),
  );
}
