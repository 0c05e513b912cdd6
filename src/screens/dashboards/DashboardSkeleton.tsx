import { View } from 'react-native';
import { Card, Skeleton, SkeletonGroup } from '../../components/ui';
import { createThemedStyles } from '../../theme';

const BAR_HEIGHTS = [44, 60, 20, 76];

export function DashboardSkeleton() {
  const styles = useStyles();
  const tile = (
    <Card style={[styles.card, styles.tile]}>
      <Skeleton width="60%" height={12} />
      <Skeleton width={40} height={28} />
    </Card>
  );
  const chart = (
    <Card style={styles.card}>
      <Skeleton width="40%" />
      <View style={styles.bars}>
        {BAR_HEIGHTS.map(height => (
          <Skeleton key={height} width={40} height={height} />
        ))}
      </View>
    </Card>
  );

  return (
    <SkeletonGroup label="Loading dashboard" style={styles.skeleton}>
      <View style={styles.tiles}>
        {tile}
        {tile}
      </View>
      {chart}
      {chart}
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  skeleton: { gap: 10 },
  card: { gap: spacing.lg },
  tiles: { flexDirection: 'row', gap: 10 },
  tile: { flex: 1 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-around' },
}));
