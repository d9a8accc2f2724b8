import { screen } from '@testing-library/react-native';

import { A, aRecall, backend } from '../backend';
import { launchApp, settle } from '../launchApp';
import { openList, typedLines } from '../lists';
import { phone } from '../phone';
import { press } from '../touch';

const SITE = 'https://scanner.example';
const scannerField = () => screen.queryByLabelText(/^Type a barcode/);

function startWith(url) {
  phone.launchUrl = url;
  return launchApp();
}

const receive = (url) => launchApp().then(() => settle(() => phone.openLink(url)));

describe.each([
  ['starts the app', startWith],
  ['reaches the running app', receive],
])('a link that %s', (_, open) => {
  test.each([
    [`${SITE}/app/product/9521234000013`, 'Miel de lavande'],
    [`${SITE}/app/product/9521234000013/?fbclid=x`, 'Miel de lavande'],
    [`${SITE}/app/product/9521234000013#top`, 'Miel de lavande'],
    ['productscanner://product/9521234000013', 'Miel de lavande'],
    [`${SITE}/app/recall/honey`, /Verre/],
    [`${SITE}/app/avoid`, 'What I avoid'],
  ])('opens %s, with the Scanner behind it', async (url, text) => {
    backend.addRecall(aRecall(A, { id: 'honey', risk: 'Verre' }));
    await open(url);
    expect(screen.getAllByText(text)[0]).toBeVisible();
    await press('Back');
    expect(scannerField()).toBeVisible();
  });

  test.each([
    `${SITE}/app/`,
    `${SITE}/app/no/such/page`,
    `${SITE}/app/product/%E0%A4%A`,
    `${SITE}.other.example/app/avoid`,
  ])('leaves the Scanner in view for %s', async (url) => {
    await open(url);
    expect(scannerField()).toBeVisible();
  });
});

test('an open drawer, which is a window of its own, does not cover the screen that a link opens', async () => {
  await openList(typedLines('sel'));
  await press('Options for sel');
  const windows = () => screen.root.findAll(({ type }) => type === 'Modal').length;
  expect(windows()).toBe(1);
  await settle(() => phone.openLink(`${SITE}/app/product/${A}`));
  expect(windows()).toBe(0);
});
