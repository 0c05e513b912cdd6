import { all, call, put } from 'typed-redux-saga';
import type { CoalescedWrite } from '../../../domain/coalescedWrites';
import type { Repositories } from '../../repositories';
import type { RootState } from '../../store/rootReducer';
import { selectIsLive } from '../../store/selectors/device';
import { coalescedWriteSettled } from '../../store/slices/coalescedWrites';
import { getRepositories, waitUntil } from '../effects';
import { requestWithRetry } from '../requestWithRetry';

/** Below the SDK's ten writes in flight, so a message never queues behind these. */
const CONCURRENT_WRITE_COUNT = 8;

function selectNextWrites(state: RootState): CoalescedWrite[] | null {
  const writes = selectIsLive(state) ? Object.values(state.coalescedWrites) : [];
  return writes.length > 0 ? writes.slice(0, CONCURRENT_WRITE_COUNT) : null;
}

function saveWrite(repositories: Repositories, userId: string, write: CoalescedWrite) {
  switch (write.kind) {
    case 'readMark':
      return repositories.readMarks.advanceMark(userId, write, write.field, write.value);
    case 'notificationRead':
      return repositories.notifications.setRead(write.notificationId, write.value);
    case 'setting':
      return repositories.settings.saveSetting(userId, write);
    case 'pushToken':
      return repositories.settings.savePushToken(userId, write.value);
    case 'displayName':
      return repositories.directory.saveDisplayName(userId, write.value);
  }
}

/** A refusal is final: the target is gone, or another device has stored a later read mark. */
function* settleWrite(userId: string, write: CoalescedWrite) {
  const repositories = yield* getRepositories();
  yield* requestWithRetry(() => saveWrite(repositories, userId, write));
  yield* put(coalescedWriteSettled(write));
}

export function* sendCoalescedWrites(userId: string) {
  while (true) {
    const writes = yield* waitUntil(selectNextWrites);
    yield* all(writes.map(write => call(settleWrite, userId, write)));
  }
}
