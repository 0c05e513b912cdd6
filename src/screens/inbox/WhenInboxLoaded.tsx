import type { PropsWithChildren } from 'react';
import { CardListSkeleton, EmptyState } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/selectors/device';
import { selectIsInboxLoaded } from '../../store/selectors/inbox';

/** Withholds an empty state until the first sync has shown it to be true. */
export function WhenInboxLoaded({ children }: PropsWithChildren) {
  const isLoaded = useAppSelector(selectIsInboxLoaded);
  const isOnline = useAppSelector(selectIsOnline);

  if (isLoaded) {
    return children;
  }
  if (isOnline) {
    return <CardListSkeleton label="Loading your inbox" />;
  }
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="amber"
      title="Your items are not on this phone yet"
      message="They load as soon as you are back online, and stay available offline after that."
    />
  );
}
