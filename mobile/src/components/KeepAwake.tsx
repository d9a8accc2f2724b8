import { useKeepAwake } from 'expo-keep-awake';

/** The screen stays on for as long as this is mounted. */
export function KeepAwake(): null {
  // A browser may have refused the lock, and then there is none to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
