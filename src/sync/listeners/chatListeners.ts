import { fork, join, put } from 'typed-redux-saga';
import type { ItemAddress } from '../../../domain/models';
import { itemMarksReceived } from '../../store/slices/presence';
import { threadClosed } from '../../store/slices/threads';
import { getRepositories } from '../effects';
import { forkListener } from '../forkListener';
import { listenToMessages } from './messageListeners';
import { exchangeTypingSignals } from './typingSignals';

/** Keeps an open chat live: its messages and presence. */
export function* listenToChat(address: ItemAddress) {
  const { readMarks } = yield* getRepositories();
  const { itemId } = address;
  try {
    const messageTask = yield* fork(listenToMessages, itemId);
    yield* forkListener(readMarks.watchItemMarks(address), page =>
      itemMarksReceived({ itemId, marks: page.records }),
    );
    yield* fork(exchangeTypingSignals, address);
    yield* join(messageTask);
  } finally {
    yield* put(threadClosed({ itemId }));
  }
}
