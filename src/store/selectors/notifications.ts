import { orderBy } from 'es-toolkit';
import { createSelector } from '../createSelector';
import type { RootState } from '../rootReducer';

/** Every loaded notification by id, with unsent read changes applied. */
export const selectNotificationsById = createSelector(
  [
    (state: RootState) => state.notifications.recent,
    (state: RootState) => state.notifications.unread,
    (state: RootState) => state.coalescedWrites,
  ],
  (recent, unread, writes) => {
    const notifications = { ...recent, ...unread };
    for (const write of Object.values(writes)) {
      if (write.kind === 'notificationRead') {
        const notification = notifications[write.notificationId];
        if (notification) {
          notifications[notification.id] = { ...notification, read: write.value };
        }
      }
    }
    return notifications;
  },
);

/** Newest first, in the server's order. */
export const selectNotifications = createSelector([selectNotificationsById], notifications =>
  orderBy(Object.values(notifications), ['at', 'id'], ['desc', 'desc']),
);

const selectRecentCount = createSelector(
  [(state: RootState) => state.notifications.recent],
  recent => Object.keys(recent).length,
);

/** Leaves out the unread notifications beyond the loaded pages, so that the list has no gaps. */
export const selectPagedNotifications = createSelector(
  [selectNotifications, selectRecentCount],
  (notifications, recentCount) => notifications.slice(0, recentCount),
);

export const selectIsLoadingOlderNotifications = (state: RootState) =>
  state.notifications.hasMore === true && state.notifications.pageSize > selectRecentCount(state);

/** Whether the server has answered since the user signed in, in this run or an earlier one. */
export const selectHasSyncedNotifications = ({ alerts, notifications }: RootState) =>
  notifications.hasMore !== null || alerts.logs.notifications !== null;

export const selectUnreadNotifications = createSelector([selectNotifications], notifications =>
  notifications.filter(notification => !notification.read),
);

export const selectUnreadNotificationCount = (state: RootState) =>
  selectUnreadNotifications(state).length;
