import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { InboxTab } from '../screens/inbox/InboxTab';
import { ScannerTab } from '../screens/scanner/ScannerTab';
import type { TabRoutes } from '../types/routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(bar) => <TabBar {...bar} />}>
      <Tab.Screen name="Scan" component={ScannerTab} />
      <Tab.Screen name="Inbox" component={InboxTab} />
    </Tab.Navigator>
  );
}
