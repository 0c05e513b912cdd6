import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ItemTab } from '../../domain/itemTabs';
import type { ItemFilter } from '../../domain/operations/queries';

export type TabRoutes = {
  Inbox: undefined;
  Chats: undefined;
  Notifications: undefined;
  Dashboards: undefined;
  More: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Item: { itemId: string; tab?: ItemTab };
  /** Resolves a key such as OPS-14, then replaces itself with `Item`. */
  ItemLink: { itemKey: string; tab?: ItemTab };
  /** Edits `itemId`, or without it creates an item, in `projectId` if that is given. */
  ItemForm: { itemId?: string; projectId?: string };
  ItemList: { title: string; filter: ItemFilter };
  Search: undefined;
  Outbox: undefined;
  MyWeek: undefined;
  Projects: undefined;
  Project: { projectId: string };
  /** Edits `projectId`, or without it creates a project. */
  ProjectForm: { projectId?: string };
  ProjectMembers: { projectId: string };
  Workflow: { projectId: string };
  Members: undefined;
  /** `projectIds` are preselected. */
  Invite: { projectIds: string[] } | undefined;
  Settings: undefined;
};

export type StackRoute = {
  [Name in keyof StackRoutes]: { name: Name; params?: StackRoutes[Name] };
}[keyof StackRoutes];

/** The props of a view that is also drawn before the navigator has loaded. */
export interface NavigateProps {
  onNavigate(route: StackRoute): void;
}

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
