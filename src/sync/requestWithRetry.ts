import { call, delay, race, take } from 'typed-redux-saga';
import { isRetryable, toFailure } from '../../domain/errors';
import { selectIsOnline } from '../store/selectors/device';
import { syncRequested } from '../store/slices/connection';
import { getBackoffMs } from './backoff';
import { waitUntil } from './effects';

/** Repeats `request` until the server answers. Returns null if the answer is a refusal. */
export function* requestWithRetry<Result>(request: () => Promise<Result>) {
  for (let retryCount = 0; ; retryCount++) {
    yield* waitUntil(selectIsOnline);
    try {
      return yield* call(request);
    } catch (error) {
      if (!isRetryable(toFailure(error))) {
        return null;
      }
    }
    yield* race([delay(getBackoffMs(retryCount)), take(syncRequested.match)]);
  }
}
