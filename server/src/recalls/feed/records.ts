import { JSONParser } from '@streamparser/json';

import { FeedError } from './source';

/** RappelConso's first dataset has other column names. */
export function isOfOlderDataset(record: unknown): boolean {
  return record instanceof Object && 'reference_fiche' in record;
}

/** The records of a JSON array, of `{ "results": [...] }` or of one bare notice, as they arrive. */
export async function* feedRecords(bytes: AsyncIterable<Uint8Array>): AsyncGenerator<unknown> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parser = new JSONParser();
  const parsed: unknown[] = [];
  let size = 0;

  parser.onValue = ({ value, parent, stack }) => {
    const inList = stack.length === 1 || (stack.length === 2 && stack[1]?.key === 'results');
    if (inList && Array.isArray(parent)) parsed.push(parent.pop());
    else if (
      stack.length === 0 &&
      value instanceof Object &&
      ('numero_fiche' in value || isOfOlderDataset(value))
    )
      parsed.push(value);
  };

  function parse(chunk: Uint8Array): void {
    let text: string;
    try {
      text = decoder.decode(chunk, { stream: true });
    } catch {
      throw new FeedError('The feed is not UTF-8 text. Save it as UTF-8 JSON, uncompressed.');
    }
    try {
      parser.write(text);
    } catch (error) {
      const [cause] = (error as Error).message.replace(/[\p{Cc}\p{Cs}]/gu, ' ').split(/ in state| at chunk/);
      throw new FeedError(`The feed is not JSON: ${cause}.`);
    }
  }

  for await (const chunk of bytes) {
    size += chunk.length;
    parse(chunk);
    yield* parsed.splice(0);
  }
  if (size > 0 && !parser.isEnded) throw new FeedError('The feed was cut off: its JSON does not end.');
}
