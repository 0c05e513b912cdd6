import { call, cancel, delay, fork, put, race, select } from 'typed-redux-saga';
import { sessionCleared } from '../store/events';
import type { RootState } from '../store/rootReducer';
import { selectIsLive } from '../store/selectors/device';
import { selectIsRestoringCache } from '../store/selectors/launchSnapshot';
import { cacheRestored } from '../store/slices/launchSnapshot';
import { sessionRestored } from '../store/slices/session';
import { getRepositories, getServices, waitUntil } from './effects';
import { createStateSaver, type StateSaver } from './storage/createStateSaver';
import { removeTables, restoreTables, saveChanges, saveWork } from './storage/persistUserState';
import { getTableNames, TABLE_NAMES } from './storage/tables';
import { syncWithServer } from './syncWithServer';

const PUSH_TOKEN_TIMEOUT_MS = 2000;

/** Loads the user's stored data, and returns the function that saves it. */
function* restoreSession(userId: string) {
  const { storage } = yield* getServices();
  const storedState = yield* restoreTables(userId, getTableNames('work', 'launchCache'));
  // The full app shows the snapshot's rows only if they passed validation.
  const hasValidSnapshot = storedState.launchSnapshot && (yield* select(selectIsRestoringCache));
  if (hasValidSnapshot) {
    yield* put(sessionRestored());
  }

  // The user can already type while the cache is read.
  const saveTables = createStateSaver(storage, userId, storedState);
  const workSaving = yield* fork(saveChanges, saveTables, getTableNames('work'));
  // The profile is read again, because it names the projects that the cached inbox covers.
  Object.assign(storedState, yield* restoreTables(userId, [...getTableNames('cache'), 'profile']));
  yield* cancel(workSaving);

  yield* put(cacheRestored());
  if (!hasValidSnapshot) {
    yield* put(sessionRestored());
  }
  return saveTables;
}

function* runSessionTasks(userId: string, saveTables: StateSaver) {
  yield* fork(saveChanges, saveTables, TABLE_NAMES);
  yield* fork(syncWithServer, userId, saveTables);
}

/** Best effort: signing out must also work offline. */
function* clearPushToken(userId: string) {
  const { settings } = yield* getRepositories();
  const hasToken = yield* select((state: RootState) => state.settings.pushToken !== null);
  if (hasToken && (yield* select(selectIsLive))) {
    yield* race([
      call(() => Promise.allSettled([settings.savePushToken(userId, null)])),
      delay(PUSH_TOKEN_TIMEOUT_MS),
    ]);
  }
}

/** Runs one user's session, from restoring their data until it is cleared after signing out. */
export function* runSession(userId: string) {
  const { auth } = yield* getRepositories();

  const saveTables = yield* restoreSession(userId);
  const tasks = yield* fork(runSessionTasks, userId, saveTables);
  const { endReason } = yield* waitUntil(({ session }) => session.status === 'ending' && session);
  yield* cancel(tasks);

  yield* saveWork(saveTables);
  yield* removeTables(
    userId,
    endReason === 'accountDeleted' ? TABLE_NAMES : getTableNames('launchCache', 'cache'),
  );
  yield* clearPushToken(userId);
  yield* call(() => Promise.allSettled([auth.signOut()]));
  yield* put(sessionCleared());
}
