import {
  CardListSkeleton,
  EmptyState,
  OfflineState,
  type IconName,
  type LabelledAction,
} from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/selectors/device';
import {
  selectHasSyncedNotifications,
  selectIsLoadingOlderNotifications,
} from '../../store/selectors/notifications';
import type { NotificationFilter } from './notificationRows';

const EMPTY_STATES: Record<
  NotificationFilter,
  { icon: IconName; subject: string; message: string }
> = {
  all: {
    icon: 'notifications-outline',
    subject: 'notifications',
    message: 'When someone assigns, shares or rejects an item, or mentions you, it shows up here.',
  },
  assigned: {
    icon: 'person-add-outline',
    subject: 'assignments',
    message: 'Items that are assigned or routed to you show up here.',
  },
  mention: {
    icon: 'at-outline',
    subject: 'mentions',
    message: 'Chat messages that name you show up here.',
  },
  shared: {
    icon: 'share-social-outline',
    subject: 'shares',
    message: 'Items that colleagues want your view on show up here.',
  },
  rejected: {
    icon: 'arrow-undo-outline',
    subject: 'rejections',
    message: 'Items that are sent back show up here, with the reason.',
  },
  unread: {
    icon: 'checkmark-done-outline',
    subject: 'unread notifications',
    message: 'You are all caught up.',
  },
};

interface NoNotificationsProps {
  filter: NotificationFilter;
  /** Set when older pages may hold a match. */
  loadOlderAction?: LabelledAction;
  onShowAll(): void;
}

export function NoNotifications({ filter, loadOlderAction, onShowAll }: NoNotificationsProps) {
  const isOnline = useAppSelector(selectIsOnline);
  const hasSynced = useAppSelector(selectHasSyncedNotifications);
  const isLoadingOlder = useAppSelector(selectIsLoadingOlderNotifications);

  if (isOnline && (!hasSynced || isLoadingOlder)) {
    return <CardListSkeleton hasAvatar label="Loading notifications" />;
  }
  if (!hasSynced) {
    return <OfflineState message="Your notifications load when you are back online." />;
  }
  const { subject, ...emptyState } = EMPTY_STATES[filter];
  return (
    <EmptyState
      {...emptyState}
      title={loadOlderAction ? `No recent ${subject}` : `No ${subject}`}
      action={filter === 'all' ? undefined : { label: 'Show all', onPress: onShowAll }}
      secondaryAction={loadOlderAction}
    />
  );
}
