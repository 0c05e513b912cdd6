import { memo, useState } from 'react';
import { Keyboard, View } from 'react-native';
import type { CalendarDay } from '../../../../domain/calendar';
import { sumHoursByDay } from '../../../../domain/timesheet';
import { formatDayWithWeekday } from '../../../../domain/timeText';
import { useServices } from '../../../hooks/useServices';
import { useAppSelector } from '../../../hooks/useStore';
import { selectCurrentWeek, selectToday } from '../../../store/selectors/device';
import { selectCountedWeekRows } from '../../../store/selectors/timeEntries';
import { createThemedStyles } from '../../../theme';
import { IS_DATE_PICKER_DIALOG } from '../../datePickerMode';
import { FieldError, FieldLabel, IconButton, RevealedView } from '../../ui';
import { DayOption } from './DayOption';

interface EntryDateFieldProps {
  value: CalendarDay;
  error?: string;
  onChange(day: CalendarDay): void;
}

/** The days of the current week with the user's totals, and a picker that accepts any day. */
export const EntryDateField = memo(function EntryDateFieldView({
  value,
  error,
  onChange,
}: EntryDateFieldProps) {
  const styles = useStyles();
  const { DatePicker } = useServices();
  const today = useAppSelector(selectToday);
  const { days } = useAppSelector(selectCurrentWeek);
  const weekRows = useAppSelector(selectCountedWeekRows);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const selectWeekDay = (day: CalendarDay) => {
    onChange(day);
    setIsPickerOpen(false);
  };
  const selectPickerDay = (day: CalendarDay) => {
    onChange(day);
    setIsPickerOpen(!IS_DATE_PICKER_DIALOG);
  };
  const togglePicker = () => {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  };

  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <FieldLabel
          label={`Date · ${days.includes(value) ? 'this week' : formatDayWithWeekday(value, today)}`}
        />
        <IconButton
          variant="plain"
          color="brand"
          icon={isPickerOpen ? 'calendar' : 'calendar-outline'}
          label={isPickerOpen ? 'Hide calendar' : 'Show calendar'}
          onPress={togglePicker}
        />
      </View>
      <View role="radiogroup" aria-label="Date" style={styles.days}>
        {sumHoursByDay(weekRows, days).map(({ day, hours }) => (
          <DayOption
            key={day}
            day={day}
            loggedHours={hours}
            isSelected={day === value}
            isDisabled={day > today}
            onPress={() => selectWeekDay(day)}
          />
        ))}
      </View>
      <FieldError message={error} />
      {isPickerOpen && (
        <RevealedView>
          <DatePicker
            value={value}
            onSelect={selectPickerDay}
            onDismiss={() => setIsPickerOpen(false)}
          />
        </RevealedView>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  field: { gap: 6, marginTop: -spacing.xs },
  // The margins align the icon, not its larger touch target, with the days.
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.sm,
    marginBottom: -spacing.md,
  },
  // At 320 px seven touch targets are wider than the row, and extend into the sheet's padding.
  days: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -spacing.xs / 2 },
}));
