import { lruMemoize } from '@reduxjs/toolkit';
import { isEqual, keyBy } from 'es-toolkit';
import { createSelector } from '../createSelector';
import type { RootState } from '../rootReducer';
import { LAUNCH_SNAPSHOT_FORMAT } from '../slices/launchSnapshot';
import type { LaunchSnapshot } from '../storedState';
import {
  selectInboxProjects,
  selectInboxRows,
  selectInboxSummary,
  selectWritableProjects,
} from './inbox';
import { selectOutboxCounts } from './outbox';
import { selectProfile } from './session';

/** Fills the height of a tablet. */
export const SNAPSHOT_ROW_COUNT = 16;

const KEEP_EQUAL_RESULT = { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: isEqual } };

/** An admin reads every project. One that is writable is enough to show the New item button. */
const selectSnapshotProjects = createSelector(
  [selectInboxProjects, selectWritableProjects],
  (inboxProjects, writableProjects) =>
    keyBy([...inboxProjects, ...writableProjects.slice(0, 1)], project => project.id),
);

const selectSnapshotTables = createSelector(
  [
    (state: RootState) => state.inboxPrefs,
    (state: RootState) => state.connection.lastSyncedAt,
    (state: RootState) => state.directory.organization,
    (state: RootState) => state.pins,
    selectProfile,
    selectSnapshotProjects,
  ],
  (inboxPrefs, lastSyncedAt, organization, pins, profile, projects) =>
    profile && { inboxPrefs, lastSyncedAt, organization, pins, profile, projects },
  KEEP_EQUAL_RESULT,
);

/** What the next launch draws first. Null when the inbox has no rows. */
export const selectNextLaunchSnapshot = createSelector(
  [selectInboxRows, selectInboxSummary, selectOutboxCounts, selectSnapshotTables],
  (allRows, summary, outboxCounts, tables): LaunchSnapshot | null => {
    const rows = allRows.slice(0, SNAPSHOT_ROW_COUNT);
    return tables && rows.length > 0
      ? { format: LAUNCH_SNAPSHOT_FORMAT, rows, summary, outboxCounts, tables }
      : null;
  },
  KEEP_EQUAL_RESULT,
);

export const selectShownInboxRows = (state: RootState) =>
  state.launchSnapshot?.rows ?? selectInboxRows(state);

export const selectShownInboxSummary = (state: RootState) =>
  state.launchSnapshot?.summary ?? selectInboxSummary(state);

/** True from the first frame of a launch until the rest of the cache has been read. */
export const selectIsRestoringCache = (state: RootState) => state.launchSnapshot !== null;

/** True from the first frame of a launch until the user's unsent work has been read. */
export const selectIsRestoringWork = (state: RootState) =>
  selectIsRestoringCache(state) && state.session.status === 'restoring';

/** Whether the user has regrouped, folded or filtered the inbox since the first frame. */
export const selectHasChangedInboxPrefs = ({ launchSnapshot, inboxPrefs }: RootState) =>
  launchSnapshot !== null && launchSnapshot.tables.inboxPrefs !== inboxPrefs;
