import { checkDigit } from '@scanner/domain';

import { expect } from './test';

export const SAMPLES = {
  biscuits: '9521234000013',
  compote: '9521234000020',
  honey: '9521234000037',
  camembert: '9521234000112',
  wine: '9521234000174',
  shampoo: '9521234000204',
  nameOnly: '9521234000303',
  unknown: '9521234000983',
  unknownRecalled: '9521234000990',
};

export const SAMPLE_LIST = [
  { barcode: SAMPLES.biscuits },
  { barcode: SAMPLES.compote, ticked: true, quantity: 2 },
  { text: 'Bananes', quantity: 6 },
  { barcode: SAMPLES.shampoo, ticked: true },
  { barcode: SAMPLES.honey },
];

/** The sample catalogue has 36 products, from 1; later numbers are unknown codes. */
export function sampleBarcode(number) {
  const body = `9521234${String(number).padStart(5, '0')}`;
  return body + checkDigit(body);
}

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name: new RegExp(`^${name}`) });
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

export const start = (page) => button(page, 'Start scanning').click();

export async function typeCode(page, code) {
  await page.getByRole('textbox', { name: 'Type a barcode' }).fill(code);
  await page.keyboard.press('Enter');
}

/** Scans by hand, and comes back to the Scanner. */
export async function scanAndReturn(page, code) {
  await typeCode(page, code);
  await button(page, 'Scan another product').click();
}

/** The shopper's token, to ask the server what it holds for them. */
export async function tokenOf(page) {
  const read = () => page.evaluate(() => localStorage.getItem('secret/shopper.token'));
  await expect.poll(read).not.toBeNull();
  return read();
}

/** Puts products and lines of text on the server's list, for the phone to find at its next start. */
export async function fillList(server, page, list, items) {
  const token = await tokenOf(page);
  for (const [index, item] of items.entries()) {
    const { barcode, ...body } = { addedAt: new Date(Date.UTC(2026, 0, 1, 0, 0, index)), ...item };
    const path = barcode ? `items/${barcode}` : `lines/${crypto.randomUUID()}`;
    await server.call('PUT', `/lists/${list}/${path}`, { token, body });
  }
}
