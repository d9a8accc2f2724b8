/** Builds a value on first use, so that importing a table costs nothing. */
export function lazy<Value>(build: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= build());
}

const MAX_CACHED_WORDS = 20_000;

/** Labels repeat a few thousand words, so what is worked out for one is kept. */
export function cachedByWord<Value extends object | string>(
  compute: (word: string) => Value,
): (word: string) => Value {
  const cache = new Map<string, Value>();
  return (word) => {
    let value = cache.get(word);
    if (value === undefined) {
      if (cache.size >= MAX_CACHED_WORDS) cache.clear();
      cache.set(word, (value = compute(word)));
    }
    return value;
  };
}
