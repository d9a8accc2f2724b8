import punycode from 'punycode/punycode.js';

import { LIMITS } from './limits';

/** Why a store link is refused, in the words of the API and the importers. The app translates the keys. */
export const STORE_URL_PROBLEMS = {
  notAnAddress: 'it is not a web address',
  notHttps: 'only https addresses are accepted',
  hasCredentials: 'it holds a user name or a password, which can hide where it leads',
  notPublic: 'its host is not a public site name',
  tooLong: `it is longer than ${LIMITS.urlLength} characters`,
} as const;

export type StoreUrlProblem = keyof typeof STORE_URL_PROBLEMS;
export type StoreUrlResult =
  { ok: true; url: string; host: string } | { ok: false; problem: StoreUrlProblem };

const WEB_SCHEME = /^(https?:)?\/\//i;
// A colon before digits is a port, not a scheme.
const OTHER_SCHEME = /^[a-z][a-z\d+.-]*:(?!\d)/i;
const MAX_HOST_LENGTH = 253;
const HOST_LABEL = /^(?!-)[a-z\d-]{1,63}(?<!-)$/;
const PUBLIC_SUFFIX = /^([a-z]{2,}|xn--[a-z\d-]+)$/;
const PRIVATE_SUFFIX =
  /^(localhost|localdomain|local|internal|intranet|lan|home|corp|arpa|test|invalid|onion)$/;

const refuse = (problem: StoreUrlProblem): StoreUrlResult => ({ ok: false, problem });

/** Turns what people type into an https address on a public host, or says why not. */
export function readStoreUrl(typed: string): StoreUrlResult {
  const text = typed.trim();
  if (text.length > LIMITS.urlLength) return refuse('tooLong');
  if (!WEB_SCHEME.test(text) && OTHER_SCHEME.test(text) && !/^https?:/i.test(text)) return refuse('notHttps');

  const [, authority = '', rest = ''] = /^([^/?#]*)(.*)$/.exec(text.replace(WEB_SCHEME, '')) ?? [];
  if (authority.includes('@')) return refuse('hasCredentials');
  if (authority.startsWith('[')) return refuse('notPublic');

  const [, name = '', port = ''] = /^(.*?)\.?(:\d+)?$/.exec(authority) ?? [];
  const plainName = name.normalize('NFKC').toLowerCase();
  if (plainName.length > MAX_HOST_LENGTH) return refuse('notAnAddress');
  // The phone's URL class does not convert other alphabets, and look-alikes must show as xn--.
  const host = punycode.toASCII(plainName);
  const labels = host.split('.');
  const suffix = labels.at(-1) ?? '';
  if (!labels.every((label) => HOST_LABEL.test(label))) return refuse('notAnAddress');
  if (!PUBLIC_SUFFIX.test(suffix) || PRIVATE_SUFFIX.test(suffix)) return refuse('notPublic');
  if (labels.length < 2) return refuse('notAnAddress');

  try {
    const url = new URL(`https://${host}${port === ':80' ? '' : port}${rest}`).href;
    return url.length > LIMITS.urlLength ? refuse('tooLong') : { ok: true, url, host };
  } catch {
    return refuse('notAnAddress');
  }
}
