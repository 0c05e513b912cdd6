import { View, type DimensionValue } from 'react-native';
import { useAppTheme } from '../../theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** One placeholder shape. A surrounding `SkeletonGroup` animates it. */
export function Skeleton({ width = '100%', height = 14, radius }: SkeletonProps) {
  const { colors, radii } = useAppTheme();
  return (
    <View
      style={{ width, height, borderRadius: radius ?? radii.badge, backgroundColor: colors.line }}
    />
  );
}
