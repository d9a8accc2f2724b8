/** Only the native module: the library's own JavaScript runs on top of it. */
import { DeviceEventEmitter, Platform } from 'react-native';

import { phone } from '../phone';

function state() {
  const { online, networkType } = phone;
  const isAndroid = Platform.OS === 'android';
  // RNCConnectionState.m calls only mobile data expensive. Android asks the system whether the network is metered.
  const isConnectionExpensive = networkType === 'cellular' || (networkType === 'hotspot' && isAndroid);
  return {
    type: online ? networkType.replace('hotspot', 'wifi') : 'none',
    isConnected: online,
    details: online ? { isConnectionExpensive } : {},
    ...(isAndroid && { isInternetReachable: online }),
  };
}

let subscription;

export default {
  configure() {},
  getCurrentState: async () => state(),
  addListener(event) {
    subscription?.remove();
    subscription = phone.subscribe('network', () => DeviceEventEmitter.emit(event, state()));
  },
  removeListeners: () => subscription?.remove(),
};
