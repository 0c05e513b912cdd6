import { View } from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/selectors/device';
import { selectIsRestoringCache } from '../../store/selectors/launchSnapshot';
import { createThemedStyles, useAppTheme } from '../../theme';
import { OfflineState, Skeleton, SkeletonGroup } from '../ui';
import { ItemFallbackFrame } from './ItemFallbackFrame';

function ItemSkeleton() {
  const styles = useStyles();
  const { radii } = useAppTheme();
  const tileRow = (
    <View style={styles.tileRow}>
      <Skeleton width="48.5%" height={62} radius={radii.card} />
      <Skeleton width="48.5%" height={62} radius={radii.card} />
    </View>
  );
  return (
    <SkeletonGroup label="Loading the item" style={styles.skeleton}>
      <Skeleton width="75%" height={22} />
      <Skeleton />
      <Skeleton width="60%" />
      {tileRow}
      {tileRow}
      <Skeleton height={72} radius={radii.card} />
    </SkeletonGroup>
  );
}

/** Shown until an item that is not on the device arrives from the server. */
export function UncachedItem({ itemKey }: { itemKey?: string }) {
  const isOnline = useAppSelector(selectIsOnline);
  const isRestoring = useAppSelector(selectIsRestoringCache);
  return (
    <ItemFallbackFrame itemKey={itemKey}>
      {isOnline || isRestoring ? (
        <ItemSkeleton />
      ) : (
        <OfflineState message="This item loads when you are back online." />
      )}
    </ItemFallbackFrame>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  skeleton: { gap: 10, padding: spacing.lg },
  tileRow: { flexDirection: 'row', justifyContent: 'space-between' },
}));
