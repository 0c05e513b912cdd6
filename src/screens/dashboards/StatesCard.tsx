import type { Dashboard, ItemFilter } from '../../../domain/operations/queries';
import { formatCount } from '../../../domain/text';
import { DEFAULT_STATES } from '../../../domain/workflow';
import { STATE_TONES } from '../../components/itemAppearance';
import { AppText } from '../../components/ui';
import { ChartCard } from './ChartCard';
import { ColumnChart } from './ColumnChart';

/** The default states fit one row of the narrowest phone. Added states tend to have longer names. */
const DEFAULT_LABEL_WIDTH = 64;
const CUSTOM_LABEL_WIDTH = 80;

interface StatesCardProps {
  itemsByState: Dashboard['itemsByState'];
  onOpenItems(conditions: Pick<ItemFilter, 'stateId' | 'stateCategory'>): void;
}

export function StatesCard({ itemsByState, onOpenItems }: StatesCardProps) {
  const columns = itemsByState.map(({ stateId, name, category, count }) => ({
    id: stateId ?? category,
    label: name,
    value: count,
    tone: STATE_TONES[category],
    accessibilityLabel: `${name}: ${formatCount(count, 'item')}`,
    onPress: () => onOpenItems(stateId === null ? { stateCategory: category } : { stateId }),
  }));
  const isEmpty = itemsByState.every(({ count }) => count === 0);
  const minLabelWidth =
    columns.length > DEFAULT_STATES.length ? CUSTOM_LABEL_WIDTH : DEFAULT_LABEL_WIDTH;

  return (
    <ChartCard
      title="Items by state"
      trailing={
        isEmpty && (
          <AppText variant="caption" color="faint">
            No items yet
          </AppText>
        )
      }
      renderChart={width => (
        <ColumnChart columns={columns} width={width} minLabelWidth={minLabelWidth} />
      )}
    />
  );
}
