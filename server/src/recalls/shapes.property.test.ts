import { api, checkDigit, toBarcodeKey } from '@scanner/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { feedFile, feedRecord } from '../../test/feed';
import { testServer } from '../../test/server';
import { readIdentification } from './feed/identification';
import { lotWording } from './feed/wording';
import { importFeed } from './importing';
import { recalls } from './tables';

const KINDS = { useBy: 'date limite de consommation', bestBefore: 'date de durabilité minimale' };

const barcode = fc
  .integer({ min: 952e9, max: 952e9 + 999_999 })
  .map((body) => `${body}${checkDigit(`${body}`)}`);
const day = fc.integer({ min: 10, max: 28 }).map((number) => `2027-02-${number}`);
const product = fc.record({
  code: fc.option(barcode, { nil: '', freq: 4 }),
  lot: fc.oneof(
    fc.stringMatching(/^[a-z]?\d{1,7}$/),
    fc.constantFrom('', 'c1, c2, c3', '12,5 kg', 'tous les lots', '046/26'),
  ),
  dateKind: fc.constantFrom(...Object.keys(KINDS)),
  from: day,
  to: fc.option(day, { freq: 2 }),
});
const products = fc.uniqueArray(product, {
  minLength: 1,
  maxLength: 6,
  selector: (one) => JSON.stringify(one),
});
const written = (all) =>
  all.map(({ code, lot, dateKind, from, to }) => [code, lot, KINDS[dateKind], from, to].join('$'));

const SHAPES = {
  'one string': (all) => written(all).join('|'),
  'cells without the empty ones': (all) => written(all).join('|').split('$').filter(Boolean),
  'whole products': written,
  'whole products joined by commas': (all) => written(all).join(','),
};

test.each(Object.keys(SHAPES))('products written as %s give their barcodes and lots', (shape) => {
  const property = fc.property(products, (all) => {
    expect(readIdentification(SHAPES[shape](all))).toEqual({
      barcodes: [...new Set(all.flatMap(({ code }) => toBarcodeKey(code) ?? []))],
      lots: all.map(({ code, lot, ...dates }) => ({
        barcode: toBarcodeKey(code),
        lot: lotWording(lot) || null,
        ...dates,
      })),
      badCodes: 0,
      quality: 'understood',
    });
  });
  fc.assert(property, { seed: 13, numRuns: 500 });
});

/** Damage that shows, so it must take nothing away even when the version has risen. */
const VISIBLE_DAMAGE = [
  () => undefined,
  () => null,
  () => [],
  (all) => all,
  () => ['voir liste des produits en pièce jointe', 'non concerné'],
  (all) => [...written(all), ...written(all)].join(' ~ '),
  (all) => written(all).join('|').replaceAll('$', ';'),
  (all) => written(all.map((one) => ({ ...one, code: '9.52e+12' }))),
];
/** Damage that looks like a correction, which needs a newer version. */
const SILENT_DAMAGE = [
  (all) => written(all.slice(1)),
  (all) => written(all.map((one) => ({ ...one, code: '' }))),
];

const server = testServer();

test('no damaged read takes a barcode, a lot or an alert away', async () => {
  const notices = fc.sample(products, { seed: 13, numRuns: 40 });
  const recordOf = (field, index, numero_version) =>
    feedRecord(`${index}`, [], { identification_produits: field, numero_version });
  const read = async (records) =>
    importFeed(server.database, server.deps.clock, { location: await feedFile(records), samples: false });
  const shopper = await server.newShopper();
  const state = async () => ({
    notices: await server.db.select({ notice: recalls.notice }).from(recalls).orderBy(recalls.id),
    active: (await server.call(api.getActiveRecalls)).body.barcodes,
    alerts: (await shopper.call(api.getAlerts)).body.items,
  });

  await read(notices.map((all, index) => recordOf(written(all), index, 1)));
  for (const barcode of (await state()).active)
    await shopper.call(api.putListItem, {
      params: { list: 'favourite', barcode },
      body: { ticked: false, quantity: 1 },
    });
  const before = await state();
  expect(before.alerts.length).toBeGreaterThan(50);

  const damages = [...VISIBLE_DAMAGE, ...SILENT_DAMAGE];
  for (let round = 0; round < 8; round++) {
    // Even rounds damage every notice. Odd ones damage too few for the read as a whole to be doubted.
    const picks = fc.sample(fc.constantFrom(...damages), { seed: round, numRuns: notices.length });
    const records = notices.map((all, index) => {
      const damage = round % 2 === 0 || index % 8 === round ? picks[index] : written;
      return recordOf(damage(all), index, round >= 4 && VISIBLE_DAMAGE.includes(damage) ? round : 1);
    });
    const { problem } = await read(records);
    expect(problem !== null, `round ${round}`).toBe(round % 2 === 0);
    expect(await state(), `round ${round}`).toEqual(before);
  }
});
