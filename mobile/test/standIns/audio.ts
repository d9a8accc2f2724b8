import { phone } from '../phone';

export const setAudioModeAsync = jest.fn(async () => undefined);

export function createAudioPlayer(source, options) {
  phone.playerOptions = options;
  return {
    play: () => void phone.sounds.push(source),
    replace: (next) => void (source = next),
    seekTo: async () => undefined,
    pause: () => undefined,
    remove: () => undefined,
    release: () => undefined,
  };
}
