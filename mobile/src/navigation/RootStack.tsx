import {
  DarkTheme,
  NavigationContainer,
  type RouteProp,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { APP_NAME } from '@scanner/domain';
import { type ReactElement, useMemo, useState } from 'react';

import { DoubleTapGuard, ignoreSecondTap } from '../components/DoubleTapGuard';
import { useProblemToasts } from '../hooks/problems';
import { ProductScreen } from '../screens/product/ProductScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { useTheme } from '../theme';
import type { Routes } from '../types/routes';
import { deferred, usePreloadedScreens } from './deferred';
import { ErrorBoundary } from './ErrorBoundary';
import { LINKS } from './links';
import { OnboardingGate } from './OnboardingGate';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();
type RootStackType = typeof Stack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how the library learns our routes
  interface RootNavigator extends RootStackType {}
}

/** A link can change the parameters of the screen in view: nothing typed for one product may stay for another. */
const keyOf = ({ name, params }: RouteProp<Routes>): string =>
  name === 'Tabs' ? name : JSON.stringify(params);

export function RootStack(): ReactElement {
  const { scheme, colors } = useTheme();
  const navigation = useNavigationContainerRef<Routes>();
  const [isReady, setReady] = useState(false);
  useProblemToasts(isReady ? navigation : null);
  usePreloadedScreens();
  const theme = useMemo(
    () => ({
      ...DarkTheme,
      dark: scheme === 'dark',
      colors: { ...DarkTheme.colors, background: colors.ground },
    }),
    [scheme, colors],
  );

  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setReady(true)}
      linking={LINKS}
      theme={theme}
      documentTitle={{ formatter: () => APP_NAME }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenListeners={{ blur: ignoreSecondTap, beforeRemove: ignoreSecondTap }}
        screenLayout={({ route, children }) => <ErrorBoundary key={keyOf(route)}>{children}</ErrorBoundary>}
        layout={({ state, children }) => (
          <OnboardingGate destination={state.routes[state.index]?.name}>{children}</OnboardingGate>
        )}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Search" options={{ animation: 'none' }}>
          {() => <SearchScreen Results={deferred('SearchResults')} />}
        </Stack.Screen>
        <Stack.Screen name="Photo" component={deferred('PhotoScreen')} />
        <Stack.Screen name="Rate" component={deferred('RateScreen')} />
        <Stack.Screen name="Recalls" component={deferred('AllRecallsScreen')} />
        <Stack.Screen name="Compare" component={deferred('CompareScreen')} />
        <Stack.Screen name="CompareScan" component={deferred('CompareScanScreen')} />
        <Stack.Screen name="Avoid" component={deferred('AvoidScreen')} />
        <Stack.Screen name="Recall" component={deferred('RecallScreen')} />
        <Stack.Screen name="AddToList" component={deferred('AddToListScreen')} />
        <Stack.Screen name="ScanToTick" component={deferred('ScanToTickScreen')} />
        <Stack.Screen name="Household" component={deferred('HouseholdScreen')} />
        <Stack.Screen name="JoinHousehold" component={deferred('JoinHouseholdScreen')} />
        <Stack.Screen name="Share" component={deferred('ShareScreen')} />
        <Stack.Screen name="OfflineCatalogue" component={deferred('OfflineCatalogueScreen')} />
        <Stack.Screen name="Sources" component={deferred('SourcesScreen')} />
        <Stack.Screen name="Product" component={ProductScreen} />
        <Stack.Screen name="Conversation" component={deferred('ConversationScreen')} />
        <Stack.Screen name="Maker" component={deferred('MakerScreen')} />
        <Stack.Screen name="MakerThread" component={deferred('MakerThreadScreen')} />
        <Stack.Screen name="MakerProduct" component={deferred('EditProductScreen')} />
        <Stack.Screen name="MakerUpload" component={deferred('UploadScreen')} />
        <Stack.Screen name="MakerApply" component={deferred('ApplyScreen')} />
        <Stack.Screen name="AddPhoto" component={deferred('AddPhotoScreen')} />
        <Stack.Screen name="Report" component={deferred('ReportScreen')} />
        <Stack.Screen name="Review" component={deferred('ReviewScreen')} />
        <Stack.Screen name="ReviewItem" component={deferred('ReviewItemScreen')} />
      </Stack.Navigator>
      <DoubleTapGuard />
    </NavigationContainer>
  );
}
