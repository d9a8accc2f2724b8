import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ScannerTab } from '../screens/scanner/ScannerTab';
import type { TabRoutes } from '../types/routes';
import { deferred } from './deferred';
import { ErrorBoundary } from './ErrorBoundary';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';
import { usePreloadedTabs } from './usePreloadedTabs';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  const preloaded = usePreloadedTabs();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <TabScene>
          <ErrorBoundary>{children}</ErrorBoundary>
        </TabScene>
      )}
      tabBar={({ state, navigation }) => <TabBar state={state} navigation={navigation} />}
    >
      <Tab.Screen name="Scan" component={ScannerTab} />
      <Tab.Screen name="Lists" component={deferred('ListsTab')} options={{ lazy: !preloaded.Lists }} />
      <Tab.Screen name="History" component={deferred('HistoryTab')} options={{ lazy: !preloaded.History }} />
      <Tab.Screen name="Inbox" component={deferred('InboxTab')} />
      <Tab.Screen name="Settings" component={deferred('SettingsTab')} />
    </Tab.Navigator>
  );
}
