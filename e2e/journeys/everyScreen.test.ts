import { inspect } from '../support/inspect';
import { button, fillList, SAMPLE_LIST, SAMPLES, shown, tab, tokenOf } from '../support/shopper';
import { expect, test } from '../support/test';
import { textsIn } from '../support/texts';

const [de, en] = ['de', 'en'].map(textsIn);

const LOOKS = [
  { texts: en, locale: 'en-GB', theme: 'dark', hand: 'right', width: 390, height: 844 },
  { texts: de, locale: 'de-DE', theme: 'light', hand: 'left', width: 320, height: 640 },
];

for (const { texts, locale, theme, hand, ...viewport } of LOOKS) {
  test(`each of the shopper's screens is accessible and whole: ${locale}, ${theme}, ${hand} hand, ${viewport.width} pt`, async ({
    openPhone,
    server,
  }) => {
    test.slow();
    const { page } = await openPhone({ locale, viewport });
    const press = (name) => button(page, name).click();
    async function see(name, text) {
      await expect(shown(page, text).first()).toBeVisible();
      await inspect(page, `${locale}-${name}`);
    }
    async function scan(code) {
      await page.getByRole('textbox', { name: texts.scanner.typeCode }).fill(code);
      await page.keyboard.press('Enter');
    }

    await see('welcome', texts.welcome.privacy);
    await press(texts.welcome.start);
    await tab(page, texts.tabs.Settings).click();
    for (const name of [theme, hand]) await page.getByRole('radio', { name: texts.settings[name] }).click();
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
    await page.locator('button:has(img[src*="/photos/"]):visible').click();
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
}
