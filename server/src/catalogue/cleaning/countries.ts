import { memoize } from './memoize';
import { distinct, looseKey, splitList } from './text';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

/** Where Open Food Facts' name is not the Unicode locale data's. */
const OTHER_NAMES = { 'czech republic': 'cz', turkey: 'tr', 'hong kong': 'hk', macau: 'mo', myanmar: 'mm' };

const nameKey = (name: string): string =>
  looseKey(name.replace(/\b(and|et)\b/gi, '').replace(/^saint\b/i, 'st'));

function listCountries(): Map<string, string> {
  const byName = new Map(Object.entries(OTHER_NAMES).map(([name, code]) => [nameKey(name), code]));
  // A withdrawn code has its successor's name: FX is "France" too.
  const regions = LETTERS.flatMap((first) => LETTERS.map((second) => first + second)).filter(
    (region) => new Intl.Locale(`und-${region}`).region === region,
  );
  for (const language of ['fr', 'en']) {
    const names = new Intl.DisplayNames(language, { type: 'region', fallback: 'none' });
    for (const region of regions) {
      const [name, code] = [names.of(region), region.toLowerCase()];
      if (name) byName.set(nameKey(name), code).set(code, code);
    }
  }
  return byName;
}

let countries: Map<string, string> | undefined;

/** "en:france", "France" and "FR" are "fr". */
export const countryCode = memoize((name): string | undefined =>
  (countries ??= listCountries()).get(nameKey(name.replace(/^[a-z]{2}:/, '')) || name.toLowerCase()),
);

const countriesIn = memoize((cell) => distinct(splitList(cell).map(countryCode)));

export function readCountries(cell: string | undefined): string[] | undefined {
  return cell === undefined ? undefined : countriesIn(cell);
}
