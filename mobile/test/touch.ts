/** What a finger does to the app that `launchApp` started. Each waits for the app to come to rest. */
import { fireEvent, screen } from '@testing-library/react-native';

import { TAB_ROLE } from '../src/components/Touchable';
import { launchApp, settle } from './launchApp';
import { phone } from './phone';

export const press = (name, role = 'button') =>
  settle(() => fireEvent.press(screen.getByRole(role === 'tab' ? TAB_ROLE : role, { name })));

export const fill = (label, text) => settle(() => fireEvent.changeText(screen.getByLabelText(label), text));

export const submit = (label) => settle(() => fireEvent(screen.getByLabelText(label), 'submitEditing'));

export async function typeCode(code) {
  await fill(/^Type a barcode/, code);
  await submit(/^Type a barcode/);
}

export const show = (...code) => settle(() => phone.showBarcode(...code));

/** Starts the app by one of its links. */
export function launchAt(path, options = undefined) {
  phone.launchUrl = `productscanner://${path}`;
  return launchApp(options);
}

/** Moves the phone's clock, and no timer. */
export function pass(ms) {
  const now = Date.now() + ms;
  jest.spyOn(Date, 'now').mockReturnValue(now);
}

afterEach(() => Date.now.mockRestore?.());
