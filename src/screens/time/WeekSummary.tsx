import { uniqBy } from 'es-toolkit';
import { View } from 'react-native';
import { formatDay } from '../../../domain/calendar';
import { formatHours } from '../../../domain/hours';
import { formatCount } from '../../../domain/text';
import { sumHours } from '../../../domain/timeEntries';
import { sumHoursByDay } from '../../../domain/timesheet';
import { AppText, Card } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectCurrentWeek, selectToday } from '../../store/selectors/device';
import { selectCountedWeekRows } from '../../store/selectors/timeEntries';
import { createThemedStyles } from '../../theme';

const MAX_BAR_HEIGHT = 56;
/** The least that the tallest bar stands for, so that one hour does not look like a full day. */
const WORKING_DAY_HOURS = 8;

/** The user's total for the week, with a bar for each day. */
export function WeekSummary() {
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  const { days } = useAppSelector(selectCurrentWeek);
  const rows = useAppSelector(selectCountedWeekRows);
  const dayTotals = sumHoursByDay(rows, days);
  const maxHours = Math.max(WORKING_DAY_HOURS, ...dayTotals.map(total => total.hours));
  const itemCount = uniqBy(rows, row => row.itemId).length;

  return (
    <Card style={styles.card}>
      <AppText variant="display">
        {formatHours(sumHours(rows))}
        <AppText variant="small" color="faint">
          {`  on ${formatCount(itemCount, 'item')}`}
        </AppText>
      </AppText>
      <View style={styles.days}>
        {dayTotals.map(({ day, hours }) => (
          <View
            key={day}
            accessible
            role="img"
            aria-label={`${formatDay(day, 'dddd')}: ${formatCount(hours, 'hour')}`}
            style={styles.day}
          >
            {hours > 0 && (
              <AppText variant="metaStrong" maxFontSizeMultiplier={1.2}>
                {hours}
              </AppText>
            )}
            <View
              style={[
                styles.bar,
                hours > 0 && styles.filledBar,
                { height: (hours / maxHours) * MAX_BAR_HEIGHT },
              ]}
            />
            <AppText
              variant={day === today ? 'metaStrong' : 'meta'}
              color={day === today ? 'brand' : 'faint'}
              maxFontSizeMultiplier={1.2}
            >
              {formatDay(day, 'ddd')}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, tones }) => ({
  card: { gap: spacing.md },
  days: { flexDirection: 'row', alignItems: 'flex-end' },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: {
    width: 22,
    minHeight: 2,
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
    backgroundColor: colors.line,
  },
  filledBar: { backgroundColor: tones.brand.accent },
}));
