import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readStoreUrl } from './storeUrl';

test.each([
  [' www.miel.example/boutique ', 'https://www.miel.example/boutique'],
  ['HTTP://WWW.Miel.Example/Boutique?Ref=A#Haut', 'https://www.miel.example/Boutique?Ref=A#Haut'],
  ['miel.example/crème brûlée', 'https://miel.example/cr%C3%A8me%20br%C3%BBl%C3%A9e'],
  ['//miel.example.', 'https://miel.example/'],
  ['http://miel.example:80/a', 'https://miel.example/a'],
  ['miel.example:8443/a', 'https://miel.example:8443/a'],
  ['miel.example/@rucher', 'https://miel.example/@rucher'],
  ['mi\u0435l.example', 'https://xn--mil-sdd.example/'],
])('%j is saved as %s', (typed, url) => {
  expect(readStoreUrl(typed)).toEqual({ ok: true, url, host: new URL(url).hostname });
});

test.each([
  ['', 'notAnAddress'],
  ['ma boutique', 'notAnAddress'],
  ['boutique', 'notAnAddress'],
  ['miel..example', 'notAnAddress'],
  ['miel.example\\autre.example', 'notAnAddress'],
  ['miel.example:99999', 'notAnAddress'],
  ['javascript:alert(1)', 'notHttps'],
  ['ftp://miel.example', 'notHttps'],
  ['mailto:contact@miel.example', 'notHttps'],
  ['https://miel.example@autre.example', 'hasCredentials'],
  ['https://nom:secret@miel.example', 'hasCredentials'],
  ['localhost:8080', 'notPublic'],
  ['192.0.2.1', 'notPublic'],
  ['https://[::1]/', 'notPublic'],
  ['0x7f.0x1', 'notPublic'],
  ['caisse.local', 'notPublic'],
])('%j is refused: %s', (typed, problem) => {
  expect(readStoreUrl(typed)).toEqual({ ok: false, problem });
});

test('the length is checked once accents are encoded', () => {
  expect(readStoreUrl(`miel.example/${'é'.repeat(400)}`)).toEqual({ ok: false, problem: 'tooLong' });
});

test('no text makes it throw, not even a host that cannot be encoded', () => {
  expect(readStoreUrl(`${'a'.repeat(1980)}\u{10ffff}.example`).ok).toBe(false);
});

test('whatever is accepted is https, leads to the host shown, and reads the same again', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      ...'miel . .example / // \\ @ : :443 ? # % xn-- é ß 。 ／ ＠ \t \n \0 \u00ad 1'.split(' '),
    ),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  const pieces = fc.array(piece, { maxLength: 3 }).map((parts) => parts.join(''));
  let accepted = 0;
  const property = fc.property(
    fc.constantFrom('', 'http://', 'https://'),
    pieces,
    pieces,
    (scheme, start, end) => {
      const result = readStoreUrl(`${scheme}${start}miel.example${end}`);
      if (!result.ok) return;
      accepted++;
      expect(new URL(result.url)).toMatchObject({
        protocol: 'https:',
        hostname: result.host,
        username: '',
        password: '',
      });
      expect(readStoreUrl(result.url)).toEqual(result);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 3000 });
  expect(accepted).toBeGreaterThan(300);
});
