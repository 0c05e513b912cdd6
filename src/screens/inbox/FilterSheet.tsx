import { xor } from 'es-toolkit';
import { FACET_LABELS } from '../../../domain/inbox/facets';
import {
  FILTER_FACETS,
  NO_FILTERS,
  type InboxFilters,
  type Sort,
} from '../../../domain/inbox/prefs';
import { formatCount } from '../../../domain/text';
import { Button, ButtonRow, Chip, Chooser, Sheet, type SelectOption } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectFacets,
  selectFilterChips,
  selectFilters,
  selectMatchingItems,
  selectSort,
} from '../../store/selectors/inbox';
import { inboxPrefsChanged } from '../../store/slices/inboxPrefs';
import { inboxViewChanged } from '../../store/slices/inboxView';
import { DueRangeFilter } from './DueRangeFilter';
import { FilterSection } from './FilterSection';

const SORT_OPTIONS: SelectOption<Sort>[] = [
  { value: 'due', label: 'Due date' },
  { value: 'priority', label: 'Priority' },
  { value: 'updated', label: 'Last updated' },
];

/** Each choice applies at once, so closing the sheet in any way keeps it. */
export function FilterSheet() {
  const dispatch = useAppDispatch();
  const isVisible = useAppSelector(state => state.inboxView.isFilterSheetOpen);
  const sort = useAppSelector(selectSort);
  const facets = useAppSelector(selectFacets);
  const filters = useAppSelector(selectFilters);
  const hasFilters = useAppSelector(state => selectFilterChips(state).length > 0);
  const matchCount = useAppSelector(state => selectMatchingItems(state).length);

  const closeSheet = () => dispatch(inboxViewChanged({ isFilterSheetOpen: false }));
  const changeFilters = (changes: Partial<InboxFilters>) =>
    dispatch(inboxPrefsChanged({ filters: { ...filters, ...changes } }));

  return (
    <Sheet
      isVisible={isVisible}
      title="Filter and sort"
      onClose={closeSheet}
      footer={
        <ButtonRow>
          <Button
            label="Clear all"
            variant="secondary"
            isDisabled={!hasFilters}
            onPress={() => changeFilters(NO_FILTERS)}
          />
          <Button label={`Show ${formatCount(matchCount, 'item')}`} onPress={closeSheet} />
        </ButtonRow>
      }
    >
      <Chooser
        label="Sort by"
        options={SORT_OPTIONS}
        value={sort}
        onChange={value => dispatch(inboxPrefsChanged({ sort: value }))}
      />
      {FILTER_FACETS.filter(name => facets[name].options.length > 0).map(name => (
        <FilterSection key={name} label={FACET_LABELS[name]}>
          {facets[name].options.map(({ value, label }) => (
            <Chip
              key={value}
              role="checkbox"
              label={label}
              isSelected={filters[name].includes(value)}
              onPress={() => changeFilters({ [name]: xor(filters[name], [value]) })}
            />
          ))}
        </FilterSection>
      ))}
      <DueRangeFilter value={filters.due} onChange={due => changeFilters({ due })} />
    </Sheet>
  );
}
