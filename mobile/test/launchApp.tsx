/**
 * Starts the whole app on the stand-in phone (`./phone`) and server (`./backend`), and resolves once it is at rest.
 *
 *   const { shopper } = await launchApp();                  // onboarded, in English, on the Scanner
 *   await launchApp({ preferences: { language: 'it' } });   // or { onboarded: false }; `gateway` replaces push
 *   phone.launchUrl = 'productscanner://lists';             // before the launch, to open on a link
 *   await settle(() => shopper.lists.add('favourite', [{ barcode: A }]));
 *   await settle(() => backend.goOffline());                // any action, inside `act`, then waits for the app
 *   await launchApp();                                      // again: kills the app, and starts it on what it stored
 *
 * Find things with @testing-library/react-native's `screen`. The app is stopped after each test.
 */
import '../src/services/device/polyfills';

import { setTimeout as nextTimers } from 'node:timers/promises';

import { notifyManager } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';

import { App } from '../App';
import { inAct } from './act';
import { backend } from './backend';
import { startProcess } from './process';

// By default queries tell screens from a timer, which would fire after `settle`, or never with fake timers.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

/** Strings outside a Text are an error on a phone, and pass unseen in a browser. */
function looseStrings(node) {
  if (!node || typeof node === 'string') return node ?? [];
  return node.type === 'Text'
    ? []
    : (Array.isArray(node) ? node : (node.children ?? [])).flatMap(looseStrings);
}

/** A sheet is drawn over three frames, and its last part makes a request. */
const FRAMES_TO_REST = 3;

export async function settle(action = undefined) {
  await inAct(async () => {
    await action?.();
    await backend.quiet();
  });
  // React runs the effects of the last render as `act` ends, and they may start more work or ask for a frame.
  for (let frame = 0; frame < FRAMES_TO_REST; frame++) await inAct(() => nextTimers().then(backend.quiet));
  expect(looseStrings(screen.toJSON())).toEqual([]);
}

export async function launchApp({ preferences = undefined, gateway = undefined } = {}) {
  const started = await startProcess(
    { preferences, gateway, wrap: inAct },
    (app) => render(<App services={app} />).unmount,
  );
  await settle();
  await settle();
  return started;
}
