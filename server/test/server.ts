import { addressOf, api, toBarcodeKey } from '@scanner/domain';
import { afterAll, beforeAll, beforeEach } from 'vitest';

import { buildApp } from '../src/app';
import { products } from '../src/products/tables';
import { readSettings } from '../src/settings';
import { emptyTables, openTestDatabase } from './database';

export const [A, B, C] = ['9521234000013', '9521234000020', '9521234000037'].map(toBarcodeKey);

const START = new Date('2027-01-06T10:00:00Z');

/** The real app on a real database, emptied before each test, with a clock, mails and logs in reach. */
export function testServer(environment = {}) {
  const server = {
    now: START,
    mails: [],
    logs: [],

    advance(ms) {
      server.now = new Date(server.now.getTime() + ms);
    },

    async call(endpoint, { token, headers, body, ...address } = {}) {
      const response = await server.app.inject({
        method: endpoint.method,
        url: addressOf(endpoint, address),
        headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
        payload: body,
      });
      const isJson = response.headers['content-type']?.includes('json') && response.body !== '';
      return {
        status: response.statusCode,
        headers: response.headers,
        body: isJson ? response.json() : response.body,
      };
    },

    async newShopper() {
      const { id, token } = (await server.call(api.createIdentity)).body;
      return { id, token, call: (endpoint, request) => server.call(endpoint, { ...request, token }) };
    },

    async addProduct(barcode, facts = {}, columns = {}) {
      await server.db
        .insert(products)
        .values({ barcode, suppliedFacts: { name: 'Sablés', ...facts }, ...columns });
    },
  };

  beforeAll(async () => {
    server.database = await openTestDatabase();
    server.db = server.database.db;
    server.deps = {
      database: server.database,
      clock: () => server.now,
      mailer: async (mail) => void server.mails.push(mail),
      log: (event, details) => server.logs.push({ event, ...details }),
      settings: readSettings({ PUBLIC_URL: 'https://scanner.example', ...environment }),
    };
    server.app = await buildApp(server.deps);
  });

  beforeEach(async () => {
    Object.assign(server, { now: START, mails: [], logs: [] });
    await emptyTables(server.db);
  });

  afterAll(async () => {
    await server.app.close();
    await server.database.close();
  });

  return server;
}
