import {
  DarkTheme,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { APP_NAME, APP_PATH, APP_SCHEME } from '@scanner/domain';
import type { ReactElement } from 'react';

import { Page } from '../components/Page';
import { WaitingView } from '../components/WaitingView';
import { SERVER_URL } from '../config/serverAddress';
import { usePreferences, useStartUp } from '../hooks/phone';
import { ProductScreen } from '../screens/product/ProductScreen';
import { ScannerTab } from '../screens/scanner/ScannerTab';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { ThemeContext, themeFor } from '../theme';
import type { Routes } from '../types/routes';

const Stack = createNativeStackNavigator<Routes>();

const LINKS: LinkingOptions<Routes> = {
  prefixes: [`${APP_SCHEME}://`, SERVER_URL],
  config: { initialRouteName: 'Scan', screens: { Scan: '', Product: 'product/:barcode' } },
  getStateFromPath: (path, config) => getStateFromPath(path.replace(/^\/?app(\/|$)/, '/'), config),
  getPathFromState: (state, config) => APP_PATH + getPathFromState(state, config),
};

export function Root(): ReactElement {
  const waiting = useStartUp();
  const { onboarded, handedness } = usePreferences();
  if (waiting)
    return (
      <Page>
        <WaitingView {...waiting} />
      </Page>
    );

  return (
    <ThemeContext value={themeFor('dark', handedness)}>
      {onboarded ? (
        <NavigationContainer linking={LINKS} theme={DarkTheme} documentTitle={{ formatter: () => APP_NAME }}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Scan" component={ScannerTab} />
            <Stack.Screen name="Product" component={ProductScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      ) : (
        <WelcomeScreen />
      )}
    </ThemeContext>
  );
}
