import { readdirSync, readFileSync } from 'node:fs';

/** Every text of the app in one language. */
export function textsIn(language) {
  const folder = new URL(`../../mobile/src/i18n/locales/${language}/`, import.meta.url);
  const files = readdirSync(folder).filter((name) => name.endsWith('.json'));
  return Object.assign({}, ...files.map((name) => JSON.parse(readFileSync(new URL(name, folder), 'utf8'))));
}
