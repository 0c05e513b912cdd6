import { memo } from 'react';
import { sumHoursByItem } from '../../../domain/timesheet';
import type { ItemSheetRequest } from '../../components/itemSheets/ItemSheets';
import { useAppSelector } from '../../hooks/useStore';
import { selectCurrentWeek } from '../../store/selectors/device';
import { selectCountedWeekRows } from '../../store/selectors/timeEntries';
import { ItemWeekCard } from './ItemWeekCard';

export const TimeByItem = memo(function TimeByItemView({
  onRequestSheet,
}: {
  onRequestSheet(request: ItemSheetRequest): void;
}) {
  const { days } = useAppSelector(selectCurrentWeek);
  const rows = useAppSelector(selectCountedWeekRows);
  return sumHoursByItem(rows, days).map(total => (
    <ItemWeekCard
      key={total.itemId}
      total={total}
      onLogTime={() => onRequestSheet({ kind: 'logTime', itemId: total.itemId })}
    />
  ));
});
