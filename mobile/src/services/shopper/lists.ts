import {
  type EntryPatch,
  lastAskedAt,
  LIMITS,
  type ListName,
  type ProductSummary,
  putEntry,
} from '@scanner/domain';

import type { Change } from '../../types/change';
import type { EntryPlace, Listable, ListAddition, ListEntry } from '../../types/list';
import {
  createSubjectIndex,
  entriesOf,
  entryId,
  listableOf,
  otherList,
  subjectOf,
} from '../../utils/listEntries';
import { inBackground } from '../../utils/tasks';
import { newId } from '../device/ids';
import type { SyncedCollection } from '../sync/syncedCollection';
import type { ShopperContext } from './context';
import { createMembership, type Membership } from './household';
import { createListSync, putChange, removeChange } from './listSync';
import { createMemberRemovals, type MemberRemovals } from './memberRemovals';
import { createShoppingHabits, type ShoppingHabits } from './shoppingHabits';

export interface Lists extends SyncedCollection<ListEntry> {
  membership: Membership;
  memberRemovals: MemberRemovals;
  habits: ShoppingHabits;
  /** Adding an item that is already on the list unticks it. */
  add: (list: ListName, items: Listable[]) => Promise<ListAddition>;
  /** `adjust` sees the entry as it is by then, so quick taps add up. */
  update: (entry: EntryPlace, adjust: (current: ListEntry) => EntryPatch) => Promise<void>;
  /** Resolves with the entries as they were, as `clearTicked` does. */
  remove: (entries: EntryPlace[]) => Promise<ListEntry[]>;
  /** Removes from Repurchase, and only unticks favourites. `keys` limits it to those entries. */
  clearTicked: (list: ListName, keys?: string[]) => Promise<ListEntry[]>;
  /** Undoes a removal, with place, quantity and tick. What has been added again since stays as it is. */
  putBack: (entries: ListEntry[]) => Promise<void>;
  tick: (entries: EntryPlace[]) => Promise<void>;
  /** Puts a product in the place of the unticked line that turned out to be its name. */
  replaceLine: (list: ListName, text: string, barcode: string) => Promise<void>;
  /** Puts an entry on the other list, with its quantity, note and aisle. */
  transfer: (entry: EntryPlace, how: 'move' | 'copy') => Promise<ListAddition>;
}

const patchChange = ({ list, key, barcode }: ListEntry, fields: EntryPatch): Change => ({
  kind: 'list.patch',
  list,
  key,
  barcode,
  fields,
});

const withDetailsOf = ({ quantity, note, aisle }: ListEntry, item: Listable): Listable => ({
  ...item,
  quantity,
  note: note || undefined,
  aisle: aisle ?? undefined,
});

