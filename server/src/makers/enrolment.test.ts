import { api } from '@scanner/domain';
import { expect, test } from 'vitest';

import { byCause, jsonLines, operatorOf } from '../../test/catalogue';
import { signIn } from '../../test/fixtures';
import { A, B, C, testServer } from '../../test/server';
import { connect } from '../../test/socket';
import { listMakers, resetMakerKey, restoreRepresentative, revokeRepresentative } from './administration';
import { publishMakerKey } from './keys';
import { makerBrands, makerPrefixes, makers } from './tables';

const server = testServer();
const { loadProducts, loadMakers, sheetOf } = operatorOf(server);

const ELISE = 'elise@miel.example';
const HONEY = `name;store_url;emails;prefixes\nRucher d'Élise;miel.example/ancien;${ELISE};9521234\n`;
const [ELSEWHERE, UNCLAIMED] = ['9529999000019', '012345006784'];

const makerNameOf = async (barcode) => (await sheetOf(barcode)).maker?.name ?? null;

test.each([false, true])(
  'own row, then longest prefix, then brand (makers first: %s)',
  async (makersFirst) => {
    const steps = [
      () =>
        loadProducts(
          `ean;nom;fabricant;brands\n${A};a;RUCHER D’ELISE;Ty Breiz\n${B};b;;Ty Breiz\n${C};c;;\n` +
            `${ELSEWHERE};d;;Inconnue au bataillon, ty-breiz\n${UNCLAIMED};e;;Autre`,
        ),
      () =>
        loadMakers(
          "nom;marques;préfixes\nRucher d'Élise;;\nCourt;;9521234\nLong;;952123400002\nMarque;Ty Breiz;",
        ),
    ];
    for (const step of makersFirst ? steps.toReversed() : steps) await step();
    expect(await Promise.all([A, B, C, ELSEWHERE, UNCLAIMED].map(makerNameOf))).toEqual([
      "Rucher d'Élise",
      'Long',
      'Court',
      'Marque',
      null,
    ]);
  },
);

test('the report gives each maker of the file its products, and links follow later changes', async () => {
  await loadProducts(`ean;nom;marque\n${A};a;Ty\n${B};b;Ty\n${C};c;Zed`);
  expect((await loadMakers('name,brands\nKerlan,Ty\nZed SA,Zed')).makers).toMatchObject([
    { name: 'Kerlan', productCount: 2 },
    { name: 'Zed SA', productCount: 1 },
  ]);
  await loadProducts(`ean;nom;marque\n${B};b;Zed`);
  expect(await makerNameOf(B)).toBe('Zed SA');
  expect((await loadMakers('name,brands\nKerlan,none')).makers).toMatchObject([
    { name: 'Kerlan', productCount: 0 },
  ]);
  expect(await Promise.all([A, B].map(makerNameOf))).toEqual([null, 'Zed SA']);
});

test("a spreadsheet's maker is enrolled for a later file to fill in, and open data's is not", async () => {
  await loadProducts(jsonLines({ code: B, product_name: 'b', brand_owner: 'Géant SA' }));
  await loadProducts(`ean;nom;fabricant\n${ELSEWHERE};Miel;rucher d'elise`);
  const [named, ...others] = await listMakers(server.db);
  expect([named, others]).toMatchObject([{ productCount: 1, representatives: [] }, []]);
  expect(await sheetOf(B)).toMatchObject({ maker: null, makerName: 'Géant SA' });

  await loadMakers(HONEY);
  expect(await sheetOf(ELSEWHERE)).toMatchObject({
    maker: { id: named.id, name: "Rucher d'Élise" },
    storeUrl: 'https://miel.example/ancien',
  });
});

test('a pending submission links to nobody', async () => {
  const shopper = await server.newShopper();
  await shopper.call(api.submitProduct, { body: { barcode: A, name: 'Miel', maker: "Rucher d'Élise" } });
  await loadMakers(HONEY);
  const { body } = await shopper.call(api.getSheet, { params: { barcode: A } });
  expect(body).toMatchObject({ maker: null, storeUrl: null });
});

test('lists are read as people type them, and rows of one maker add up', async () => {
  const report = await loadMakers(
    '\ufeffNos fabricants\r\nNom;E-mails;Marques;Préfixes\r\n' +
      'Kerlan;"Anne Le Goff <Anne@Kerlan.example>; b@kerlan.example c@kerlan.example";"Ty Breiz\nKer";952 1234, 9525678 9526000\r\n' +
      'kerlan;d@kerlan.example;;9527000,9528000\r\n',
  );
  expect(report.leftOut).toEqual([]);
  expect(report.makers[0].representatives.map(({ email }) => email.split('@')[0])).toEqual([
    'anne',
    'b',
    'c',
    'd',
  ]);
  expect([await server.db.$count(makerBrands), await server.db.$count(makerPrefixes)]).toEqual([2, 5]);
});

