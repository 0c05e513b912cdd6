import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { CalendarDay } from '../../../domain/calendar';
import { formatDayWithWeekday } from '../../../domain/timeText';
import { DueDateSheet } from '../../components/DueDateSheet';
import { ChooserButton, FieldLabel } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/selectors/device';

interface DueDateFieldProps {
  value: CalendarDay | null;
  onChange(day: CalendarDay | null): void;
}

/** Opens a sheet, because a calendar that unfolds this low in the form would be out of view. */
export function DueDateField({ value, onChange }: DueDateFieldProps) {
  const today = useAppSelector(selectToday);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.field}>
      <FieldLabel label="Due date" isOptional />
      <ChooserButton
        label="Due date"
        text={value === null ? 'None' : formatDayWithWeekday(value, today)}
        icon="calendar-outline"
        isPlaceholder={value === null}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetOpen(true);
        }}
      />
      <DueDateSheet
        isVisible={isSheetOpen}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
