import { call, delay, fork, put, race } from 'typed-redux-saga';
import { AppError, isRetryable, toFailure } from '../../../domain/errors';
import { isDocumentWrite } from '../../../domain/queuedWrites';
import { createSelector } from '../../store/createSelector';
import type { OutboxEntry } from '../../store/outboxEntry';
import { selectIsOnline } from '../../store/selectors/device';
import { selectWaitingEntries } from '../../store/selectors/outbox';
import { writeDelivered, writePostponed, writeRetried } from '../../store/slices/outbox';
import { getBackoffMs } from '../backoff';
import { forkForEach, getRepositories, waitUntil } from '../effects';
import type { StateSaver } from '../storage/createStateSaver';
import { saveWork } from '../storage/persistUserState';
import { completeDeliveredWrites } from './completeDeliveredWrites';
import { handleRefusedWrite } from './handleRefusedWrite';
import { sendDocumentWrite } from './sendDocumentWrite';
import { sendOperationWrite } from './sendOperationWrite';

const OPERATION_TIMEOUT_MS = 20_000;

/** Entries with one key are sent in order. Pins share a key because they share a limit. */
function getOrderingKey({ itemId, write }: OutboxEntry): string {
  return write.kind === 'setPin' ? 'pins' : itemId;
}

const selectPostponedEntries = createSelector([selectWaitingEntries], entries =>
  entries.filter(entry => entry.status === 'postponed'),
);

const selectNextEntry = createSelector(
  [selectIsOnline, selectWaitingEntries, selectPostponedEntries],
  (isOnline, entries, postponedEntries) => {
    const blockedKeys = new Set(postponedEntries.map(getOrderingKey));
    return isOnline && entries.find(entry => !blockedKeys.has(getOrderingKey(entry)));
  },
);

function* retryAfterBackoff({ id, failedAttemptCount }: OutboxEntry) {
  yield* delay(getBackoffMs(failedAttemptCount - 1));
  yield* put(writeRetried(id));
}

function* sendEntry(entry: OutboxEntry, userId: string) {
  const { write } = entry;
  if (isDocumentWrite(write)) {
    // The SDK keeps and resends this write itself, so it is never abandoned or issued again.
    yield* call(sendDocumentWrite, yield* getRepositories(), entry, write, userId);
    yield* put(writeDelivered(entry.id));
    return;
  }
  // An abandoned operation stays queued, and its `clientId` makes the repeat safe.
  const { hasTimedOut } = yield* race({
    reply: call(sendOperationWrite, entry, write),
    disconnection: call(() => waitUntil(state => !selectIsOnline(state))),
    hasTimedOut: delay(OPERATION_TIMEOUT_MS),
  });
  if (hasTimedOut) {
    throw new AppError('offline');
  }
}

/** Sends queued writes one at a time, each after saving it on the device. */
export function* drainOutbox(userId: string, saveTables: StateSaver) {
  yield* fork(completeDeliveredWrites);
  yield* forkForEach(selectPostponedEntries, retryAfterBackoff);

  while (true) {
    const entry = yield* waitUntil(selectNextEntry);
    yield* saveWork(saveTables);
    try {
      yield* sendEntry(entry, userId);
    } catch (error) {
      const failure = toFailure(error);
      if (isRetryable(failure)) {
        yield* put(writePostponed({ entryId: entry.id, failure }));
      } else {
        yield* handleRefusedWrite(entry, failure);
      }
    }
  }
}
