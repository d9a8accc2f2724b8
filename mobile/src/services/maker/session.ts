import { api, type Language, makerSession } from '@scanner/domain';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Notice } from '../../types/notice';
import { inBackground, untilDone } from '../../utils/tasks';
import { request } from '../api/request';
import { watchOtherTabs } from '../storage/otherTabs';
import { secrets } from '../storage/secrets';
import { createMakerDesk, type MakerDesk } from './desk';

const SESSION = 'maker.session';

export interface MakerSession {
  /** Undefined until loaded, null when signed out. */
  desk: StoreApi<MakerDesk | null | undefined>;
  load: () => Promise<void>;
  sendCode: (email: string, language: Language) => Promise<void>;
  signIn: (email: string, code: string) => Promise<void>;
  /** Also removes the maker's key and threads from this device. */
  signOut: () => Promise<void>;
}

export function createMakerSession(report: (notice: Notice) => void): MakerSession {
  const desk = createStore<MakerDesk | null | undefined>(() => undefined);

  async function close(closing: MakerDesk): Promise<void> {
    closing.stop();
    if (desk.getState() !== closing) return;
    desk.setState(null, true);
    await secrets.remove(SESSION);
  }

  async function open({ token, maker }: z.infer<typeof makerSession>, isFresh: boolean): Promise<void> {
    const opened: MakerDesk = createMakerDesk({
      token,
      maker,
      report,
      onSignedOut: () => inBackground(close(opened)),
    });
    await opened.account.update((saved) => (isFresh ? { ...maker } : saved));
    desk.setState(opened, true);
    opened.wake();
  }

  async function restore(): Promise<void> {
    const saved = await secrets.get(SESSION);
    if (saved === null) desk.setState(null, true);
    else await open(makerSession.parse(JSON.parse(saved)), false);
  }

  watchOtherTabs((key) => {
    if (!key.endsWith(SESSION) || desk.getState() === undefined) return;
    desk.getState()?.stop();
    inBackground(restore());
  });

  return {
    desk,
    load: untilDone(restore),
    sendCode: (email, language) => request(api.makerLogin, { body: { email, language } }),
    async signIn(email, code) {
      const session = await request(api.makerVerify, { body: { email, code } });
      // Without the link, which can be longer than a keychain entry should be.
      await secrets.set(SESSION, JSON.stringify({ ...session, maker: { ...session.maker, storeUrl: null } }));
      await open(session, true);
    },
    async signOut() {
      const current = desk.getState();
      if (!current) return;
      inBackground(current.call(api.makerLogout, {}));
      await close(current);
      await current.wipe();
    },
  };
}
