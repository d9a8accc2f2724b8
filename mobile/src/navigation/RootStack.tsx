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
import { AvoidScreen } from '../screens/avoid/AvoidScreen';
import { ConversationScreen } from '../screens/chat/ConversationScreen';
import { CompareScanScreen } from '../screens/compare/CompareScanScreen';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { AddPhotoScreen } from '../screens/contribute/AddPhotoScreen';
import { ReportScreen } from '../screens/contribute/ReportScreen';
import { HouseholdScreen } from '../screens/household/HouseholdScreen';
import { JoinHouseholdScreen } from '../screens/household/JoinHouseholdScreen';
import { AddToListScreen } from '../screens/lists/AddToListScreen';
import { ScanToTickScreen } from '../screens/lists/ScanToTickScreen';
import { ApplyScreen } from '../screens/maker/ApplyScreen';
import { EditProductScreen } from '../screens/maker/EditProductScreen';
import { MakerScreen } from '../screens/maker/MakerScreen';
import { MakerThreadScreen } from '../screens/maker/MakerThreadScreen';
import { UploadScreen } from '../screens/maker/UploadScreen';
import { OfflineCatalogueScreen } from '../screens/offline/OfflineCatalogueScreen';
import { PhotoScreen } from '../screens/product/PhotoScreen';
import { ProductScreen } from '../screens/product/ProductScreen';
import { RateScreen } from '../screens/rate/RateScreen';
import { AllRecallsScreen } from '../screens/recall/AllRecallsScreen';
import { RecallScreen } from '../screens/recall/RecallScreen';
import { ReviewItemScreen } from '../screens/review/ReviewItemScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SourcesScreen } from '../screens/settings/SourcesScreen';
import { ShareScreen } from '../screens/share/ShareScreen';
import { useTheme } from '../theme';
import type { Routes } from '../types/routes';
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
        <Stack.Screen name="Search" component={SearchScreen} options={{ animation: 'none' }} />
        <Stack.Screen name="Photo" component={PhotoScreen} />
        <Stack.Screen name="Rate" component={RateScreen} />
        <Stack.Screen name="Recalls" component={AllRecallsScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="CompareScan" component={CompareScanScreen} />
        <Stack.Screen name="Avoid" component={AvoidScreen} />
        <Stack.Screen name="Recall" component={RecallScreen} />
        <Stack.Screen name="AddToList" component={AddToListScreen} />
        <Stack.Screen name="ScanToTick" component={ScanToTickScreen} />
        <Stack.Screen name="Household" component={HouseholdScreen} />
        <Stack.Screen name="JoinHousehold" component={JoinHouseholdScreen} />
        <Stack.Screen name="Share" component={ShareScreen} />
        <Stack.Screen name="OfflineCatalogue" component={OfflineCatalogueScreen} />
        <Stack.Screen name="Sources" component={SourcesScreen} />
        <Stack.Screen name="Product" component={ProductScreen} />
        <Stack.Screen name="Conversation" component={ConversationScreen} />
        <Stack.Screen name="Maker" component={MakerScreen} />
        <Stack.Screen name="MakerThread" component={MakerThreadScreen} />
        <Stack.Screen name="MakerProduct" component={EditProductScreen} />
        <Stack.Screen name="MakerUpload" component={UploadScreen} />
        <Stack.Screen name="MakerApply" component={ApplyScreen} />
        <Stack.Screen name="AddPhoto" component={AddPhotoScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="ReviewItem" component={ReviewItemScreen} />
      </Stack.Navigator>
      <DoubleTapGuard />
    </NavigationContainer>
  );
}
