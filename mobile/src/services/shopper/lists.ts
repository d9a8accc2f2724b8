import { api, foldText, LIMITS, type ListName, type ProductSummary } from '@scanner/domain';

import type { Change } from '../../types/change';
import { type Listable, type ListAddition, type ListEntry, listEntry } from '../../types/list';
import { newId } from '../device/ids';
import { createSyncedCollection, type SyncedCollection } from '../sync/syncedCollection';
import type { ShopperContext } from './context';

export const entryId = ({ list, key }: Pick<ListEntry, 'list' | 'key'>): string => `${list}/${key}`;

const put = (entry: ListEntry): Change => ({ kind: 'list.put', entry });
const remove = ({ list, key, barcode }: ListEntry): Change => ({ kind: 'list.remove', list, key, barcode });

/** Two lines that read the same are one item, as two scans of a product are. */
const identityOf = (item: { barcode?: string | null; text?: string | null }): string =>
  item.barcode ?? `text ${foldText(item.text ?? '')}`;

type Adjustment = Partial<Pick<ListEntry, 'ticked' | 'quantity'>>;

export interface Lists extends SyncedCollection<ListEntry> {
  add: (list: ListName, items: Listable[]) => Promise<ListAddition>;
  /** `adjust` sees the entry as it is by then, so quick taps add up. */
  update: (
    entry: Pick<ListEntry, 'list' | 'key'>,
    adjust: (current: ListEntry) => Adjustment,
  ) => Promise<void>;
  remove: (entries: ListEntry[]) => Promise<void>;
  /** Undo: puts entries back as they were, place, quantity and tick included. */
  putBack: (entries: ListEntry[]) => Promise<void>;
  /** Resolves with the entries as they were. */
  clearTicked: (list: ListName) => Promise<ListEntry[]>;
  everything: () => Change[];
}

export function createLists(
  { storage, outbox, call }: ShopperContext,
  mergeSummaries: (products: ProductSummary[]) => Promise<void>,
): Lists {
  const synced = createSyncedCollection(storage, outbox, {
    folder: 'lists',
    schema: listEntry,
    effects: {
      'list.put': ({ entry }) => [[entryId(entry), entry]],
      'list.remove': (removed) => [[entryId(removed), undefined]],
    },
    async fetch() {
      const { items } = await call(api.getLists, {});
      await mergeSummaries(items.flatMap((item) => item.product ?? []));
      const entries = items.map(({ id, product, ...item }) => ({ ...item, key: item.barcode ?? id }));
      return new Map(entries.map((entry) => [entryId(entry), entry]));
    },
  });

  outbox.route('list.put', {
    send({ entry: { list, key, text, ticked, quantity, addedAt } }, revision) {
      const body = { ticked, quantity, addedAt, revision };
      return text === null
        ? call(api.putListItem, { params: { list, barcode: key }, body })
        : call(api.putListLine, { params: { list, id: key }, body: { ...body, text } });
    },
  });
  outbox.route('list.remove', {
    send: ({ list, key, barcode }, revision) =>
      barcode === null
        ? call(api.deleteListLine, { params: { list, id: key }, query: { revision } })
        : call(api.deleteListItem, { params: { list, barcode }, query: { revision } }),
  });

  const entriesOf = (list: ListName): ListEntry[] =>
    [...synced.current().values()].filter((entry) => entry.list === list);

  async function edit(plan: () => Change[]): Promise<void> {
    await synced.load();
    await outbox.add(plan);
  }

  return {
    ...synced,

    async add(list, items) {
      const outcome = { added: 0, duplicates: 0, overflow: 0 };
      await edit(() => {
        const present = entriesOf(list);
        const taken = new Set(present.map(identityOf));
        // One millisecond apart and after all others, so that "date added" is the order given.
        const start = Math.max(Date.now(), ...present.map((entry) => Date.parse(entry.addedAt) + 1));
        const changes: Change[] = [];
        for (const item of items) {
          if (taken.has(identityOf(item))) outcome.duplicates++;
          else if (present.length + outcome.added >= LIMITS.listItems) outcome.overflow++;
          else {
            taken.add(identityOf(item));
            const subject =
              'barcode' in item
                ? { key: item.barcode, barcode: item.barcode, text: null }
                : { key: newId(), barcode: null, text: item.text };
            const addedAt = new Date(start + outcome.added++).toISOString();
            changes.push(put({ ...subject, list, ticked: false, quantity: item.quantity ?? 1, addedAt }));
          }
        }
        return changes;
      });
      return outcome;
    },

    update: (target, adjust) =>
      edit(() => {
        const entry = synced.current().get(entryId(target));
        return entry ? [put({ ...entry, ...adjust(entry) })] : [];
      }),

    remove: (entries) => edit(() => entries.map(remove)),
    putBack: (entries) => edit(() => entries.map(put)),

    async clearTicked(list) {
      let ticked: ListEntry[] = [];
      await edit(() => {
        ticked = entriesOf(list).filter((entry) => entry.ticked);
        // A shopping trip must not wipe favourites.
        return ticked.map((entry) =>
          list === 'favourite' ? put({ ...entry, ticked: false }) : remove(entry),
        );
      });
      return ticked;
    },

    everything: () => [...synced.current().values()].map(put),
  };
}
