import { readFile } from 'node:fs/promises';

import { inspect } from '../support/inspect';
import {
  askForCode,
  DESKTOP_CONSOLE,
  noteRecoveryCode,
  openReview,
  openSection,
  press,
  signIn,
} from '../support/makers';
import { button, SAMPLES, shown, start } from '../support/shopper';
import { expect, test } from '../support/test';

const [NOUGAT, HONEY, OUTSIDE_PREFIX] = ['9521234000037', '9521234000082', '9529000000014'];
const ANNE = 'anne@miel.example';
const NAME = 'Rucher <b>Montalbe</b>';

const SHOPIFY_EXPORT = `Handle,Title,Vendor,Variant Price,Variant Barcode
nougat-tendre,Nougat tendre,Montalbe,6.50,'${NOUGAT}
miel,=1+1 Miel,Montalbe,9.00,'${HONEY}
cire,Cire,Montalbe,4.00,'${OUTSIDE_PREFIX}
carte-cadeau,Carte cadeau,Montalbe,20.00,12345`;

test.use({ command: 'serve' });

test('a maker applies, is approved, uploads a shop export and corrects an allergen; a shopper sees it and buys', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const { page: maker } = await openPhone({ path: '/app/maker' });

  await test.step('the application outlasts a reload at its code step', async () => {
    await maker.getByRole('button', { name: 'I make this product' }).click();
    await maker.getByLabel('Company name').fill(NAME);
    await maker.getByLabel('Store address').fill('miel.example');
    await maker.getByLabel('GS1 prefixes').fill('952 1234');
    await inspect(maker, 'maker-apply');
    const code = await askForCode(server, maker, ANNE);
    await expect(maker.getByLabel('8-digit code')).toBeVisible();
    await maker.reload();
    await maker.getByLabel('8-digit code').fill(code);
    await press(maker, 'Send my application');
    await expect(shown(maker, 'Application sent')).toBeVisible();
  });

  const operator = await openReview(server, openPhone);
  await test.step('the operator approves, and the applicant is mailed', async () => {
    await operator.getByRole('button', { name: NAME }).click();
    await expect(shown(operator, ANNE)).toBeVisible();
    await inspect(operator, 'review-application');
    await press(operator, 'Approve');
    await expect(shown(operator, 'Nothing is waiting')).toBeVisible();
    await expect
      .poll(() => server.mails.at(-1))
      .toMatchObject({ to: ANNE, text: expect.stringContaining(`${NAME} is enrolled`) });
  });

  await test.step('the export is reported, then confirmed', async () => {
    await maker.goto('/app/maker');
    await signIn(server, maker, ANNE);
    await noteRecoveryCode(maker);
    await openSection(maker, 'Products');
    await press(maker, 'Upload a file');
    const chooser = maker.waitForEvent('filechooser');
    await press(maker, 'Choose a file');
    await (
      await chooser
    ).setFiles({ name: 'products_export.csv', mimeType: 'text/csv', buffer: Buffer.from(SHOPIFY_EXPORT) });
    await expect(shown(maker, 'Lines: 5')).toBeVisible();
    await inspect(maker, 'maker-upload');
    expect((await server.call('GET', `/products/${NOUGAT}`)).error).toBe('product_unknown');
    await press(maker, 'Confirm');
    await expect(shown(maker, '1 product waits for review')).toBeVisible();
    await inspect(maker, 'maker-uploaded');
  });

  await test.step('the barcode outside the prefix waits for the operator', async () => {
    await operator.reload();
    await operator.getByRole('button', { name: NAME }).click();
    await expect(shown(operator, 'Nothing under this barcode')).toBeVisible();
    await inspect(operator, 'review-claim');
    expect((await server.call('GET', `/products/${OUTSIDE_PREFIX}`)).error).toBe('product_unknown');
    await press(operator, 'Approve');
    await expect
      .poll(async () => (await server.call('GET', `/products/${OUTSIDE_PREFIX}`)).name)
      .toBe('Cire');
  });

  await test.step('an allergen is added, previewed and saved', async () => {
    await maker.getByRole('button', { name: /^Nougat tendre|Own page.*Nougat/ }).click();
    await expect(maker.getByLabel('Name', { exact: true })).toHaveValue('Nougat tendre');
    await inspect(maker, 'maker-editor');
    await maker.getByRole('group', { name: 'Contains' }).getByRole('checkbox', { name: 'Eggs' }).click();
    await inspect(maker, 'maker-editor-allergens');
    let previews = 0;
    maker.on('request', (request) => (previews += request.url().endsWith('/preview')));
    await openSection(maker, 'What shoppers see');
    await expect(maker.getByRole('link', { name: `Buy from ${NAME}` })).toBeVisible();
    await expect(shown(maker, 'Eggs')).toBeVisible();
    await inspect(maker, 'maker-preview');
    expect(previews, 'a preview is not announced as a change, which would reload it without end').toBe(1);
    await press(maker, 'Save');
    await expect(shown(maker, 'Product saved')).toBeVisible();
    expect(await server.cli('product', 'show', NOUGAT)).toMatch(
      /allergens.*(eggs.*anne@miel|anne@miel.*eggs)/,
    );
  });

  await test.step("a shopper scans it, reads the allergen and opens the product's page", async () => {
    const shopper = await openPhone({ camera: NOUGAT });
    shopper.allowPages('https://miel.example/');
    await start(shopper.page);
    await expect(shown(shopper.page, 'Eggs')).toBeVisible();
    await shopper.page.getByRole('link', { name: `Buy from ${NAME}` }).click();
    await expect.poll(() => shopper.openedPages).toEqual(['https://miel.example/products/nougat-tendre']);
  });

  await test.step('feedback hides that one scan, and its CSV holds no formula', async () => {
    await openSection(maker, 'Feedback');
    await expect(shown(maker, 'Fewer than 5')).toHaveCount(6);
    await inspect(maker, 'maker-feedback');
    const download = maker.waitForEvent('download');
    await press(maker, 'Save as CSV');
    expect(await readFile(await (await download).path(), 'utf8')).toContain(`"${HONEY}","'=1+1 Miel"`);
  });
});

