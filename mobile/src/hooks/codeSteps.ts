import type { ApplicationFields, CodeProof } from '@scanner/domain';
import { useEffect, useState } from 'react';

import { type AwaitedCode, type CodePurpose, hasExpired } from '../services/signIn/codeRequests';
import { inBackground } from '../utils/tasks';
import { useAppServices, usePreferences } from './appServices';

export type { AwaitedCode, CodePurpose };

type Progress = { step: 'loading' | 'address'; last?: AwaitedCode } | { step: 'code'; last: AwaitedCode };

export type CodeSteps = Progress & {
  ask: (email: string, application?: ApplicationFields) => Promise<void>;
  /** Sends the typed code with `send`, and forgets the request once that has succeeded. */
  redeem: (code: string, send: (proof: CodeProof) => Promise<void>) => Promise<void>;
  restart: () => void;
};

/** The two steps of proving an e-mail address. After a reload it resumes where it was. */
export function useCodeSteps(purpose: CodePurpose): CodeSteps {
  const { codeRequests } = useAppServices().maker;
  const { language } = usePreferences();
  const [progress, setProgress] = useState<Progress>({ step: 'loading' });
  const { last } = progress;

  useEffect(() => {
    function resume(saved?: AwaitedCode): void {
      if (saved && !hasExpired(saved)) return setProgress({ step: 'code', last: saved });
      if (saved) codeRequests.forget(purpose);
      setProgress({ step: 'address', last: saved });
    }
    inBackground(codeRequests.read(purpose).then(resume, () => resume()));
  }, [codeRequests, purpose]);

  return {
    ...progress,
    ask: async (email, application) =>
      setProgress({ step: 'code', last: await codeRequests.ask(purpose, email, language, application) }),
    async redeem(code, send) {
      if (!last) return;
      await send({ email: last.email, deviceId: last.deviceId, code });
      codeRequests.forget(purpose);
    },
    restart: () => setProgress({ step: 'address', last }),
  };
}
