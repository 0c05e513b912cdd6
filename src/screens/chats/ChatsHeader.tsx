import { memo } from 'react';
import { ConnectionStrip } from '../../components/ConnectionStrip';
import { Chip, ChipRow, IconButton, SearchField, TitleHeader } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectAreConversationsLoaded } from '../../store/selectors/conversations';
import { selectUnreadConversationCount } from '../../store/selectors/unreadChat';
import { createThemedStyles } from '../../theme';
import { CHAT_FILTERS, type ChatFilter } from './filterConversations';

interface ChatsHeaderProps {
  filter: ChatFilter;
  /** Null hides the search field. */
  searchText: string | null;
  onChangeFilter(filter: ChatFilter): void;
  onChangeSearchText(text: string | null): void;
}

export const ChatsHeader = memo(function ChatsHeaderView({
  filter,
  searchText,
  onChangeFilter,
  onChangeSearchText,
}: ChatsHeaderProps) {
  const styles = useStyles();
  const unreadCount = useAppSelector(selectUnreadConversationCount);
  const isLoaded = useAppSelector(selectAreConversationsLoaded);
  const emptySubtitle = isLoaded ? 'Nothing unread' : 'Not loaded yet';
  const isSearching = searchText !== null;
  return (
    <>
      <TitleHeader
        title="Chats"
        subtitle={unreadCount > 0 ? `${unreadCount} with unread messages` : emptySubtitle}
        actions={
          <IconButton
            icon={isSearching ? 'close' : 'search-outline'}
            label={isSearching ? 'Close search' : 'Search chats'}
            onPress={() => onChangeSearchText(isSearching ? null : '')}
          />
        }
      />
      <ConnectionStrip hasGapBelow />
      {isSearching && (
        <SearchField
          autoFocus
          label="Search chats"
          placeholder="Item, person or last message"
          value={searchText}
          onChangeText={onChangeSearchText}
          style={styles.searchField}
        />
      )}
      <ChipRow label="Show">
        {Object.values(CHAT_FILTERS).map(option => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option === filter}
            onPress={() => onChangeFilter(option)}
          />
        ))}
      </ChipRow>
    </>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  searchField: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
}));
