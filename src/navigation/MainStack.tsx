import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { deferView } from '../screens/deferred/deferView';
import { MainTabs } from './MainTabs';
import { renderGuardedScreen } from './renderGuardedScreen';
import type { StackRoutes } from './routes';
import { useStackOptions } from './useStackOptions';

const InviteScreen = deferView(views => views.InviteScreen);
const ItemFormScreen = deferView(views => views.ItemFormScreen);
const ItemLinkScreen = deferView(views => views.ItemLinkScreen);
const ItemListScreen = deferView(views => views.ItemListScreen);
const ItemScreen = deferView(views => views.ItemScreen);
const MembersScreen = deferView(views => views.MembersScreen);
const MyWeekScreen = deferView(views => views.MyWeekScreen);
const OutboxScreen = deferView(views => views.OutboxScreen);
const ProjectFormScreen = deferView(views => views.ProjectFormScreen);
const ProjectMembersScreen = deferView(views => views.ProjectMembersScreen);
const ProjectScreen = deferView(views => views.ProjectScreen);
const ProjectsScreen = deferView(views => views.ProjectsScreen);
const SearchScreen = deferView(views => views.SearchScreen);
const SettingsScreen = deferView(views => views.SettingsScreen);
const WorkflowScreen = deferView(views => views.WorkflowScreen);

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
