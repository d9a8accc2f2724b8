import NetInfo from '@react-native-community/netinfo';
import { api } from '@scanner/domain';

import { SERVER_URL } from '../../config/serverAddress';
import type { Unsubscribe } from '../../utils/signal';

/** Calls back with whether the phone has a network, now and on each change. */
export function watchNetwork(onChange: (isOnline: boolean) => void): Unsubscribe {
  // Left alone, NetInfo would probe a Google address.
  NetInfo.configure({
    reachabilityUrl: SERVER_URL + api.getHealth.path,
    reachabilityTest: (response) => Promise.resolve(response.ok),
    useNativeReachability: false,
  });
  return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
}