export function createLists(
  context: ShopperContext,
  onProducts: (products: ProductSummary[]) => Promise<void>,
): Lists {
  const membership = createMembership(context.storage);
  const memberRemovals = createMemberRemovals(context);
  const habits = createShoppingHabits(context.storage);
  const synced = createListSync(context, {
    membership,
    onRestored: memberRemovals.repeatLost,
    onProducts,
    onClearedElsewhere: habits.countCleared,
  });

  const load: Lists['load'] = async () =>
    (await Promise.all([synced.load(), membership.load(), habits.load()]))[0];
  const currentOf = (places: EntryPlace[]): ListEntry[] =>
    places.flatMap((place) => synced.current().get(entryId(place)) ?? []);

  /** `plan` runs once earlier edits are visible, and pushes the changes of this one. */
  async function edit<Result>(plan: (changes: Change[]) => Result): Promise<Result> {
    await load();
    let result!: Result;
    await context.outbox.add(() => {
      const changes: Change[] = [];
      result = plan(changes);
      return changes;
    });
    return result;
  }

  const patchEach = (places: EntryPlace[], adjust: (current: ListEntry) => EntryPatch): Promise<void> =>
    edit(
      (changes) => void changes.push(...currentOf(places).map((entry) => patchChange(entry, adjust(entry)))),
    );

  function planAdditions(changes: Change[], list: ListName, items: Listable[]): ListAddition {
    const outcome = { added: 0, duplicates: 0, overflow: 0 };
    const entries = entriesOf(synced.current(), list);
    const listed = createSubjectIndex(entries);
    const moved = createSubjectIndex(habits.value.getState().movedToAisle);
    let size = entries.length;
    // After every date on the list, whatever this phone's clock says, so that "date added" is the order given.
    let time = Math.max(Date.now(), ...entries.map((entry) => Date.parse(lastAskedAt(entry)) + 1));

    for (const item of items) {
      const subject = subjectOf(item);
      const before = listed.find(subject);
      if (!before && size++ >= LIMITS.listItems) {
        outcome.overflow++;
        continue;
      }
      const { key, barcode, text } = before ?? { ...subject, key: subject.barcode ?? newId() };
      const details = {
        quantity: item.quantity,
        note: item.note,
        aisle: item.aisle ?? (before ? undefined : moved.find(subject)?.aisle),
      };
      const addition = { list, key, barcode, text, askedAt: new Date(time++).toISOString() };
      const after = putEntry(before, addition, { ...details, askedAt: addition.askedAt });
      const isDuplicate =
        before?.ticked === false && before.quantity === after.quantity && before.note === after.note;
      outcome[isDuplicate ? 'duplicates' : 'added']++;
      listed.add(after);
      // Sent for a duplicate too: another phone may have ticked or removed it meanwhile.
      changes.push({ kind: 'list.add', ...addition, details });
    }
    return outcome;
  }

  function clearChange(entry: ListEntry): Change {
    // A shopping trip must not wipe favourites.
    if (entry.list === 'favourite') return patchChange(entry, { ticked: false });
    const isInHousehold = membership.value.getState().members.length > 0;
    return removeChange(entry, isInHousehold ? lastAskedAt(entry) : undefined);
  }

  return {
    ...synced,
    load,
    membership,
    memberRemovals,
    habits,

    add: (list, items) => edit((changes) => planAdditions(changes, list, items)),
    update: (place, adjust) => patchEach([place], adjust),
    tick: (places) => patchEach(places, () => ({ ticked: true })),

    remove: (places) =>
      edit((changes) => {
        const entries = currentOf(places);
        changes.push(...entries.map((entry) => removeChange(entry)));
        return entries;
      }),

    async clearTicked(list, keys) {
      const cleared = await edit((changes) => {
        const chosen = keys
          ? currentOf(keys.map((key) => ({ list, key })))
          : entriesOf(synced.current(), list);
        const ticked = chosen.filter((entry) => entry.ticked);
        changes.push(...ticked.map(clearChange));
        return ticked;
      });
      if (list === 'repurchase') inBackground(habits.countCleared(cleared));
      return cleared;
    },

    putBack: (entries) =>
      edit((changes) => {
        for (const list of new Set(entries.map((entry) => entry.list))) {
          const listed = createSubjectIndex(entriesOf(synced.current(), list));
          changes.push(
            ...entries.filter((entry) => entry.list === list && !listed.find(entry)).map(putChange),
          );
        }
      }),

    replaceLine: (list, text, barcode) =>
      edit((changes) => {
        const line = createSubjectIndex(entriesOf(synced.current(), list)).find({ barcode: null, text });
        if (line?.ticked !== false) return;
        const { overflow } = planAdditions(changes, list, [withDetailsOf(line, { barcode })]);
        if (overflow === 0) changes.push(removeChange(line));
      }),

    transfer: (place, how) =>
      edit((changes) => {
        const entries = currentOf([place]);
        const items = entries.map((entry) => withDetailsOf(entry, listableOf(entry)));
        const outcome = planAdditions(changes, otherList(place.list), items);
        if (how === 'move' && outcome.overflow === 0)
          changes.push(...entries.map((entry) => removeChange(entry)));
        return outcome;
      }),
  };
}
