/** What all the uses of one word have in common. */
export interface Term {
  /** Without case or accents. */
  folded: string;
  /** What tables are searched by: folded and singular. */
  key: string;
  /** The results of `cachedByTerm`. It is shared by all the uses, so a term with another key needs a new one. */
  cache: unknown[];
}

export const createTerm = (folded: string, key: string): Term => ({ folded, key, cache: [] });

let cacheCount = 0;

/** Each word of a label is looked up in about ten tables. With a Map for each, reading takes 50 % longer. */
export function cachedByTerm<Value extends object | boolean>(
  compute: (term: Term) => Value,
): (term: Term) => Value {
  const index = cacheCount++;
  return (term) => (term.cache[index] ??= compute(term)) as Value;
}
