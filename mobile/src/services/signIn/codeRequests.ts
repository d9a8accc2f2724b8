import { api, applicationFields, type ApplicationFields, type Language, LIMITS } from '@scanner/domain';
import { z } from 'zod';

import type { AppProblem } from '../../types/feedback';
import { inBackground } from '../../utils/tasks';
import { request } from '../api/request';
import { newId } from '../device/ids';
import { openKeyValueStore } from '../storage/keyValueStore';

const ENDPOINTS = { console: api.makerLogin, review: api.operatorLogin, application: api.applicationCode };
export type CodePurpose = keyof typeof ENDPOINTS;

const awaitedCode = z.object({
  email: z.string(),
  deviceId: z.string(),
  askedAt: z.number(),
  /** What is sent once the code is typed. */
  application: applicationFields.optional(),
});
export type AwaitedCode = z.infer<typeof awaitedCode>;

/** A request for a code is stored: a phone often reloads the page while its owner reads the mail. */
export interface CodeRequests {
  ask: (
    purpose: CodePurpose,
    email: string,
    language: Language,
    application?: ApplicationFields,
  ) => Promise<AwaitedCode>;
  read: (purpose: CodePurpose) => Promise<AwaitedCode | undefined>;
  forget: (purpose: CodePurpose) => void;
}

export const hasExpired = ({ askedAt }: AwaitedCode): boolean =>
  Date.now() - askedAt > LIMITS.signInCodeMinutes * 60_000;

export function createCodeRequests(report: (problem: AppProblem) => void): CodeRequests {
  const storage = openKeyValueStore('codeRequests', report).quiet;
  return {
    async ask(purpose, email, language, application) {
      const deviceId = newId();
      await request(ENDPOINTS[purpose], { body: { email, language, deviceId } });
      const awaited = { email, deviceId, askedAt: Date.now(), application };
      inBackground(storage.write([[purpose, awaited]]));
      return awaited;
    },
    read: (purpose) => storage.read(purpose, awaitedCode),
    forget: (purpose) => inBackground(storage.write([[purpose, undefined]])),
  };
}
