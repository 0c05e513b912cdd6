import { lruMemoize } from '@reduxjs/toolkit';
import { compact } from 'es-toolkit';
import { formatRecentTime } from '../../../domain/timeText';
import { createSelector } from '../createSelector';
import type { RootState } from '../rootReducer';
import { selectIsOnline, selectToday } from './device';
import { selectIsInboxLoaded } from './inbox';
import { selectIsRestoringCache } from './launchSnapshot';
import { selectOutboxCounts } from './outbox';

export interface ConnectionStatus {
  kind: 'offline' | 'refused' | 'waiting';
  message: string;
}

/** Whether read state or preferences wait for a connection. They have no outbox entries. */
export const selectHasWaitingPreferences = (state: RootState) =>
  !selectIsOnline(state) &&
  Object.values(state.coalescedWrites).some(write => write.kind !== 'pushToken');

/** `lastSyncedAt` is set as soon as the server answers, which is before the first sync ends. */
const selectLastSyncedAt = (state: RootState) =>
  selectIsRestoringCache(state) || selectIsInboxLoaded(state)
    ? state.connection.lastSyncedAt
    : null;

/** Null while all is well. Online, a write on its first attempt is not worth a mention. */
export const selectConnectionStatus = createSelector(
  [
    selectIsOnline,
    selectLastSyncedAt,
    selectToday,
    (state: RootState) => state.launchSnapshot?.outboxCounts ?? selectOutboxCounts(state),
    selectHasWaitingPreferences,
  ],
  (isOnline, lastSyncedAt, today, outboxCounts, hasWaitingPreferences): ConnectionStatus | null => {
    const hasBacklog = (isOnline ? outboxCounts.retrying : outboxCounts.waiting) > 0;
    const hasRefusal = outboxCounts.refused > 0;
    const message = compact([
      !isOnline && 'Offline',
      !isOnline && lastSyncedAt !== null && `Last synced ${formatRecentTime(lastSyncedAt, today)}`,
      hasBacklog && `${outboxCounts.waiting} waiting to send`,
      !hasBacklog && hasWaitingPreferences && 'Changes waiting',
      hasRefusal && `${outboxCounts.refused} could not be sent`,
    ]).join(' · ');

    if (!isOnline) {
      return { kind: 'offline', message };
    }
    return message ? { kind: hasRefusal ? 'refused' : 'waiting', message } : null;
  },
  // The default memoizer would keep an entry for every value of `lastSyncedAt`.
  { memoize: lruMemoize },
);
