import { groupBy } from 'es-toolkit';
import { memo } from 'react';
import { View } from 'react-native';
import { formatHours } from '../../../domain/hours';
import { sumHours } from '../../../domain/timeEntries';
import { formatDayHeading } from '../../../domain/timeText';
import type { ItemSheetRequest } from '../../components/itemSheets/ItemSheets';
import { ListGroup } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/selectors/device';
import { getCountedRows, selectWeekTimeRows } from '../../store/selectors/timeEntries';
import { createThemedStyles } from '../../theme';
import { TimeEntryRow } from './TimeEntryRow';
import { TimesheetItemLabel } from './TimesheetItemLabel';

/** The user's entries of the week under their days, newest day first. */
export const TimeByDay = memo(function TimeByDayView({
  onRequestSheet,
}: {
  onRequestSheet(request: ItemSheetRequest): void;
}) {
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  const rowsByDay = groupBy(useAppSelector(selectWeekTimeRows), row => row.date);

  return (
    <View style={styles.days}>
      {Object.entries(rowsByDay).map(([day, rows]) => (
        <ListGroup
          key={day}
          title={`${formatDayHeading(day, today)} · ${formatHours(sumHours(getCountedRows(rows)))}`}
        >
          {rows.map(row => (
            <TimeEntryRow
              key={row.id}
              row={row}
              title={<TimesheetItemLabel itemId={row.itemId} outboxEntry={row.outboxEntry} />}
              onRequestSheet={onRequestSheet}
            />
          ))}
        </ListGroup>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  days: { gap: spacing.xs, marginTop: -spacing.sm },
}));
