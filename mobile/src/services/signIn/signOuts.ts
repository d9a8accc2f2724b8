import { api } from '@scanner/domain';
import { z } from 'zod';

import { coalesce, createQueue, inBackground } from '../../utils/tasks';
import { isApiError } from '../api/errors';
import { request } from '../api/request';
import { secrets } from '../storage/secrets';

const SIGN_OUTS = 'signOuts';
const ENDPOINTS = { maker: api.makerLogout, operator: api.operatorLogout };

const signOut = z.object({ role: z.enum(['maker', 'operator']), token: z.string() });
type SignOut = z.infer<typeof signOut>;

const enqueue = createQueue();
const read = async (): Promise<SignOut[]> =>
  z.array(signOut).parse(JSON.parse((await secrets.get(SIGN_OUTS)) ?? '[]'));

function update(next: (waiting: SignOut[]) => SignOut[]): Promise<void> {
  return enqueue(async () => {
    const waiting = next(await read());
    await (waiting.length > 0 ? secrets.set(SIGN_OUTS, JSON.stringify(waiting)) : secrets.remove(SIGN_OUTS));
  });
}

/** Ends on the server the sessions that were ended here. Call it whenever the network returns. */
export const sendSignOuts = coalesce(async () => {
  for (const { role, token } of await read()) {
    await request(ENDPOINTS[role], {}, { token }).catch((error: unknown) => {
      if (!isApiError(error, 'unauthorized')) throw error;
    });
    await update((waiting) => waiting.filter((one) => one.token !== token));
  }
});

/** Keeps the token only to end its session, until the server confirms. */
export async function queueSignOut(session: SignOut): Promise<void> {
  await update((waiting) => [...waiting, session]);
  inBackground(sendSignOuts());
}
