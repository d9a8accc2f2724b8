import { userSettings } from '@scanner/domain';
import { AppState, type AppStateStatus } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { i18n } from '../i18n';
import type { AppProblem } from '../types/feedback';
import { type Preferences, preferences as preferencesSchema } from '../types/preferences';
import type { Emitter, Unsubscribe } from '../utils/emitter';
import { inBackground, onceUntilSuccess } from '../utils/tasks';
import { SHOPPER_TOKEN } from './api/identity';
import { type CameraPermission, createCameraPermission } from './device/camera';
import { watchNetwork } from './device/network';
import { phoneLanguage } from './device/region';
import { createErasure } from './erasure';
import { createMakerSession, type MakerSession } from './maker/session';
import { createOfflineCatalogue, type OfflineCatalogue } from './offline/offlineCatalogue';
import { createProblemEmitter } from './problems';
import type { PushGateway } from './push/gateway';
import { createShopper, type Shopper } from './shopperServices';
import { sendSignOuts } from './signIn/signOuts';
import { openKeyValueStore } from './storage/keyValueStore';
import { watchOtherTabs } from './storage/otherTabs';
import { createSavedValue } from './storage/savedValue';

/** The whole app below its screens. */
export interface AppServices {
  problems: Emitter<AppProblem>;
  preferences: StoreApi<Preferences>;
  status: StoreApi<{ isOnline: boolean; isInFront: boolean }>;
  shopper: StoreApi<Shopper>;
  maker: MakerSession;
  camera: CameraPermission;
  offlineCatalogue: OfflineCatalogue;
  /** Reads what the first screen needs. It needs no network. */
  load: () => Promise<void>;
  /** Follows the network and the app's state, until the returned function is called. */
  run: () => Unsubscribe;
  prefer: (choice: Partial<Preferences>) => Promise<void>;
  /** Asks for the permission when turning on; false when the system refuses. */
  setNotifications: (wanted: boolean) => Promise<boolean>;
  /** False while the server has yet to confirm. The phone is wiped either way. */
  deleteMyData: () => Promise<boolean>;
}

export function createAppServices(gateway?: PushGateway): AppServices {
  const problems = createProblemEmitter();
  const preferences = createSavedValue<Preferences>(
    openKeyValueStore('device', problems.emit),
    'preferences',
    preferencesSchema,
    {
      language: phoneLanguage(),
      handedness: 'right',
      logo: 1,
      beep: 'classic',
      notificationsOn: true,
      pushToken: null,
      theme: 'dark',
      listOrder: null,
      onboarded: false,
    },
  );
  const offlineCatalogue = createOfflineCatalogue(() =>
    inBackground(shopper.getState().sheets.rereadLocal()),
  );
  const newShopper = (): Shopper =>
    createShopper({
      report: problems.emit,
      preferences: preferences.value.getState,
      readOffline: offlineCatalogue.readSheet,
      gateway,
    });

  const shopper = createStore(newShopper);
  const status = createStore(() => ({ isOnline: true, isInFront: false }));
  const maker = createMakerSession(problems.emit);
  const camera = createCameraPermission();
  const erasure = createErasure();

  async function replaceShopper(): Promise<void> {
    await erasure.erase(shopper.getState());
    await preferences.update((current) => ({ ...current, pushToken: null }));
    await reopenShopper();
  }

  async function reopenShopper(): Promise<void> {
    const fresh = newShopper();
    await fresh.load();
    // Another tab can cause two of these at once, and the first must not be left running.
    shopper.getState().stop();
    shopper.setState(fresh, true);
  }

  function follow(): void {
    const { isOnline, isInFront } = status.getState();
    const isAwake = isOnline && isInFront;
    for (const side of [shopper.getState(), maker.services.getState()]) side?.[isAwake ? 'wake' : 'sleep']();
    if (isAwake) erasure.sendDeletions();
    else erasure.pause();
    if (isAwake) inBackground(sendSignOuts());
  }

  // Left running under an identity that another tab has deleted, this one would bring its data back.
  watchOtherTabs((key) => {
    if (!key.endsWith(SHOPPER_TOKEN)) return;
    shopper.getState().stop();
    inBackground(reopenShopper().then(follow));
  });

  preferences.value.subscribe(
    ({ language }) => language !== i18n.language && inBackground(i18n.changeLanguage(language)),
  );

  function onAppStateChange(state: AppStateStatus): void {
    // iOS is "inactive" under its own prompts and dialogs, which is not leaving the app.
    const isInFront = state !== 'background';
    if (isInFront !== status.getState().isInFront) status.setState({ isInFront });
    if (state === 'active') inBackground(camera.check());
  }

  async function prefer(choice: Partial<Preferences>): Promise<void> {
    await preferences.update((current) => ({ ...current, ...choice }));
    if (Object.keys(choice).some((name) => name in userSettings.shape))
      await shopper.getState().sendSettings();
  }

  return {
    ...{ problems, status, shopper, maker, camera, prefer },
    offlineCatalogue,
    preferences: preferences.value,

    load: onceUntilSuccess(async () => {
      const [{ language }, wasInterrupted] = await Promise.all([
        preferences.load(),
        // An unreadable keychain must not keep the shopper from their lists.
        erasure.wasInterrupted().catch(() => false),
        shopper.getState().load(),
      ]);
      await i18n.changeLanguage(language);
      if (wasInterrupted) await replaceShopper();
    }),

    run() {
      // Read now: the background check may have started this process long before it had a screen.
      onAppStateChange(AppState.currentState === 'background' ? 'background' : 'active');
      const appState = AppState.addEventListener('change', onAppStateChange);
      const stopNetwork = watchNetwork((isOnline) => {
        if (isOnline !== status.getState().isOnline) status.setState({ isOnline });
      });
      const stopUpdating = offlineCatalogue.keepUpdated(status);
      const stopFollowing = status.subscribe(follow);
      inBackground(shopper.getState().activeRecalls.load());
      follow();

      // Pause the services without stopping them: Android keeps the process, and may mount the app in it again.
      return () => {
        status.setState({ isInFront: false });
        stopUpdating();
        stopFollowing();
        stopNetwork();
        appState.remove();
      };
    },

    async setNotifications(wanted) {
      const pushToken = wanted ? await shopper.getState().push.register() : null;
      await prefer({ notificationsOn: pushToken !== null, pushToken });
      return !wanted || pushToken !== null;
    },

    async deleteMyData() {
      await replaceShopper();
      follow();
      return status.getState().isOnline && erasure.isConfirmed();
    },
  };
}
