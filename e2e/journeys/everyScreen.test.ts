import { inEveryLook } from '../support/looks';
import { button, fillList, SAMPLE_LIST, SAMPLES, shown, tab, tokenOf } from '../support/shopper';
import { expect } from '../support/test';

const OAT_BISCUITS = '9521234000310';
const MISLABELLED = '9521234000327';
const HAM = '9521234000341';
const LIP_BALM = '9521234000365';

/** A changed product, a new one, one that is not the maker's, a bad barcode and a column that is not read. */
const UPLOAD = `barcode;name;price
${SAMPLES.biscuits};Sablés fins;3
${SAMPLES.unknown};Crêpes dentelle;4
9529000000014;Cidre;5
12345;Carte cadeau;20`;

inEveryLook('the tabs, sheets and lists', async ({ page, server, texts, press, see }) => {
  async function scan(code) {
    await page.getByRole('textbox').fill(code);
    await page.keyboard.press('Enter');
  }

  await see('settings', texts.settings.beep);
  await press(texts.settings.deleteData);
  await see('delete', texts.settings.deleteWarning);
  await press(texts.common.cancel);
  await press(texts.settings.sources);
  await see('sources', texts.sources.recalls);
  await press(texts.common.back);
  await tab(page, texts.tabs.Lists).click();
  await see('lists-empty', texts.lists.empty);

  await tab(page, texts.tabs.Scan).click();
  await scan(SAMPLES.biscuits);
  await see('sheet', texts.sheet.nutrition);
  await shown(page, texts.recall.samples).scrollIntoViewIfNeeded();
  await see('sheet-end', texts.sheet.nutrition);
  await page.getByRole('button', { name: texts.recall.banner }).click();
  await see('recall', texts.recall.whatToDo);
  await press(texts.common.back);
  await press(texts.sheet.rate);
  await page.getByRole('radio').nth(3).click();
  await see('rate', texts.rate.hint);
  await press(texts.common.save);
  await press(texts.sheet.openPhoto.replace('{{name}}', 'Sablés aux noisettes'));
  await see('photo', 'Sablés aux noisettes');
  await press(texts.common.back);
  for (const [name, text] of [
    ['shampoo', texts.sheet.inLabelOrder],
    ['nameOnly', texts.sheet.ingredients],
    ['unknownRecalled', texts.unknown.title],
  ]) {
    await press(texts.sheet.scanAnother);
    await scan(SAMPLES[name]);
    await see(name, text);
  }
  await press(texts.sheet.scanAnother);
  await see('scanner', texts.scanner.aim);

  await tab(page, texts.tabs.History).click();
  await see('history', texts.common.today);
  await tab(page, texts.history.latest).click();
  await see('latest', 'Miel de châtaignier');
  await tab(page, texts.tabs.Inbox).click();
  await see('inbox', texts.inbox.new);

  for (const list of ['repurchase', 'favourite']) await fillList(server, page, list, SAMPLE_LIST);
  await page.goto('/app/lists');
  await see('lists', 'Bananes');
  await press(texts.common.options.replace('{{name}}', 'Sablés aux noisettes'));
  await see('row-menu', texts.lists.quantity);
  await press(texts.common.close);
  await press(texts.lists.add);
  await page.keyboard.type('sa');
  await see('add', 'Sablés aux noisettes');
  await press(texts.common.back);
  await press(texts.lists.scanToTick);
  await scan(SAMPLES.honey);
  await see('scan-to-tick', texts.lists.ticked);
  await scan(SAMPLES.biscuits);
  await see('interruption', texts.lists.leaveIt);
  await press(texts.lists.leaveIt);
  await press(texts.lists.done);
  await tab(page, texts.lists.favourite).click();
  await press(texts.lists.sort);
  await page.getByRole('radio', { name: texts.lists.byMaker }).click();
  await see('favourites', 'Rucher Montalbe');

  const body = { kind: 'list', items: SAMPLE_LIST };
  const { token } = await server.call('POST', '/shares', { token: await tokenOf(page), body });
  await page.goto(`/app/share/${token}`);
  await see('shared-list', 'Bananes');
});

