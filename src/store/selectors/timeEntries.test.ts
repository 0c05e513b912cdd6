import { AppError, toFailure } from '../../../domain/errors';
import { createChatStore } from '../../../test/support/chatStore';
import { createItem, createTimeEntry } from '../../../test/support/factories';
import { deleteTimeEntry } from '../../usecases/deleteTimeEntry';
import { queueWrite } from '../../usecases/queueWrite';
import { itemReceived } from '../slices/items';
import { writeRefused } from '../slices/outbox';
import { ownTimeEntriesReceived } from '../slices/ownTimeEntries';
import { selectToday } from './device';
import { selectItemTimeRows, selectLoggedHours, selectWeekTimeRows } from './timeEntries';

/** OPS-1 has 5 hours, of which 2 are the user's entry `stored`. */
function createTimeStore() {
  const { dispatch, getState } = createChatStore();
  const date = selectToday(getState());
  const item = createItem({ loggedHours: 5 });
  const storedEntry = createTimeEntry({ id: 'stored', date, hours: 2 });
  const receiveEntries = entries =>
    dispatch(ownTimeEntriesReceived({ projectIds: [item.projectId], entries }));
  dispatch(itemReceived(item));
  receiveEntries([storedEntry]);

  return {
    dispatch,
    getState,
    item,
    storedEntry,
    receiveEntries,
    queueTimeWrite: (id, write) => dispatch(queueWrite(item, { date, note: '', ...write }, { id })),
    refuseWrite: entryId =>
      dispatch(writeRefused({ entryId, failure: toFailure(new AppError('invalidInput')) })),
    getLoggedHours: () => selectLoggedHours(getState(), item.id),
  };
}

const WRITES = [
  [{ kind: 'logTime', hours: 1.5 }, 6.5],
  [{ kind: 'updateTimeEntry', entryId: 'stored', hours: 0.5 }, 3.5],
  [{ kind: 'deleteTimeEntry', entryId: 'stored' }, 3],
];

test.each(WRITES)('the item total includes an unsent %j', (write, expectedHours) => {
  const store = createTimeStore();
  store.queueTimeWrite('write', write);
  expect(store.getLoggedHours()).toBe(expectedHours);
});

test.each(WRITES)('the item total excludes a refused %j', (write, _hours) => {
  const store = createTimeStore();
  store.queueTimeWrite('write', write);
  store.refuseWrite('write');
  expect(store.getLoggedHours()).toBe(5);
});

test('an entry whose server copy precedes the reply counts once', () => {
  const store = createTimeStore();
  store.queueTimeWrite('new', { kind: 'logTime', hours: 1 });
  store.receiveEntries([store.storedEntry, { ...store.storedEntry, id: 'new', hours: 1 }]);
  store.dispatch(itemReceived({ ...store.item, loggedHours: 6 }));
  expect(store.getLoggedHours()).toBe(6);
});

test('an edit applies to an entry that is itself unsent', () => {
  const store = createTimeStore();
  store.queueTimeWrite('new', { kind: 'logTime', hours: 1 });
  store.queueTimeWrite('edit', { kind: 'updateTimeEntry', entryId: 'new', hours: 4 });
  expect(selectItemTimeRows(store.getState(), store.item.id)).toMatchObject([{ hours: 4 }]);
});

test('a refused entry stays listed with its note', () => {
  const store = createTimeStore();
  store.queueTimeWrite('new', { kind: 'logTime', hours: 1, note: 'Calibrated' });
  store.refuseWrite('new');
  expect(selectItemTimeRows(store.getState(), store.item.id)).toMatchObject([
    { note: 'Calibrated', outboxEntry: { status: 'refused' } },
  ]);
});

test('the week excludes cached entries of an earlier week', () => {
  const store = createTimeStore();
  store.receiveEntries([store.storedEntry, createTimeEntry({ date: '2020-01-06' })]);
  expect(selectWeekTimeRows(store.getState())).toEqual([store.storedEntry]);
});

test('undoing a deletion logs the hours again', () => {
  const store = createTimeStore();
  store.dispatch(deleteTimeEntry(store.item, store.storedEntry));
  store.dispatch(store.getState().toast.current.button.action);
  expect(selectWeekTimeRows(store.getState())).toMatchObject([
    { hours: 2, outboxEntry: { status: 'pending' } },
  ]);
});
