import fc from 'fast-check';

import { A, B, backend, C, HttpError } from '../../../test/backend';
import { phone } from '../../../test/phone';
import { killApp } from '../../../test/process';
import { storageUsed } from '../../../test/standIns/asyncStorage';
import { listsOf, pass, startServices, waitingKinds } from '../../../test/startServices';
import { StorageFullError } from '../storage/storageFull';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const WRITES = [
  ...['put', 'patch', 'delete'].flatMap((verb) => [`${verb}ListItem`, `${verb}ListLine`]),
  ...['addScan', 'deleteScan', 'clearScans', 'restoreScans', 'putRating', 'deleteRating'],
];
const list = fc.constantFrom('repurchase', 'favourite');
const barcode = fc.constantFrom(A, B, C);
const subject = fc.constantFrom({ barcode: A }, { barcode: B }, { barcode: C }, { text: 'bananas' });
const endpoint = fc.constantFrom(...WRITES, 'getLists', 'getScans', 'getRatings', 'getMe', 'createIdentity');
const step = (kind, fields = {}) => fc.record({ kind: fc.constant(kind), ...fields });

const edit = fc.oneof(
  ...['add', 'add', 'add', 'tick', 'tick', 'remove'].map((kind) => step(kind, { list, subject })),
  step('count', { list, subject, quantity: fc.integer({ min: 1, max: 99 }) }),
  step('clearTicked', { list }),
  ...['scan', 'scan', 'deleteScan', 'unrate'].map((kind) => step(kind, { barcode })),
  step('rate', { barcode, taste: fc.integer({ min: 1, max: 5 }) }),
  step('clearHistory'),
);
const mishap = fc.oneof(
  ...['loseReply', 'fail', 'hold'].map((kind) => step(kind, { endpoint })),
  ...['release', 'refresh', 'goOffline', 'goOnline', 'restart', 'forget', 'wait'].map((kind) => step(kind)),
  ...['dump', 'restore', 'restore', 'fillStorage', 'freeStorage'].map((kind) => step(kind)),
  step('setClock', { years: fc.constantFrom(-20, -1, 0, 1, 70) }),
  step('alwaysFail', { barcode }),
);
/** `turns` is how far the app gets before the next step, so that steps also land in the middle of its work. */
const series = fc.array(
  fc.tuple(fc.oneof(edit, mishap), fc.constantFrom(0, 3, 20, 100, Infinity, Infinity)),
  {
    maxLength: 50,
    size: 'max',
  },
);

function applyToModel({ lists, scans, ratings }, { kind, list, subject, quantity, barcode, taste }) {
  const key = `${list}/${subject?.barcode ?? subject?.text}`;
  if (kind === 'add') lists[key] = { quantity: 1, ...lists[key], ticked: false };
  if (kind === 'tick' && lists[key]) lists[key].ticked = !lists[key].ticked;
  if (kind === 'count' && lists[key]) lists[key].quantity = quantity;
  if (kind === 'remove') delete lists[key];
  if (kind === 'scan') scans.push(barcode);
  if (kind === 'deleteScan' && scans.includes(barcode)) scans.splice(scans.indexOf(barcode), 1);
  if (kind === 'clearHistory') scans.length = 0;
  scans.sort();
  if (kind === 'rate') ratings[barcode] = { taste };
  if (kind === 'unrate') delete ratings[barcode];
  if (kind !== 'clearTicked') return;
  for (const name of Object.keys(lists).filter((name) => name.startsWith(list) && lists[name].ticked)) {
    if (list === 'favourite') lists[name].ticked = false;
    else delete lists[name];
  }
}

const asModel = (items, scans, ratings) => ({
  lists: listsOf(items),
  scans: [...scans.values()].map((scan) => scan.barcode).sort(),
  ratings: Object.fromEntries(ratings),
});

function onServer() {
  const { items, scans, ratings } = backend.store.users.get(phone.keychain.get('shopper.token'));
  return asModel(items, scans, ratings);
}

function without(barcode, { lists, scans, ratings }) {
  const others = (rows) => Object.fromEntries(Object.entries(rows).filter(([key]) => !key.endsWith(barcode)));
  return [others(lists), scans.filter((other) => other !== barcode), others(ratings)];
}

