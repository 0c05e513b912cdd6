import { range } from 'es-toolkit';
import { memo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

interface CardListSkeletonProps {
  count?: number;
  hasAvatar?: boolean;
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export const CardListSkeleton = memo(function CardListSkeletonView({
  count = 5,
  hasAvatar,
  label,
  style,
}: CardListSkeletonProps) {
  const styles = useStyles();
  return (
    <SkeletonGroup label={label} style={[styles.list, style]}>
      {range(count).map(index => (
        <Card key={index} style={styles.card}>
          {hasAvatar && <Skeleton width={40} height={40} radius={20} />}
          <View style={styles.lines}>
            <Skeleton width="40%" height={12} />
            <Skeleton width={index % 2 === 0 ? '90%' : '70%'} height={16} />
            {!hasAvatar && <Skeleton width="55%" height={20} />}
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  list: { flexShrink: 1, gap: spacing.md, padding: spacing.lg, overflow: 'hidden' },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.md },
}));
