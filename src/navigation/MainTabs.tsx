import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { deferView } from '../screens/deferred/deferView';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { renderGuardedScreen } from './renderGuardedScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const ChatsScreen = deferView(views => views.ChatsScreen);
const DashboardsScreen = deferView(views => views.DashboardsScreen);
const MoreScreen = deferView(views => views.MoreScreen);
const NotificationsScreen = deferView(views => views.NotificationsScreen);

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
      <Tab.Screen name="Chats" component={ChatsScreen} />
      <Tab.Screen name="Notifications" component={NotificationsScreen} />
      <Tab.Screen name="Dashboards" component={DashboardsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
