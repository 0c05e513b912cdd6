import { useIsFocused, useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItem, ViewToken } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState } from 'react';
import { AppList } from '../../components/AppList';
import { VIEWPORT_DRAW_BATCH } from '../../components/listProps';
import { Button, Screen } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectConversations,
  selectHasMoreConversations,
  type Conversation,
} from '../../store/selectors/conversations';
import { selectIsOnline } from '../../store/selectors/device';
import { selectUsersById } from '../../store/selectors/directory';
import { moreConversationsRequested } from '../../store/slices/items';
import { visibleItemsChanged } from '../../store/slices/watches';
import { createThemedStyles } from '../../theme';
import { ChatsHeader } from './ChatsHeader';
import { ConversationCard } from './ConversationCard';
import { ConversationMenu } from './ConversationMenu';
import { CHAT_FILTERS, searchConversations, type ChatFilter } from './filterConversations';
import { NoConversations } from './NoConversations';

/** A chat that moves to the top must come into view, not push the list's start out of it. */
const NO_SCROLL_ANCHORING = { disabled: true };

const getItemId = ({ item }: Conversation) => item.id;

/** Keeps its last value while another screen is in front, so an open chat does no work for it. */
function useConversations(): Conversation[] {
  const isFocused = useIsFocused();
  const conversations = useAppSelector(state => (isFocused ? selectConversations(state) : null));
  const [lastConversations, setLastConversations] = useState(conversations ?? []);
  if (conversations && conversations !== lastConversations) {
    setLastConversations(conversations);
  }
  return conversations ?? lastConversations;
}

export function ChatsScreen() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const conversations = useConversations();
  const users = useAppSelector(selectUsersById);
  const canLoadOlder = useAppSelector(
    state => selectHasMoreConversations(state) && selectIsOnline(state),
  );
  const [filter, setFilter] = useState<ChatFilter>(CHAT_FILTERS.all);
  const [searchText, setSearchText] = useState<string | null>(null);
  const [menuConversation, setMenuConversation] = useState<Conversation | null>(null);
  const listRef = useRef<FlashListRef<Conversation>>(null);
  useScrollToTop(listRef);

  const matches = useMemo(
    () =>
      searchConversations(
        conversations.filter(filter.matches),
        searchText ?? '',
        userId => users[userId]?.displayName,
      ),
    [conversations, filter, searchText, users],
  );

  const openChat = useCallback(
    (itemId: string) => navigation.navigate('Item', { itemId, tab: 'chat' }),
    [navigation],
  );
  const renderConversation = useCallback<ListRenderItem<Conversation>>(
    ({ item }) => (
      <ConversationCard conversation={item} onPress={openChat} onLongPress={setMenuConversation} />
    ),
    [openChat],
  );
  const reportVisibleItems = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Conversation>[] }) =>
      dispatch(visibleItemsChanged(viewableItems.map(token => token.key))),
    [dispatch],
  );

  const showAll = () => {
    setFilter(CHAT_FILTERS.all);
    setSearchText(null);
  };
  const loadOlderAction = canLoadOlder
    ? { label: 'Look in older chats', onPress: () => dispatch(moreConversationsRequested()) }
    : undefined;
  // The end of a narrowed list is always near, so paging there by scrolling would load every chat.
  const isNarrowed = filter !== CHAT_FILTERS.all || Boolean(searchText);

  return (
    <Screen
      hasBottomBar
      header={
        <ChatsHeader
          filter={filter}
          searchText={searchText}
          onChangeFilter={setFilter}
          onChangeSearchText={setSearchText}
        />
      }
    >
      {matches.length > 0 ? (
        <AppList
          key={filter.label}
          ref={listRef}
          data={matches}
          renderItem={renderConversation}
          overrideProps={VIEWPORT_DRAW_BATCH}
          keyExtractor={getItemId}
          ListFooterComponent={
            isNarrowed && loadOlderAction ? <Button {...loadOlderAction} variant="text" /> : null
          }
          maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
          keyboardShouldPersistTaps="handled"
          onEndReached={isNarrowed ? undefined : loadOlderAction?.onPress}
          onViewableItemsChanged={reportVisibleItems}
          contentContainerStyle={styles.list}
        />
      ) : (
        <NoConversations
          filter={filter}
          isSearching={Boolean(searchText)}
          loadOlderAction={loadOlderAction}
          onShowAll={showAll}
        />
      )}
      <ConversationMenu conversation={menuConversation} onClose={() => setMenuConversation(null)} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  list: { paddingVertical: spacing.xs },
}));
