import { useState, type ReactNode } from 'react';
import { addDays, type CalendarDay } from '../../domain/calendar';
import { formatDayWithWeekday } from '../../domain/timeText';
import { useServices } from '../hooks/useServices';
import { useAppSelector } from '../hooks/useStore';
import { selectToday } from '../store/selectors/device';
import { IS_DATE_PICKER_DIALOG } from './datePickerMode';
import { Button, ButtonRow, Chip, ChipRow, Sheet } from './ui';

const SHORTCUTS = [
  { label: 'Today', dayOffset: 0 },
  { label: 'Tomorrow', dayOffset: 1 },
  { label: 'In a week', dayOffset: 7 },
];

interface DueDateSheetProps {
  isVisible: boolean;
  subtitle?: ReactNode;
  value: CalendarDay | null;
  /** Called only with a day that differs from `value`. Null removes the due date. */
  onChange(day: CalendarDay | null): void;
  onClose(): void;
}

export function DueDateSheet({ value, onChange, onClose, ...sheetProps }: DueDateSheetProps) {
  const { DatePicker } = useServices();
  const today = useAppSelector(selectToday);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [draftDay, setDraftDay] = useState<CalendarDay | null>(null);
  const selectedDay = draftDay ?? value ?? today;

  const saveDay = (day: CalendarDay | null) => {
    setIsDialogOpen(false);
    onClose();
    if (day !== value) {
      onChange(day);
    }
  };

  const mainAction = IS_DATE_PICKER_DIALOG
    ? { label: 'Choose a date', onPress: () => setIsDialogOpen(true) }
    : {
        label: `Set ${formatDayWithWeekday(selectedDay, today)}`,
        onPress: () => saveDay(selectedDay),
      };

  return (
    <>
      <Sheet
        {...sheetProps}
        title="Due date"
        onClose={onClose}
        onHidden={() => setDraftDay(null)}
        footer={
          <ButtonRow>
            {value !== null && (
              <Button variant="secondary" tone="red" label="Remove" onPress={() => saveDay(null)} />
            )}
            <Button {...mainAction} />
          </ButtonRow>
        }
      >
        <ChipRow label="Suggested dates" isWrapping>
          {SHORTCUTS.map(({ label, dayOffset }) => (
            <Chip key={label} label={label} onPress={() => saveDay(addDays(today, dayOffset))} />
          ))}
        </ChipRow>
        {!IS_DATE_PICKER_DIALOG && (
          <DatePicker value={selectedDay} onSelect={setDraftDay} onDismiss={onClose} />
        )}
      </Sheet>
      {isDialogOpen && (
        <DatePicker
          value={selectedDay}
          onSelect={saveDay}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
