import { phone } from '../phone';

const state = () => ({
  type: phone.online ? (phone.networkType ?? 'wifi') : 'none',
  isConnected: phone.online,
  isInternetReachable: phone.online,
});

export const configure = jest.fn();
export const fetch = async () => state();
export const refresh = fetch;

/** Like the library, tells a new listener the present state. */
export function addEventListener(listener) {
  listener(state());
  return phone.subscribe('network', () => listener(state())).remove;
}

export default { configure, fetch, refresh, addEventListener };
