import { type SQL, sql } from 'drizzle-orm';

import { LAYERS } from './facts';

/**
 * One text fact of the product `p`, as `product_facts(p)` gives it, or ''. For queries over many products:
 * merging whole layers to read one fact takes seven times as long.
 */
export function factColumn(fact: 'name' | 'brand' | 'format'): SQL<string> {
  const stated = LAYERS.map((layer) => `p.${layer}_facts -> '${fact}'`);
  const fallbacks = LAYERS.map((layer) => `p.${layer}_facts -> 'fallback' -> '${fact}'`);
  return sql`coalesce(coalesce(${sql.raw([...stated, ...fallbacks].join(', '))}) #>> '{}', '')`;
}
