import { FACET_LABELS } from '../../../domain/inbox/facets';
import { GROUPINGS } from '../../../domain/inbox/prefs';
import { Chip, ChipRow } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectFilterChips, selectGroupBy } from '../../store/selectors/inbox';
import { selectIsRestoringCache } from '../../store/selectors/launchSnapshot';
import { selectAssignedItems } from '../../store/selectors/items';
import { inboxPrefsChanged } from '../../store/slices/inboxPrefs';

const GROUPING_LABELS = { none: 'None', ...FACET_LABELS };

/** The choice of grouping, and a removable chip for each filter in effect. */
export function ViewChips() {
  const dispatch = useAppDispatch();
  const groupBy = useAppSelector(selectGroupBy);
  const filterChips = useAppSelector(selectFilterChips);
  const hasItems = useAppSelector(
    state => selectIsRestoringCache(state) || selectAssignedItems(state).length > 0,
  );

  return (
    <>
      {hasItems && (
        <ChipRow label="Group by" icon="layers-outline">
          {GROUPINGS.map(grouping => (
            <Chip
              key={grouping}
              label={GROUPING_LABELS[grouping]}
              isSelected={grouping === groupBy}
              onPress={() => dispatch(inboxPrefsChanged({ groupBy: grouping }))}
            />
          ))}
        </ChipRow>
      )}
      {filterChips.length > 0 && (
        <ChipRow label="Active filters">
          {filterChips.map(({ id, label, remainingFilters }) => (
            <Chip
              key={id}
              label={label}
              isRemovable
              onPress={() => dispatch(inboxPrefsChanged({ filters: remainingFilters }))}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
