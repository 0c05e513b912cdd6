import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AssignedList } from './AssignedList';
import { ItemActionsProvider } from './ItemActionsProvider';
import { PinnedList } from './PinnedList';
import type { Segment } from './segments';
import { SharedList } from './SharedList';

/** Has its own gesture root, because one around the app would load before the first frame. */
export function SegmentList({ segment }: { segment: Segment }) {
  return (
    <ItemActionsProvider>
      <GestureHandlerRootView>
        {segment === 'assigned' && <AssignedList />}
        {segment === 'shared' && <SharedList />}
        {segment === 'pinned' && <PinnedList />}
      </GestureHandlerRootView>
    </ItemActionsProvider>
  );
}
