import { type Aisle, type EntryPatch, LIMITS, type ListName } from '@scanner/domain';
import { useTranslation } from 'react-i18next';

import { haptics } from '../services/device/beeps';
import type { EntryPlace, Listable, ListAddition, ListEntry } from '../types/list';
import { otherList } from '../utils/listEntries';
import { joinDetails } from '../utils/productText';
import { inBackground } from '../utils/tasks';
import { useShopper } from './appServices';
import { useToast } from './toast';

interface ListActions {
  /** `name` is the item's name in the toast. */
  add: (list: ListName, item: Listable, name: string) => void;
  /** Says how many were added, and how many were not. */
  addAll: (list: ListName, items: Listable[]) => Promise<void>;
  /** The first tick of a recalled product calls `warn` instead. */
  toggle: (entry: ListEntry, warn: () => void) => void;
  change: (entry: EntryPlace, fields: EntryPatch) => void;
  addToQuantity: (entry: EntryPlace, step: number) => void;
  moveToAisle: (entry: ListEntry, aisle: Aisle) => void;
  transfer: (entry: EntryPlace, how: 'move' | 'copy') => void;
  remove: (entry: EntryPlace, name: string) => Promise<void>;
  clearTicked: (list: ListName, keys?: string[]) => void;
}

/** Edits, each with the toast that confirms or undoes it. The storage reports one that could not be saved. */
export function useListActions(): ListActions {
  const { t } = useTranslation();
  const { lists, activeRecalls } = useShopper();
  const toast = useToast();
  const fullText = (): string => t('lists.full', { max: LIMITS.listItems });

  function confirmRemoval(entries: ListEntry[], text?: string): void {
    if (entries.length === 0) return;
    const describe = (count: number): string => t('lists.cleared', { count });
    toast({
      text: text ?? describe(entries.length),
      action: { label: t('common.undo'), onPress: () => inBackground(lists.putBack(entries)) },
      topic: 'removals',
      tally: { count: entries.length, describe },
    });
  }

  const remove = async (entry: EntryPlace, name: string): Promise<void> =>
    confirmRemoval(await lists.remove([entry]), t('lists.removed', { name }));

  function confirmAddition({ added, overflow }: ListAddition, list: ListName): void {
    if (overflow > 0) toast({ text: fullText(), isWarning: true });
    else toast({ text: added > 0 ? t('lists.added', { list: t(`lists.${list}`) }) : t('lists.already') });
  }

  async function add(list: ListName, item: Listable, name: string): Promise<void> {
    const addition = await lists.add(list, [item]);
    if (addition.duplicates === 0 || !('barcode' in item)) return confirmAddition(addition, list);
    const onPress = (): void => inBackground(remove({ list, key: item.barcode }, name));
    toast({ text: t('lists.already'), action: { label: t('common.remove'), onPress } });
  }

  async function toggle(entry: ListEntry, warn: () => void): Promise<void> {
    const isRecalled = entry.barcode !== null && activeRecalls.index.getState().isRecalled(entry.barcode);
    if (isRecalled && !entry.ticked && !lists.habits.wasWarned(entry)) {
      warn();
      haptics.warn();
      return lists.habits.markWarned(entry);
    }
    haptics.tick();
    return lists.update(entry, ({ ticked }) => ({ ticked: !ticked }));
  }

  async function transfer(entry: EntryPlace, how: 'move' | 'copy'): Promise<void> {
    const [addition, list] = [await lists.transfer(entry, how), otherList(entry.list)];
    if (how === 'move' && addition.overflow === 0)
      toast({ text: t('lists.moved', { list: t(`lists.${list}`) }) });
    else confirmAddition(addition, list);
  }

  async function clearTicked(list: ListName, keys?: string[]): Promise<void> {
    const entries = await lists.clearTicked(list, keys);
    if (list === 'repurchase' || entries.length === 0) return confirmRemoval(entries);
    toast({
      text: t('lists.unticked', { count: entries.length }),
      action: { label: t('common.undo'), onPress: () => inBackground(lists.tick(entries)) },
    });
  }

  return {
    remove,
    add: (list, item, name) => inBackground(add(list, item, name)),
    async addAll(list, items) {
      const { added, duplicates, overflow } = await lists.add(list, items);
      const text = joinDetails(
        t('share.saved', { count: added }),
        duplicates > 0 && t('share.skipped', { count: duplicates }),
        overflow > 0 && fullText(),
      );
      toast({ text, isWarning: overflow > 0 });
    },
    toggle: (entry, warn) => inBackground(toggle(entry, warn)),
    change: (entry, fields) => inBackground(lists.update(entry, () => fields)),
    addToQuantity: (entry, step) =>
      inBackground(
        lists.update(entry, ({ quantity }) => ({
          quantity: Math.min(Math.max(quantity + step, 1), LIMITS.quantity),
        })),
      ),
    moveToAisle: (entry, aisle) =>
      inBackground(
        Promise.all([lists.update(entry, () => ({ aisle })), lists.habits.rememberAisle(entry, aisle)]),
      ),
    transfer: (entry, how) => inBackground(transfer(entry, how)),
    clearTicked: (list, keys) => inBackground(clearTicked(list, keys)),
  };
}
