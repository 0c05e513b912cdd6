import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ItemScreen } from '../screens/item/ItemScreen';
import { ItemLinkScreen } from '../screens/item/ItemLinkScreen';
import { ItemFormScreen } from '../screens/itemForm/ItemFormScreen';
import { ItemListScreen } from '../screens/itemList/ItemListScreen';
import { InviteScreen } from '../screens/members/InviteScreen';
import { MembersScreen } from '../screens/members/MembersScreen';
import { OutboxScreen } from '../screens/outbox/OutboxScreen';
import { ProjectScreen } from '../screens/projects/ProjectScreen';
import { ProjectFormScreen } from '../screens/projects/ProjectFormScreen';
import { ProjectMembersScreen } from '../screens/projects/ProjectMembersScreen';
import { ProjectsScreen } from '../screens/projects/ProjectsScreen';
import { WorkflowScreen } from '../screens/projects/WorkflowScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { MyWeekScreen } from '../screens/time/MyWeekScreen';
import { MainTabs } from './MainTabs';
import { renderGuardedScreen } from './renderGuardedScreen';
import type { StackRoutes } from './routes';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<StackRoutes>();

/** Metro inlines imports, so `getComponent` keeps a screen's modules out of the launch. */
export function MainStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()} screenLayout={renderGuardedScreen}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Item" getComponent={() => ItemScreen} />
      <Stack.Screen name="ItemLink" getComponent={() => ItemLinkScreen} />
      <Stack.Screen name="Search" getComponent={() => SearchScreen} />
      <Stack.Screen name="Outbox" getComponent={() => OutboxScreen} />
      <Stack.Screen name="MyWeek" getComponent={() => MyWeekScreen} />
      <Stack.Screen name="Projects" getComponent={() => ProjectsScreen} />
      <Stack.Screen name="Project" getComponent={() => ProjectScreen} />
      <Stack.Screen name="ProjectForm" getComponent={() => ProjectFormScreen} />
      <Stack.Screen name="ProjectMembers" getComponent={() => ProjectMembersScreen} />
      <Stack.Screen name="Workflow" getComponent={() => WorkflowScreen} />
      <Stack.Screen name="ItemList" getComponent={() => ItemListScreen} />
      <Stack.Screen name="ItemForm" getComponent={() => ItemFormScreen} />
      <Stack.Screen name="Members" getComponent={() => MembersScreen} />
      <Stack.Screen name="Invite" getComponent={() => InviteScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Stack.Navigator>
  );
}
