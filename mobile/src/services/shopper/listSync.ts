import {
  api,
  clearEntry,
  lastAskedAt,
  type ListChanges,
  patchEntry,
  type ProductSummary,
  putEntry,
  type RequestOf,
} from '@scanner/domain';
import { z } from 'zod';

import type { Change } from '../../types/change';
import { type ListEntry, listEntry } from '../../types/list';
import { entryId } from '../../utils/listEntries';
import { coalesce, inBackground } from '../../utils/tasks';
import type { Rows } from '../storage/collection';
import { createSavedValue } from '../storage/savedValue';
import type { OutboxEntry } from '../sync/outbox';
import { createSyncedCollection, resendDifferences, type SyncedCollection } from '../sync/syncedCollection';
import type { ShopperContext } from './context';
import type { Membership } from './household';

export const isListChange = ({ change }: Pick<OutboxEntry, 'change'>): boolean =>
  change.kind.startsWith('list.');

export const putChange = (entry: ListEntry): Change => ({ kind: 'list.put', entry });
export const removeChange = ({ list, key, barcode }: ListEntry, clear?: string): Change => ({
  kind: 'list.remove',
  list,
  key,
  barcode,
  clear,
});

function routeListChanges({ outbox, call }: ShopperContext): void {
  const put = (
    { list, key, text }: Pick<ListEntry, 'list' | 'key' | 'text'>,
    body: RequestOf<typeof api.putListItem>['body'],
  ): Promise<unknown> =>
    text === null
      ? call(api.putListItem, { params: { list, barcode: key }, body })
      : call(api.putListLine, { params: { list, id: key }, body: { ...body, text, merge: true } });

  outbox.route('list.add', {
    subject: (change) => `lists/${entryId(change)}`,
    send: ({ details, askedAt, ...target }, revision) =>
      put(target, { ...details, ticked: false, askedAt, revision }),
  });
  outbox.route('list.put', {
    subject: ({ entry }) => `lists/${entryId(entry)}`,
    action: 'replace',
    send({ entry }, revision) {
      const { ticked, quantity, note, aisle, addedAt } = entry;
      return put(entry, { ticked, quantity, note, aisle, addedAt, askedAt: lastAskedAt(entry), revision });
    },
  });
  outbox.route('list.patch', {
    subject: (change) => `lists/${entryId(change)}`,
    send: ({ list, key, barcode, fields }, revision) =>
      barcode === null
        ? call(api.patchListLine, { params: { list, id: key }, body: { ...fields, revision } })
        : call(api.patchListItem, { params: { list, barcode }, body: { ...fields, revision } }),
  });
  outbox.route('list.remove', {
    subject: (change) => `lists/${entryId(change)}`,
    action: 'delete',
    send: ({ list, key, barcode, clear }, revision) =>
      barcode === null
        ? call(api.deleteListLine, { params: { list, id: key }, query: { revision, clear } })
        : call(api.deleteListItem, { params: { list, barcode }, query: { revision, clear } }),
  });
}

function withServerChanges(known: Rows<ListEntry> | null, { items, removed }: ListChanges): Rows<ListEntry> {
  const rows = new Map(known);
  for (const place of removed) rows.delete(entryId(place));
  for (const { id, product: _product, ...item } of items) {
    const entry = { ...item, key: item.barcode ?? id };
    rows.set(entryId(entry), entry);
  }
  return rows;
}

interface Listeners {
  membership: Membership;
  /** Runs before the lists are sent again to a restored database. */
  onRestored: () => Promise<void>;
  onProducts: (products: ProductSummary[]) => Promise<void>;
  onClearedElsewhere: (entries: ListEntry[]) => Promise<void>;
}

/** Keeps both lists in step with the server, for a lone shopper as for a household. */
export function createListSync(
  context: ShopperContext,
  { membership, onRestored, onProducts, onClearedElsewhere }: Listeners,
): SyncedCollection<ListEntry> {
  const { storage, outbox, call } = context;
  const version = createSavedValue(storage.quiet, 'listVersion', z.number().optional(), undefined);
  const hasWaitingEdits = (): boolean => outbox.waiting.getState().some(isListChange);
  /**
   * An edit that is under way during a refresh is laid over its answer, and may hide another phone's later edit.
   * The version then stays where it was, and the refresh is repeated once the edits have all been sent.
   */
  let overlapsEdit = false;
  let isRefreshing = false;
  let wasShared = false;

  async function download(
    known: Rows<ListEntry> | null,
  ): Promise<{ reply: ListChanges; rows: Rows<ListEntry>; since?: number }> {
    const since = known ? await version.load() : undefined;
    const reply = await call(api.getLists, { query: { since } });
    if (since === undefined) return { reply, rows: withServerChanges(null, reply) };
    const rows = withServerChanges(known, reply);
    const addsUp = rows.size === reply.total && (reply.version ?? 0) >= since;
    return addsUp ? { reply, rows, since } : download(null);
  }

  const synced = createSyncedCollection<ListEntry>(storage, outbox, {
    folder: 'lists',
    schema: listEntry,
    effects: {
      'list.add': (added, rows) => [
        [
          entryId(added),
          putEntry(rows.get(entryId(added)), added, { ...added.details, askedAt: added.askedAt }),
        ],
      ],
      'list.put': { withoutRows: ({ entry }) => [[entryId(entry), entry]] },
      'list.patch'(patch, rows) {
        const entry = rows.get(entryId(patch));
        return entry ? [[entryId(patch), patchEntry(entry, patch.fields)]] : [];
      },
      'list.remove'(removal, rows) {
        const entry = rows.get(entryId(removal));
        return [[entryId(removal), entry && removal.clear ? clearEntry(entry, removal.clear) : undefined]];
      },
    },
    resend: resendDifferences({
      put: putChange,
      // On a shared list, what only the server has may be another member's addition.
      remove: (entry) => (entry.list === 'repurchase' && wasShared ? null : removeChange(entry)),
    }),
    async fetch(known) {
      if (!known) await onRestored();
      const { reply, rows, since } = await download(known);
      overlapsEdit ||= hasWaitingEdits();
      wasShared = Math.max((await membership.load()).members.length, reply.members.length) > 1;
      await onProducts(reply.items.flatMap((item) => item.product ?? []));
      const cleared = [...(known ?? [])].filter(
        ([id, entry]) => entry.ticked && !rows.has(id) && synced.current().has(id),
      );
      return {
        rows,
        async afterStore() {
          await version.update(() => (overlapsEdit ? since : reply.version));
          await membership.follow(reply.members);
          if (reply.members.length > 1) await onClearedElsewhere(cleared.map(([, entry]) => entry));
        },
      };
    },
  });

  const refresh = coalesce(() => {
    overlapsEdit = false;
    isRefreshing = true;
    return synced.refresh().finally(() => (isRefreshing = false));
  });
  outbox.waiting.subscribe((waiting, before) => {
    if (waiting.length >= before.length || !before.some(isListChange)) return;
    overlapsEdit ||= isRefreshing;
    if (overlapsEdit && !hasWaitingEdits()) inBackground(refresh());
  });
  routeListChanges(context);

  return { ...synced, refresh };
}
