import {
  api,
  clearEntry,
  lastAskedAt,
  type ListName,
  type ParsedRequestOf,
  patchEntry,
  putEntry,
} from '@scanner/domain';
import type { FastifyInstance } from 'fastify';

import { dropUnwatchedAlerts, raiseAlertsFor } from '../alerts/matching';
import type { Shopper } from '../http/callers';
import { route } from '../http/route';
import { editEntry, type EntryEdit } from './editing';
import { readLists } from './reading';

interface EntryCall {
  caller: Shopper;
  params: { list: ListName } & ({ barcode: string; id?: never } | { id: string; barcode?: never });
}

type PutBody = ParsedRequestOf<typeof api.putListItem>['body'] & { text?: string; merge?: boolean };
type PatchBody = ParsedRequestOf<typeof api.patchListLine>['body'];
type RemovalQuery = ParsedRequestOf<typeof api.deleteListLine>['query'];

const placeOf = ({ caller, params }: EntryCall): Pick<EntryEdit, 'userId' | 'list' | 'key'> => ({
  userId: caller.userId,
  list: params.list,
  key: params.barcode ?? params.id,
});

export function listRoutes(app: FastifyInstance): void {
  const { database, clock } = app.deps;
  const { db } = database;

  async function put(call: EntryCall & { body: PutBody }): Promise<void> {
    const { text = null, merge, revision, ...fields } = call.body;
    const { barcode = null } = call.params;
    const [place, now] = [placeOf(call), clock()];
    const holders = await editEntry(db, now, {
      ...place,
      revision,
      line: text === null ? undefined : { text, merge },
      apply(entry, isShared) {
        const isAskedAgain = isShared && !fields.ticked;
        const knownDate = isAskedAgain ? undefined : entry ? lastAskedAt(entry) : fields.addedAt;
        const askedAt = fields.askedAt ?? knownDate ?? now.toISOString();
        return putEntry(entry, { ...place, barcode, text }, { ...fields, askedAt });
      },
    });
    if (barcode) for (const userId of holders) await raiseAlertsFor(db, now, userId, [barcode]);
  }

  async function patch(call: EntryCall & { body: PatchBody }): Promise<void> {
    const { revision, ...fields } = call.body;
    await editEntry(db, clock(), {
      ...placeOf(call),
      revision,
      apply: (entry) => entry && patchEntry(entry, fields),
    });
  }

  async function remove(call: EntryCall & { query: RemovalQuery }): Promise<void> {
    const { revision, clear } = call.query;
    const { barcode } = call.params;
    const holders = await editEntry(db, clock(), {
      ...placeOf(call),
      revision,
      apply: (entry) => (entry && clear ? clearEntry(entry, clear) : undefined),
    });
    if (barcode) for (const userId of holders) await dropUnwatchedAlerts(db, userId, [barcode]);
  }

  route(app, api.getLists, ({ caller, query }) => readLists(db, caller.userId, query.since));
  route(app, api.putListItem, put);
  route(app, api.putListLine, put);
  route(app, api.patchListItem, patch);
  route(app, api.patchListLine, patch);
  route(app, api.deleteListItem, remove);
  route(app, api.deleteListLine, remove);
}
