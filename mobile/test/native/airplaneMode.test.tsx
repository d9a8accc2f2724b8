import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { aRecall, B, backend } from '../backend';
import { launchApp, settle } from '../launchApp';
import { names, openList, tick, typedLines } from '../lists';
import { phone } from '../phone';
import { launchAt, pass, press, show } from '../touch';

const tickedOnServer = () => [...backend.user.items.values()].filter(({ ticked }) => ticked);

async function tickInAirplaneMode() {
  await openList(typedLines('sel', 'riz'));
  await settle(backend.goOffline);
  await tick('sel');
}

test('a tick outlasts a restart in airplane mode, and is sent as soon as the mode ends', async () => {
  await tickInAirplaneMode();
  await launchApp();
  expect(names({ checked: true })).toEqual(['sel']);
  expect(tickedOnServer()).toEqual([]);

  await settle(backend.goOnline);
  expect(tickedOnServer()).toMatchObject([{ text: 'sel' }]);
  expect(names({ checked: true })).toEqual(['sel']);
});

test.each([
  ['the control centre', 'inactive'],
  ['the system’s settings', 'background'],
])('a tick is sent when airplane mode is turned off in %s', async (_, appState) => {
  await tickInAirplaneMode();
  await settle(() => phone.setAppState(appState));
  await settle(backend.goOnline);
  await settle(() => phone.setAppState('active'));
  expect(tickedOnServer()).toMatchObject([{ text: 'sel' }]);
});

test('after a start in airplane mode, a product never seen shows its recall, then its sheet', async () => {
  backend.addRecall(aRecall(B));
  await launchApp();
  await settle(backend.goOffline);
  await launchApp();
  await show('9521234000020');
  expect(screen.getByText('Recalled: check your lot')).toBeVisible();

  await settle(backend.goOnline);
  expect(screen.getByRole('heading', { name: 'Sablés au beurre' })).toBeVisible();
});

test.each([
  ['wifi', true],
  ['cellular', false],
  ['hotspot', Platform.OS === 'ios'],
])('back on %s after two days, the offline catalogue updates by itself: %s', async (type, isUpdated) => {
  await launchAt('offline');
  await press('Download');
  await press('Back');
  await settle(backend.goOffline);
  backend.requests.splice(0);
  pass(48 * 60 * 60 * 1000);

  phone.networkType = type;
  await settle(backend.goOnline);
  expect(backend.requestsTo('getOfflineCatalogue').length > 0).toBe(isUpdated);
});
