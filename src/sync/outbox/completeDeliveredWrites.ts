import { call, delay, put, race } from 'typed-redux-saga';
import { createSelector } from '../../store/createSelector';
import type { OutboxEntry } from '../../store/outboxEntry';
import type { RootState } from '../../store/rootReducer';
import { selectOutboxEntries } from '../../store/selectors/outbox';
import { commentSaved, itemRecordDeleted } from '../../store/slices/itemDetails';
import { writeCompleted } from '../../store/slices/outbox';
import { messagesChanged } from '../../store/slices/threads';
import { forkForEach, getRepositories, waitUntil } from '../effects';
import { requestWithRetry } from '../requestWithRetry';
import { fetchWrittenDocument } from './sendDocumentWrite';

/** How long an open chat's listener has to report a sent message before it is fetched. */
const LISTENER_TIMEOUT_MS = 1000;

const selectDeliveredEntries = createSelector([selectOutboxEntries], entries =>
  entries.filter(entry => entry.status === 'delivered'),
);

function* waitForListenedMessage({ id, itemId }: OutboxEntry) {
  const selectIsStored = (state: RootState) =>
    state.threads[itemId]?.messages.some(message => message.id === id);
  const { isStored } = yield* race({
    isStored: call(waitUntil, selectIsStored),
    timeout: delay(LISTENER_TIMEOUT_MS),
  });
  return isStored === true;
}

function* storeServerCopy(entry: OutboxEntry) {
  const { itemId, write } = entry;
  if (write.kind === 'deleteComment') {
    yield* put(itemRecordDeleted({ itemId, id: write.commentId }));
    return;
  }
  if (write.kind === 'sendMessage' && (yield* waitForListenedMessage(entry))) {
    return;
  }
  const repositories = yield* getRepositories();
  const document = yield* requestWithRetry(() => fetchWrittenDocument(repositories, entry));
  if (document) {
    const isMessage = 'sentAt' in document;
    yield* put(
      isMessage ? messagesChanged({ itemId, messages: [document] }) : commentSaved(document),
    );
  }
}

/** Removes each acknowledged entry once the server's copy can take over on screen. */
export function* completeDeliveredWrites() {
  yield* forkForEach(selectDeliveredEntries, function* (entry) {
    yield* storeServerCopy(entry);
    yield* put(writeCompleted({ entryId: entry.id }));
  });
}
