import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { ChatsScreen } from '../screens/chats/ChatsScreen';
import { DashboardsScreen } from '../screens/dashboards/DashboardsScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { renderGuardedScreen } from './renderGuardedScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function MainTabs() {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
      screenLayout={renderGuardedScreen}
    >
      <Tab.Screen name="Inbox" component={InboxScreen} />
      <Tab.Screen name="Chats" getComponent={() => ChatsScreen} />
      <Tab.Screen name="Notifications" getComponent={() => NotificationsScreen} />
      <Tab.Screen name="Dashboards" getComponent={() => DashboardsScreen} />
      <Tab.Screen name="More" getComponent={() => MoreScreen} />
    </Tab.Navigator>
  );
}
