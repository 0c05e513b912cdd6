import type { CoalescedWrite } from '../../domain/coalescedWrites';
import type { WorkItem } from '../../domain/models';
import type { AppThunk } from '../store/createStore';
import { selectUnreadNotifications } from '../store/selectors/notifications';
import { coalescedWritesQueued } from '../store/slices/coalescedWrites';

/** Clears the item's New mark and its unread notifications, on every device. */
export function markItemOpened({ id: itemId, projectId, assignedAt }: WorkItem): AppThunk {
  return (dispatch, getState) => {
    const writes = selectUnreadNotifications(getState())
      .filter(notification => notification.itemId === itemId)
      .map(({ id }): CoalescedWrite => ({
        kind: 'notificationRead',
        notificationId: id,
        value: true,
      }));

    if (assignedAt > (getState().readMarks.byItemId[itemId]?.seenAssignedAt ?? 0)) {
      writes.push({
        kind: 'readMark',
        itemId,
        projectId,
        field: 'seenAssignedAt',
        value: assignedAt,
      });
    }
    dispatch(coalescedWritesQueued(writes));
  };
}
