import { api } from '@scanner/domain';

import { approve, reject } from '../src/review/decisions';
import { listWaiting } from '../src/review/queue';
import { picture } from './catalogue';
import { mailedCode } from './fixtures';

/** For `testServer({ OPERATOR_EMAILS })`. */
export const OPERATOR_EMAILS = 'operator@scanner.example';

export const aPhoto = async (colour) => (await picture(colour).png().toBuffer()).toString('base64');

async function decideAll(server, decide) {
  const reviewer = { author: OPERATOR_EMAILS, at: server.now, settings: server.deps.settings };
  for (const { id } of await listWaiting(server.db))
    await server.db.transaction((tx) => decide(tx, id, reviewer));
}

export const approveAll = (server) => decideAll(server, approve);
export const rejectAll = (server) => decideAll(server, reject);

export async function signInOperator(server, email = OPERATOR_EMAILS) {
  const code = await mailedCode(server, email, undefined, api.operatorLogin);
  const { token } = (await server.call(api.operatorVerify, { body: { email, code } })).body;
  const call = (endpoint, request) => server.call(endpoint, { ...request, token });
  const waiting = async () => (await call(api.getReviewItems)).body.items;
  return {
    token,
    call,
    waiting,
    first: async () => (await call(api.getReviewItem, { params: (await waiting())[0] })).body,
    approve: (item, body = {}) => call(api.approveReviewItem, { params: item, body }),
    reject: (item) => call(api.rejectReviewItem, { params: item }),
  };
}

export async function apply(server, email, fields = {}) {
  const code = await mailedCode(server, email, 'en', api.applicationCode);
  const body = { email, code, name: 'Rucher', storeUrl: '', brands: [], prefixes: [], ...fields };
  return server.call(api.applyAsMaker, { body });
}
