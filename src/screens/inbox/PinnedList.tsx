import { identity } from 'es-toolkit';
import { EmptyState } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectPinnedItemIds } from '../../store/selectors/pins';
import { InboxList } from './InboxList';
import { ItemRowById } from './ItemRowById';
import { WhenInboxLoaded } from './WhenInboxLoaded';

const renderPin = ({ item: itemId }: { item: string }) => <ItemRowById itemId={itemId} />;

function NoPins() {
  return (
    <WhenInboxLoaded>
      <EmptyState
        icon="bookmark-outline"
        title="Nothing pinned"
        message="Swipe an item to the right, or hold it, to keep it at the top of your inbox."
      />
    </WhenInboxLoaded>
  );
}

/** Every pin, including those on items that are done or assigned to someone else. */
export function PinnedList() {
  const itemIds = useAppSelector(selectPinnedItemIds);
  return (
    <InboxList
      data={itemIds}
      renderItem={renderPin}
      keyExtractor={identity}
      getItemId={identity}
      ListEmptyComponent={NoPins}
    />
  );
}
