import { api, type MakerAccount, makerKeyInput } from '@scanner/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyState } from '../../types/chat';
import { CancelledError } from '../../utils/errors';
import { coalesce, createQueue } from '../../utils/tasks';
import { isApiError } from '../api/errors';
import type { Call } from '../api/request';
import { loadSealing } from '../chat/sealing';
import { oneTabAtATime } from '../storage/otherTabs';
import type { SavedValue } from '../storage/savedValue';
import { secrets } from '../storage/secrets';

const savedRing = z.object({
  /** By version: a device that held a key before a reset still reads that key's threads. */
  privateKeys: z.record(z.string(), z.string()).default({}),
  /** Stored before the key is published, so that a lost reply or a crash cannot lose the recovery code. */
  draft: z
    .object({
      published: makerKeyInput,
      privateKey: z.string(),
      recoveryCode: z.string(),
      wasAccepted: z.boolean().optional(),
    })
    .optional(),
});
type Ring = z.infer<typeof savedRing>;

export interface Keyring {
  state: StoreApi<KeyState>;
  privateKeys: StoreApi<Ring['privateKeys']>;
  /** Works out the state, checks it with the server, and makes the maker's key if it has none. */
  inspect: () => Promise<void>;
  /** The representative has put the recovery code somewhere safe; the device forgets it. */
  acknowledge: () => Promise<void>;
  /** False when the code is not this key's. */
  unlock: (recoveryCode: string) => Promise<boolean>;
  forget: () => Promise<void>;
}

export function createKeyring(
  makerId: string,
  account: SavedValue<MakerAccount>,
  call: Call,
  refreshAccount: () => Promise<void>,
): Keyring {
  const state = createStore<KeyState>(() => ({ kind: 'checking' }));
  const privateKeys = createStore<Ring['privateKeys']>(() => ({}));
  const secretName = `maker.${makerId}.keys`;
  const enqueue = createQueue();
  let isForgotten = false;

  const read = async (): Promise<Ring> =>
    savedRing.parse(JSON.parse((await secrets.get(secretName)) ?? '{}'));

  const edit = (change: (ring: Ring) => Partial<Ring>): Promise<void> =>
    enqueue(async () => {
      if (isForgotten) throw new CancelledError('The representative has signed out.');
      const ring = await read();
      await secrets.set(secretName, JSON.stringify({ ...ring, ...change(ring) }));
    });

  const hold = (version: number, privateKey: string): Promise<void> =>
    edit((ring) => ({ privateKeys: { ...ring.privateKeys, [version]: privateKey } }));

  async function publish(): Promise<void> {
    const saved = (await read()).draft;
    // A key that the operator has reset must never come back.
    const draft = saved && !saved.wasAccepted ? saved : await (await loadSealing()).generateMakerKey();
    await edit(() => ({ draft }));
    await call(api.createMakerKey, { body: draft.published }).catch((error: unknown) => {
      // Another representative published a key first.
      if (!isApiError(error, 'key_exists')) throw error;
    });
    await refreshAccount();
  }

  /** From what the device holds, with no request. */
  async function settle(): Promise<void> {
    const [{ key }, { draft }] = await Promise.all([account.load(), read()]);
    const isOwnDraft = key && draft?.published.publicKey === key.publicKey;
    if (isOwnDraft) {
      await hold(key.version, draft.privateKey);
      await edit((ring) => ({ draft: ring.draft && { ...ring.draft, wasAccepted: true } }));
    }
    const held = (await read()).privateKeys;
    privateKeys.setState(held, true);
    if (isOwnDraft) state.setState({ kind: 'new', recoveryCode: draft.recoveryCode }, true);
    else if (key) state.setState({ kind: key.version in held ? 'ready' : 'locked' }, true);
    else state.setState({ kind: 'checking' }, true);
  }

  const inspect = coalesce(async () => {
    try {
      await settle();
      // Two tabs would each make a key, and one would overwrite the other's draft.
      await oneTabAtATime(secretName, async () => {
        await refreshAccount();
        if (!(await account.load()).key) await publish();
        await settle();
      });
    } catch {
      if (state.getState().kind === 'checking') state.setState({ kind: 'unavailable' }, true);
    }
  });

  return {
    state,
    privateKeys,
    inspect,
    acknowledge: () => edit(() => ({ draft: undefined })).then(settle),
    async unlock(recoveryCode) {
      const { key } = await account.load();
      const privateKey = key && (await loadSealing()).recoverMakerKey(key, recoveryCode);
      if (!key || !privateKey) return false;
      await hold(key.version, privateKey);
      await settle();
      return true;
    },
    forget() {
      isForgotten = true;
      return enqueue(async () => {
        const { draft } = await read();
        // A code that nobody has noted yet stays, or the key would be lost to everyone.
        await (draft ? secrets.set(secretName, JSON.stringify({ draft })) : secrets.remove(secretName));
      });
    },
  };
}
