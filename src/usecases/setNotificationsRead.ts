import { formatCount } from '../../domain/text';
import type { AppThunk } from '../store/createStore';
import { selectUnreadNotifications } from '../store/selectors/notifications';
import { coalescedWritesQueued } from '../store/slices/coalescedWrites';
import { toastShown } from '../store/slices/toast';

export function setNotificationsRead(notificationIds: string[], isRead: boolean) {
  return coalescedWritesQueued(
    notificationIds.map(notificationId => ({
      kind: 'notificationRead',
      notificationId,
      value: isRead,
    })),
  );
}

/** Covers every unread notification, including those on pages that are not loaded. */
export function markAllNotificationsRead(): AppThunk {
  return (dispatch, getState) => {
    const unreadIds = selectUnreadNotifications(getState()).map(({ id }) => id);
    dispatch(setNotificationsRead(unreadIds, true));
    dispatch(
      toastShown({
        message: `${formatCount(unreadIds.length, 'notification')} marked as read`,
        button: { label: 'Undo', action: setNotificationsRead(unreadIds, false) },
      }),
    );
  };
}
