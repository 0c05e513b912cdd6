import { difference } from 'es-toolkit';
import { all, call, put, select } from 'typed-redux-saga';
import type { ChatMessage } from '../../../domain/models';
import { EMPTY_THREAD } from '../../../domain/thread';
import { needsBackfill } from '../../../domain/unreadMessages';
import { createSelector } from '../../store/createSelector';
import type { RootState } from '../../store/rootReducer';
import { selectCachedChatIds } from '../../store/selectors/cache';
import { selectThread } from '../../store/selectors/chatMessages';
import { selectUserId } from '../../store/selectors/session';
import { selectOpenChatIds } from '../../store/selectors/watches';
import { messagesChanged, threadBackfilled, threadReloaded } from '../../store/slices/threads';
import { getRepositories, waitUntil } from '../effects';
import { requestWithRetry } from '../requestWithRetry';
import { rewindCursor } from './cursor';
import { reportItemDenial } from './reportItemDenial';

const CONCURRENT_FETCH_COUNT = 4;

type ChatFetch =
  | { kind: 'changes'; itemId: string; changedAt: number }
  | { kind: 'backfill'; oldestMessage: ChatMessage };

/** What the closed chats lack, or null when they lack nothing. */
const selectNextFetches = createSelector(
  [
    selectCachedChatIds,
    selectOpenChatIds,
    (state: RootState) => state.items.byId,
    (state: RootState) => state.threads,
    (state: RootState) => state.readMarks.byItemId,
    selectUserId,
  ],
  (chatIds, openChatIds, items, threads, marks, userId) => {
    const fetches = difference(chatIds, openChatIds).flatMap((itemId): ChatFetch[] => {
      const thread = threads[itemId] ?? EMPTY_THREAD;
      const changedAt = items[itemId]?.chat?.changedAt ?? 0;
      if (changedAt > thread.syncedThroughAt) {
        return [{ kind: 'changes', itemId, changedAt }];
      }
      const [oldestMessage] = thread.messages;
      return oldestMessage && needsBackfill(thread, userId, marks[itemId]?.seenThroughAt ?? 0)
        ? [{ kind: 'backfill', oldestMessage }]
        : [];
    });
    return fetches.length > 0 ? fetches.slice(0, CONCURRENT_FETCH_COUNT) : null;
  },
);

function* fetchChanges(itemId: string, changedAt: number) {
  const { chat } = yield* getRepositories();
  const thread = yield* select(selectThread, itemId);
  const cursor = thread.syncedThroughAt;
  const changes = cursor
    ? yield* requestWithRetry(() => chat.fetchChangedMessages(itemId, rewindCursor(cursor)))
    : null;
  const page =
    changes?.hasMore === false
      ? changes
      : yield* requestWithRetry(() => chat.fetchNewestMessages(itemId));

  if (!page) {
    yield* reportItemDenial(itemId);
  } else if (thread === (yield* select(selectThread, itemId))) {
    // Otherwise the chat was opened or evicted meanwhile, and `page` no longer continues it.
    yield* put(
      page === changes
        ? messagesChanged({ itemId, messages: page.records, syncedThroughAt: changedAt })
        : threadReloaded({ itemId, page, syncedThroughAt: changedAt }),
    );
  }
}

function* fetchBackfill(oldestMessage: ChatMessage) {
  const { chat } = yield* getRepositories();
  const { itemId, id: beforeId } = oldestMessage;
  const page = yield* requestWithRetry(() => chat.fetchMessagesBefore(oldestMessage));
  if (page) {
    yield* put(threadBackfilled({ itemId, beforeId, page }));
  } else {
    yield* reportItemDenial(itemId);
  }
}

/** Fetches what closed chats lack, so that unread counts are exact and the chats open offline. */
export function* catchUpChats() {
  // Without the read marks, every fetched message would count as unread.
  yield* waitUntil(state => state.readMarks.cursor !== null);
  while (true) {
    const fetches = yield* waitUntil(selectNextFetches);
    yield* all(
      fetches.map(fetch =>
        fetch.kind === 'changes'
          ? call(fetchChanges, fetch.itemId, fetch.changedAt)
          : call(fetchBackfill, fetch.oldestMessage),
      ),
    );
  }
}
