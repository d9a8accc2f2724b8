import { api, type CodeProof, makerSession } from '@scanner/domain';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppProblem } from '../../types/feedback';
import { inBackground, onceUntilSuccess } from '../../utils/tasks';
import { request } from '../api/request';
import { type CodeRequests, createCodeRequests } from '../signIn/codeRequests';
import { queueSignOut } from '../signIn/signOuts';
import { watchOtherTabs } from '../storage/otherTabs';
import { secrets } from '../storage/secrets';
import { createMakerServices, type MakerServices } from './makerServices';

const SESSION = 'maker.session';

export interface MakerSession {
  /** Undefined until loaded, null when signed out. */
  services: StoreApi<MakerServices | null | undefined>;
  load: () => Promise<void>;
  codeRequests: CodeRequests;
  signIn: (proof: CodeProof) => Promise<void>;
  /** Also removes the maker's key and threads from this device. */
  signOut: () => Promise<void>;
}

export function createMakerSession(report: (problem: AppProblem) => void): MakerSession {
  const services = createStore<MakerServices | null | undefined>(() => undefined);

  async function close(closing: MakerServices): Promise<void> {
    closing.stop();
    if (services.getState() !== closing) return;
    services.setState(null, true);
    await secrets.remove(SESSION);
  }

  async function open({ token, maker }: z.infer<typeof makerSession>, isFresh: boolean): Promise<void> {
    const opened: MakerServices = createMakerServices({
      token,
      maker,
      report,
      onSignedOut: () => inBackground(close(opened)),
    });
    await opened.account.update((saved) => (isFresh ? { ...maker } : saved));
    services.setState(opened, true);
    opened.wake();
  }

  async function restore(): Promise<void> {
    const saved = await secrets.get(SESSION);
    if (saved === null) services.setState(null, true);
    else await open(makerSession.parse(JSON.parse(saved)), false);
  }

  watchOtherTabs((key) => {
    if (!key.endsWith(SESSION) || services.getState() === undefined) return;
    services.getState()?.stop();
    inBackground(restore());
  });

  return {
    services,
    load: onceUntilSuccess(restore),
    codeRequests: createCodeRequests(report),
    async signIn(proof) {
      const session = await request(api.makerVerify, { body: proof });
      // Without the link, which can be longer than a keychain entry should be.
      await secrets.set(SESSION, JSON.stringify({ ...session, maker: { ...session.maker, storeUrl: null } }));
      await open(session, true);
    },
    async signOut() {
      const current = services.getState();
      if (!current) return;
      await close(current);
      await queueSignOut({ role: 'maker', token: current.token });
      await current.wipe();
    },
  };
}
