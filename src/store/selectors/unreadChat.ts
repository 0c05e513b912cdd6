import { createSelector } from '@reduxjs/toolkit';
import { PAGE_SIZE } from '../../../domain/page';
import type { RootState } from '../rootReducer';
import { selectUserId } from './session';

export interface UnreadChat {
  /** The exact count below 50, then "50+". */
  label: string;
  hasMention: boolean;
}

/** Has an entry for each chat with messages from others after the user's read mark. */
export const selectUnreadChats = createSelector(
  [
    (state: RootState) => state.threads,
    (state: RootState) => state.readMarks.byItemId,
    selectUserId,
  ],
  (threads, marks, userId) => {
    const unreadChats: Record<string, UnreadChat> = {};
    for (const [itemId, { messages }] of Object.entries(threads)) {
      const seenThroughAt = marks[itemId]?.seenThroughAt ?? 0;
      const unreadMessages = messages.filter(
        ({ sentAt, authorId, deleted }) =>
          sentAt > seenThroughAt && authorId !== userId && !deleted,
      );
      if (unreadMessages.length > 0) {
        unreadChats[itemId] = {
          label: unreadMessages.length < PAGE_SIZE ? `${unreadMessages.length}` : `${PAGE_SIZE}+`,
          hasMention: unreadMessages.some(message => message.mentions.includes(userId)),
        };
      }
    }
    return unreadChats;
  },
);

/** Compare the result with `shallowEqual`. */
export const selectUnreadChat = (state: RootState, itemId: string) =>
  selectUnreadChats(state)[itemId];

export const selectUnreadConversationCount = (state: RootState) =>
  state.items.conversationIds?.filter(itemId => selectUnreadChat(state, itemId)).length ?? 0;
