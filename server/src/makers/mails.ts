import { APP_NAME, type Language } from '@scanner/domain';

import type { Mail } from '../dependencies';
import { MAIL_TEXTS } from './mailTexts';
import { CODE_MINUTES } from './signIn';
import type { LinkChange } from './storeLinks';

interface Addressee {
  email: string;
  language: Language;
}

const letter = (to: string, subject: string, paragraphs: string[]): Mail => ({
  to,
  subject: `${subject} · ${APP_NAME}`,
  text: `${paragraphs.join('\n\n')}\n`,
});

export function signInMail({ email, language }: Addressee, code: string): Mail {
  const texts = MAIL_TEXTS[language];
  return letter(email, texts.codeSubject, [texts.codeIntro, code, texts.codeTerms(CODE_MINUTES)]);
}

export function linkChangeMail({ email, language }: Addressee, author: string, change: LinkChange): Mail {
  const texts = MAIL_TEXTS[language];
  return letter(email, texts.linkSubject, [
    change.product === undefined
      ? texts.storeChanged(author, change.makerName)
      : texts.pageChanged(author, change.product),
    `${texts.before} ${change.before ?? texts.noLink}\n${texts.after} ${change.after ?? texts.noLink}`,
    texts.linkAdvice,
  ]);
}
