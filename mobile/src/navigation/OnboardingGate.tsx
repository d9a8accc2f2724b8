import type { ReactElement, ReactNode } from 'react';

import { usePreferences } from '../hooks/appServices';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import type { Routes } from '../types/routes';

interface Props {
  destination: keyof Routes | undefined;
  children: ReactNode;
}

/** Shows onboarding in place of a screen. It is inside the navigator, so that the link that opened the app is not lost. */
export function OnboardingGate({ destination, children }: Props): ReactElement {
  const { onboarded } = usePreferences();
  const isAtWork = /^(Maker|Review)/.test(destination ?? '');
  return onboarded || isAtWork ? <>{children}</> : <WelcomeScreen leadsToScanner={destination === 'Tabs'} />;
}
