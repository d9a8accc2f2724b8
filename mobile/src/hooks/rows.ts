import { useEffect, useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { LazyRows, Rows } from '../services/storage/collection';
import { inBackground } from '../utils/tasks';

/** Selects from the rows, so that unrelated changes cause no re-render. `pick` gets null until they are loaded. */
export function useFromRows<Row, Part>(
  { rows, load }: LazyRows<Row>,
  pick: (rows: Rows<Row> | null) => Part,
): Part {
  useEffect(() => inBackground(load()), [load]);
  return useStore(rows, useShallow(pick));
}

/** Once they are loaded, a hidden screen can keep its last rows, so that its re-renders do not slow the visible one. */
export function useRows<Row>({ rows, load }: LazyRows<Row>, isWatching = true): Rows<Row> | null {
  useEffect(() => inBackground(load()), [load]);
  const isFrozen = useStore(rows, (all) => all !== null && !isWatching);
  return useStore(useMemo(() => (isFrozen ? createStore(rows.getState) : rows), [rows, isFrozen]));
}

export function useRow<Row>({ rows, load, peeked }: LazyRows<Row>, key: string): Row | undefined {
  useEffect(() => {
    if (!peeked?.has(key)) inBackground(load());
  }, [load, peeked, key]);
  return useStore(
    rows,
    useShallow((all) => (all ?? peeked)?.get(key)),
  );
}