test('at a desk, a product is found and corrected by keyboard alone', async ({ server, openPhone }) => {
  await server.writeFile('makers.csv', `name;emails;prefixes\nRucher;${ANNE};9521234`);
  await server.writeFile('products.csv', `barcode;name\n${SAMPLES.honey};Miel`);
  for (const kind of ['makers', 'products']) await server.cli('import', kind, `${kind}.csv`);
  const { page } = await openPhone(DESKTOP_CONSOLE);

  async function tabTo(control, key, text = '') {
    await expect(control).toBeVisible();
    for (
      let presses = 0;
      !(await control.evaluate((element) => element === document.activeElement));
      presses++
    ) {
      expect(presses, `presses of Tab to reach ${control}`).toBeLessThan(120);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.type(text);
    await page.keyboard.press(key);
  }

  const code = await server.signInCode(() => tabTo(page.getByLabel('Work e-mail'), 'Enter', ANNE));
  await tabTo(page.getByLabel('8-digit code'), 'Enter', code);
  await tabTo(button(page, 'I have kept it'), 'Enter');
  await tabTo(page.getByRole('tab', { name: 'Products' }), 'Enter');
  await tabTo(page.getByRole('button', { name: /^Miel/ }), 'Enter');
  await tabTo(
    page.getByRole('group', { name: 'May contain' }).getByRole('checkbox', { name: 'Nuts', exact: true }),
    'Space',
  );
  await tabTo(page.getByLabel('Salt (g)'), 'Enter', '0,02');
  await expect(shown(page, 'Product saved')).toBeVisible();
  expect(await server.call('GET', `/products/${SAMPLES.honey}`)).toMatchObject({
    traces: ['nuts'],
    nutrition: { values: { salt: 0.02 } },
  });
});
