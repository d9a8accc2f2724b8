/**
 * A small stand-in for the server's shopper routes, as msw handlers made from the `api` table. Requests and replies
 * go through its schemas. Importing this file is all the set-up; it is new for each test. Endpoints go by their name
 * in `api`. In a screen test, call whatever reaches the app inside `act`.
 *
 *   backend.addProducts(aProduct(barcodeNumber(1), { name: 'Thé' }));    // A, B and C are there already
 *   backend.addRecall(aRecall(A));                                       // alerts those who scanned or listed A
 *   backend.user.items / .scans / .ratings / .settings                   // what the newest shopper has saved
 *   backend.store.feed / .latest / .shares / .submissions                // the rest of its data; tests may change it
 *   backend.requestsTo('putListItem')                                    // [{ name, token, params, query, body }]
 *
 *   backend.goOffline(); backend.goOnline();                             // the phone's network state too
 *   backend.neverAnswers = true;                                         // the network is up; requests hang
 *   backend.loseReply('addScan');                                        // saves, then cuts the line, once
 *   const held = backend.hold('getLists');                               // the next reply is made, then kept back
 *   await held.arrived; held.release();
 *   backend.forgetUsers();
 *   const dump = backend.dump(); backend.restore(dump);                  // the database goes back in time
 *   backend.refuse('putRating', 429, 'limit_reached', { times: 1, retryAfter: 60 });   // always, without `times`
 *   backend.override('getThreads', ({ user, token, params, query, body }, usual) => ({ items: [] }));
 *
 *   backend.push({ type: 'message.new', message });                      // to every signed-in socket
 *   backend.onFrame = (frame, reply, token) => reply({ … });             // answers `message.send`
 *
 * Chat and maker routes need an override, which may `throw new HttpError(status, code)`; add a maker's token to
 * `backend.makerTokens`. A test fails if it reaches a route that nothing serves, or a reply breaks its schema.
 */
import { setImmediate } from 'node:timers/promises';
import { deserialize, serialize } from 'node:v8';

import { api, ERROR_CODES, SOCKET_UNAUTHORIZED, WRITE_COUNT_HEADER } from '@scanner/domain';
import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';

import { phone } from '../phone';
import { routes } from './routes';
import { socketClass } from './sockets';
import { raiseAlerts, HttpError, resetStore, store } from './store';

export * from './builders';
export { HttpError };

const QUIET_TURNS = 6;

function deferred() {
  let resolve;
  return { promise: new Promise((settle) => (resolve = settle)), resolve };
}

const newState = () => ({
  requests: [],
  /** The frames that the app has sent. */
  frames: [],
  isOffline: false,
  neverAnswers: false,
  /** A network that lets requests through, but no socket. */
  blocksSockets: false,
  onFrame: undefined,
  makerTokens: new Set(),
  operatorTokens: new Set(),

  overrides: new Map(),
  /** What happens to the next replies, by endpoint. */
  mishaps: [],
  sockets: new Set(),
  cut: deferred(),
  problems: [],
});

let activity = 0;

function announce(user, alerts) {
  for (const { id, recallId, barcode } of alerts)
    backend.push({ type: 'alert.new', id, recallId, barcode }, user.token);
}

export const backend = {
  store,

  get user() {
    return [...store.users.values()].at(-1);
  },
  requestsTo: (name) => backend.requests.filter((request) => request.name === name),
  knows: (token) => store.users.has(token) || backend.makerTokens.has(token),

  addProducts: (...products) => products.forEach((product) => store.products.set(product.barcode, product)),

  /** A second time with the same id, it is a revised notice, whose alerts become unread again. */
  addRecall(recall) {
    store.recalls.set(recall.id, recall);
    store.feed.recallsCheckedAt = new Date().toISOString();
    for (const user of store.users.values()) {
      const revised = [...user.alerts.values()].filter((alert) => alert.recallId === recall.id);
      for (const alert of revised) Object.assign(alert, { read: false, edition: alert.edition + 1 });
      announce(user, [...revised, ...raiseAlerts(user)]);
    }
  },

  push(frame, token = undefined) {
    for (const socket of backend.sockets)
      if (socket.token && socket.token === (token ?? socket.token)) socket.receive(frame);
  },

  /** Fails every request under way, and drops every socket. */
  cutConnections() {
    backend.cut.resolve();
    backend.cut = deferred();
    backend.sockets.forEach((socket) => socket.close());
  },

  goOffline() {
    backend.isOffline = true;
    backend.cutConnections();
    phone.setOnline(false);
  },

  goOnline() {
    backend.isOffline = false;
    phone.setOnline(true);
  },

  loseReply: (name) => void backend.mishaps.push({ name, isDelivered: async () => false }),

  hold(name) {
    const [arrival, release] = [deferred(), deferred()];
    const isDelivered = () => {
      arrival.resolve();
      return release.promise;
    };
    backend.mishaps.push({ name, isDelivered });
    return { arrived: arrival.promise, release: () => release.resolve(true) };
  },

  forgetUsers() {
    for (const socket of backend.sockets)
      if (store.users.has(socket.token)) socket.close(SOCKET_UNAUTHORIZED);
    store.users.clear();
  },

  dump: () => serialize(store),

  restore(dump) {
    backend.cutConnections();
    Object.assign(store, deserialize(dump));
  },

  override: (name, route) => void backend.overrides.set(name, route),

  refuse: (name, status, code, { times = Infinity, ...extra } = {}) =>
    backend.override(name, (request, usual) => {
      if (times-- > 0) throw new HttpError(status, code, extra);
      return usual(request);
    }),

  reset() {
    Object.assign(backend, newState());
    resetStore();
  },

  /** Resolves once the app has stopped making requests. It waits for no timer, so it works with fake ones too. */
  async quiet() {
    for (let turns = 0; turns < QUIET_TURNS; turns++) {
      const before = activity;
      await setImmediate();
      if (activity !== before) turns = 0;
    }
  },
};

