import { LIMITS, overallStars } from '@scanner/domain';

import { alternativeRoutes } from './alternativeRoutes';
import { aProduct } from './builders';
import { listRoutes } from './lists';
import { offlineRoutes } from './offlineRoutes';
import { recallRoutes } from './recallRoutes';
import { searchRoutes } from './searchRoutes';
import { addUser, lookUp, productOf, recallsOf, HttpError, store, takeRevision, watchedBy } from './store';

const now = () => new Date().toISOString();
const isRecalled = (barcode) => recallsOf(barcode).some((recall) => recall.active);
const me = (user) => ({ ...user, ...user.settings });

function sheetOf(barcode, user) {
  const { product, ...check } = lookUp(barcode, user);
  if (!product) throw new HttpError(404, 'product_unknown', { details: check });
  return { ...product, ...check };
}

function keepScan(user, scan) {
  user.seenScanIds.add(scan.id);
  user.scans.set(scan.id, scan);
}

function eraseScans(user, isChosen) {
  const erased = [...user.scans.values()].filter(isChosen);
  for (const scan of erased) user.scans.delete(scan.id);
  const watched = watchedBy(user);
  for (const { id, barcode } of user.alerts.values())
    if (!watched.has(barcode) && erased.some((scan) => scan.barcode === barcode)) user.alerts.delete(id);
}

function vote(user, barcode, criteria, revision) {
  if (takeRevision(user, `rating/${barcode}`, revision)) {
    if (criteria) user.ratings.set(barcode, criteria);
    else user.ratings.delete(barcode);
  }
  return productOf(barcode) ?? { scoreAvg: null, voteCount: 0 };
}

/** What the real server does, by the name of the endpoint. The reply's schema drops what it does not list. */
export const routes = {
  createIdentity: addUser,
  ...searchRoutes,
  ...offlineRoutes,
  getMe: ({ user }) => me(user),
  patchMe({ user, body: { revision, ...settings } }) {
    if (takeRevision(user, 'settings', revision)) Object.assign(user.settings, settings);
    return me(user);
  },
  deleteMe: ({ user }) => void store.users.delete(user.token),

  ...alternativeRoutes,
  getSheet: ({ params, user }) => sheetOf(params.barcode, user),
  lookUpSheets: ({ body, user }) => ({ items: body.barcodes.map((barcode) => lookUp(barcode, user)) }),
  getLatest: () => ({
    items: store.latest.map((barcode) => productOf(barcode)).filter((one) => one?.status === 'verified'),
  }),
  submitProduct({ user, body }) {
    if (store.products.has(body.barcode)) throw new HttpError(409, 'product_known');
    if (!user.submitted.has(body.barcode)) {
      const fields = { name: body.name, makerName: body.maker, kind: body.kind };
      const pending = { status: 'pending', source: 'user', credits: ['shopper'] };
      user.submitted.set(body.barcode, aProduct(body.barcode, { ...fields, ...pending }));
      store.submissions.push(body);
    }
    return sheetOf(body.barcode, user);
  },

  ...listRoutes,

  addScan({ user, body: scan }) {
    const isRepeat = [...user.scans.values()].some(
      ({ barcode, scannedAt }) =>
        barcode === scan.barcode &&
        Math.abs(Date.parse(scannedAt) - Date.parse(scan.scannedAt)) <= LIMITS.repeatScanMs,
    );
    if (isRepeat || user.seenScanIds.has(scan.id)) return user;
    keepScan(user, scan);
    user.scanCount++;
    if (scan.country === 'FR') store.latest = [...new Set([scan.barcode, ...store.latest])];
    return user;
  },
  restoreScans({ user, body }) {
    for (const scan of body.items) if (!user.seenScanIds.has(scan.id)) keepScan(user, scan);
    user.scanCount = Math.max(user.scanCount, body.scanCount);
    return user;
  },
  getScans({ user, query }) {
    const scans = [...user.scans.values()].sort((one, other) => other.scannedAt.localeCompare(one.scannedAt));
    const start = Number(query.cursor ?? 0);
    const end = start + LIMITS.scansPerPage;
    return { items: scans.slice(start, end), next: end < scans.length ? String(end) : null };
  },
  deleteScan: ({ user, params }) => eraseScans(user, (scan) => scan.id === params.id),
  clearScans: ({ user, query }) => eraseScans(user, (scan) => !query.until || scan.scannedAt <= query.until),

  getRatings: ({ user }) => ({
    items: [...user.ratings].map(([barcode, criteria]) => ({
      ...{ barcode, criteria, overall: overallStars(criteria), updatedAt: now() },
    })),
  }),
  putRating({ user, params: { barcode }, body }) {
    if (!productOf(barcode, user)) throw new HttpError(404, 'product_unknown');
    return vote(user, barcode, body.criteria, body.revision);
  },
  deleteRating: ({ user, params, query }) => vote(user, params.barcode, null, query.revision),

  ...recallRoutes,

  createShare({ body: { kind, barcode = null, list = null, items = [{ barcode, quantity: 1 }] } }) {
    const token = `share${store.shares.size + 1}`;
    const expiresAt = new Date(Date.now() + LIMITS.shareDays * 86_400_000).toISOString();
    store.shares.set(token, { token, kind, barcode, list, items, createdAt: now(), expiresAt });
    return { token, url: `${process.env.EXPO_PUBLIC_API_URL}/s/${token}`, expiresAt };
  },
  getShare({ params }) {
    const share = store.shares.get(params.token);
    if (!share) throw new HttpError(404, 'share_unknown');
    if (share.expiresAt <= now()) throw new HttpError(410, 'share_expired');
    const items = share.items.map(({ barcode = null, text = null, quantity = 1 }) => ({
      ...{ barcode, text, quantity, product: productOf(barcode), recalled: isRecalled(barcode) },
    }));
    return { ...share, items };
  },

  getThreads: () => ({ items: [] }),
};
