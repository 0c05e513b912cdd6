import { DUE_LABELS, FACET_LABELS } from '../../../domain/inbox/facets';
import { setDueRangeEnd } from '../../../domain/inbox/filters';
import { DUE_PRESETS, type DueRange } from '../../../domain/inbox/prefs';
import { DateField } from '../../components/DateField';
import { Chip, RevealedView } from '../../components/ui';
import { FilterSection } from './FilterSection';

const RANGE_OPTIONS: { label: string; range: DueRange }[] = [
  ...DUE_PRESETS.map(kind => ({ label: DUE_LABELS[kind], range: { kind } })),
  { label: 'Choose dates', range: { kind: 'custom', firstDay: null, lastDay: null } },
];

const RANGE_ENDS = [
  { end: 'firstDay', label: 'Due from' },
  { end: 'lastDay', label: 'Due until' },
] as const;

interface DueRangeFilterProps {
  value: DueRange | null;
  onChange(range: DueRange | null): void;
}

export function DueRangeFilter({ value, onChange }: DueRangeFilterProps) {
  return (
    <>
      <FilterSection label={FACET_LABELS.due}>
        {RANGE_OPTIONS.map(({ label, range }) => {
          const isSelected = range.kind === value?.kind;
          return (
            <Chip
              key={range.kind}
              role="checkbox"
              label={label}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? null : range)}
            />
          );
        })}
      </FilterSection>
      {value?.kind === 'custom' &&
        RANGE_ENDS.map(({ end, label }) => (
          <RevealedView key={end}>
            <DateField
              label={label}
              placeholder="Any day"
              value={value[end]}
              onChange={day => onChange(setDueRangeEnd(value, end, day))}
              onClear={() => onChange(setDueRangeEnd(value, end, null))}
            />
          </RevealedView>
        ))}
    </>
  );
}
