import { groupBy, orderBy } from 'es-toolkit';
import type { WorkItem } from '../../../domain/models';
import { createPreview } from '../../../domain/text';
import { createSelector } from '../createSelector';
import type { RootState } from '../rootReducer';
import { getDraftKey } from '../slices/drafts';
import {
  getDeliveryStatus,
  overlayChatEntries,
  selectChatEntries,
  type DeliveryStatus,
  type DisplayedMessage,
} from './chatMessages';
import { selectUserId } from './session';
import { selectSettings } from './settings';
import { selectUnreadChats, type UnreadChat } from './unreadChat';

export interface Conversation {
  item: WorkItem;
  /** Null while the chat has only a draft. `preview` is empty for a deleted message. */
  lastMessage: { authorId: string; preview: string; sentAt: number } | null;
  /** The least advanced status among the user's messages. */
  deliveryStatus: DeliveryStatus;
  draftPreview: string | null;
  unread: UnreadChat | null;
  isMuted: boolean;
}

/** The item's summary lags behind an open thread, and leads a closed one. The later one wins. */
function getLastMessage(
  { chat }: WorkItem,
  message: DisplayedMessage | undefined,
): Conversation['lastMessage'] {
  if (message && (message.sendEntry || message.sentAt >= (chat?.lastSentAt ?? 0))) {
    const { authorId, body, sentAt } = message;
    return { authorId, preview: createPreview(body), sentAt };
  }
  return (
    chat && { authorId: chat.lastAuthorId, preview: chat.lastPreview, sentAt: chat.lastSentAt }
  );
}

function summarizeDelivery(messages: DisplayedMessage[]): DeliveryStatus {
  const statuses = messages.map(getDeliveryStatus);
  return (['notSent', 'sending'] as const).find(status => statuses.includes(status)) ?? 'sent';
}

/** The chats that the user follows, has written in or has a draft for, newest first. */
export const selectConversations = createSelector(
  [
    (state: RootState) => state.items,
    (state: RootState) => state.threads,
    (state: RootState) => state.drafts,
    (state: RootState) => selectSettings(state).mutedItems,
    selectChatEntries,
    selectUnreadChats,
    selectUserId,
  ],
  (items, threads, drafts, mutedItems, entries, unreadChats, userId) => {
    const followedIds = new Set(items.conversationIds);
    const entriesByItemId = groupBy(entries, entry => entry.itemId);

    const conversations = Object.values(items.byId).flatMap((item): Conversation[] => {
      const storedMessages = threads[item.id]?.messages ?? [];
      const itemEntries = entriesByItemId[item.id] ?? [];
      const draft = drafts[getDraftKey('chat', item.id)];
      // The author of a first message becomes a follower only after the chat trigger has run.
      const hasWritten = itemEntries.length > 0 || storedMessages.at(-1)?.authorId === userId;
      if (!followedIds.has(item.id) && !hasWritten && !draft) {
        return [];
      }
      const messages = overlayChatEntries(storedMessages, itemEntries, userId);
      return [
        {
          item,
          lastMessage: getLastMessage(item, messages.at(-1)),
          deliveryStatus: summarizeDelivery(messages),
          draftPreview: draft ? createPreview(draft.text) : null,
          unread: unreadChats[item.id] ?? null,
          isMuted: mutedItems[item.id] === true,
        },
      ];
    });
    return orderBy(conversations, [({ lastMessage }) => lastMessage?.sentAt ?? Infinity], ['desc']);
  },
);

/** True when the conversation queries filled their limit, so that older chats may exist. */
export const selectHasMoreConversations = ({ items }: RootState) =>
  (items.conversationIds?.length ?? 0) >= items.conversationPageSize;

/** A user without projects has no conversation query that could report. */
export const selectAreConversationsLoaded = ({ items, session }: RootState) =>
  items.conversationIds !== null || session.profile?.projectIds.length === 0;
