import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { A, aRecall, backend } from '../backend';
import { closeKeyboard, focusField, KEYBOARD_HEIGHT, roomUnder, SYSTEM_BAR_HEIGHT } from '../keyboard';
import { launchApp, settle } from '../launchApp';
import { openList, typedLines } from '../lists';
import { fill, launchAt, press, typeCode } from '../touch';

const lastField = () => screen.root.findAll(({ type }) => type === 'TextInput').at(-1);
const ancestorsOf = (node) => (node ? [node, ...ancestorsOf(node.parent)] : []);

beforeEach(() => {
  useSafeAreaInsets.mockReturnValue({ top: 40, right: 0, bottom: SYSTEM_BAR_HEIGHT, left: 0 });
});

test.each([
  ['the Scanner', () => launchApp()],
  ['the lot check', () => launchAt(`recall/honey?barcode=${A}`)],
  ['a report', () => launchAt(`product/${A}/report`)],
  ['a maker’s sign-in', () => launchAt('maker')],
  ['a line’s drawer', () => openList(typedLines('sel')).then(() => press('Options for sel'))],
])('%s makes room for the keyboard, and its buttons take the first tap', async (_, open) => {
  backend.addRecall(aRecall(A, { id: 'honey' }));
  await open();
  await focusField();
  expect(roomUnder(lastField())).toBe(KEYBOARD_HEIGHT);
  for (const { props } of ancestorsOf(lastField()).filter(({ type }) => type === 'RCTScrollView'))
    expect(props.keyboardShouldPersistTaps).toBe('handled');

  await settle(closeKeyboard);
  expect(roomUnder(lastField())).toBe(0);
});

test('the search, which opens while a name is being typed, makes room for the open keyboard', async () => {
  await launchApp();
  await focusField();
  await fill(/^Type a barcode/, 'm');
  await focusField();
  expect(roomUnder(screen.getByLabelText('Search for a product'))).toBe(KEYBOARD_HEIGHT);
});

test('a mistyped code keeps the keyboard, and a right one closes it', async () => {
  await launchApp();
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await typeCode('9521234000014');
  expect(dismiss).not.toHaveBeenCalled();
  await typeCode('9521234000013');
  expect(dismiss).toHaveBeenCalled();
});
