import { createReadStream } from 'node:fs';

import { OperatorError } from '../../operatorError';

export const OFFICIAL_DATASET = 'rappelconso-v2-gtin-espaces';
const OFFICIAL_FEED = `https://data.economie.gouv.fr/api/explore/v2.1/catalog/datasets/${OFFICIAL_DATASET}/exports/json`;

/** Ten times the official feed. */
const MAX_MEGABYTES = 500;

/** Why a feed cannot be used. /health shows the message to anyone, so it never names the location. */
export class FeedError extends OperatorError {}

export function isFile(location: string): boolean {
  return location !== 'official' && !/^https?:\/\//i.test(location);
}

async function download(location: string): Promise<AsyncIterable<Uint8Array>> {
  const { ok, status, body } = await fetch(location === 'official' ? OFFICIAL_FEED : location);
  if (ok && body) return body;
  await body?.cancel();
  throw new FeedError(`The feed answered with HTTP ${status}.`);
}

/** The bytes of a file, of a URL, or of the `official` feed. */
export async function* feedBytes(location: string): AsyncGenerator<Uint8Array> {
  let size = 0;
  try {
    const chunks: AsyncIterable<Uint8Array> = isFile(location)
      ? createReadStream(location)
      : await download(location);
    for await (const chunk of chunks) {
      size += chunk.length;
      if (size > MAX_MEGABYTES * 1e6) throw new FeedError(`The feed is larger than ${MAX_MEGABYTES} MB.`);
      yield chunk;
    }
  } catch (error) {
    if (error instanceof FeedError) throw error;
    const { code, cause } = error as { code?: string; cause?: { code?: string } };
    if (code === 'ENOENT') throw new FeedError('The feed file does not exist.');
    const outcome = size > 0 ? 'was cut off' : 'could not be read';
    throw new FeedError(`The feed ${outcome} (${cause?.code ?? code ?? 'bad address'}).`);
  }
}
