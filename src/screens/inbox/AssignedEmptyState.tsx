import { NO_FILTERS } from '../../../domain/inbox/prefs';
import { formatCount } from '../../../domain/text';
import { EmptyState } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectAssignedItems } from '../../store/selectors/items';
import { inboxPrefsChanged } from '../../store/slices/inboxPrefs';
import { NoAssignedItems } from './NoAssignedItems';
import { WhenInboxLoaded } from './WhenInboxLoaded';

export function AssignedEmptyState() {
  const dispatch = useAppDispatch();
  const hiddenCount = useAppSelector(state => selectAssignedItems(state).length);

  if (hiddenCount === 0) {
    return (
      <WhenInboxLoaded>
        <NoAssignedItems />
      </WhenInboxLoaded>
    );
  }
  return (
    <EmptyState
      icon="funnel-outline"
      tone="neutral"
      title="No items match your filters"
      message={`They hide ${formatCount(hiddenCount, 'item')} assigned to you.`}
      action={{
        label: 'Clear filters',
        onPress: () => dispatch(inboxPrefsChanged({ filters: NO_FILTERS })),
      }}
    />
  );
}
