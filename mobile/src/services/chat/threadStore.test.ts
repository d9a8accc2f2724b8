import { randomUUID } from 'node:crypto';

import { generateMakerKey } from '@scanner/domain/sealing';

import { A, backend } from '../../../test/backend';
import { phone } from '../../../test/phone';
import { pass, startServices } from '../../../test/startServices';
import { THREADS_PER_PAGE } from './threadStore';

let maker, threads, services;
const shown = () => services.threadStore.threads.rows.getState();

beforeEach(async () => {
  const key = { version: 1, ...(await generateMakerKey()).published };
  maker = {
    id: randomUUID(),
    name: 'Rucher',
    email: 'anne@miel.example',
    storeUrl: null,
    productCount: 1,
    key,
  };
  threads = Array.from({ length: THREADS_PER_PAGE * 2.5 }, () => ({
    ...{ id: randomUUID(), barcode: A, productName: 'Miel', makerId: maker.id, makerName: maker.name },
    ...{ keyVersion: 1, encapsulation: key.publicKey, lastAt: new Date().toISOString() },
    ...{ lastSeq: 1, unread: 1, readUpTo: 0 },
  }));
  backend.makerTokens.add('maker-token');
  backend.override('getMaker', () => maker);
  backend.override('getMakerThreads', ({ query: { limit, cursor = 0 } }) => {
    const end = Number(cursor) + limit;
    return { items: threads.slice(cursor, end), next: end < threads.length ? String(end) : null };
  });
  phone.keychain.set('maker.session', JSON.stringify({ token: 'maker-token', maker }));
  const { app } = await startServices();
  await app.maker.load();
  await pass();
  services = app.maker.services.getState();
});

test("a maker's console reads one page, then more when asked or to reach a thread", async () => {
  const { loadMore, include, hasMore } = services.threadStore;
  expect([shown().size, hasMore.getState()]).toEqual([THREADS_PER_PAGE, true]);
  await loadMore();
  expect(shown().size).toBe(THREADS_PER_PAGE * 2);

  const [deleted] = threads.splice(THREADS_PER_PAGE + 1, 1);
  await include(threads.at(-1).id);
  expect([shown().size, shown().has(deleted.id), hasMore.getState()]).toEqual([threads.length, false, false]);
});

test("a colleague's reading and edits show without a reload", async () => {
  maker.storeUrl = 'https://miel.example/';
  backend.push({ type: 'thread.read', threadId: threads[0].id, seq: 1 });
  backend.push({ type: 'maker.changed' });
  await pass();
  expect(threads.slice(0, 2).map(({ id }) => shown().get(id).unread)).toEqual([0, 1]);
  expect(services.account.value.getState().storeUrl).toBe(maker.storeUrl);
});
