import { useState } from 'react';
import { formatShortDay } from '../../../domain/timeText';
import { ConnectionStrip } from '../../components/ConnectionStrip';
import { ItemSheets, type ItemSheetRequest } from '../../components/itemSheets/ItemSheets';
import { Screen, SegmentedControl, StackHeader } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import type { StackScreenProps } from '../../navigation/routes';
import { selectCurrentWeek, selectToday } from '../../store/selectors/device';
import { selectWeekTimeRows } from '../../store/selectors/timeEntries';
import { EmptyWeek } from './EmptyWeek';
import { TimeByDay } from './TimeByDay';
import { TimeByItem } from './TimeByItem';
import { WeekSummary } from './WeekSummary';

const GROUPINGS = [
  { value: 'day', label: 'By day' },
  { value: 'item', label: 'By item' },
] as const;

export function MyWeekScreen({ navigation }: StackScreenProps<'MyWeek'>) {
  const today = useAppSelector(selectToday);
  const { firstDay, lastDay } = useAppSelector(selectCurrentWeek);
  const hasRows = useAppSelector(state => selectWeekTimeRows(state).length > 0);
  const [grouping, setGrouping] = useState<'day' | 'item'>('day');
  const [sheetRequest, setSheetRequest] = useState<ItemSheetRequest | null>(null);
  const Timesheet = grouping === 'day' ? TimeByDay : TimeByItem;

  return (
    <Screen
      isScrollable={hasRows}
      header={
        <>
          <StackHeader
            title="My week"
            subtitle={`${formatShortDay(firstDay, today)} – ${formatShortDay(lastDay, today)}`}
            onBack={navigation.goBack}
          />
          <ConnectionStrip />
        </>
      }
    >
      {hasRows ? (
        <>
          <WeekSummary />
          <SegmentedControl
            label="Group time"
            options={GROUPINGS}
            value={grouping}
            onChange={value => setGrouping(value)}
          />
          <Timesheet onRequestSheet={setSheetRequest} />
        </>
      ) : (
        <EmptyWeek onOpenInbox={() => navigation.popTo('Tabs', { screen: 'Inbox' })} />
      )}
      <ItemSheets request={sheetRequest} onClose={() => setSheetRequest(null)} />
    </Screen>
  );
}
