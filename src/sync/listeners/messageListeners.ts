import { createAction, type Action } from '@reduxjs/toolkit';
import { cancel, put, select, take } from 'typed-redux-saga';
import type { ChatMessage } from '../../../domain/models';
import type { Page } from '../../../domain/page';
import { mayMissChanges } from '../../../domain/thread';
import { selectThread } from '../../store/selectors/chatMessages';
import {
  latestChangesReceived,
  messagesChanged,
  newestMessagesReceived,
} from '../../store/slices/threads';
import { getRepositories, waitUntil } from '../effects';
import { forkListener } from '../forkListener';
import { rewindCursor } from './cursor';

const changesReported = createAction<{ itemId: string; page: Page<ChatMessage> }>(
  'threads/changesReported',
);

/** Returns when more than a page of changes arrives at once. */
function* listenToChanges(itemId: string, afterMs: number) {
  const { chat } = yield* getRepositories();
  const listener = yield* forkListener(chat.watchChangedMessages(itemId, afterMs), page =>
    changesReported({ itemId, page }),
  );
  while (true) {
    const { payload } = yield* take<ReturnType<typeof changesReported>>(
      (action: Action) => changesReported.match(action) && action.payload.itemId === itemId,
    );
    if (mayMissChanges(yield* select(selectThread, itemId), payload.page)) {
      break;
    }
    yield* put(latestChangesReceived(payload));
  }
  yield* cancel(listener);
}

/** Listens to the newest page, and to edits of older messages. */
function* listenToNewestPage(itemId: string) {
  const { chat } = yield* getRepositories();
  yield* forkListener(chat.watchNewestMessages(itemId), page =>
    newestMessagesReceived({ itemId, page }),
  );
  const { syncedThroughAt } = yield* waitUntil(state => state.threads[itemId]);
  yield* forkListener(chat.watchEditedMessages(itemId, rewindCursor(syncedThroughAt)), messages =>
    messagesChanged({ itemId, messages }),
  );
}

/** Keeps a thread live. A cached thread reads only the messages that changed since its last sync. */
export function* listenToMessages(itemId: string) {
  const { syncedThroughAt } = yield* select(selectThread, itemId);
  if (syncedThroughAt > 0) {
    yield* listenToChanges(itemId, rewindCursor(syncedThroughAt));
  }
  yield* listenToNewestPage(itemId);
}
