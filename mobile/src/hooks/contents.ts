import type { Product } from '@scanner/domain';
import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { readContents } from '../services/ingredients/contents';
import {
  type IngredientTables,
  ingredientTables,
  loadIngredientTables,
} from '../services/ingredients/loadTables';
import type { Contents } from '../types/contents';
import { inBackground } from '../utils/tasks';
import { useIsOnline, usePreferences } from './appServices';

/** Null while they load. */
export function useIngredientTables(): IngredientTables | null {
  const isOnline = useIsOnline();
  useEffect(() => inBackground(loadIngredientTables()), [isOnline]);
  return useStore(ingredientTables);
}

export function useContentsOf(): (product: Product) => Contents {
  const tables = useIngredientTables();
  const { language } = usePreferences();
  return useCallback((product) => readContents(product, tables, language), [tables, language]);
}

export function useContents(product: Product): Contents {
  const contentsOf = useContentsOf();
  return useMemo(() => contentsOf(product), [contentsOf, product]);
}
