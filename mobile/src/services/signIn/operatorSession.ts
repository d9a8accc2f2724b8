import { api, type CodeProof } from '@scanner/domain';

import { ApiError } from '../api/errors';
import { type Call, LONG_TIMEOUT_MS, request } from '../api/request';
import { secrets } from '../storage/secrets';
import { queueSignOut } from './signOuts';

const TOKEN = 'operator.token';

/** Rejects as `unauthorized` when no operator is signed in. */
export const callAsOperator: Call = async (endpoint, input) => {
  const token = await secrets.get(TOKEN);
  if (token === null) throw new ApiError(401, 'unauthorized');
  return request(endpoint, input, { token, timeoutMs: LONG_TIMEOUT_MS });
};

export async function signInOperator(proof: CodeProof): Promise<void> {
  const { token } = await request(api.operatorVerify, { body: proof });
  await secrets.set(TOKEN, token);
}

export async function signOutOperator(): Promise<void> {
  const token = await secrets.get(TOKEN);
  await secrets.remove(TOKEN);
  if (token !== null) await queueSignOut({ role: 'operator', token });
}
