import type { UserSettings } from '@scanner/domain';
import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';

import chime from '../../../assets/sounds/chime.wav';
import classic from '../../../assets/sounds/classic.wav';
import soft from '../../../assets/sounds/soft.wav';
import { inBackground, onceUntilSuccess } from '../../utils/tasks';

type Beep = UserSettings['beep'];

const SOUNDS = { classic, soft, chime };
const players = new Map<Beep, AudioPlayer>();

// The beep obeys the silent switch, and never interrupts the shopper's music.
const setAudioMode = onceUntilSuccess(() =>
  setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' }),
);

/** Loads a beep ahead of the first scan, so that it sounds at once. */
export function prepareBeep(beep: Beep): AudioPlayer | undefined {
  if (beep === 'silent') return undefined;
  inBackground(setAudioMode());
  // iOS would otherwise close the audio session after each beep, and the next would be late.
  const player = players.get(beep) ?? createAudioPlayer(SOUNDS[beep], { keepAudioSessionActive: true });
  players.set(beep, player);
  return player;
}

export function soundBeep(beep: Beep): void {
  const player = prepareBeep(beep);
  if (player) inBackground(player.seekTo(0).then(() => player.play()));
}

export const haptics = {
  scan: (): void => inBackground(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  warn: (): void => inBackground(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
  avoid: (): void => inBackground(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
  tick: (): void => inBackground(Haptics.selectionAsync()),
};
