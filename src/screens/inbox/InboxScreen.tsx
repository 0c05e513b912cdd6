import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../hooks/useStore';
import { createRouteAction } from '../../navigation/createDestinationAction';
import { AssignedList } from './AssignedList';
import { FilterSheet } from './FilterSheet';
import { InboxLayout } from './InboxLayout';
import { ItemActionsProvider } from './ItemActionsProvider';
import { PinnedList } from './PinnedList';
import { SharedList } from './SharedList';

export function InboxScreen() {
  const navigation = useNavigation();
  const segment = useAppSelector(state => state.inboxView.segment);

  return (
    <InboxLayout onNavigate={route => navigation.dispatch(createRouteAction(route))}>
      <ItemActionsProvider>
        {segment === 'assigned' && <AssignedList />}
        {segment === 'shared' && <SharedList />}
        {segment === 'pinned' && <PinnedList />}
      </ItemActionsProvider>
      <FilterSheet />
    </InboxLayout>
  );
}
