import { api, type ReplyOf } from '@scanner/domain';

import { sleep } from '../utils/tasks';
import { request } from './api/request';
import type { OfflineCatalogue } from './offline/offlineCatalogue';

type Page = ReplyOf<typeof api.searchProducts>;

/** Shorter than the pause between two words, longer than that between a fast typist's letters. */
const TYPING_PAUSE_MS = 120;
/** The server knows more products and their photos, so it is given this long before the offline catalogue answers. */
const SERVER_HEAD_START_MS = 600;
const SERVERS_FIRST_PAGE = '';

/** One page of results. When the first is the offline catalogue's, the server's own pages come after it. */
export async function searchCatalogue(
  offline: Pick<OfflineCatalogue, 'search'>,
  query: { q: string; cursor?: string },
  signal: AbortSignal,
): Promise<Page> {
  // No token goes with it, so the server cannot tell whose search it is.
  const ask = (): Promise<Page> => request(api.searchProducts, { query });
  if (query.cursor !== undefined) return ask();

  await sleep(TYPING_PAUSE_MS);
  if (signal.aborted) return { items: [], next: null };
  const reply = ask();
  const promptReply = await Promise.race([reply.catch(() => undefined), sleep(SERVER_HEAD_START_MS)]);
  const items = promptReply ? [] : await offline.search(query.q);
  return items.length > 0 ? { items, next: SERVERS_FIRST_PAGE } : reply;
}
