import type { ProductKind } from '@scanner/domain';
import { type IngredientReading, readIngredients } from '@scanner/domain/ingredients';
import { LRUCache } from 'lru-cache';

const readingsOf = (kind: ProductKind): LRUCache<string, IngredientReading> =>
  new LRUCache<string, IngredientReading>({
    max: 5000,
    maxSize: 2_000_000,
    sizeCalculation: (_reading, text) => text.length + 1,
    memoMethod: (text) => readIngredients(text, kind),
  });

const readings = { food: readingsOf('food'), beauty: readingsOf('beauty') };

/** Cached, since a few products get most scans. The text itself is the key, so a reading cannot be stale. */
export function readingOf(ingredients: string | null, kind: ProductKind): IngredientReading {
  return readings[kind].memo(ingredients ?? '');
}
