import { fork, join, put } from 'typed-redux-saga';
import type { ItemAddress } from '../../../domain/models';
import { itemMarksReceived } from '../../store/slices/presence';
import { messagesChanged, newestMessagesReceived, threadClosed } from '../../store/slices/threads';
import { getRepositories, waitUntil } from '../effects';
import { forkListener } from '../forkListener';
import { rewindCursor } from './cursor';
import { exchangeTypingSignals } from './typingSignals';

/** Keeps an open chat live: its newest page, edits to older messages, and presence. */
export function* listenToChat(address: ItemAddress) {
  const { chat, readMarks } = yield* getRepositories();
  const { itemId } = address;
  try {
    const pageListener = yield* forkListener(chat.watchNewestMessages(itemId), page =>
      newestMessagesReceived({ itemId, page }),
    );
    yield* forkListener(readMarks.watchItemMarks(address), page =>
      itemMarksReceived({ itemId, marks: page.records }),
    );
    yield* fork(exchangeTypingSignals, address);
    const { syncedThroughAt } = yield* waitUntil(state => state.threads[itemId]);
    yield* forkListener(chat.watchEditedMessages(itemId, rewindCursor(syncedThroughAt)), messages =>
      messagesChanged({ itemId, messages }),
    );
    yield* join(pageListener);
  } finally {
    yield* put(threadClosed({ itemId }));
  }
}
