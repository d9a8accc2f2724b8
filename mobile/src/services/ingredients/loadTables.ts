import { createStore } from 'zustand/vanilla';

import { ExpectedError } from '../../utils/errors';
import { onceUntilSuccess } from '../../utils/tasks';
import type * as Tables from './tables';

export type IngredientTables = typeof Tables;

/** Null until `loadIngredientTables` has succeeded. */
export const ingredientTables = createStore<IngredientTables | null>(() => null);

/** A phone has the tables in its bundle. A browser downloads them, which can fail and is then tried again. */
export const loadIngredientTables = onceUntilSuccess(async () => {
  const tables = await import('./tables').catch((cause: unknown) => {
    throw new ExpectedError('The ingredient tables could not be loaded.', { cause });
  });
  ingredientTables.setState(tables, true);
});
