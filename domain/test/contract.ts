/**
 * What the app relies on from its server. It runs against the real one and against the stand-in of the app's tests,
 * so that the two cannot drift apart. `call(endpoint, request)` gives `{ status, body }`; both know `KNOWN`.
 */
import { api, toBarcodeKey } from '../src';

export const KNOWN = toBarcodeKey('9521234000013');
const UNKNOWN = toBarcodeKey('9521234999997');

const refusal = (status, error) => ({ status, body: { error } });
const scanAt = (time, barcode = KNOWN) => ({
  id: crypto.randomUUID(),
  barcode,
  scannedAt: `2027-01-05T${time}.000Z`,
  country: 'FR',
});

export function contractSuite({ test, expect }, call) {
  async function newShopper() {
    const { token } = (await call(api.createIdentity, {})).body;
    return (endpoint, request = {}) => call(endpoint, { ...request, token });
  }

  test('a sheet is found by any spelling; an unknown or malformed code is refused', async () => {
    const sheet = (barcode) => call(api.getSheet, { params: { barcode } });
    expect(await sheet(KNOWN.slice(1))).toMatchObject({ status: 200, body: { barcode: KNOWN, recalls: [] } });
    expect(await sheet(UNKNOWN)).toMatchObject({
      status: 404,
      body: { error: 'product_unknown', recalls: [] },
    });
    expect(await sheet('9521234000014')).toMatchObject(refusal(400, 'barcode_invalid'));
    const { body } = await call(api.lookUpSheets, { body: { barcodes: [KNOWN, UNKNOWN] } });
    expect(body.items).toMatchObject([{ product: { barcode: KNOWN } }, { barcode: UNKNOWN, product: null }]);
  });

  test('a stranger and a deleted shopper are refused alike', async () => {
    const shopper = await newShopper();
    expect((await shopper(api.deleteMe)).status).toBe(204);
    expect(await shopper(api.getMe)).toMatchObject(refusal(401, 'unauthorized'));
    expect(await call(api.getMe, {})).toMatchObject(refusal(401, 'unauthorized'));
  });

  test('a resent or repeated scan counts once, and clearing keeps later scans and the count', async () => {
    const shopper = await newShopper();
    const [first, later] = [scanAt('10:00:00'), scanAt('11:00:00')];
    for (const body of [first, first, scanAt('10:00:02'), later]) await shopper(api.addScan, { body });
    expect((await shopper(api.getScans)).body).toMatchObject({
      items: [{ id: later.id }, { id: first.id }],
      next: null,
    });
    await shopper(api.clearScans, { query: { until: first.scannedAt } });
    expect((await shopper(api.getScans)).body.items).toMatchObject([{ id: later.id }]);
    expect((await shopper(api.getMe)).body.scanCount).toBe(2);
  });

  test('a list edit with an older revision changes nothing, even after a removal', async () => {
    const shopper = await newShopper();
    const params = { list: 'repurchase', barcode: KNOWN };
    const put = (quantity, revision) => shopper(api.putListItem, { params, body: { quantity, revision } });
    await put(3, 20);
    await put(1, 10);
    expect((await shopper(api.getLists)).body.items).toMatchObject([
      { ...params, quantity: 3, product: { barcode: KNOWN } },
    ]);
    await shopper(api.deleteListItem, { params, query: { revision: 30 } });
    await put(2, 25);
    expect((await shopper(api.getLists)).body.items).toEqual([]);
  });

  test('a rating needs a known product, and can be taken back', async () => {
    const shopper = await newShopper();
    const body = { criteria: { taste: 4 } };
    expect(await shopper(api.putRating, { params: { barcode: UNKNOWN }, body })).toMatchObject(
      refusal(404, 'product_unknown'),
    );
    expect(await shopper(api.putRating, { params: { barcode: KNOWN }, body })).toMatchObject({
      body: { scoreAvg: null },
    });
    expect((await shopper(api.getRatings)).body.items).toMatchObject([{ barcode: KNOWN, overall: 4 }]);
    await shopper(api.deleteRating, { params: { barcode: KNOWN } });
    expect((await shopper(api.getRatings)).body.items).toEqual([]);
  });

  test('a submission is seen by its sender alone, and a known product cannot be submitted', async () => {
    const [sender, other] = [await newShopper(), await newShopper()];
    const submit = (shopper, barcode, name) =>
      shopper(api.submitProduct, { body: { barcode, name, maker: 'Kervelan', kind: 'food' } });
    const params = { barcode: UNKNOWN };
    expect(await submit(sender, KNOWN, 'Miel')).toMatchObject(refusal(409, 'product_known'));
    await submit(sender, UNKNOWN, 'Galettes');
    expect(await other(api.getSheet, { params })).toMatchObject(refusal(404, 'product_unknown'));
    expect((await submit(other, UNKNOWN, 'Palets')).body).toMatchObject({ name: 'Palets' });
    expect((await sender(api.getSheet, { params })).body).toMatchObject({
      name: 'Galettes',
      status: 'pending',
    });
  });

  test('a share opens with no identity, and an unknown one is refused', async () => {
    const shopper = await newShopper();
    const items = [
      { barcode: KNOWN, quantity: 2 },
      { text: 'Bananes', quantity: 1 },
    ];
    const { token } = (await shopper(api.createShare, { body: { kind: 'list', items } })).body;
    expect((await call(api.getShare, { params: { token } })).body.items).toMatchObject(items);
    expect(await call(api.getShare, { params: { token: 'A'.repeat(22) } })).toMatchObject(
      refusal(404, 'share_unknown'),
    );
  });

  test('a new shopper has no alert and no thread, and an unknown recall is refused', async () => {
    const shopper = await newShopper();
    for (const endpoint of [api.getAlerts, api.getThreads])
      expect((await shopper(endpoint)).body.items).toEqual([]);
    expect(await call(api.getRecall, { params: { id: '999999' } })).toMatchObject(
      refusal(404, 'recall_unknown'),
    );
  });
}
