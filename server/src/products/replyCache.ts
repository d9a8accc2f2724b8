import { LRUCache } from 'lru-cache';

/** Characters of sources and replies together: about 10,000 sheets. */
const MAX_CACHE_SIZE = 30_000_000;
const MAX_SEEN_BARCODES = 20_000;

export interface ReplyCache {
  get(barcode: string, source: string): string | undefined;
  set(barcode: string, source: string, json: string): void;
}

/**
 * The serialised sheets of popular products. One is used only when the database has just returned the very text
 * that it was made from, so it cannot be stale.
 */
export function createReplyCache(): ReplyCache {
  const replies = new LRUCache<string, { source: string; json: string }>({
    maxSize: MAX_CACHE_SIZE,
    sizeCalculation: ({ source, json }) => source.length + json.length,
  });
  const seen = new Set<string>();

  return {
    get(barcode, source) {
      const reply = replies.get(barcode);
      return reply?.source === source ? reply.json : undefined;
    },
    set(barcode, source, json) {
      // Kept from its second request on, or products that are asked for once would push out the popular ones.
      if (seen.has(barcode)) replies.set(barcode, { source, json });
      else seen.add(barcode);
      if (seen.size > MAX_SEEN_BARCODES) seen.clear();
    },
  };
}
