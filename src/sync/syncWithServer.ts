import { createAction } from '@reduxjs/toolkit';
import { call, delay, fork, put, race, take } from 'typed-redux-saga';
import type { User } from '../../domain/models';
import { selectIsLive } from '../store/selectors/device';
import { serverTimedOut } from '../store/slices/connection';
import { profileReceived, sessionEnded } from '../store/slices/session';
import { runAlerts } from './alerts/runAlerts';
import { getRepositories, waitUntil } from './effects';
import { forkListener } from './forkListener';
import { catchUpChats } from './listeners/catchUpChats';
import { listenToDirectory } from './listeners/directoryListeners';
import { listenToInbox } from './listeners/inboxListeners';
import { listenToOpenItems } from './listeners/itemListeners';
import { listenToNotifications } from './listeners/notificationListeners';
import { listenToPersonalData } from './listeners/personalListeners';
import { CONNECT_TIMEOUT_MS, monitorConnection } from './monitorConnection';
import { drainOutbox } from './outbox/drainOutbox';
import { sendCoalescedWrites } from './outbox/sendCoalescedWrites';
import { pruneCache } from './pruneCache';
import { restartOnError } from './restartOnError';
import type { StateSaver } from './storage/createStateSaver';

const authConfirmed = createAction('session/authConfirmed');

function createProfileAction(user: User | null) {
  if (!user) {
    return sessionEnded('unauthenticated');
  }
  return user.active ? profileReceived(user) : sessionEnded('deactivated');
}

function* reportAuthTimeouts() {
  while (true) {
    yield* delay(CONNECT_TIMEOUT_MS);
    yield* put(serverTimedOut());
  }
}

/** Nothing is read or sent until Auth confirms `userId`, so one user's queue never goes as another's. */
function* runServerTasks(userId: string, saveTables: StateSaver) {
  const { auth, directory } = yield* getRepositories();
  yield* fork(runAlerts, saveTables);
  yield* forkListener(auth.watchUserId(), authUserId =>
    authUserId === userId ? authConfirmed() : sessionEnded('unauthenticated'),
  );
  yield* race([take(authConfirmed.match), call(reportAuthTimeouts)]);

  yield* fork(pruneCache);
  yield* forkListener(directory.watchUser(userId), createProfileAction, createProfileAction(null));
  yield* fork(monitorConnection, userId);
  yield* fork(drainOutbox, userId, saveTables);
  yield* fork(sendCoalescedWrites, userId);

  // The profile arrives alone first. It names the readable projects, and on a slow network it
  // proves the connection sooner than a large inbox would.
  yield* waitUntil(selectIsLive);
  // The SDK reports a commit to its listeners in this order, so a banner precedes the inbox's render.
  yield* fork(listenToNotifications, userId);
  yield* fork(listenToDirectory);
  yield* fork(listenToOpenItems);
  yield* fork(listenToInbox, userId);
  yield* fork(listenToPersonalData, userId);
  yield* fork(catchUpChats);
}

/** An error that reached the root saga would also stop the saving of the user's work. */
export function syncWithServer(userId: string, saveTables: StateSaver) {
  return restartOnError(() => runServerTasks(userId, saveTables));
}
