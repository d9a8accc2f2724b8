import { APP_NAME, APP_PATH, type Language, LIMITS } from '@scanner/domain';

import type { Mail } from '../dependencies';
import type { Settings } from '../settings';
import { MAIL_TEXTS, type MailTexts } from './mailTexts';
import type { LinkChange } from './storeLinks';

export interface Addressee {
  email: string;
  language?: Language | null;
}

/** Plain text under a fixed subject, so that nothing a person typed can become markup or a header. */
function composeMail(
  { email, language }: Addressee,
  write: (texts: MailTexts) => [subject: string, ...paragraphs: string[]],
): Mail {
  const [subject, ...paragraphs] = write(MAIL_TEXTS[language ?? 'fr']);
  return { to: email, subject: `${subject} · ${APP_NAME}`, text: `${paragraphs.join('\n\n')}\n` };
}

const consoleLink = ({ PUBLIC_URL = '' }: Settings): string => `${PUBLIC_URL}${APP_PATH}/maker`;

export function codeMail(to: Addressee, code: string): Mail {
  return composeMail(to, (texts) => [
    texts.codeSubject,
    texts.codeIntro,
    code,
    texts.codeTerms(LIMITS.signInCodeMinutes),
  ]);
}

export function linkChangeMail(to: Addressee, author: string, change: LinkChange): Mail {
  return composeMail(to, (texts) => [
    texts.linkSubject,
    'product' in change
      ? texts.pageChanged(author, change.product)
      : texts.storeChanged(author, change.makerName),
    `${texts.before} ${change.before ?? texts.noLink}\n${texts.after} ${change.after ?? texts.noLink}`,
    texts.linkAdvice,
  ]);
}

export function uploadMail(to: Addressee, author: string, count: number): Mail {
  return composeMail(to, (texts) => [texts.uploadSubject, texts.uploaded(author, count), texts.linkAdvice]);
}

export function messagesMail(to: Addressee, settings: Settings): Mail {
  return composeMail(to, (texts) => [
    texts.messagesSubject,
    texts.messagesWait,
    consoleLink(settings),
    texts.messagesTerms,
  ]);
}

export interface Outcome {
  kind: 'application' | 'claim';
  isApproved: boolean;
  makerName: string;
}

export function outcomeMail(
  to: Addressee,
  { kind, isApproved, makerName }: Outcome,
  settings: Settings,
): Mail {
  return composeMail(to, (texts) =>
    isApproved
      ? [texts.approvedSubject, texts[`${kind}Approved`](makerName), consoleLink(settings)]
      : [texts.rejectedSubject, texts[`${kind}Rejected`](makerName)],
  );
}
