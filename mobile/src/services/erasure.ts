import { api } from '@scanner/domain';
import { z } from 'zod';

import { backoffMs, coalesce, createQueue, inBackground } from '../utils/tasks';
import { isApiError } from './api/errors';
import { SHOPPER_TOKEN } from './api/identity';
import { request } from './api/request';
import type { Shopper } from './shopperServices';
import { secrets } from './storage/secrets';
import { StorageFullError } from './storage/storageFull';

const TOKENS_TO_ERASE = 'shopper.erase';

export interface Erasure {
  /** Wipes the phone at once. The old token is kept only to tell the server. */
  erase: (shopper: Shopper) => Promise<void>;
  /** Whether the app was killed halfway through `erase`. */
  wasInterrupted: () => Promise<boolean>;
  /** Repeats `DELETE /me` until the server confirms. */
  sendDeletions: () => void;
  /** Tries now, and says whether the server has confirmed. */
  isConfirmed: () => Promise<boolean>;
  /** No more retries until the next `sendDeletions`. */
  pause: () => void;
}

export function createErasure(): Erasure {
  const enqueue = createQueue();
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let isPaused = false;

  const tokensToErase = async (): Promise<string[]> =>
    z.array(z.string()).parse(JSON.parse((await secrets.get(TOKENS_TO_ERASE)) ?? '[]'));

  const revise = (next: (tokens: string[]) => string[]): Promise<void> =>
    enqueue(async () => {
      const tokens = next(await tokensToErase());
      await (tokens.length > 0
        ? secrets.set(TOKENS_TO_ERASE, JSON.stringify(tokens))
        : secrets.remove(TOKENS_TO_ERASE));
    });

  const deleteUsers = coalesce(async () => {
    clearTimeout(retry);
    try {
      for (const token of await tokensToErase()) {
        // Not before the phone is wiped: its next request would get a 401, and upload everything to a new identity.
        if (token === (await secrets.get(SHOPPER_TOKEN))) continue;
        await request(api.deleteMe, {}, { token }).catch((error: unknown) => {
          // A 401 means that the shopper is already deleted.
          if (!isApiError(error, 'unauthorized')) throw error;
        });
        await revise((tokens) => tokens.filter((other) => other !== token));
      }
      failures = 0;
    } catch {
      if (!isPaused) retry = setTimeout(sendDeletions, backoffMs(++failures));
    }
  });

  function sendDeletions(): void {
    isPaused = false;
    inBackground(deleteUsers());
  }

  return {
    async erase(shopper) {
      const token = await secrets.get(SHOPPER_TOKEN);
      const saveTokenToErase = async (): Promise<void> =>
        token === null ? undefined : revise((tokens) => [...new Set([...tokens, token])]);
      await saveTokenToErase().catch((error: unknown) => {
        if (!(error instanceof StorageFullError)) throw error;
      });
      shopper.stop();
      await shopper.wipe();
      // Again, because a browser whose storage was full has room for the token only now.
      await saveTokenToErase();
      await secrets.remove(SHOPPER_TOKEN);
    },
    async wasInterrupted() {
      const tokens = await tokensToErase();
      return tokens.length > 0 && tokens.includes((await secrets.get(SHOPPER_TOKEN)) ?? '');
    },
    sendDeletions,
    isConfirmed: async () => (await deleteUsers().then(tokensToErase)).length === 0,
    pause() {
      isPaused = true;
      clearTimeout(retry);
    },
  };
}
