import { LRUCache } from 'lru-cache';

/** `key` holds the state of the feed that the value is derived from. Callers that arrive together share one build. */
export function createFeedCache<Value extends object>(
  max: number,
): (key: string, build: () => Promise<Value>) => Value | Promise<Value> {
  const cache = new LRUCache<string, Value, () => Promise<Value>>({
    max,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: build }) => build(),
  });
  // Every sheet comes through here, and `get` is much cheaper than a fetch.
  return (key, build) => cache.get(key) ?? cache.forceFetch(key, { context: build });
}
