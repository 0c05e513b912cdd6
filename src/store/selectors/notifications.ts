import { createSelector } from '@reduxjs/toolkit';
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

export const selectUnreadNotifications = createSelector([selectNotificationsById], notifications =>
  Object.values(notifications).filter(notification => !notification.read),
);

export const selectUnreadNotificationCount = (state: RootState) =>
  selectUnreadNotifications(state).length;
