import { addDays, type CalendarDay } from '../../domain/calendar';
import { useAppSelector } from '../hooks/useStore';
import { selectToday } from '../store/selectors/device';
import { Chip, ChipRow } from './ui';

const SHORTCUTS = [
  { label: 'Today', dayOffset: 0 },
  { label: 'Tomorrow', dayOffset: 1 },
  { label: 'In a week', dayOffset: 7 },
];

export function DueDateShortcuts({ onSelect }: { onSelect(day: CalendarDay): void }) {
  const today = useAppSelector(selectToday);
  return (
    <ChipRow label="Suggested dates" isWrapping>
      {SHORTCUTS.map(({ label, dayOffset }) => (
        <Chip key={label} label={label} onPress={() => onSelect(addDays(today, dayOffset))} />
      ))}
    </ChipRow>
  );
}
