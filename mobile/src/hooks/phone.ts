import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Phone } from '../services/phone';
import type { Shopper } from '../services/shopper/shopper';
import type { Waiting } from '../types/loading';
import type { Preferences } from '../types/preferences';
import { inBackground } from '../utils/tasks';

export const PhoneContext = createContext<Phone | null>(null);

export function usePhone(): Phone {
  const phone = use(PhoneContext);
  if (!phone) throw new Error('This screen is outside the app.');
  return phone;
}

export const useShopper = (): Shopper => useStore(usePhone().shopper);
export const usePreferences = (): Preferences => useStore(usePhone().preferences);
export const useIsOnline = (): boolean => useStore(usePhone().status, (status) => status.isOnline);
export const useIsInFront = (): boolean => useStore(usePhone().status, (status) => status.isInFront);

export function usePreference<Name extends keyof Preferences>(
  name: Name,
): { selected: Preferences[Name]; onSelect: (value: Preferences[Name]) => void } {
  const { preferences, prefer } = usePhone();
  return {
    selected: useStore(preferences, (all) => all[name]),
    onSelect: (value) => inBackground(prefer({ [name]: value })),
  };
}

/** Loads what the phone has stored, then keeps it in step with the server. Null once it runs. */
export function useStartUp(): Waiting | null {
  const phone = usePhone();
  const [state, setState] = useState<'loading' | 'failed' | 'ready'>('loading');
  useEffect(() => {
    if (state === 'ready') return phone.run();
    if (state === 'loading')
      phone.load().then(
        () => setState('ready'),
        () => setState('failed'),
      );
  }, [phone, state]);
  return state === 'ready' ? null : { state, retry: () => setState('loading') };
}
