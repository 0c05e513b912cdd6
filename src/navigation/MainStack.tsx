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

export function MainStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()} screenLayout={renderGuardedScreen}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Item" component={ItemScreen} />
      <Stack.Screen name="ItemLink" component={ItemLinkScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Outbox" component={OutboxScreen} />
      <Stack.Screen name="MyWeek" component={MyWeekScreen} />
      <Stack.Screen name="Projects" component={ProjectsScreen} />
      <Stack.Screen name="Project" component={ProjectScreen} />
      <Stack.Screen name="ProjectForm" component={ProjectFormScreen} />
      <Stack.Screen name="ProjectMembers" component={ProjectMembersScreen} />
      <Stack.Screen name="Workflow" component={WorkflowScreen} />
      <Stack.Screen name="ItemList" component={ItemListScreen} />
      <Stack.Screen name="ItemForm" component={ItemFormScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
