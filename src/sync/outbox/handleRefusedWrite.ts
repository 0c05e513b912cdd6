import { fork, put } from 'typed-redux-saga';
import { AppError, toFailure, type Failure } from '../../../domain/errors';
import { isDocumentWrite } from '../../../domain/queuedWrites';
import { getTargetId } from '../../../domain/writeKeys';
import { createOutboxEntry, type OutboxEntry } from '../../store/outboxEntry';
import { itemReceived } from '../../store/slices/items';
import { writePostponed, writeQueued, writeRefused } from '../../store/slices/outbox';
import { toastShown } from '../../store/slices/toast';
import { getRepositories, waitUntil } from '../effects';
import { requestWithRetry } from '../requestWithRetry';

const UNEXPLAINED_RETRY_COUNT = 3;

/** The security rules give no cause for a denial, so this reads the item and project to find it. */
function* explainDenial({ itemId, projectId, write }: OutboxEntry) {
  const { directory, items } = yield* getRepositories();
  const project = yield* requestWithRetry(() => directory.fetchProject(projectId));
  if (!project) {
    return new AppError('noAccess');
  }
  if (!(yield* requestWithRetry(() => items.fetchItem(itemId)))) {
    return new AppError('notFound');
  }
  if (project.archived) {
    return new AppError('archived');
  }
  if ('mentions' in write && write.mentions.some(userId => !project.memberIds.includes(userId))) {
    return new AppError('invalidInput', 'Someone you mentioned is no longer in this project.');
  }
  return getTargetId(write) === null
    ? new AppError('server')
    : new AppError('notFound', 'What you were changing has been deleted.');
}

function* reportRefusal({ id, itemId, itemKey, write }: OutboxEntry, failure: Failure) {
  if (write.kind !== 'updateItem' || failure.reason !== 'conflict') {
    yield* put(toastShown({ message: `Not saved on ${itemKey}: ${failure.message}` }));
    return;
  }
  const { items } = yield* getRepositories();
  const item = yield* requestWithRetry(() => items.fetchItem(itemId));
  if (item) {
    yield* put(itemReceived(item));
  }
  // A fetch of a watched item returns the listener's copy, which can lag behind the refusal.
  const reloadedItem = yield* waitUntil(state => {
    const cachedItem = state.items.byId[itemId];
    return cachedItem && cachedItem.version !== write.version && cachedItem;
  });
  const entry = createOutboxEntry(reloadedItem, { ...write, version: reloadedItem.version });
  const button = { label: 'Apply mine', action: writeQueued({ ...entry, replacesId: id }) };
  yield* put(toastShown({ message: failure.message, button }));
}

/**
 * Parks `entry` with the cause of its refusal, and tells the user. A document write that was
 * refused for no cause that still holds is postponed first, because the cause may have passed.
 */
export function* handleRefusedWrite(entry: OutboxEntry, refusal: Failure) {
  const failure = isDocumentWrite(entry.write) ? toFailure(yield* explainDenial(entry)) : refusal;
  if (failure.reason === 'server' && entry.failedAttemptCount < UNEXPLAINED_RETRY_COUNT) {
    yield* put(writePostponed({ entryId: entry.id, failure }));
    return;
  }
  yield* put(writeRefused({ entryId: entry.id, failure }));
  yield* fork(reportRefusal, entry, failure);
}
