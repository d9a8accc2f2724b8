/** Enough for every page of the phones' list, and for the cursors of the last weeks. */
const MOST_ENTRIES = 200;

export type FeedCache<Value> = (state: string, key: string, build: () => Promise<Value>) => Promise<Value>;

/** Keeps what is derived from the notices until `state` changes. Callers that arrive together share one build. */
export function createFeedCache<Value>(): FeedCache<Value> {
  const entries = new Map<string, Promise<Value>>();
  let current: string | undefined;

  return (state, key, build) => {
    if (state !== current || entries.size >= MOST_ENTRIES) entries.clear();
    current = state;
    let entry = entries.get(key);
    if (!entry) {
      entries.set(key, (entry = build()));
      entry.catch(() => entries.delete(key));
    }
    return entry;
  };
}
