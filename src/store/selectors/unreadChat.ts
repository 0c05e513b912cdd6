import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';
import { summarizeUnread, type UnreadChat } from '../../../domain/unreadMessages';
import { createSelector } from '../createSelector';
import type { RootState } from '../rootReducer';
import { selectUserId } from './session';

export type { UnreadChat };

// Memoized, so that a new message recounts its own thread only.
const getUnreadSummary = weakMapMemoize(summarizeUnread);

export const selectSeenThroughAt = (state: RootState, itemId: string) =>
  state.readMarks.byItemId[itemId]?.seenThroughAt ?? 0;

/** Has an entry for each chat with messages from others after the user's read mark. */
export const selectUnreadChats = createSelector(
  [
    (state: RootState) => state.threads,
    (state: RootState) => state.readMarks.byItemId,
    (state: RootState) => state.presence.readingItemId,
    selectUserId,
  ],
  (threads, marks, readingItemId, userId) => {
    const unreadChats: Record<string, UnreadChat> = {};
    for (const [itemId, thread] of Object.entries(threads)) {
      const unreadChat = getUnreadSummary(thread, userId, marks[itemId]?.seenThroughAt ?? 0);
      if (unreadChat && itemId !== readingItemId) {
        unreadChats[itemId] = unreadChat;
      }
    }
    return unreadChats;
  },
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: isEqual } },
);

/** Compare the result with `shallowEqual`. */
export const selectUnreadChat = (state: RootState, itemId: string) =>
  selectUnreadChats(state)[itemId];

export const selectUnreadConversationCount = (state: RootState) =>
  state.items.conversationIds?.filter(itemId => selectUnreadChat(state, itemId)).length ?? 0;
