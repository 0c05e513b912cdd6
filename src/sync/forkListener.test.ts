import { AppError } from '../../domain/errors';
import { createTestStore } from '../../test/support/testStore';
import { pinsReceived } from '../store/slices/pins';
import { getBackoffMs } from './backoff';
import { forkListener } from './forkListener';

jest.useFakeTimers();

/** Returns the number of subscriptions within five initial back-off intervals. */
async function countSubscriptions(reportEvents) {
  const subscribe = jest.fn((onValue, onError) => {
    reportEvents(onValue, onError);
    return jest.fn();
  });
  const task = createTestStore().runSaga(() => forkListener(subscribe, pinsReceived));
  await jest.advanceTimersByTimeAsync(5 * getBackoffMs(0));
  task.cancel();
  return subscribe.mock.calls.length;
}

it('backs off while a listener keeps failing', async () => {
  expect(await countSubscriptions((_onValue, onError) => onError(new AppError('server')))).toBe(3);
});

it('resets the back-off once a listener has reported', async () => {
  const subscriptionCount = await countSubscriptions((onValue, onError) => {
    onValue([]);
    onError(new AppError('server'));
  });

  expect(subscriptionCount).toBe(6);
});
