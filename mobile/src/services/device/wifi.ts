import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Unsubscribe } from '../../utils/emitter';

/** Another phone's hotspot is Wi-Fi too, and Android marks it as expensive. */
const isUnmetered = ({ type, details }: NetInfoState): boolean =>
  ['wifi', 'ethernet'].includes(type) && !details?.isConnectionExpensive;

/** Calls back with whether downloads are free of charge, now and on each change of network. */
export function watchWifi(onChange: (isOnWifi: boolean) => void): Unsubscribe {
  return NetInfo.addEventListener((state) => onChange(isUnmetered(state)));
}
