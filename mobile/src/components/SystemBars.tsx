import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { Appearance } from 'react-native';

import { useTheme } from '../theme';

interface Props {
  followsSystem: boolean;
}

/** Gives the app's theme to what the system draws: its bars, dialogs and pickers. */
export function SystemBars({ followsSystem }: Props): ReactElement {
  const { scheme } = useTheme();
  const override = followsSystem ? 'unspecified' : scheme;
  useEffect(() => Appearance.setColorScheme(override), [override]);

  const ink = scheme === 'dark' ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={ink} />
      <NavigationBar style={ink} />
    </>
  );
}
