import fc from 'fast-check';

import { A, B, backend, C } from '../../../test/backend';
import { phone } from '../../../test/phone';
import { killApp } from '../../../test/process';
import { listsOf, pass, startServices, waitingKinds } from '../../../test/startServices';

const WRITES = ['putListItem', 'putListLine', 'deleteListItem', 'deleteListLine'];
const list = fc.constantFrom('repurchase', 'favourite');
const subject = fc.constantFrom({ barcode: A }, { barcode: B }, { barcode: C }, { text: 'bananas' });
const endpoint = fc.constantFrom(...WRITES, 'getLists', 'createIdentity');
const step = (kind, fields = {}) => fc.record({ kind: fc.constant(kind), ...fields });

const edit = fc.oneof(
  step('add', { list, subject }),
  step('add', { list, subject }),
  step('tick', { list, subject }),
  step('count', { list, subject, quantity: fc.integer({ min: 1, max: 99 }) }),
  step('remove', { list, subject }),
  step('clearTicked', { list }),
);
const mishap = fc.oneof(
  ...['loseReply', 'fail', 'hold'].map((kind) => step(kind, { endpoint })),
  ...['release', 'refresh', 'goOffline', 'goOnline', 'restart', 'forget', 'wait'].map((kind) => step(kind)),
);
/** `turns` is how far the app gets before the next step, so that steps also land in the middle of its work. */
const series = fc.array(fc.tuple(fc.oneof(edit, mishap), fc.constantFrom(0, 3, 20, 100, Infinity)), {
  maxLength: 40,
  size: 'max',
});

function applyToModel(model, { kind, list, subject, quantity }) {
  const key = `${list}/${subject?.barcode ?? subject?.text}`;
  if (kind === 'add') model[key] ??= { ticked: false, quantity: 1 };
  if (kind === 'tick' && model[key]) model[key].ticked = !model[key].ticked;
  if (kind === 'count' && model[key]) model[key].quantity = quantity;
  if (kind === 'remove') delete model[key];
  if (kind !== 'clearTicked') return;
  for (const name of Object.keys(model).filter((name) => name.startsWith(list) && model[name].ticked)) {
    if (list === 'favourite') model[name].ticked = false;
    else delete model[name];
  }
}

async function play(steps) {
  const model = {};
  const held = [];
  let lists;
  let running;
  async function restart() {
    running = await startServices();
    ({ lists } = running.shopper);
    await lists.load();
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
    loseReply: (step) => backend.loseReply(step.endpoint),
    fail: (step) => backend.refuse(step.endpoint, 503, 'database_unavailable', { times: 1 }),
    hold: (step) => held.push(backend.hold(step.endpoint)),
    release: () => held.shift()?.release(),
    refresh: () => void lists.refresh().catch(() => undefined),
    goOffline: backend.goOffline,
    goOnline: backend.goOnline,
    forget: backend.forgetUsers,
    wait: () => pass(3000),
    restart,
  };

  await restart();
  for (const [step, turns] of steps) {
    await actions[step.kind](step);
    applyToModel(model, step);
    if (turns === Infinity) await pass();
    else for (let turn = 0; turn < turns; turn++) await Promise.resolve();
    expect(listsOf(lists.current())).toEqual(model);
  }

  Object.assign(backend, { mishaps: [], overrides: new Map() });
  held.forEach((reply) => reply.release());
  await pass();
  backend.goOffline();
  backend.goOnline();
  await pass();
  expect(waitingKinds(running.shopper)).toEqual([]);
  expect(listsOf(backend.store.users.get(phone.keychain.get('shopper.token')).items)).toEqual(model);
  expect(listsOf(lists.current())).toEqual(model);
  expect(running.problems).toEqual([]);
}

test('after any edits, lost replies, failures and restarts, phone and server hold what a plain model does', () =>
  fc.assert(
    fc.asyncProperty(series, play).afterEach(async () => {
      await killApp();
      phone.reset();
      backend.reset();
    }),
    { seed: 20270109, numRuns: 30 },
  ));
