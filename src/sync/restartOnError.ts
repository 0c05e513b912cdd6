import { call, delay, type SagaGenerator } from 'typed-redux-saga';
import { getBackoffMs } from './backoff';

/** Runs `saga` again when it or one of its forks throws, so that the error aborts no other task. */
export function* restartOnError(saga: () => SagaGenerator<void>) {
  for (let retryCount = 0; ; retryCount++) {
    try {
      return yield* call(saga);
    } catch (error) {
      console.error(`Restarting a saga after an uncaught error (retryCount ${retryCount})`, error);
    }
    yield* delay(getBackoffMs(retryCount));
  }
}
