import { api, type ReplyOf } from '@scanner/domain';
import { z } from 'zod';

import { onceUntilSuccess } from '../../utils/tasks';
import type { KeyValueStore } from '../storage/keyValueStore';
import { oneTabAtATime } from '../storage/otherTabs';
import { secrets } from '../storage/secrets';
import { isApiError, NetworkError } from './errors';
import type { Call } from './request';

export const SHOPPER_TOKEN = 'shopper.token';
const RESEND_DUE = 'resendDue';

export interface Identity {
  token: () => Promise<string>;
  call: Call;
  close: () => void;
}

/**
 * The shopper's anonymous identity, asked for when first needed. Tokens never expire, so a 401 means
 * that the server lost this user: `resend` then queues all that the phone holds for the new one.
 */
export function createIdentity(storage: KeyValueStore, request: Call, resend: () => Promise<void>): Identity {
  const refusedTokens = new Set<string>();
  let isClosed = false;

  function assertOpen(): void {
    if (isClosed) throw new NetworkError('This identity was deleted.');
  }

  async function ensureToken(): Promise<string> {
    let token = await secrets.get(SHOPPER_TOKEN);
    if (token === null || refusedTokens.has(token)) {
      // Stored first, or after a crash the new identity's empty lists would replace the phone's.
      await storage.write([[RESEND_DUE, true]]);
      token = (await request(api.createIdentity, {})).token;
      assertOpen();
      await secrets.set(SHOPPER_TOKEN, token);
    }
    if (await storage.read(RESEND_DUE, z.boolean())) {
      await resend();
      await storage.write([[RESEND_DUE, undefined]]);
    }
    return token;
  }

  const newAttempt = (): (() => Promise<string>) =>
    onceUntilSuccess(() => oneTabAtATime(SHOPPER_TOKEN, ensureToken));
  let current = newAttempt();

  async function token(): Promise<string> {
    assertOpen();
    const value = await current();
    assertOpen();
    return value;
  }

  function reject(refused: string): void {
    // However many calls failed with this token, it is replaced once.
    if (refusedTokens.has(refused)) return;
    refusedTokens.add(refused);
    current = newAttempt();
  }

  return {
    token,
    async call(endpoint, input, options) {
      // A reply that comes after "Delete my data" must start no more work.
      const send = (token: string | undefined): Promise<ReplyOf<typeof endpoint>> =>
        request(endpoint, input, { ...options, token }).finally(assertOpen);
      const first = await token().catch((error: unknown) => {
        // A locked keychain or a full phone must not keep the shopper from reading a sheet.
        if (endpoint.access !== 'visitor' || error instanceof NetworkError) throw error;
        return undefined;
      });
      try {
        return await send(first);
      } catch (error) {
        if (first === undefined || !isApiError(error, 'unauthorized')) throw error;
        reject(first);
        return send(await token());
      }
    },
    close() {
      isClosed = true;
    },
  };
}
