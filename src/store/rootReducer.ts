import { combineSlices, type Reducer } from '@reduxjs/toolkit';
import { sessionCleared } from './events';
import { alertsSlice } from './slices/alerts';
import { coalescedWritesSlice } from './slices/coalescedWrites';
import { connectionSlice } from './slices/connection';
import { dashboardsSlice } from './slices/dashboards';
import { deviceSlice } from './slices/device';
import { directorySlice } from './slices/directory';
import { draftsSlice } from './slices/drafts';
import { inboxPrefsSlice } from './slices/inboxPrefs';
import { inboxViewSlice } from './slices/inboxView';
import { itemDetailsSlice } from './slices/itemDetails';
import { itemFormSlice } from './slices/itemForm';
import { itemsSlice } from './slices/items';
import { launchSnapshotSlice } from './slices/launchSnapshot';
import { notificationsSlice } from './slices/notifications';
import { outboxSlice } from './slices/outbox';
import { ownTimeEntriesSlice } from './slices/ownTimeEntries';
import { pinsSlice } from './slices/pins';
import { presenceSlice } from './slices/presence';
import { readMarksSlice } from './slices/readMarks';
import { sessionSlice } from './slices/session';
import { settingsSlice } from './slices/settings';
import { sharesSlice } from './slices/shares';
import { threadsSlice } from './slices/threads';
import { toastSlice } from './slices/toast';
import { trayPermissionSlice } from './slices/trayPermission';
import { watchesSlice } from './slices/watches';

const combinedReducer = combineSlices(
  alertsSlice,
  coalescedWritesSlice,
  connectionSlice,
  dashboardsSlice,
  deviceSlice,
  directorySlice,
  draftsSlice,
  inboxPrefsSlice,
  inboxViewSlice,
  itemDetailsSlice,
  itemFormSlice,
  itemsSlice,
  launchSnapshotSlice,
  notificationsSlice,
  outboxSlice,
  ownTimeEntriesSlice,
  pinsSlice,
  presenceSlice,
  readMarksSlice,
  sessionSlice,
  settingsSlice,
  sharesSlice,
  threadsSlice,
  toastSlice,
  trayPermissionSlice,
  watchesSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

export const rootReducer: Reducer<RootState> = (state, action) =>
  combinedReducer(
    sessionCleared.match(action) ? { device: state?.device, session: state?.session } : state,
    action,
  );
