import type { RootState } from '../../store/rootReducer';
import { selectNextLaunchSnapshot } from '../../store/selectors/launchSnapshot';
import { selectStoredItemDetails, selectStoredThreads } from '../../store/selectors/storedPages';
import type { StoredState } from '../../store/storedState';

export type TableName = keyof StoredState;

interface Table<Name extends TableName> {
  select(state: RootState): StoredState[Name];
  /**
   * - `work`: typed or chosen by the user. Saved at once, and kept after signing out.
   * - `launchCache`: what the first screen needs. None of it grows with the number of items.
   * - `cache`: other server data, restored afterwards.
   */
  kind: 'work' | 'launchCache' | 'cache';
  /** Spreads a map's records over this many keys. Without it, each record has its own key. */
  shardCount?: number;
}

export type TableKind = Table<TableName>['kind'];

export const TABLES: { [Name in TableName]: Table<Name> } = {
  coalescedWrites: { kind: 'work', select: state => state.coalescedWrites, shardCount: 8 },
  drafts: { kind: 'work', select: state => state.drafts },
  inboxPrefs: { kind: 'work', select: state => state.inboxPrefs },
  outbox: { kind: 'work', select: state => state.outbox.entries },

  lastSyncedAt: { kind: 'launchCache', select: state => state.connection.lastSyncedAt },
  launchSnapshot: { kind: 'launchCache', select: selectNextLaunchSnapshot },
  organization: { kind: 'launchCache', select: state => state.directory.organization },
  pins: { kind: 'launchCache', select: state => state.pins },
  profile: { kind: 'launchCache', select: state => state.session.profile },
  projects: { kind: 'launchCache', select: state => state.directory.projects },
  recentItemIds: { kind: 'launchCache', select: state => state.watches.recentItemIds },
  settings: { kind: 'launchCache', select: state => state.settings },
  shares: { kind: 'launchCache', select: state => state.shares.page },

  alertLogs: { kind: 'cache', select: state => state.alerts.logs },
  assignedIds: { kind: 'cache', select: state => state.items.assignedIds },
  conversationIds: { kind: 'cache', select: state => state.items.conversationIds },
  dashboards: { kind: 'cache', select: state => state.dashboards },
  itemDetails: { kind: 'cache', select: selectStoredItemDetails },
  items: { kind: 'cache', select: state => state.items.byId, shardCount: 64 },
  ownTimeEntries: { kind: 'cache', select: state => state.ownTimeEntries },
  projectCursor: { kind: 'cache', select: state => state.directory.projectCursor },
  readMarkCursor: { kind: 'cache', select: state => state.readMarks.cursor },
  readMarks: { kind: 'cache', select: state => state.readMarks.byItemId, shardCount: 16 },
  recentNotifications: {
    kind: 'cache',
    select: state => state.notifications.recent,
    shardCount: 8,
  },
  removedUserIds: { kind: 'cache', select: state => state.directory.removedUserIds },
  threads: { kind: 'cache', select: selectStoredThreads },
  trayAlerts: { kind: 'cache', select: state => state.alerts.trayAlerts },
  unreadNotifications: {
    kind: 'cache',
    select: state => state.notifications.unread,
    shardCount: 8,
  },
  users: { kind: 'cache', select: state => state.directory.users, shardCount: 8 },
};

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

export function getTableNames(...kinds: TableKind[]): TableName[] {
  return TABLE_NAMES.filter(name => kinds.includes(TABLES[name].kind));
}
