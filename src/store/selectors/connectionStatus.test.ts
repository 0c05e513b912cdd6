import { AppError, toFailure } from '../../../domain/errors';
import { createItem, NOW } from '../../../test/support/factories';
import { createInboxStore } from '../../../test/support/inboxStore';
import { createOutboxEntry } from '../outboxEntry';
import { coalescedWritesQueued } from '../slices/coalescedWrites';
import { networkChanged } from '../slices/device';
import { writePostponed, writeQueued, writeRefused } from '../slices/outbox';
import { selectConnectionStatus } from './connectionStatus';

const createFailure = reason => ({ entryId: 'entry-1', failure: toFailure(new AppError(reason)) });

test.each([
  ['on its first attempt', networkChanged(true), null],
  [
    'offline',
    networkChanged(false),
    { kind: 'offline', message: 'Offline · Last synced 09:12 · 1 waiting to send' },
  ],
  [
    'after a server error',
    writePostponed(createFailure('server')),
    { kind: 'waiting', message: '1 waiting to send' },
  ],
  [
    'refused',
    writeRefused(createFailure('archived')),
    { kind: 'refused', message: '1 could not be sent' },
  ],
])('the status with one write %s', (_name, action, expected) => {
  const store = createInboxStore([], { lastSyncedAt: new Date(2027, 0, 13, 9, 12).getTime() });
  store.dispatch(
    writeQueued(createOutboxEntry(createItem(), { kind: 'setPin', pinned: true }, 'entry-1')),
  );
  store.dispatch(action);
  expect(selectConnectionStatus(store.getState())).toEqual(expected);
});

test('a preference that is changed offline is shown as waiting', () => {
  const store = createInboxStore([], { lastSyncedAt: null });
  store.dispatch(networkChanged(false));
  store.dispatch(coalescedWritesQueued([{ kind: 'displayName', value: 'Leo' }]));
  expect(selectConnectionStatus(store.getState()).message).toBe('Offline · Changes waiting');
});

test('an unfinished first sync has no sync time', () => {
  const store = createInboxStore([], { assignedIds: null, lastSyncedAt: NOW });
  store.dispatch(networkChanged(false));
  expect(selectConnectionStatus(store.getState()).message).toBe('Offline');
});
