import type { UnknownAction } from '@reduxjs/toolkit';
import { buffers, eventChannel } from 'redux-saga';
import { delay, fork, put, take } from 'typed-redux-saga';
import type { AppError } from '../../domain/errors';
import type { Subscribe } from '../repositories/Subscribe';
import { syncRequested } from '../store/slices/connection';
import { getBackoffMs } from './backoff';

type ListenerEvent<Value> = { value: Value } | { error: AppError };

function* forwardUntilError<Value>(
  subscribe: Subscribe<Value>,
  createAction: (value: Value) => UnknownAction,
) {
  const channel = eventChannel<ListenerEvent<Value>>(
    emit =>
      subscribe(
        value => emit({ value }),
        error => emit({ error }),
      ),
    buffers.expanding(),
  );
  let hasReported = false;
  try {
    while (true) {
      const event = yield* take(channel);
      if ('error' in event) {
        return { error: event.error, hasReported };
      }
      hasReported = true;
      yield* put(createAction(event.value));
    }
  } finally {
    channel.close();
  }
}

/**
 * Forks a task that dispatches an action for each reported value, and resubscribes after a failure.
 * With `deniedAction`, a permission error dispatches that action and ends the task.
 */
export function forkListener<Value>(
  subscribe: Subscribe<Value>,
  createAction: (value: Value) => UnknownAction,
  deniedAction?: UnknownAction,
) {
  return fork(function* () {
    for (let retryCount = 0; ; retryCount++) {
      const { error, hasReported } = yield* forwardUntilError(subscribe, createAction);
      if (deniedAction && error.reason === 'noAccess') {
        yield* put(deniedAction);
        return;
      }
      if (hasReported) {
        retryCount = 0;
      }
      yield* delay(getBackoffMs(retryCount));
      // The profile change that caused a denial should have cancelled this task by now. The stream
      // can withhold that change until its next request, which the connection probe supplies.
      if (error.reason === 'noAccess') {
        yield* put(syncRequested());
      }
    }
  });
}
