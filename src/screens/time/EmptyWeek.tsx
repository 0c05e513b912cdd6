import { CardListSkeleton, EmptyState, OfflineState } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/selectors/device';
import { selectIsInboxLoaded } from '../../store/selectors/inbox';

export function EmptyWeek({ onOpenInbox }: { onOpenInbox(): void }) {
  const isOnline = useAppSelector(selectIsOnline);
  // The user's time entries are synced and cached together with the inbox.
  const isLoaded = useAppSelector(selectIsInboxLoaded);

  if (!isLoaded) {
    return isOnline ? (
      <CardListSkeleton count={3} label="Loading your week" />
    ) : (
      <OfflineState message="Your hours load when you are back online." />
    );
  }
  return (
    <EmptyState
      icon="time-outline"
      title="No time logged this week"
      message="Swipe an item in your inbox, or open its Time tab, to log your hours."
      action={{ label: 'Go to Inbox', onPress: onOpenInbox }}
    />
  );
}
