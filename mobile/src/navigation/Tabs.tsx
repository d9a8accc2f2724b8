import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { HistoryTab } from '../screens/history/HistoryTab';
import { InboxTab } from '../screens/inbox/InboxTab';
import { ListsTab } from '../screens/lists/ListsTab';
import { ScannerTab } from '../screens/scanner/ScannerTab';
import { SettingsTab } from '../screens/settings/SettingsTab';
import type { TabRoutes } from '../types/routes';
import { ErrorBoundary } from './ErrorBoundary';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      tabBar={({ state, navigation }) => <TabBar state={state} navigation={navigation} />}
    >
      <Tab.Screen name="Scan" component={ScannerTab} />
      <Tab.Screen name="Lists" component={ListsTab} />
      <Tab.Screen name="History" component={HistoryTab} />
      <Tab.Screen name="Inbox" component={InboxTab} />
      <Tab.Screen name="Settings" component={SettingsTab} />
    </Tab.Navigator>
  );
}
