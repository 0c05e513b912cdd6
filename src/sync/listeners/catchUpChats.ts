import { createSelector } from '@reduxjs/toolkit';
import { all, call, put, select } from 'typed-redux-saga';
import type { RootState } from '../../store/rootReducer';
import { selectCachedChatIds } from '../../store/selectors/cache';
import { selectOpenChatIds } from '../../store/selectors/watches';
import { itemDenied } from '../../store/slices/items';
import { messagesChanged, newestMessagesReceived } from '../../store/slices/threads';
import { getRepositories, waitUntil } from '../effects';
import { requestWithRetry } from '../requestWithRetry';
import { rewindCursor } from './cursor';

const CONCURRENT_FETCH_COUNT = 4;

/** The next closed chats that changed after their cached copy, or null when there is none. */
const selectStaleChats = createSelector(
  [
    selectCachedChatIds,
    selectOpenChatIds,
    (state: RootState) => state.items.byId,
    (state: RootState) => state.threads,
  ],
  (chatIds, openChatIds, items, threads) => {
    const staleChats = chatIds
      .filter(itemId => !openChatIds.includes(itemId))
      .map(itemId => ({ itemId, changedAt: items[itemId]?.chat?.changedAt ?? 0 }))
      .filter(({ itemId, changedAt }) => changedAt > (threads[itemId]?.syncedThroughAt ?? 0));
    return staleChats.length > 0 ? staleChats.slice(0, CONCURRENT_FETCH_COUNT) : null;
  },
);

function* catchUpChat(itemId: string, changedAt: number) {
  const { chat } = yield* getRepositories();
  const cursor = yield* select((state: RootState) => state.threads[itemId]?.syncedThroughAt);
  const changes = cursor
    ? yield* requestWithRetry(() => chat.fetchChangedMessages(itemId, rewindCursor(cursor)))
    : null;
  if (changes && !changes.hasMore) {
    yield* put(messagesChanged({ itemId, messages: changes.records, syncedThroughAt: changedAt }));
    return;
  }

  const page = yield* requestWithRetry(() => chat.fetchNewestMessages(itemId));
  if (!page) {
    yield* put(itemDenied(itemId));
    return;
  }
  yield* put(newestMessagesReceived({ itemId, page }));
  // The latest change may be an edit to a message before the page.
  yield* put(messagesChanged({ itemId, messages: [], syncedThroughAt: changedAt }));
}

/** Fetches what closed chats lack, so that unread counts are exact and the chats open offline. */
export function* catchUpChats() {
  while (true) {
    const staleChats = yield* waitUntil(selectStaleChats);
    yield* all(staleChats.map(({ itemId, changedAt }) => call(catchUpChat, itemId, changedAt)));
  }
}
