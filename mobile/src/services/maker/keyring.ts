import { api, type MakerAccount, makerKeyInput } from '@scanner/domain';
import { generateMakerKey, recoverMakerKey } from '@scanner/domain/sealing';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { coalesce } from '../../utils/tasks';
import { isRefusal } from '../api/failures';
import type { Call } from '../api/request';
import type { SavedValue } from '../storage/savedValue';
import { secrets } from '../storage/secrets';

/** Stored before the key is published, so that a lost reply or a crash cannot lose the recovery code. */
const draftKey = z.object({ published: makerKeyInput, privateKey: z.string(), recoveryCode: z.string() });

export type KeyState =
  { kind: 'checking' | 'unpublished' | 'locked' | 'ready' } | { kind: 'new'; recoveryCode: string };

export interface Keyring {
  state: StoreApi<KeyState>;
  /** Works out the state, and makes the maker's key if it has none. */
  inspect: () => Promise<void>;
  /** The representative has put the recovery code somewhere safe; the device forgets it. */
  acknowledge: () => Promise<void>;
  /** False when the code is not this key's. */
  unlock: (recoveryCode: string) => Promise<boolean>;
  privateKey: (version: number) => Promise<string | null>;
  forget: () => Promise<void>;
}

export function createKeyring(
  makerId: string,
  account: SavedValue<MakerAccount>,
  call: Call,
  refreshAccount: () => Promise<void>,
): Keyring {
  const state = createStore<KeyState>(() => ({ kind: 'checking' }));
  const draftName = `maker.${makerId}.draft`;
  const keyName = (version: number): string => `maker.${makerId}.key.${version}`;

  async function readDraft(): Promise<z.infer<typeof draftKey> | null> {
    return draftKey.nullable().parse(JSON.parse((await secrets.get(draftName)) ?? 'null'));
  }

  async function publish(): Promise<void> {
    const draft = (await readDraft()) ?? (await generateMakerKey());
    await secrets.set(draftName, JSON.stringify(draft));
    await call(api.createMakerKey, { body: draft.published }).catch((error: unknown) => {
      // A colleague was quicker.
      if (!isRefusal(error, 'key_exists')) throw error;
    });
    await refreshAccount();
  }

  async function currentState(): Promise<KeyState> {
    if (!(await account.load()).key) await publish().catch(() => undefined);
    const { key } = await account.load();
    if (!key) return { kind: 'unpublished' };

    const draft = await readDraft();
    if (draft?.published.publicKey === key.publicKey) {
      await secrets.set(keyName(key.version), draft.privateKey);
      return { kind: 'new', recoveryCode: draft.recoveryCode };
    }
    if (draft) await secrets.remove(draftName);
    return { kind: (await secrets.get(keyName(key.version))) === null ? 'locked' : 'ready' };
  }

  const inspect = coalesce(async () => state.setState(await currentState(), true));

  return {
    state,
    inspect,
    acknowledge: () => secrets.remove(draftName).then(inspect),
    async unlock(recoveryCode) {
      const { key } = await account.load();
      const privateKey = key && recoverMakerKey(key, recoveryCode);
      if (!key || !privateKey) return false;
      await secrets.set(keyName(key.version), privateKey);
      await inspect();
      return true;
    },
    privateKey: (version) => secrets.get(keyName(version)),
    async forget() {
      const { key } = await account.load();
      // A code that nobody has noted yet stays, or the key would be lost to everyone.
      for (let version = 1; version <= (key?.version ?? 0); version++) await secrets.remove(keyName(version));
    },
  };
}
