import type { AppServices } from '../services/appServices';
import { useAppServices } from './appServices';

export const useSetNotifications = (): AppServices['setNotifications'] => useAppServices().setNotifications;
export const useDeleteMyData = (): AppServices['deleteMyData'] => useAppServices().deleteMyData;

/** Leaves the welcome screen, then asks for the permissions one after the other. */
export function useFinishOnboarding(): (options: { asksForCamera: boolean }) => Promise<void> {
  const { prefer, camera, setNotifications } = useAppServices();
  return async ({ asksForCamera }) => {
    await prefer({ onboarded: true });
    if (asksForCamera) await camera.ask();
    await setNotifications(true);
  };
}
