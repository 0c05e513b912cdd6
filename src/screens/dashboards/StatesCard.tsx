import { clamp } from 'es-toolkit';
import type { Dashboard, ItemFilter } from '../../../domain/operations/queries';
import { formatCount } from '../../../domain/text';
import { STATE_TONES } from '../../components/itemAppearance';
import { AppText } from '../../components/ui';
import { ChartCard } from './ChartCard';
import { ColumnChart } from './ColumnChart';

/** Four columns of the minimum width fit the narrowest phone. */
const MIN_LABEL_WIDTH = 64;
const MAX_LABEL_WIDTH = 120;
const LETTER_WIDTH = 6.8;

/** A width at which no word of `names` has to break. */
function getLabelWidth(names: string[]): number {
  const wordLengths = names.flatMap(name => name.split(' ')).map(word => word.length);
  return clamp(Math.max(...wordLengths) * LETTER_WIDTH, MIN_LABEL_WIDTH, MAX_LABEL_WIDTH);
}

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
  const minLabelWidth = getLabelWidth(itemsByState.map(({ name }) => name));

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
