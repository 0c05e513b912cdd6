import { sumBy } from 'es-toolkit';
import { formatDay } from '../../../domain/calendar';
import type { Dashboard } from '../../../domain/operations/queries';
import { formatCount, formatNumber } from '../../../domain/text';
import { AppText } from '../../components/ui';
import { ChartCard } from './ChartCard';
import { ColumnChart, type Column } from './ColumnChart';

const WEEKDAY_LABEL_WIDTH = 28;

export function HoursCard({ hoursByDay }: Pick<Dashboard, 'hoursByDay'>) {
  const columns = hoursByDay.map(({ day, hours }): Column => ({
    id: day,
    label: formatDay(day, 'ddd'),
    value: hours,
    tone: 'brand',
    accessibilityLabel: `${formatDay(day, 'dddd')}: ${formatCount(hours, 'hour')}`,
  }));

  return (
    <ChartCard
      title="Hours logged this week"
      trailing={
        <AppText variant="smallMedium" color="secondary">
          {formatNumber(sumBy(hoursByDay, ({ hours }) => hours))} h
        </AppText>
      }
      renderChart={width => (
        <ColumnChart columns={columns} width={width} minLabelWidth={WEEKDAY_LABEL_WIDTH} />
      )}
    />
  );
}
