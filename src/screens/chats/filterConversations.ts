import { matchesQuery, parseSearchQuery } from '../../../domain/search';
import { collapseWhitespace, foldText } from '../../../domain/text';
import type { Conversation } from '../../store/selectors/conversations';

export const CHAT_FILTERS = {
  all: { label: 'All', emptyTitle: 'No chats yet', matches: () => true },
  unread: {
    label: 'Unread',
    emptyTitle: 'No unread messages',
    matches: ({ unread }) => unread !== null,
  },
  mentions: {
    label: 'Mentions',
    emptyTitle: 'No unread mentions',
    matches: ({ unread }) => unread?.hasMention === true,
  },
  drafts: {
    label: 'Drafts',
    emptyTitle: 'No drafts or unsent messages',
    matches: ({ draftPreview, deliveryStatus }) =>
      draftPreview !== null || deliveryStatus !== 'sent',
  },
  muted: { label: 'Muted', emptyTitle: 'No muted chats', matches: ({ isMuted }) => isMuted },
} satisfies Record<
  string,
  { label: string; emptyTitle: string; matches(conversation: Conversation): boolean }
>;

export type ChatFilter = (typeof CHAT_FILTERS)[keyof typeof CHAT_FILTERS];

/** Matches the item as Search does, or the draft, the last message or its author by substring. */
export function searchConversations(
  conversations: Conversation[],
  searchText: string,
  getUserName: (userId: string) => string | undefined,
): Conversation[] {
  const foldedSearchText = foldText(collapseWhitespace(searchText));
  if (foldedSearchText === '') {
    return conversations;
  }
  const itemQuery = parseSearchQuery(searchText);
  return conversations.filter(({ item, lastMessage, draftPreview }) => {
    const authorName = lastMessage && getUserName(lastMessage.authorId);
    const rowText = foldText(
      [item.title, authorName, lastMessage?.preview, draftPreview].join(' '),
    );
    return (
      matchesQuery(item, itemQuery) ||
      foldedSearchText.split(' ').every(word => rowText.includes(word))
    );
  });
}
