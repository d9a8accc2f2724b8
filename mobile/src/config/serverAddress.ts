import { TurboModuleRegistry } from 'react-native';

/** Expo's `hostUri` is missing in a development build, but the bundle's own address never is. */
function bundleHost(): string {
  const source = TurboModuleRegistry.get<{ getConstants: () => { scriptURL: string | null } }>('SourceCode');
  const address = source?.getConstants().scriptURL;
  return address?.startsWith('http') ? new URL(address).hostname : '127.0.0.1';
}

/** In development the API runs on the machine that serves the bundle. A release build always sets the address. */
export const SERVER_URL = (
  process.env.EXPO_PUBLIC_API_URL || `http://${bundleHost()}:${process.env.EXPO_PUBLIC_API_PORT || 8080}`
).replace(/\/$/, '');
