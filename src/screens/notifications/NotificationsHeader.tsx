import { memo } from 'react';
import { formatCount } from '../../../domain/text';
import { ConnectionStrip } from '../../components/ConnectionStrip';
import { Chip, ChipRow, IconButton, TitleHeader } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectHasSyncedNotifications,
  selectUnreadNotificationCount,
} from '../../store/selectors/notifications';
import { markAllNotificationsRead } from '../../usecases/setNotificationsRead';
import { FILTER_LABELS, NOTIFICATION_FILTERS, type NotificationFilter } from './notificationRows';

interface NotificationsHeaderProps {
  filter: NotificationFilter;
  onChangeFilter(filter: NotificationFilter): void;
}

export const NotificationsHeader = memo(function NotificationsHeaderView({
  filter,
  onChangeFilter,
}: NotificationsHeaderProps) {
  const dispatch = useAppDispatch();
  const unreadCount = useAppSelector(selectUnreadNotificationCount);
  const hasSynced = useAppSelector(selectHasSyncedNotifications);
  const emptySubtitle = hasSynced ? 'Nothing unread' : 'Not loaded yet';
  return (
    <>
      <TitleHeader
        title="Notifications"
        subtitle={unreadCount > 0 ? formatCount(unreadCount, 'unread', 'unread') : emptySubtitle}
        actions={
          <IconButton
            icon="checkmark-done-outline"
            label="Mark all as read"
            isDisabled={unreadCount === 0}
            onPress={() => dispatch(markAllNotificationsRead())}
          />
        }
      />
      <ConnectionStrip hasGapBelow />
      <ChipRow label="Show">
        {NOTIFICATION_FILTERS.map(option => (
          <Chip
            key={option}
            label={FILTER_LABELS[option]}
            isSelected={option === filter}
            onPress={() => onChangeFilter(option)}
          />
        ))}
      </ChipRow>
    </>
  );
});
