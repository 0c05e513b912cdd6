import { delay } from 'es-toolkit';
import { createChatStore } from '../../test/support/chatStore';
import { networkChanged } from '../store/slices/device';
import { CONNECTION_CHECK_INTERVAL_MS, runOperation } from './runOperation';

const REPLY_DELAY_MS = 3 * CONNECTION_CHECK_INTERVAL_MS;

beforeEach(() => jest.useFakeTimers());

async function runSlowOperation({ isOnline }) {
  const callOperation = () => delay(REPLY_DELAY_MS).then(() => null);
  const store = createChatStore({ operations: { callOperation } });
  const outcome = store.dispatch(runOperation('deleteItem', { itemId: 'item-1' })).then(
    () => 'success',
    error => error.reason,
  );
  store.dispatch(networkChanged(isOnline));
  await jest.advanceTimersByTimeAsync(REPLY_DELAY_MS);
  return outcome;
}

test('a stalled request fails as offline once the connection is lost', async () => {
  expect(await runSlowOperation({ isOnline: false })).toBe('offline');
});

test('a slow request succeeds while the connection holds', async () => {
  expect(await runSlowOperation({ isOnline: true })).toBe('success');
});
