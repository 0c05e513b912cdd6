import { View } from 'react-native';
import type { WorkItem } from '../../../domain/models';
import { EmptyState, OfflineState, Skeleton, SkeletonGroup } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/selectors/device';
import { selectIsCaughtUp } from '../../store/selectors/presence';
import { createThemedStyles, useAppTheme } from '../../theme';

const SKELETON_BUBBLES = [
  { width: '62%', isOwn: false },
  { width: '44%', isOwn: false },
  { width: '56%', isOwn: true },
  { width: '70%', isOwn: false },
] as const;

/** Fills the thread while the device has none of its messages. */
export function EmptyThread({ item, canWrite }: { item: WorkItem; canWrite: boolean }) {
  const styles = useStyles();
  const { radii } = useAppTheme();
  const isOnline = useAppSelector(selectIsOnline);
  const isCaughtUp = useAppSelector(state => selectIsCaughtUp(state, item.id));

  if (item.chat === null || isCaughtUp) {
    return (
      <EmptyState
        icon="chatbubbles-outline"
        title="No messages yet"
        message={canWrite ? `Ask about ${item.key}, or type @ to bring in a colleague.` : undefined}
      />
    );
  }
  if (!isOnline) {
    return (
      <OfflineState message="This chat loads when you are back online, and what you write now is sent then." />
    );
  }
  return (
    <View style={styles.skeleton}>
      <SkeletonGroup label="Loading messages">
        {SKELETON_BUBBLES.map(({ width, isOwn }) => (
          <View key={width} style={[styles.bubbleRow, isOwn && styles.ownBubbleRow]}>
            <Skeleton width={width} height={38} radius={radii.dialog} />
          </View>
        ))}
      </SkeletonGroup>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  skeleton: { flex: 1, justifyContent: 'flex-end', padding: spacing.lg, overflow: 'hidden' },
  bubbleRow: { paddingVertical: spacing.xs },
  ownBubbleRow: { alignItems: 'flex-end' },
}));