async function play(steps) {
  const model = { lists: {}, scans: [], ratings: {} };
  const held = [];
  const start = Date.now();
  let lists, history, ratings, running, dump, failing;
  let scanCount = 0;
  const onPhone = () => asModel(lists.current(), history.current(), ratings.current());

  async function restart() {
    running = await startServices();
    ({ lists, history, ratings } = running.shopper);
    await Promise.all([lists.load(), history.load(), ratings.load()]);
  }
  async function reconnect(ms) {
    await pass();
    backend.goOffline();
    backend.goOnline();
    await pass(ms);
  }
  function alwaysFail() {
    for (const name of WRITES)
      backend.override(name, (request, usual) => {
        if (failing && (request.params ?? request.body)?.barcode === failing)
          throw new HttpError(500, 'internal');
        return usual(request);
      });
  }
  const entries = ({ list, subject }) =>
    [...lists.current().values()].filter(
      (one) => one.list === list && (one.barcode ?? one.text) === (subject.barcode ?? subject.text),
    );
  const update = (step, adjust) => Promise.all(entries(step).map((entry) => lists.update(entry, adjust)));

  const actions = {
    add: (step) => lists.add(step.list, [step.subject]),
    tick: (step) => update(step, ({ ticked }) => ({ ticked: !ticked })),
    count: (step) => update(step, () => ({ quantity: step.quantity })),
    remove: (step) => lists.remove(entries(step)),
    clearTicked: (step) => lists.clearTicked(step.list),
    scan(step) {
      // Never within 5 seconds of another, wherever the clock has been.
      jest.setSystemTime(Date.now() + 3_600_000 * 2 ** (scanCount++ % 12));
      return history.record(step.barcode);
    },
    deleteScan(step) {
      const scan = [...history.current().values()].find((one) => one.barcode === step.barcode);
      return scan && history.forget(scan);
    },
    clearHistory: () => history.clear(),
    rate: ({ barcode, taste }) => ratings.save(barcode, { taste }),
    async unrate({ barcode }) {
      const warnings = running.problems.length;
      await ratings.withdraw(barcode);
      if (running.problems.length === warnings) return;
      // A rating takes less room than its deletion, which then lasts only in memory. The shopper is warned.
      actions.freeStorage();
      await ratings.withdraw(barcode);
    },
    loseReply: (step) => backend.loseReply(step.endpoint),
    fail: (step) => backend.refuse(step.endpoint, 503, 'database_unavailable', { times: 1 }),
    alwaysFail: (step) => alwaysFail((failing = step.barcode)),
    hold: (step) => held.push(backend.hold(step.endpoint)),
    release: () => held.shift()?.release(),
    refresh: () => void lists.refresh().catch(() => undefined),
    goOffline: backend.goOffline,
    goOnline: backend.goOnline,
    forget: backend.forgetUsers,
    dump: () => (dump = backend.dump()),
    restore: () => backend.restore(dump),
    setClock: ({ years }) => jest.setSystemTime(start + years * YEAR_MS),
    fillStorage: () => (phone.storageQuota = storageUsed()),
    freeStorage: () => (phone.storageQuota = Infinity),
    wait: () => pass(4000),
    restart,
  };

  await restart();
  actions.dump();
  for (const [step, turns] of steps) {
    try {
      await actions[step.kind](step);
      applyToModel(model, step);
    } catch (error) {
      if (!(error instanceof StorageFullError)) throw error;
      expect(step.kind).not.toMatch(/remove|deleteScan|clearHistory|unrate/);
      expect(running.problems).toContainEqual({ kind: 'storageFull' });
    }
    if (turns === Infinity) await pass();
    else for (let turn = 0; turn < turns; turn++) await Promise.resolve();
    expect(onPhone()).toEqual(model);
  }

  actions.freeStorage();
  Object.assign(backend, { mishaps: [], overrides: new Map() });
  held.forEach((reply) => reply.release());
  if (failing) {
    alwaysFail();
    await reconnect();
    await pass(4000 * waitingKinds(running.shopper).length);
    expect(without(failing, onServer())).toEqual(without(failing, model));
    backend.overrides.clear();
  }
  await reconnect();
  expect(waitingKinds(running.shopper)).toEqual([]);
  expect([onServer(), onPhone()]).toEqual([model, model]);
  expect(running.problems.filter(({ kind }) => kind !== 'storageFull')).toEqual([]);
}

test('after any edits, failures, restarts, restores, wrong clocks and full storage, both sides match a model', () => {
  const now = Date.now();
  return fc.assert(
    fc.asyncProperty(series, play).afterEach(async () => {
      await killApp();
      jest.setSystemTime(now);
      phone.reset();
      backend.reset();
    }),
    { seed: 20270109, numRuns: Number(process.env.PROPERTY_RUNS ?? 30) },
  );
}, 240_000);
