import { api } from '@scanner/domain';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';

import { newPhone } from '../../test/listPhones';
import { A, testServer } from '../../test/server';

const server = testServer();
const list = 'repurchase';

const step = (kind, fields = {}) => fc.record({ kind: fc.constant(kind), who: fc.nat(2), ...fields });
const name = fc.constantFrom(A, 'beurre', 'Beurre');
const weighted = (weight, arbitrary) => ({ weight, arbitrary });
const steps = fc.array(
  fc.oneof(
    weighted(5, step('add', { name })),
    weighted(5, step('tick', { name })),
    weighted(
      2,
      step('change', { name, fields: fc.constantFrom({ quantity: 2 }, { quantity: 7 }, { note: 'bio' }) }),
    ),
    weighted(2, step('clear')),
    weighted(12, step('advance', { index: fc.nat(2) })),
    weighted(4, step('refresh')),
    weighted(4, step('catchUp')),
    step('remove', { name }),
    ...['addForGood', 'cutLine', 'restart', 'leave', 'join'].map((kind) => step(kind)),
  ),
  { maxLength: 90, size: 'max' },
);

const nameOf = ({ barcode, text }) => barcode ?? text.toLowerCase();
const plain = (entries) =>
  [...entries].map((entry) => [entry.name ?? nameOf(entry), entry.ticked, entry.quantity, entry.note]).sort();

/** The model: members hold the same array, and each edit applies once, when it first reaches the server. */
function applyToModel(phone, { kind, key, name, fields, askedAt, seenAskedAt }) {
  const { model, aliases } = phone;
  const entry = model.find((one) =>
    kind === 'add' ? one.name === name : one.key === (aliases.get(key) ?? key),
  );
  if (kind === 'add' && !entry) {
    model.push({ key, name, ticked: false, quantity: 1, note: '', askedAt });
  } else if (kind === 'add') {
    Object.assign(entry, { ticked: false, askedAt: Math.max(askedAt, entry.askedAt) });
    aliases.set(key, entry.key);
  } else if (entry && kind === 'change') {
    Object.assign(entry, fields.ticked && !entry.ticked && { tickedBy: phone }, fields);
  } else if (entry && (seenAskedAt === undefined || (entry.ticked && entry.askedAt <= seenAskedAt))) {
    model.splice(model.indexOf(entry), 1);
  } else if (entry?.tickedBy === phone) entry.ticked = false;
}

function joinInModel(joiner, { model }) {
  for (const own of joiner.model) {
    const twin = model.find((entry) => entry.name === own.name);
    if (!twin) model.push(own);
    else {
      joiner.aliases.set(own.key, twin.key);
      twin.ticked &&= own.ticked;
      twin.note ||= own.note;
      for (const field of ['quantity', 'askedAt']) twin[field] = Math.max(twin[field], own[field]);
    }
  }
  joiner.model = model;
}

async function play(series) {
  const phones = [];
  function onArrival(phone, revision) {
    const intent = phone.intents.get(revision);
    phone.intents.delete(revision);
    if (intent) applyToModel(phone, intent);
    forgetLiveAliases();
  }
  const forgetLiveAliases = () =>
    phones.forEach(({ model, aliases }) => model.forEach(({ key }) => aliases.delete(key)));
  while (phones.length < 3)
    phones.push(
      Object.assign(await newPhone(server, onArrival), {
        model: [],
        aliases: new Map(),
        intents: new Map(),
        kept: [],
      }),
    );

  const shown = (phone) => [...phone.lists.current().values()];
  const entryOf = (phone, name) => shown(phone).find((entry) => nameOf(entry) === name.toLowerCase());
  const refresh = (phone) => void phone.lists.refresh().catch(() => undefined);

  /** Runs an edit, and notes what the shopper meant by each change that it queued. */
  async function edit(phone, run, intentFor) {
    const earlier = phone.outbox.waiting.getState();
    await run();
    for (const entry of phone.outbox.waiting.getState().filter((one) => !earlier.includes(one)))
      phone.intents.set(entry.revision, { key: entry.change.key, ...intentFor(entry.change.key) });
  }

  const actions = {
    add: (phone, { name }) =>
      edit(
        phone,
        () => phone.lists.add(list, [name === A ? { barcode: A } : { text: name }]),
        () => ({ kind: 'add', name: name.toLowerCase(), askedAt: Date.now() }),
      ),
    addForGood(phone) {
      phone.kept.push(`line ${Date.now()}`);
      return actions.add(phone, { name: phone.kept.at(-1) });
    },
    async change(phone, { name, fields }) {
      const entry = entryOf(phone, name);
      if (entry)
        await edit(
          phone,
          () => phone.lists.update(entry, () => fields),
          () => ({ kind: 'change', fields }),
        );
    },
    tick: (phone, { name }) =>
      actions.change(phone, { name, fields: { ticked: !entryOf(phone, name)?.ticked } }),
    remove: (phone, { name }) =>
      edit(
        phone,
        () => phone.lists.remove([entryOf(phone, name) ?? []].flat()),
        () => ({ kind: 'remove' }),
      ),
    clear(phone) {
      const isMember = phone.lists.membership.value.getState().members.length > 0;
      const seen = new Map(
        isMember ? shown(phone).map(({ key, askedAt }) => [key, Date.parse(askedAt)]) : [],
      );
      return edit(
        phone,
        () => phone.lists.clearTicked(list),
        (key) => ({ kind: 'remove', seenAskedAt: seen.get(key) }),
      );
    },
    async leave(phone) {
      await phone.call(api.leaveHousehold);
      phone.model = phone.model.map((entry) => ({ ...entry, tickedBy: phone }));
    },
    async join(phone) {
      const inviter = phones[(phones.indexOf(phone) + 1) % 3];
      await actions.leave(phone);
      const { token } = (await inviter.call(api.createInvitation)).body;
      await phone.lists.membership.follow(
        (await phone.call(api.joinHousehold, { body: { token } })).body.members,
      );
      joinInModel(phone, inviter);
      forgetLiveAliases();
    },
    async catchUp(phone) {
      refresh(phone);
      await drain(phone);
    },
    refresh,
    advance: (phone, { index }) => phone.advance(index),
    cutLine: (phone) => phone.cutLine(),
    restart: (phone) => phone.restart(),
  };

  async function drain(phone) {
    for (await phone.settle(); phone.inFlight.length > 0; await phone.settle()) await phone.advance();
  }

  const start = [
    { kind: 'join', who: 1 },
    { kind: 'join', who: 0 },
    { kind: 'catchUp', who: 2 },
  ];
  for (const next of [...start, ...series]) {
    vi.setSystemTime(Date.now() + 1000);
    await actions[next.kind](phones[next.who], next);
    await phones[next.who].settle();
  }
  for (const phone of phones) await drain(phone);

  for (const phone of phones) {
    await actions.catchUp(phone);
    expect([phone.problems, phone.outbox.waiting.getState()]).toEqual([[], []]);
    expect(plain((await phone.call(api.getLists)).body.items)).toEqual(plain(phone.model));
    expect(plain(shown(phone))).toEqual(plain(phone.model));
    expect(shown(phone).map(nameOf)).toEqual(expect.arrayContaining(phone.kept));
  }
}

test('after any edits, lost replies, restarts, joins and departures, three phones and the server agree with a model', () => {
  vi.useFakeTimers({ toFake: ['Date'], now: server.now });
  onTestFinished(() => void vi.useRealTimers());
  return fc.assert(fc.asyncProperty(steps, play), {
    seed: 20270106,
    numRuns: 60,
  });
}, 180_000);
