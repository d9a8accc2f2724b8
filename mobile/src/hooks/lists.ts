import { useIsFocused } from '@react-navigation/native';
import type { ListName } from '@scanner/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useFormats } from '../i18n/formats';
import { entryId } from '../services/shopper/lists';
import type { Rows } from '../services/storage/collection';
import type { ListEntry } from '../types/list';
import type { ProductLine } from '../types/sheet';
import { arrangeList, type ListSlot } from '../utils/arrangeList';
import { usePreferences, useShopper } from './appServices';
import { textLine, useProductLine } from './productLine';
import { useFromRows, useRow, useRows } from './rows';

export const entriesOf = (rows: Rows<ListEntry> | null, list: ListName): ListEntry[] =>
  [...(rows?.values() ?? [])].filter((entry) => entry.list === list);

export function useListEntry(list: ListName, key: string): ListEntry | undefined {
  return useRow(useShopper().lists, entryId({ list, key }));
}

export function useListSizes(): Record<ListName, number> {
  return useFromRows(useShopper().lists, (rows) => ({
    repurchase: entriesOf(rows, 'repurchase').length,
    favourite: entriesOf(rows, 'favourite').length,
  }));
}

export function useBasket(list: ListName): { ticked: number; total: number } {
  return useFromRows(useShopper().lists, (rows) => {
    const entries = entriesOf(rows, list);
    return { ticked: entries.filter((entry) => entry.ticked).length, total: entries.length };
  });
}

/** A list's rows in order, or null until the phone has been read. A tick leaves it as it is. */
export function useListSlots(list: ListName, search: string): ListSlot[] | null {
  const { lists, sheets } = useShopper();
  const { listOrder: order } = usePreferences();
  const { compare } = useFormats();
  const summaries = useRows(sheets.summaries, useIsFocused());
  const ids = useFromRows(lists, (rows) => rows && entriesOf(rows, list).map(entryId));

  return useMemo(() => {
    if (!ids || !summaries) return null;
    const entries = ids.flatMap((id) => lists.current().get(id) ?? []);
    return arrangeList(entries, { order, search, compare, summaryOf: (key) => summaries.get(key) });
  }, [ids, lists, summaries, order, search, compare]);
}

export function useHasUnsentEdits(): boolean {
  return useStore(useShopper().outbox.waiting, (entries) =>
    entries.some(({ change }) => change.kind.startsWith('list.')),
  );
}

export function useEntryLine(entry: ListEntry | undefined): ProductLine {
  const product = useProductLine(entry?.barcode ?? '');
  return entry?.text ? textLine(entry.text) : product;
}
