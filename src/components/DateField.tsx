import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import type { CalendarDay } from '../../domain/calendar';
import { formatDayWithWeekday } from '../../domain/timeText';
import { useServices } from '../hooks/useServices';
import { useAppSelector } from '../hooks/useStore';
import { selectToday } from '../store/selectors/device';
import { createThemedStyles } from '../theme';
import { IS_DATE_PICKER_DIALOG } from './datePickerMode';
import { Button, ChooserButton, FieldError, FieldLabel, IconButton } from './ui';

interface DateFieldProps {
  label: string;
  value: CalendarDay | null;
  onChange(day: CalendarDay): void;
  /** Makes the field optional, and adds a button that clears it. */
  onClear?(): void;
  placeholder?: string;
  error?: string;
}

/** The calendar unfolds under the field, so it is safe inside a sheet. */
export function DateField({
  label,
  value,
  onChange,
  onClear,
  placeholder = 'Choose a date',
  error,
}: DateFieldProps) {
  const styles = useStyles();
  const { DatePicker } = useServices();
  const today = useAppSelector(selectToday);
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = () => setIsOpen(false);

  const togglePicker = () => {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  };

  const selectDay = (day: CalendarDay) => {
    onChange(day);
    setIsOpen(!IS_DATE_PICKER_DIALOG);
  };

  return (
    <View style={styles.field}>
      <FieldLabel label={label} isOptional={Boolean(onClear)} />
      <View style={styles.row}>
        <ChooserButton
          label={label}
          text={value === null ? placeholder : formatDayWithWeekday(value, today)}
          icon="calendar-outline"
          isPlaceholder={value === null}
          isExpanded={isOpen}
          isInvalid={Boolean(error)}
          onPress={togglePicker}
          style={styles.button}
        />
        {onClear && value !== null && (
          <IconButton
            icon="close"
            label={`Clear ${label}`}
            onPress={() => {
              closePicker();
              onClear();
            }}
          />
        )}
      </View>
      <FieldError message={error} />
      {isOpen && <DatePicker value={value ?? today} onSelect={selectDay} onDismiss={closePicker} />}
      {isOpen && !IS_DATE_PICKER_DIALOG && (
        <Button
          variant="secondary"
          isCompact
          label="Done"
          onPress={() => {
            // An empty field's calendar shows today as selected, and reports no press on it.
            onChange(value ?? today);
            closePicker();
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  field: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { flex: 1 },
}));
