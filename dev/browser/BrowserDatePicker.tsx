import { chunk, range } from 'es-toolkit';
import moment, { type Moment } from 'moment';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, IconButton, Touchable } from '../../src/components/ui';
import type { DatePickerProps } from '../../src/services/DatePicker';
import { createThemedStyles } from '../../src/theme';

const DAY_FORMAT = 'YYYY-MM-DD';
const DAYS_PER_WEEK = 7;
/** Enough for any month, so the calendar keeps its height from one month to the next. */
const WEEK_COUNT = 6;

/** An inline month calendar, in place of the phones' native date pickers. */
export function BrowserDatePicker({ value, onSelect }: DatePickerProps) {
  const styles = useStyles();
  const [month, setMonth] = useState(() => moment(value, DAY_FORMAT).startOf('month'));
  const firstDay = month.clone().startOf('isoWeek');
  const days = range(WEEK_COUNT * DAYS_PER_WEEK).map(index => firstDay.clone().add(index, 'days'));
  const shiftMonth = (offset: number) => setMonth(month.clone().add(offset, 'months'));

  const renderDay = (day: Moment) => {
    const dayKey = day.format(DAY_FORMAT);
    const isSelected = dayKey === value;
    const isToday = day.isSame(moment(), 'day');
    const isInMonth = day.isSame(month, 'month');
    const idleColor = isInMonth ? 'text' : 'faint';
    return (
      <Touchable
        key={dayKey}
        aria-label={day.format('dddd D MMMM YYYY')}
        aria-pressed={isSelected}
        aria-current={isToday ? 'date' : undefined}
        onPress={() => onSelect(dayKey)}
        style={styles.cell}
      >
        <View style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay]}>
          <AppText
            variant={isInMonth ? 'bodyMedium' : 'small'}
            color={isSelected ? 'onTone' : idleColor}
          >
            {day.date()}
          </AppText>
        </View>
      </Touchable>
    );
  };

  return (
    <View role="group" aria-label="Calendar" style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          variant="plain"
          icon="chevron-back"
          label="Previous month"
          onPress={() => shiftMonth(-1)}
        />
        <AppText aria-live="polite" variant="cardTitle" align="center" style={styles.month}>
          {month.format('MMMM YYYY')}
        </AppText>
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label="Next month"
          onPress={() => shiftMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {days.slice(0, DAYS_PER_WEEK).map(day => (
          <View key={day.day()} style={styles.cell}>
            <AppText variant="metaMedium" color="faint">
              {day.format('ddd')}
            </AppText>
          </View>
        ))}
      </View>
      {chunk(days, DAYS_PER_WEEK).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing, tones }) => ({
  calendar: { alignSelf: 'center', width: '100%', minWidth: DAYS_PER_WEEK * sizes.touchTarget },
  row: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
  cell: { flex: 1, alignItems: 'center', paddingVertical: spacing.xs },
  day: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  today: { borderWidth: 1, borderColor: tones.brand.text },
  selectedDay: { backgroundColor: tones.brand.text },
}));
