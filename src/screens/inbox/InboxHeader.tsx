import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { LIMITS } from '../../../domain/limits';
import { formatCount } from '../../../domain/text';
import { ConnectionStrip } from '../../components/ConnectionStrip';
import { IconButton, TitleHeader } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import type { RootState } from '../../store/rootReducer';
import {
  selectFilterChips,
  selectReadableShares,
  selectWritableProjects,
} from '../../store/selectors/inbox';
import { selectShownInboxSummary } from '../../store/selectors/launchSnapshot';
import { selectPinnedItemIds } from '../../store/selectors/pins';
import { deferView } from '../deferred/deferView';
import type { Segment } from './segments';

const FilterSheet = deferView(views => views.FilterSheet);

function selectSubtitle(state: RootState, segment: Segment): string {
  switch (segment) {
    case 'assigned':
      return selectShownInboxSummary(state);
    case 'shared':
      return `${selectReadableShares(state).length}${state.shares.page.hasMore ? '+' : ''} shared with you`;
    case 'pinned':
      return `${selectPinnedItemIds(state).length} of ${formatCount(LIMITS.pinsPerUser, 'pin')} used`;
  }
}

export function InboxHeader({ segment }: { segment: Segment }) {
  const navigation = useNavigation();
  const subtitle = useAppSelector(state => selectSubtitle(state, segment));
  const filterCount = useAppSelector(state => selectFilterChips(state).length);
  const canCreateItems = useAppSelector(state => selectWritableProjects(state).length > 0);
  const [isFiltering, setIsFiltering] = useState(false);

  const actions = (
    <>
      <IconButton
        icon="search-outline"
        label="Search"
        onPress={() => navigation.navigate('Search')}
      />
      {segment === 'assigned' && (
        <IconButton
          icon="options-outline"
          label={filterCount > 0 ? `Filter and sort, ${filterCount} active` : 'Filter and sort'}
          count={filterCount}
          onPress={() => setIsFiltering(true)}
        />
      )}
      {canCreateItems && (
        <IconButton
          icon="add"
          label="New item"
          onPress={() => navigation.navigate('ItemForm', {})}
        />
      )}
    </>
  );

  return (
    <>
      <TitleHeader title="Inbox" subtitle={subtitle} actions={actions} />
      <ConnectionStrip />
      <FilterSheet isVisible={isFiltering} onClose={() => setIsFiltering(false)} />
    </>
  );
}
