import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { getLocalDay, type CalendarDay } from '../../domain/calendar';
import type { DatePicker, DatePickerProps } from '../services/DatePicker';
import { useAppTheme } from '../theme';

/** The pickers take an instant. Noon exists on every day; a clock change can skip midnight. */
function getLocalNoon(day: CalendarDay): Date {
  return moment(day).hour(12).toDate();
}

function InlineDatePicker({ value, onSelect }: DatePickerProps) {
  const { scheme, tones } = useAppTheme();

  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={getLocalNoon(value)}
      onValueChange={(_event, date) => onSelect(getLocalDay(date.getTime()))}
      accentColor={tones.brand.text}
      themeVariant={scheme}
      style={styles.calendar}
    />
  );
}

/** Uses the imperative API, because the Android component reopens when its callbacks change. */
function DialogDatePicker({ value, onSelect, onDismiss }: DatePickerProps) {
  const [initialDay] = useState(value);
  const handleSelect = useEffectEvent(onSelect);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getLocalNoon(initialDay),
      onValueChange: (_event, date) => handleSelect(getLocalDay(date.getTime())),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, [initialDay]);

  return null;
}

export const PhoneDatePicker: DatePicker =
  Platform.OS === 'android' ? DialogDatePicker : InlineDatePicker;

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
