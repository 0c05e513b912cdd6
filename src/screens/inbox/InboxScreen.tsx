import { useNavigation } from '@react-navigation/native';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { createRouteAction } from '../../navigation/createDestinationAction';
import { inboxViewChanged } from '../../store/slices/inboxView';
import { AssignedList } from './AssignedList';
import { FilterSheet } from './FilterSheet';
import { InboxLayout } from './InboxLayout';
import { ItemActionsProvider } from './ItemActionsProvider';
import { PinnedList } from './PinnedList';
import { SharedList } from './SharedList';

export function InboxScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { segment, isFilterSheetOpen } = useAppSelector(state => state.inboxView);

  return (
    <InboxLayout onNavigate={route => navigation.dispatch(createRouteAction(route))}>
      <ItemActionsProvider>
        {segment === 'assigned' && <AssignedList />}
        {segment === 'shared' && <SharedList />}
        {segment === 'pinned' && <PinnedList />}
      </ItemActionsProvider>
      <FilterSheet
        isVisible={isFilterSheetOpen}
        onClose={() => dispatch(inboxViewChanged({ isFilterSheetOpen: false }))}
      />
    </InboxLayout>
  );
}
