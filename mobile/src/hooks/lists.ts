import { useIsFocused } from '@react-navigation/native';
import { type Aisle, aisleOfText, type ListName, splitMeasure } from '@scanner/domain';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useFormats } from '../i18n/formats';
import { isListChange } from '../services/shopper/listSync';
import type { ListEntry, ListOrder } from '../types/list';
import type { ProductLine } from '../types/sheet';
import { arrangeList, type ListSlot } from '../utils/arrangeList';
import { entriesOf, entryId, type Subject } from '../utils/listEntries';
import { inBackground } from '../utils/tasks';
import { usePreference, useShopper } from './appServices';
import { textLine, useProductLine } from './productLine';
import { useFromRows, useRow, useRows } from './rows';

const BY_AISLE_FROM = 5;
/** Only a change to one of these arranges the list again. */
const placingOf = ({ key, text, aisle, addedAt }: ListEntry): string => `${key} ${aisle} ${addedAt} ${text}`;

export function useListEntry(list: ListName, key: string): ListEntry | undefined {
  return useRow(useShopper().lists, entryId({ list, key }));
}

export const useListEntries = (list: ListName): ListEntry[] =>
  useFromRows(useShopper().lists, (rows) => entriesOf(rows, list));

export function useListSizes(): Record<ListName, number> {
  return useFromRows(useShopper().lists, (rows) => ({
    repurchase: entriesOf(rows, 'repurchase').length,
    favourite: entriesOf(rows, 'favourite').length,
  }));
}

/** Reads the size without subscribing. It is 0 until the phone has been read. */
export function useListSizeGetter(list: ListName): () => number {
  const { lists } = useShopper();
  return () => entriesOf(lists.current(), list).length;
}

/** Of the whole list, or of the entries with these keys. */
export function useBasket(list: ListName, keys?: string[]): { ticked: number; total: number } {
  return useFromRows(useShopper().lists, (rows) => {
    const entries = keys
      ? keys.flatMap((key) => rows?.get(entryId({ list, key })) ?? [])
      : entriesOf(rows, list);
    return { ticked: entries.filter((entry) => entry.ticked).length, total: entries.length };
  });
}

/** The order that the shopper chose. Until they choose, a list goes by aisle once it is long enough. */
export function useListOrder(list: ListName): { selected: ListOrder; onSelect: (order: ListOrder) => void } {
  const { selected, onSelect } = usePreference('listOrder');
  const isLong = useListSizes()[list] >= BY_AISLE_FROM;
  const isFocused = useIsFocused();
  // A list in view keeps its aisles as it shrinks, or one removal would move every row.
  const [longList, setLongList] = useState<ListName | null>(null);
  const hasAisles = isLong || (isFocused && longList === list);
  if (longList !== (hasAisles ? list : null)) setLongList(hasAisles ? list : null);
  return { selected: selected ?? (hasAisles ? 'aisle' : 'added'), onSelect };
}

export function useFirstAisles(): { firstAisles: Aisle[]; toggle: (aisle: Aisle) => void } {
  const { habits } = useShopper().lists;
  return {
    firstAisles: useStore(habits.value, ({ firstAisles }) => firstAisles),
    toggle: (aisle) => inBackground(habits.toggleFirstAisle(aisle)),
  };
}

/** A list's rows in order, or null until the phone has been read. A tick leaves it as it is. */
export function useListSlots(list: ListName, order: ListOrder, search = ''): ListSlot[] | null {
  const { lists, sheets } = useShopper();
  const language = usePreference('language').selected;
  const { firstAisles } = useFirstAisles();
  const { compare } = useFormats();
  const summaries = useRows(sheets.summaries, useIsFocused());
  const placingFields = useFromRows(lists, (rows) => rows && entriesOf(rows, list).map(placingOf).join('\n'));

  return useMemo(() => {
    if (placingFields === null || !summaries) return null;
    const arrangement = { order, search, language, firstAisles, compare };
    return arrangeList(entriesOf(lists.current(), list), {
      ...arrangement,
      summaryOf: (key) => summaries.get(key),
    });
  }, [placingFields, lists, list, summaries, order, search, language, firstAisles, compare]);
}

export function useHasUnsentEdits(): boolean {
  return useStore(useShopper().outbox.waiting, (entries) => entries.some(isListChange));
}

export function useEntryLine({ barcode, text, aisle }: Subject & { aisle?: Aisle | null }): ProductLine {
  const product = useProductLine(barcode ?? '');
  const language = usePreference('language').selected;
  if (text === null) return product;
  const { name, measure } = splitMeasure(text);
  return { ...textLine(name), detail: measure, aisle: aisle ?? aisleOfText(text, language) };
}
