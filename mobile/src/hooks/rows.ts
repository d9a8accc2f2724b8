import { useEffect, useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { LazyRows, Rows } from '../services/storage/collection';
import { inBackground } from '../utils/tasks';

/** A part of the rows, so that a change to another part draws nothing again. `pick` gets null until they are read. */
export function useFromRows<Row, Part>(
  { rows, load }: LazyRows<Row>,
  pick: (rows: Rows<Row> | null) => Part,
): Part {
  useEffect(() => inBackground(load()), [load]);
  return useStore(rows, useShallow(pick));
}

/** A screen that is out of sight can stop watching and keep its rows, so that it costs the one in front nothing. */
export function useRows<Row>({ rows, load }: LazyRows<Row>, isWatching = true): Rows<Row> | null {
  useEffect(() => inBackground(load()), [load]);
  return useStore(useMemo(() => (isWatching ? rows : createStore(rows.getState)), [rows, isWatching]));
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
