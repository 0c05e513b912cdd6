import { useNavigation } from '@react-navigation/native';
import {
  CardListSkeleton,
  EmptyState,
  OfflineState,
  type LabelledAction,
} from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectAreConversationsLoaded } from '../../store/selectors/conversations';
import { selectIsOnline } from '../../store/selectors/device';
import { CHAT_FILTERS, type ChatFilter } from './filterConversations';

interface NoConversationsProps {
  filter: ChatFilter;
  isSearching: boolean;
  /** Set while older chats may exist. */
  loadOlderAction: LabelledAction | undefined;
  onShowAll(): void;
}

export function NoConversations({
  filter,
  isSearching,
  loadOlderAction,
  onShowAll,
}: NoConversationsProps) {
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const isLoaded = useAppSelector(selectAreConversationsLoaded);

  if (!isLoaded) {
    return isOnline ? (
      <CardListSkeleton hasAvatar label="Loading chats" />
    ) : (
      <OfflineState message="Your chats load when you are back online." />
    );
  }
  if (isSearching || filter !== CHAT_FILTERS.all) {
    return (
      <EmptyState
        icon={isSearching ? 'search-outline' : 'checkmark-done-outline'}
        tone={isSearching ? 'neutral' : 'brand'}
        title={isSearching ? 'No chats match' : filter.emptyTitle}
        message={filter === CHAT_FILTERS.muted ? 'Press and hold a chat to mute it.' : undefined}
        action={{ label: 'Show all chats', onPress: onShowAll }}
        secondaryAction={loadOlderAction}
      />
    );
  }
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={filter.emptyTitle}
      message="Every item has its own chat. Those you are part of appear here."
      action={{
        label: 'Go to Inbox',
        onPress: () => navigation.navigate('Tabs', { screen: 'Inbox' }),
      }}
    />
  );
}
