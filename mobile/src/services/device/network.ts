import NetInfo from '@react-native-community/netinfo';

import type { Unsubscribe } from '../../utils/emitter';

/** Calls back with whether the phone has a network, now and on each change. */
export function watchNetwork(onChange: (isOnline: boolean) => void): Unsubscribe {
  // Left alone, NetInfo would probe a Google address every minute. Our own requests tell whether the server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
}
