import { launchDisconnectedApp } from '../../test/support/disconnectedApp';
import { createItem } from '../../test/support/factories';
import { selectIsOnline } from '../store/selectors/device';
import { queueWrite } from '../usecases/queueWrite';

async function launchWithOpenStream() {
  const app = await launchDisconnectedApp(new Map(), { isStreamOpen: true });
  await app.signInWithInbox([createItem()]);
  return app.store;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('counts as offline within 10 s of an unanswered request', async () => {
  const store = await launchWithOpenStream();
  store.dispatch(queueWrite(createItem(), { kind: 'setPin', pinned: true }));
  await jest.advanceTimersByTimeAsync(10_000);

  expect(selectIsOnline(store.getState())).toBe(false);
});

it('stays online while an open stream is idle', async () => {
  const store = await launchWithOpenStream();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(selectIsOnline(store.getState())).toBe(true);
});
