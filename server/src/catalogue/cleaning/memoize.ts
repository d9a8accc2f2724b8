const MAX_ENTRIES = 30_000;
const MAX_KEY_LENGTH = 200;

/** An export repeats a few thousand tags millions of times, so each is read once. Memory stays bounded. */
export function memoize<Result>(read: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    const known = results.get(text);
    if (known !== undefined || results.has(text)) return known as Result;
    if (text.length > MAX_KEY_LENGTH) return read(text);
    if (results.size === MAX_ENTRIES) results.clear();
    // A cell is a view into its line, which it would keep in memory.
    const copy = Buffer.from(text).toString();
    const result = read(copy);
    results.set(copy, result);
    return result;
  };
}