inEveryLook('the screens for choosing and sharing', async ({ page, server, texts, press, see, visit }) => {
  await page.getByRole('button', { name: texts.avoid.title }).click();
  for (const name of [texts.allergen.nuts, texts.avoidGroup.pork, texts.avoidGroup.fragranceAllergens])
    await page.getByRole('checkbox', { name, exact: true }).click();
  await see('avoid', texts.avoid.private);

  await page.goto('/app/search');
  await page.getByRole('textbox', { name: texts.search.field }).fill('sables');
  await see('search', 'Sablés aux noisettes');
  await visit('recalls', 'all-recalls', page.getByRole('button', { name: 'Sablés' }));
  await visit(`product/${SAMPLES.biscuits}?lot=X1`, 'other-lot', 'X1');
  await press(texts.compare.title);
  await see('compare-with', 'Palets au sarrasin');
  await visit(`compare/${SAMPLES.biscuits},${OAT_BISCUITS},${HAM}`, 'compare', 'Jambon blanc');

  await visit(`product/${HAM}`, 'additives', texts.glance.title);
  await page.getByRole('button', { name: 'E250' }).click();
  await see('additive-explained', texts.substance.avoid);
  await visit(`product/${MISLABELLED}`, 'conflict', texts.glance.title);
  await visit(`product/${LIP_BALM}`, 'cosmetic', texts.sheet.inLabelOrder);
  await page
    .getByRole('button', { name: /^Linalool/ })
    .first()
    .click();
  await see('cosmetic-explained', page.getByRole('link', { name: '1223/2009' }));

  await visit(`product/${SAMPLES.nameOnly}/add-photo`, 'add-photo', texts.contribute.photoHint);
  await visit(`product/${SAMPLES.nameOnly}/report`, 'report', texts.contribute.reportHint);
  await visit('household', 'household', texts.household.pitch);
  await press(texts.household.invite);
  await see('invitation', texts.household.scanIt);
  const host = await server.call('POST', '/identity', { body: {} });
  const invitation = await server.call('POST', '/household/invitations', { token: host.token });
  await visit(`join/${invitation.token}`, 'join', texts.household.joinTitle);
  await press(texts.household.join);
  await press(texts.household.titleWithSize.replace('{{number}}', '2'));
  await see('members', texts.household.thisPhone);

  await visit('offline', 'offline', button(page, texts.offline.download));
  await press(texts.offline.download);
  await see('offline-ready', texts.offline.ready.split('{{')[0]);
});

inEveryLook('the console and the review', async ({ page, server, texts, press, see, visit }) => {
  async function signIn(email) {
    await page.getByRole('textbox', { name: texts.maker.email }).fill(email);
    const code = await server.signInCode(() => press(texts.maker.sendCode));
    await page.getByLabel(texts.maker.code).fill(code);
    await press(texts.maker.signIn);
  }
  const body = { id: crypto.randomUUID(), text: 'Le paquet fait 150 g' };
  await server.call('POST', `/products/${SAMPLES.biscuits}/reports`, { token: await tokenOf(page), body });

  await visit('maker/apply', 'apply', texts.apply.intro);
  await visit('maker', 'console-sign-in', texts.maker.intro);
  await signIn('contact@kervelan.example');
  await see('console-store', texts.maker.mailsHint);
  await tab(page, texts.feedback.title).click();
  await see('console-feedback', texts.feedback.scannedBy);
  await tab(page, texts.maker.products).click();
  await see('console-products', 'Sablés aux noisettes');
  await page.getByRole('button', { name: 'Galettes pur beurre,' }).click();
  await see('editor', texts.editor.ingredientsHint);
  await tab(page, texts.maker.preview).click();
  await see('editor-preview', texts.glance.title);
  await press(texts.common.back);

  await press(texts.upload.title);
  await see('upload', texts.upload.intro);
  const chooser = page.waitForEvent('filechooser');
  await press(texts.upload.choose);
  await (await chooser).setFiles({ name: 'gamme.csv', mimeType: 'text/csv', buffer: Buffer.from(UPLOAD) });
  await see('upload-report', texts.upload.notYet);
  await press(texts.upload.confirm);
  await expect(shown(page, texts.upload.done)).toBeVisible();

  await page.goto('/app/review');
  await signIn('operator@scanner.example');
  await see('review', 'Sablés');
  for (const kind of ['claim', 'report']) {
    await page.getByRole('button', { name: `${texts.review[kind]} ·` }).click();
    await see(`review-${kind}`, button(page, texts.review.approve));
    await press(texts.common.back);
  }
});
