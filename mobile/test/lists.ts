/** What tests of the Lists tab do and look at. */
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { A, B, C } from './backend';
import { settle } from './launchApp';
import { launchAt, press } from './touch';

// Toasts must outlast a test, however busy the machine is.
const { setTimeout: realSetTimeout } = globalThis;
beforeEach(() => {
  globalThis.setTimeout = (run, ms, ...rest) =>
    realSetTimeout(ms > 2000 ? () => undefined : run, ms, ...rest);
});
afterEach(() => void (globalThis.setTimeout = realSetTimeout));

export const [HONEY, BISCUITS, SHAMPOO] = ['Miel de lavande', 'Sablés au beurre', 'Shampoing doux'];

export const placeOf = (node, edge) =>
  StyleSheet.flatten(node.props.style)?.[edge] ?? placeOf(node.parent, edge);

/** Rows are recycled, so their order is in their cells' positions. */
export const names = (state = {}) =>
  screen
    .queryAllByRole('checkbox', state)
    .sort((one, other) => placeOf(one, 'top') - placeOf(other, 'top'))
    .map(({ props }) => props.accessibilityLabel.replace('In basket: ', ''));

export const tick = (name) => press(`In basket: ${name}`, 'checkbox');
export const typedLines = (...texts) => texts.map((text) => ({ text }));
export const lines = (count) => Array.from({ length: count }, (_, index) => ({ text: `Item ${index + 1}` }));

export async function openList(items = [A, B, C].map((barcode) => ({ barcode })), list = 'repurchase') {
  const { shopper } = await launchAt(`lists?list=${list}`);
  await settle(() => shopper.lists.add(list, items));
  return shopper;
}
