import { APP_PATH, APP_SCHEME } from '../rules/vocabulary';

export const JOIN_PATH = 'join';

const INVITATION_LINK = new RegExp(
  `^(?:https?://[^\\s?#]+${APP_PATH}/|${APP_SCHEME}://)${JOIN_PATH}/([\\w-]{16,64})/?$`,
);

export const invitationUrl = (publicUrl: string, token: string): string =>
  `${publicUrl}${APP_PATH}/${JOIN_PATH}/${token}`;

/** The token of a scanned or pasted invitation. Its host is ignored: a token goes only to the app's own server. */
export function invitationTokenOf(text: string): string | null {
  return INVITATION_LINK.exec(text.trim())?.[1] ?? null;
}
