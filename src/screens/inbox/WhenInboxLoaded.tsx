import type { PropsWithChildren } from 'react';
import { CardListSkeleton, OfflineState } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/selectors/device';
import { selectIsInboxLoaded } from '../../store/selectors/inbox';
import { selectIsRestoringCache } from '../../store/selectors/launchSnapshot';

/** Withholds an empty state until the first sync has shown it to be true. */
export function WhenInboxLoaded({ children }: PropsWithChildren) {
  const isLoaded = useAppSelector(selectIsInboxLoaded);
  const isOnline = useAppSelector(selectIsOnline);
  const isRestoring = useAppSelector(selectIsRestoringCache);

  if (isLoaded) {
    return children;
  }
  if (isOnline || isRestoring) {
    return <CardListSkeleton label="Loading your inbox" />;
  }
  return <OfflineState message="Your items load when you are back online." />;
}