function parsed(endpoint, raw) {
  const parts = ['params', 'query', 'body'].filter((part) => endpoint[part]);
  return Object.fromEntries(
    parts.map((part) => {
      const { data, error } = endpoint[part].safeParse(raw[part]);
      if (error) throw new HttpError(400, error.issues[0].params?.error ?? 'request_invalid');
      return [part, data];
    }),
  );
}

function mayCall({ access }, token) {
  if (access === 'public' || (access === 'visitor' && token === undefined)) return true;
  return ({ maker: backend.makerTokens, operator: backend.operatorTokens }[access] ?? store.users).has(token);
}

async function answer(name, raw, headers) {
  const endpoint = api[name];
  try {
    if (!mayCall(endpoint, raw.token)) throw new HttpError(401, 'unauthorized');
    const user = store.users.get(raw.token);
    if (user?.writeCount < Number(headers.get(WRITE_COUNT_HEADER))) {
      const refusal = { status: 409, headers: { [WRITE_COUNT_HEADER]: String(user.writeCount) } };
      return HttpResponse.json({ error: 'writes_lost', message: 'writes_lost' }, refusal);
    }
    const route = backend.overrides.get(name) ?? routes[name];
    if (!route) throw new Error(`Nothing serves ${name}: use backend.override.`);
    const reply = await route({ ...parsed(endpoint, raw), token: raw.token, user }, routes[name]);
    if (user && endpoint.method !== 'GET') announce(user, raiseAlerts(user));
    if (reply instanceof Response) return reply;
    if (!endpoint.reply) return new HttpResponse(null, { status: 204 });

    const body = endpoint.reply.parse(reply);
    return HttpResponse.json(body);
  } catch (error) {
    if (!(error instanceof HttpError)) backend.problems.push(error);
    const { status = 500, code = 'internal', details, retryAfter } = error;
    if (!ERROR_CODES.includes(code)) backend.problems.push(new Error(`The server has no error ${code}.`));
    return HttpResponse.json(
      { ...details, error: code, message: code },
      { status, headers: retryAfter ? { 'retry-after': String(retryAfter) } : {} },
    );
  }
}

function countWrite({ name, token, body, query }, response) {
  const user = store.users.get(token);
  if (!user || !response.ok || api[name].method === 'GET' || api[name].access !== 'shopper') return;
  user.lastRevision = Math.max(user.lastRevision, body?.revision ?? query.revision ?? -1);
  response.headers.set(WRITE_COUNT_HEADER, String(++user.writeCount));
}

async function serve(name, { request, params }) {
  if (backend.isOffline) return HttpResponse.error();
  const isCut = backend.cut.promise.then(() => false);
  const raw = {
    name,
    token: request.headers.get('authorization')?.replace('Bearer ', ''),
    params: { ...params },
    query: Object.fromEntries(new URL(request.url).searchParams),
    body: api[name].body ? await request.json() : undefined,
  };
  backend.requests.push(raw);
  if (backend.neverAnswers) return isCut.then(() => HttpResponse.error());

  const mishap = backend.mishaps.find((one) => one.name === name);
  backend.mishaps = backend.mishaps.filter((one) => one !== mishap);
  const response = await answer(name, raw, request.headers);
  countWrite(raw, response);
  return (await Promise.race([isCut, mishap?.isDelivered() ?? true])) ? response : HttpResponse.error();
}

const server = setupServer(
  ...Object.entries(api).map(([name, { method, path }]) =>
    http[method.toLowerCase()](process.env.EXPO_PUBLIC_API_URL + path, (call) => serve(name, call)),
  ),
  http.all('*', ({ request }) => {
    backend.problems.push(new Error(`The app called ${request.method} ${request.url}, which is no route.`));
    return HttpResponse.error();
  }),
);
server.events.on('request:start', () => activity++);
server.events.on('request:end', () => activity++);

beforeAll(() => {
  server.listen();
  // After msw, which puts its own in that place.
  Object.defineProperty(globalThis, 'WebSocket', { value: socketClass(backend), configurable: true });
});

beforeEach(backend.reset);

afterEach(() => {
  backend.cutConnections();
  if (backend.problems.length > 0) throw backend.problems[0];
});

afterAll(() => server.close());
