import { range } from 'es-toolkit';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { formatRecentTime } from '../../../../domain/timeText';
import { AppText, Skeleton, SkeletonGroup } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useStore';
import type { ActivityRow } from '../../../store/selectors/activity';
import { selectIsOnline, selectToday } from '../../../store/selectors/device';
import { createThemedStyles, useAppTheme } from '../../../theme';
import { ActivityDot } from './ActivityDot';

/** One line high whatever it holds, so that the tabs below do not move when the activity loads. */
function PreviewRow(viewProps: ViewProps) {
  const styles = useStyles();
  const height = useAppTheme().typography.caption.lineHeight * useWindowDimensions().fontScale;
  return <View {...viewProps} testID="activityRow" style={[styles.row, { height }]} />;
}

export function ActivityPreview({ rows }: { rows: ActivityRow[] }) {
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  return (
    <View role="list" style={styles.rows}>
      {rows.map(row => (
        <PreviewRow key={row.id} accessible role="listitem">
          <ActivityDot row={row} variant="caption" />
          <AppText variant="caption" color="secondary" numberOfLines={1} style={styles.sentence}>
            {row.sentence}
          </AppText>
          <AppText variant="meta" color="faint" maxFontSizeMultiplier={1.4}>
            {formatRecentTime(row.at, today)}
          </AppText>
        </PreviewRow>
      ))}
    </View>
  );
}

export function ActivityPreviewPlaceholder({ rowCount }: { rowCount: number }) {
  const styles = useStyles();
  const isOnline = useAppSelector(selectIsOnline);
  return isOnline ? (
    <SkeletonGroup label="Loading activity" style={styles.rows}>
      {range(rowCount).map(index => (
        <PreviewRow key={index}>
          <Skeleton width={index === 0 ? '80%' : '55%'} />
        </PreviewRow>
      ))}
    </SkeletonGroup>
  ) : (
    <View style={styles.rows}>
      <PreviewRow>
        <AppText variant="caption" color="faint" numberOfLines={1}>
          Not on this phone yet
        </AppText>
      </PreviewRow>
      {range(1, rowCount).map(index => (
        <PreviewRow key={index} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  rows: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  sentence: { flex: 1 },
}));
