import { createAction } from '@reduxjs/toolkit';
import { all, call, delay, fork, put, race, select, take } from 'typed-redux-saga';
import { selectHasNetwork, selectIsLive } from '../store/selectors/device';
import {
  livenessChanged,
  serverTimedOut,
  syncConfirmed,
  syncRequested,
} from '../store/slices/connection';
import { getBackoffMs } from './backoff';
import { getRepositories, waitUntil } from './effects';
import { forkListener } from './forkListener';

/** Added to the request monitor's 4 s, this reports a dead connection within 10 s. */
const PROBE_TIMEOUT_MS = 5000;
export const CONNECT_TIMEOUT_MS = 8000;
/** Each restart bills the listeners again, so a flapping network must not cause one per flap. */
const MIN_RESTART_INTERVAL_MS = 2000;
const SYNC_TIME_INTERVAL_MS = 60_000;

const requestStalled = createAction('connection/requestStalled');

function* waitForLostStream() {
  while (true) {
    yield* waitUntil(state => !selectIsLive(state));
    const { hasTimedOut } = yield* race({
      isLive: call(waitUntil, selectIsLive),
      hasTimedOut: delay(CONNECT_TIMEOUT_MS),
    });
    if (hasTimedOut) {
      return;
    }
  }
}

function* probeConnection(userId: string) {
  const { connection } = yield* getRepositories();
  if (!(yield* select(selectIsLive))) {
    return false;
  }
  const { hasAnswered } = yield* race({
    hasAnswered: call(connection.probeServer, userId),
    hasTimedOut: delay(PROBE_TIMEOUT_MS),
  });
  return hasAnswered === true;
}

function* reportTimeoutAndBackOff(retryCount: number) {
  yield* delay(CONNECT_TIMEOUT_MS);
  yield* put(serverTimedOut());
  yield* delay(getBackoffMs(retryCount));
}

function* restartUntilLive() {
  const { connection } = yield* getRepositories();
  for (let retryCount = 0; ; retryCount++) {
    yield* waitUntil(selectHasNetwork);
    yield* put(livenessChanged(false));
    yield* call(connection.restartStreams);
    const { isLive } = yield* race({
      isLive: call(waitUntil, selectIsLive),
      timeout: call(reportTimeoutAndBackOff, retryCount),
      syncRequest: all([take(syncRequested.match), delay(MIN_RESTART_INTERVAL_MS)]),
    });
    if (isLive) {
      return;
    }
  }
}

function* recordSyncTime() {
  while (true) {
    yield* waitUntil(selectIsLive);
    yield* put(syncConfirmed(Date.now()));
    yield* delay(SYNC_TIME_INTERVAL_MS);
  }
}

/** Probes the connection whenever it is in doubt, and restarts the streams if it is dead. */
export function* monitorConnection(userId: string) {
  const { connection } = yield* getRepositories();
  yield* forkListener(connection.watchLiveness(userId), livenessChanged);
  yield* forkListener(connection.watchStalls, requestStalled);
  yield* fork(recordSyncTime);

  while (true) {
    const { syncRequest } = yield* race({
      syncRequest: take(syncRequested.match),
      stall: take(requestStalled.match),
      lostStream: call(waitForLostStream),
    });
    if (!(yield* probeConnection(userId))) {
      // A returning network or app gets one connection attempt before it counts as offline.
      if (!syncRequest) {
        yield* put(serverTimedOut());
      }
      yield* restartUntilLive();
    }
  }
}
