import { lastLotDay, parisDay, recallPhase, searchMatcher } from '@scanner/domain';

import { dated, HttpError, productOf, store, takeRevision } from './store';

const RECALLS_PER_PAGE = 30;
const CHANGES_PER_PAGE = 500;

function pageOf(all, cursor, size) {
  const end = Number(cursor ?? 0) + size;
  return { items: all.slice(end - size, end), next: end < all.length ? String(end) : null };
}

/** Every form of every notice, in the order in which they were added. A new `store.recalls` is another database. */
const logs = new WeakMap();

function changeLog() {
  if (!logs.has(store.recalls)) logs.set(store.recalls, { listId: crypto.randomUUID(), forms: new Set() });
  const { listId, forms } = logs.get(store.recalls);
  for (const recall of store.recalls.values()) forms.add(recall);
  return { listId, changes: [...forms] };
}

export const recallRoutes = {
  getRecalls({ query: { q, scope, cursor } }) {
    const found = [...store.recalls.values()]
      .filter(({ category }) => scope === 'all' || category !== 'other')
      .filter(({ title, shops, places }) => searchMatcher(q)({ name: [title, shops, places].join(' ') }))
      .sort((one, other) => other.startDate.localeCompare(one.startDate));
    return pageOf(found.map(dated), cursor, RECALLS_PER_PAGE);
  },
  getRecallChanges({ query }) {
    const { listId, changes } = changeLog();
    const [askedList, place] = query.cursor?.split('/') ?? [];
    const isReset = askedList !== listId;
    const { items, next } = pageOf(changes, isReset ? 0 : place, CHANGES_PER_PAGE);
    const current = items.filter((recall) => store.recalls.get(recall.id) === recall);
    const today = parisDay(new Date());
    const isPast = ({ endDate, lots }) => recallPhase(endDate, lastLotDay(lots), today) === 'past';
    return {
      ...store.feed,
      today,
      isReset,
      items: current.filter((recall) => !isPast(recall)),
      removed: current.filter(isPast).map(({ id }) => id),
      cursor: `${listId}/${next ?? changes.length}`,
      hasMore: next !== null,
    };
  },
  getRecall({ params }) {
    if (!store.recalls.has(params.id)) throw new HttpError(404, 'recall_unknown');
    return dated(store.recalls.get(params.id));
  },

  getAlerts({ user, query }) {
    const alerts = [...user.alerts.values()].reverse().map((alert) => ({
      ...alert,
      recall: dated(store.recalls.get(alert.recallId)),
      product: productOf(alert.barcode),
    }));
    return pageOf(alerts, query.cursor, query.limit ?? alerts.length);
  },
  readAlert({ user, params, body }) {
    const alert = user.alerts.get(params.id);
    if (alert?.edition === body.edition) alert.read = true;
  },
  settleAlert({ user, params, body: { edition, outcome, revision } }) {
    const alert = user.alerts.get(params.id);
    if (alert?.edition === edition && takeRevision(user, `alert/${alert.id}`, revision))
      Object.assign(alert, { read: true, outcome });
  },
};
