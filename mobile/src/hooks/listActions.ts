import { LIMITS, type ListName } from '@scanner/domain';
import { useTranslation } from 'react-i18next';

import { haptics } from '../services/device/beeps';
import { entryId } from '../services/shopper/lists';
import type { Listable, ListEntry } from '../types/list';
import { inBackground } from '../utils/tasks';
import { useShopper } from './appServices';
import { useToast } from './toast';

interface ListActions {
  /** `name` is how a toast calls the item. */
  add: (list: ListName, item: Listable, name: string) => void;
  toggle: (entry: ListEntry) => void;
  addToQuantity: (entry: ListEntry, step: number) => void;
  remove: (entry: ListEntry, name: string) => Promise<void>;
  clearTicked: (list: ListName) => void;
}

/** Edits, each with the toast that confirms or undoes it. The storage reports one that could not be saved. */
export function useListActions(): ListActions {
  const { t } = useTranslation();
  const { lists } = useShopper();
  const toast = useToast();

  function offerUndo(text: string, entries: ListEntry[]): void {
    toast({ text, action: { label: t('common.undo'), onPress: () => inBackground(lists.putBack(entries)) } });
  }

  async function remove(entry: ListEntry, name: string): Promise<void> {
    await lists.remove([entry]);
    offerUndo(t('lists.removed', { name }), [entry]);
  }

  async function add(list: ListName, item: Listable, name: string): Promise<void> {
    const { added, overflow } = await lists.add(list, [item]);
    if (added > 0) return toast({ text: t('lists.added', { list: t(`lists.${list}`) }) });
    if (overflow > 0) return toast({ text: t('lists.full', { max: LIMITS.listItems }), isWarning: true });
    const entry = 'barcode' in item ? lists.current().get(entryId({ list, key: item.barcode })) : undefined;
    toast({
      text: t('lists.already'),
      action: entry && { label: t('common.remove'), onPress: () => inBackground(remove(entry, name)) },
    });
  }

  async function clearTicked(list: ListName): Promise<void> {
    const entries = await lists.clearTicked(list);
    const count = entries.length;
    if (count > 0)
      offerUndo(t(list === 'favourite' ? 'lists.unticked' : 'lists.cleared', { count }), entries);
  }

  return {
    remove,
    add: (list, item, name) => inBackground(add(list, item, name)),
    clearTicked: (list) => inBackground(clearTicked(list)),
    toggle(entry) {
      haptics.tick();
      inBackground(lists.update(entry, ({ ticked }) => ({ ticked: !ticked })));
    },
    addToQuantity: (entry, step) =>
      inBackground(
        lists.update(entry, ({ quantity }) => ({
          quantity: Math.min(Math.max(quantity + step, 1), LIMITS.quantity),
        })),
      ),
  };
}
