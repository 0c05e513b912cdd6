import { useWindowDimensions, View } from 'react-native';
import { formatDayAndTime, formatRecentTime } from '../../../../domain/timeText';
import { STATE_TONES } from '../../../components/itemAppearance';
import { AppText } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useStore';
import type { ActivityRow } from '../../../store/selectors/activity';
import { selectToday } from '../../../store/selectors/device';
import { createThemedStyles, useAppTheme, type Tone } from '../../../theme';

const DOT_SIZE = 9;

function getDotTone({ stateCategory, isHandOver }: ActivityRow): Tone {
  if (stateCategory) {
    return STATE_TONES[stateCategory];
  }
  return isHandOver ? 'blue' : 'neutral';
}

/** Centred on the first line of text of `variant`. */
function Dot({ row, variant }: { row: ActivityRow; variant: 'caption' | 'small' }) {
  const styles = useStyles();
  const { tones, typography } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const marginVertical = (typography[variant].lineHeight * fontScale - DOT_SIZE) / 2;
  const backgroundColor = tones[getDotTone(row)].accent;
  return <View style={[styles.dot, { marginVertical, backgroundColor }]} />;
}

/** Clamped sentences with short times, for the card. */
export function ActivityPreview({ rows }: { rows: ActivityRow[] }) {
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  return (
    <View role="list" style={styles.preview}>
      {rows.map(row => (
        <View key={row.id} accessible role="listitem" style={styles.row}>
          <Dot row={row} variant="caption" />
          <AppText variant="caption" color="secondary" numberOfLines={2} style={styles.content}>
            {row.sentence}
          </AppText>
          <AppText variant="meta" color="faint" style={styles.previewTime}>
            {formatRecentTime(row.at, today)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** Whole sentences, with a line that connects their dots. */
export function ActivityTimeline({ rows }: { rows: ActivityRow[] }) {
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  return (
    <View role="list">
      {rows.map((row, index) => (
        <View key={row.id} accessible role="listitem" style={styles.row}>
          <View style={styles.gutter}>
            <Dot row={row} variant="small" />
            {index < rows.length - 1 && <View style={styles.connector} />}
          </View>
          <View style={[styles.content, styles.timelineContent]}>
            <AppText variant="small">{row.sentence}</AppText>
            <AppText variant="meta" color="faint">
              {formatDayAndTime(row.at, today)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  preview: { gap: 6 },
  previewTime: { marginTop: 1 },
  row: { flexDirection: 'row', gap: spacing.sm },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
  content: { flex: 1 },
  timelineContent: { gap: 2, paddingBottom: spacing.lg },
  gutter: { alignItems: 'center', paddingHorizontal: spacing.xs },
  connector: { flex: 1, width: 2, borderRadius: radii.pill, backgroundColor: colors.line },
}));
