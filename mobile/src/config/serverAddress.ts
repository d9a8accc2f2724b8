import Constants from 'expo-constants';

/** In development the API runs on the machine that serves the bundle. A release build always sets the address. */
const devHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? '127.0.0.1';

export const SERVER_URL = (
  process.env.EXPO_PUBLIC_API_URL || `http://${devHost}:${process.env.EXPO_PUBLIC_API_PORT || 8080}`
).replace(/\/$/, '');
