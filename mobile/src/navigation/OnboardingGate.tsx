import type { ReactElement, ReactNode } from 'react';

import { usePreferences } from '../hooks/appServices';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import type { Routes } from '../types/routes';

interface Props {
  destination: keyof Routes | undefined;
  children: ReactNode;
}

/** Onboarding stands in front of the screens, inside the navigator, so the link that opened the app waits behind it. */
export function OnboardingGate({ destination, children }: Props): ReactElement {
  const { onboarded } = usePreferences();
  const isAtWork = /^(Maker|Review)/.test(destination ?? '');
  return onboarded || isAtWork ? <>{children}</> : <WelcomeScreen leadsToScanner={destination === 'Tabs'} />;
}
