import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { AppServices } from '../services/appServices';
import type { Shopper } from '../services/shopperServices';
import type { LoadState } from '../types/loading';
import type { Preferences } from '../types/preferences';
import { inBackground } from '../utils/tasks';

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (!services) throw new Error('This screen is outside the app.');
  return services;
}

/** A row's hooks ask for the shopper several times, and a context costs far less than a subscription. */
export const CurrentShopperContext = createContext<Shopper | null>(null);

export function useShopper(): Shopper {
  const shopper = use(CurrentShopperContext);
  if (!shopper) throw new Error('This screen is outside the app.');
  return shopper;
}

export const usePreferences = (): Preferences => useStore(useAppServices().preferences);
export const useIsOnline = (): boolean => useStore(useAppServices().status, (status) => status.isOnline);
export const useIsInFront = (): boolean => useStore(useAppServices().status, (status) => status.isInFront);

export function usePreference<Name extends keyof Preferences>(
  name: Name,
): { selected: Preferences[Name]; onSelect: (value: Preferences[Name]) => void } {
  const { preferences, prefer } = useAppServices();
  return {
    selected: useStore(preferences, (all) => all[name]),
    onSelect: (value) => inBackground(prefer({ [name]: value })),
  };
}

/** Loads what the phone has stored, then keeps it in step with the server. Null once it runs. */
export function useStartUp(): LoadState | null {
  const services = useAppServices();
  const [state, setState] = useState<'loading' | 'failed' | 'ready'>('loading');
  useEffect(() => {
    if (state === 'ready') return services.run();
    if (state === 'loading')
      services.load().then(
        () => setState('ready'),
        () => setState('failed'),
      );
  }, [services, state]);
  return state === 'ready' ? null : { state, retry: () => setState('loading') };
}