test('bad values are named with their lines, take nothing away and stop nothing', async () => {
  await loadProducts(`ean;nom\n${A};Miel`);
  await loadMakers(HONEY);
  const report = await loadMakers(
    `name;store_url;emails;prefixes\nRucher d'Élise;javascript:alert(1);élise;9,52123E+06\n;a.example;;\nRival;;${ELISE};9521234, 952`,
  );
  expect(byCause(report.skipped)).toEqual({ 'no name': [3] });
  expect(report.leftOut.map(({ cause, places }) => `${places} ${cause}`)).toEqual([
    '2 store_url: only https addresses are accepted',
    '2 emails: not an e-mail address',
    expect.stringMatching(/^2 prefixes: scientific notation/),
    '4 prefixes: not a GS1 company prefix of 4 to 12 digits',
    expect.stringMatching(/^4 emails: represents another maker/),
    '4 prefixes: belongs to another maker',
  ]);
  expect(await sheetOf(A)).toMatchObject({
    makerName: "Rucher d'Élise",
    storeUrl: 'https://miel.example/ancien',
  });
});

test.each(['ean', 'code', 'GTIN'])('a products file headed %s is not taken for makers', async (heading) => {
  await expect(loadMakers(`${heading};nom\n${A};Miel`)).rejects.toThrow('import products');
  expect(await server.db.$count(makers)).toBe(0);
});

test.each(['https://miel.example/nouveau', null])(
  "the maker's own links (%s) outlast old files",
  async (url) => {
    const loadBoth = () =>
      loadProducts(`ean;nom;boutique\n${A};Miel;miel.example/pot`).then(() => loadMakers(HONEY));
    await loadBoth();
    const elise = await signIn(server, ELISE);
    await elise.call(api.putMakerStore, { body: { storeUrl: url } });
    await elise.call(api.putProductPage, { params: { barcode: A }, body: { pageUrl: url } });
    expect((await loadBoth()).leftOut).toMatchObject([{ cause: expect.stringContaining('set its own') }]);
    expect(await sheetOf(A)).toMatchObject({ storeUrl: url, makerStoreUrl: url });
  },
);

test('revoking ends sessions and sockets at once, and only restoring undoes it', async () => {
  await loadMakers(HONEY);
  const elise = await signIn(server, ELISE);
  const socket = await connect(server.app, elise.token);

  expect(await revokeRepresentative(server.db, ' Elise@miel.example', server.now)).toBe("Rucher d'Élise");
  await socket.closed;
  expect(await loadMakers(HONEY)).toMatchObject({
    makers: [{ representatives: [{ email: ELISE, revoked: true }] }],
    leftOut: [{ cause: expect.stringContaining('maker restore') }],
  });

  await restoreRepresentative(server.db, ELISE);
  expect((await elise.call(api.getMaker)).status).toBe(401);
  expect((await (await signIn(server, ELISE)).call(api.getMaker)).status).toBe(200);
});

test('a revoked address can be given to another maker', async () => {
  await loadMakers(HONEY);
  await revokeRepresentative(server.db, ELISE, server.now);
  await loadMakers(`name;emails\nKerlan;${ELISE}`);
  expect(await restoreRepresentative(server.db, ELISE)).toBe('Kerlan');
});

test('after a reset there is no key, and the next one has a higher version', async () => {
  await loadProducts(`ean;nom\n${A};Miel`);
  const [{ id }] = (await loadMakers(HONEY)).makers;
  await publishMakerKey(server.db, id, { publicKey: 'first', wrappedPrivateKey: 'first' });
  await resetMakerKey(server.db, "rucher d'elise");
  expect((await sheetOf(A)).makerKey).toBeNull();
  const next = await publishMakerKey(server.db, id, { publicKey: 'second', wrappedPrivateKey: 'second' });
  expect(next.version).toBe(2);
});

test('an unknown maker or address is refused', async () => {
  await expect(resetMakerKey(server.db, 'Personne')).rejects.toThrow('No maker');
  await expect(revokeRepresentative(server.db, ELISE, server.now)).rejects.toThrow('No representative');
});
