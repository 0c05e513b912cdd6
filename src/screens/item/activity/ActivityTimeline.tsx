import { View } from 'react-native';
import { formatDayAndTime } from '../../../../domain/timeText';
import { AppText } from '../../../components/ui';
import { useProgressiveRows } from '../../../hooks/useProgressiveRows';
import { useAppSelector } from '../../../hooks/useStore';
import type { ActivityRow } from '../../../store/selectors/activity';
import { selectToday } from '../../../store/selectors/device';
import { createThemedStyles } from '../../../theme';
import { ActivityDot } from './ActivityDot';

/** Whole sentences, with a line that connects their dots. */
export function ActivityTimeline({ rows }: { rows: ActivityRow[] }) {
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  const shownRows = useProgressiveRows(rows);
  return (
    <View role="list">
      {shownRows.map((row, index) => (
        <View key={row.id} accessible role="listitem" style={styles.row}>
          <View style={styles.gutter}>
            <ActivityDot row={row} variant="small" />
            {index < rows.length - 1 && <View style={styles.connector} />}
          </View>
          <View style={styles.content}>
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
  row: { flexDirection: 'row', gap: spacing.sm },
  content: { flex: 1, gap: 2, paddingBottom: spacing.lg },
  gutter: { alignItems: 'center', paddingHorizontal: spacing.xs },
  connector: { flex: 1, width: 2, borderRadius: radii.pill, backgroundColor: colors.line },
}));
