import { LIMITS } from '../../../domain/limits';
import { formatCount } from '../../../domain/text';
import { ConnectionStatusStrip } from '../../components/ConnectionStatusStrip';
import { IconButton, TitleHeader } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { NavigateProps } from '../../navigation/routes';
import type { RootState } from '../../store/rootReducer';
import {
  selectFilterChips,
  selectReadableShares,
  selectWritableProjects,
} from '../../store/selectors/inbox';
import { selectShownInboxSummary } from '../../store/selectors/launchSnapshot';
import { selectPinnedItemIds } from '../../store/selectors/pins';
import { inboxViewChanged, type InboxSegment } from '../../store/slices/inboxView';

function selectSubtitle(state: RootState, segment: InboxSegment): string {
  switch (segment) {
    case 'assigned':
      return selectShownInboxSummary(state);
    case 'shared':
      return `${selectReadableShares(state).length}${state.shares.page.hasMore ? '+' : ''} shared with you`;
    case 'pinned':
      return `${selectPinnedItemIds(state).length} of ${formatCount(LIMITS.pinsPerUser, 'pin')} used`;
  }
}

export function InboxHeader({ segment, onNavigate }: { segment: InboxSegment } & NavigateProps) {
  const dispatch = useAppDispatch();
  const subtitle = useAppSelector(state => selectSubtitle(state, segment));
  const filterCount = useAppSelector(state => selectFilterChips(state).length);
  const canCreateItems = useAppSelector(state => selectWritableProjects(state).length > 0);

  const actions = (
    <>
      <IconButton
        icon="search-outline"
        label="Search"
        onPress={() => onNavigate({ name: 'Search' })}
      />
      {segment === 'assigned' && (
        <IconButton
          icon="options-outline"
          label={filterCount > 0 ? `Filter and sort, ${filterCount} active` : 'Filter and sort'}
          count={filterCount}
          onPress={() => dispatch(inboxViewChanged({ isFilterSheetOpen: true }))}
        />
      )}
      {canCreateItems && (
        <IconButton
          icon="add"
          label="New item"
          onPress={() => onNavigate({ name: 'ItemForm', params: {} })}
        />
      )}
    </>
  );

  return (
    <>
      <TitleHeader title="Inbox" subtitle={subtitle} actions={actions} />
      <ConnectionStatusStrip onPress={() => onNavigate({ name: 'Outbox' })} />
    </>
  );
}
