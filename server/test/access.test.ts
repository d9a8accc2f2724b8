import { api } from '@scanner/domain';
import { expect, test } from 'vitest';

import { messages, threads } from '../src/chat/tables';
import { revokeRepresentative } from '../src/makers/administration';
import { joinedMaker, newRepresentative } from './chat';
import { mailedCode, recallProduct } from './fixtures';
import { GOOD_REQUESTS, goodRequest, ID } from './requests';
import { apply, OPERATOR_EMAILS, signInOperator } from './review';
import { A, B, C, testServer } from './server';

const server = testServer({ OPERATOR_EMAILS });

/** The routes that answer without a token. Add one only if it gives and changes nothing private. */
const OPEN_ROUTES = [
  ...['getHealth', 'createIdentity', 'getSheet', 'lookUpSheets', 'getLatest', 'getShare'],
  ...['getActiveRecalls', 'getRecall', 'getRecalls', 'getRecallChanges', 'getAlternatives', 'searchProducts'],
  ...['getOfflineCatalogue', 'getOfflinePart'],
  ...['makerLogin', 'makerVerify', 'applicationCode', 'applyAsMaker', 'operatorLogin', 'operatorVerify'],
];

const endsSession = (name) => Number(['deleteMe', 'makerLogout', 'operatorLogout'].includes(name));
const ROUTES = Object.entries(api).sort(([one], [other]) => endsSession(one) - endsSession(other));

/** Worked out from the path and the list above, so that a wrong `access` in the table cannot vouch for itself. */
function rolesAdmittedTo(name, { path, access }) {
  if (OPEN_ROUTES.includes(name))
    return access === 'public' ? ['none', 'void', 'shopper', 'maker', 'operator'] : ['none', 'shopper'];
  if (path.startsWith('/review/')) return ['operator'];
  return [path.startsWith('/maker/') ? 'maker' : 'shopper'];
}

/** A shopper, a maker and an operator, whose data the good requests aim at. */
async function addOwners() {
  const [maker, shopper] = [await joinedMaker(server, [A]), await server.newShopper()];
  await recallProduct(server, A);
  for (const name of ['addScan', 'putListItem', 'putRating', 'createThread'])
    await shopper.call(api[name], goodRequest(name));
  await server.db.insert(messages).values({
    threadId: ID,
    seq: 1,
    sender: 'user',
    clientId: ID,
    ciphertext: 'PRIVATE=',
    sentAt: server.now,
  });
  await server.db.update(threads).set({ lastSeq: 1 });
  await shopper.call(api.putListLine, { ...goodRequest('putListLine'), body: { text: 'PRIVATE line' } });
  await shopper.call(api.submitProduct, { body: { barcode: B, name: 'PRIVATE submission' } });
  await shopper.call(api.reportMistake, { params: { barcode: A }, body: { id: ID, text: 'PRIVATE report' } });
  await maker.call(api.editMakerProduct, {
    params: { barcode: B },
    body: { cells: { name: 'PRIVATE claim' } },
  });
  const operator = await signInOperator(server);

  async function readEverything() {
    const replies = {};
    for (const [name, endpoint] of ROUTES) {
      const owner = { shopper, maker, operator }[endpoint.access];
      // Anyone may add to the queue and to a product's reports.
      if (!owner || endpoint.method !== 'GET' || ['getReviewItems', 'getMakerReports'].includes(name))
        continue;
      replies[name] = (await owner.call(endpoint, { params: goodRequest(name).params })).body;
    }
    // Anyone may vote.
    return JSON.parse(JSON.stringify(replies, (key, value) => (key === 'voteCount' ? undefined : value)));
  }
  return { readEverything, secrets: ['PRIVATE', shopper.id, maker.email, maker.key.wrappedPrivateKey] };
}

const CALLERS = {
  'a stranger': async () => ({ role: 'none' }),
  'another shopper': async () => ({ role: 'shopper', ...(await server.newShopper()) }),
  'another maker': async () => ({ role: 'maker', ...(await joinedMaker(server, [C], 'kerlan')) }),
  async 'an applicant'() {
    const email = 'candidat@ailleurs.example';
    await apply(server, email, { name: 'miel', prefixes: ['9521234'] });
    const code = await mailedCode(server, email, 'en', api.applicationCode);
    const { body } = await server.call(api.makerVerify, { body: { email, code } });
    return { role: 'void', token: body.token ?? code };
  },
  async 'a revoked representative'() {
    const { makerId } = (await server.call(api.getSheet, { params: { barcode: A } })).body;
    const { token, email } = await newRepresentative(server, makerId, 'ancien@miel.example');
    await revokeRepresentative(server.db, email, server.now);
    return { role: 'void', token };
  },
};

test('every route that takes a body has a good request in test/requests.ts', () => {
  expect(ROUTES.filter(([name, { body }]) => body && !GOOD_REQUESTS[name]).map(([name]) => name)).toEqual([]);
});

test('the routes that need no token are those of OPEN_ROUTES', () => {
  const open = ROUTES.filter(([, { access }]) => ['public', 'visitor'].includes(access));
  expect(open.map(([name]) => name).sort()).toEqual(OPEN_ROUTES.toSorted());
});

test.each(Object.keys(CALLERS))(
  "on every route, %s neither reads nor changes others' data",
  async (who) => {
    const { readEverything, secrets } = await addOwners();
    const { role, token } = await CALLERS[who]();
    const before = await readEverything();
    for (const secret of secrets) expect(JSON.stringify(before)).toContain(secret);

    for (const [name, endpoint] of ROUTES) {
      const request = goodRequest(name);
      const query = { ...request.query, cursor: undefined, search: undefined };
      const { status, headers, body } = await server.call(endpoint, { ...request, query, token });
      const isAdmitted = rolesAdmittedTo(name, endpoint).includes(role);

      expect(body.error === 'unauthorized', `whether ${name} turns ${who} away`).toBe(!isAdmitted);
      expect(
        status === 400 || status >= 500,
        `${name} answers ${status} to its request in test/requests.ts`,
      ).toBe(false);
      expect(headers['set-cookie']).toBeUndefined();
      for (const secret of secrets) expect(JSON.stringify(body), name).not.toContain(secret);
      if (isAdmitted && endpoint.method !== 'GET')
        expect(await readEverything(), `after ${name}`).toEqual(before);
    }
  },
  120_000,
);
