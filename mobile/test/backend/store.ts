import { isRecallActive, POINTS_PER_STAR, communityScore, ratingPoints, recallKeysOf } from '@scanner/domain';

import { defaultProducts } from './builders';

/** Thrown by a route, or by a test's override, to turn a request down. */
export class HttpError extends Error {
  constructor(status, code, { details = {}, retryAfter = undefined } = {}) {
    super(code);
    Object.assign(this, { status, code, details, retryAfter });
  }
}

const newData = () => ({
  products: new Map(defaultProducts().map((product) => [product.barcode, product])),
  recalls: new Map(),
  feed: { recallsCheckedAt: new Date().toISOString(), recallsAreSamples: false },
  /** By token. */
  users: new Map(),
  shares: new Map(),
  /** The barcodes of Latest in France, newest first. */
  latest: [],
  /** The bodies of accepted submissions. */
  submissions: [],
});

/** The backend's database. */
export const store = newData();
export const resetStore = () => Object.assign(store, newData());

export function addUser() {
  const id = crypto.randomUUID();
  const user = {
    id,
    token: `token-${crypto.randomUUID()}`,
    anonId: id,
    createdAt: new Date().toISOString(),
    scanCount: 0,
    writeCount: 0,
    lastRevision: -1,
    settings: {
      ...{ language: 'fr', handedness: 'right', logo: 1, beep: 'classic' },
      ...{ notificationsOn: true, pushToken: null },
    },
    /** By `list/key`. */
    items: new Map(),
    scans: new Map(),
    seenScanIds: new Set(),
    /** Criteria, by barcode. */
    ratings: new Map(),
    alerts: new Map(),
    /** Products that only this shopper sees, by barcode. */
    submitted: new Map(),
    revisions: new Map(),
  };
  store.users.set(user.token, user);
  return user;
}

/** False for a replayed or late request. One without a revision always applies. */
export function takeRevision(user, subject, revision) {
  if (revision === undefined) return true;
  if (revision <= (user.revisions.get(subject) ?? -1)) return false;
  user.revisions.set(subject, revision);
  return true;
}

export const dated = (recall) => ({ ...recall, active: isRecallActive(recall.endDate, new Date()) });

export const recallsOf = (barcode) =>
  [...store.recalls.values()]
    .filter((recall) => recallKeysOf(barcode).some((key) => recall.barcodes.includes(key)))
    .map(dated);

/** A product's own score stands for other shoppers' votes, to which those cast here are added. */
export function productOf(barcode, user = undefined) {
  const product = store.products.get(barcode) ?? user?.submitted?.get(barcode);
  if (!product) return null;
  const votes = [...store.users.values()].flatMap((user) => user.ratings.get(barcode) ?? []);
  const voteCount = product.voteCount + votes.length;
  const others = (product.scoreAvg ?? 0) * product.voteCount * POINTS_PER_STAR;
  const points = votes.reduce((sum, criteria) => sum + ratingPoints(criteria), Math.round(others));
  return { ...product, voteCount, scoreAvg: communityScore(points, voteCount) };
}

export const lookUp = (barcode, user = undefined) => ({
  ...store.feed,
  barcode,
  product: productOf(barcode, user),
  recalls: recallsOf(barcode),
});

export const watchedBy = (user) =>
  new Set([...user.scans.values(), ...user.items.values()].flatMap((row) => row.barcode ?? []));

/** Makes the alerts that this user lacks, and returns them. */
export function raiseAlerts(user) {
  const known = new Set([...user.alerts.values()].map((alert) => alert.recallId + alert.barcode));
  const raised = [...watchedBy(user)].flatMap((barcode) =>
    recallsOf(barcode)
      .filter((recall) => recall.active && !known.has(recall.id + barcode))
      .map((recall) => ({
        ...{ id: crypto.randomUUID(), recallId: recall.id, barcode },
        ...{ createdAt: new Date().toISOString(), read: false, edition: 1 },
      })),
  );
  for (const alert of raised) user.alerts.set(alert.id, alert);
  return raised;
}
