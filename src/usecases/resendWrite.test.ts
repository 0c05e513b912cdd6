import { AppError, toFailure } from '../../domain/errors';
import { createItem, createUser } from '../../test/support/factories';
import { createInboxStore } from '../../test/support/inboxStore';
import { selectOutboxEntries } from '../store/selectors/outbox';
import { writeRefused } from '../store/slices/outbox';
import { queueWrite } from './queueWrite';
import { resendWithBody, retryWrite } from './resendWrite';

const item = createItem({ version: 4 });
const users = {
  'user-2': createUser({ id: 'user-2', displayName: 'Lena Fischer' }),
  'user-3': createUser({ id: 'user-3', displayName: 'Ravi Patel' }),
};
const message = {
  kind: 'sendMessage',
  body: 'Hi',
  mentions: ['user-2', 'user-3'],
  replyToId: null,
};

/** Queues `writes` as entry-0, entry-1 and so on, and refuses the first. */
function createRefusal(reason, ...writes) {
  const store = createInboxStore([item], { users });
  writes.forEach((write, index) =>
    store.dispatch(queueWrite(item, write, { id: `entry-${index}` })),
  );
  store.dispatch(writeRefused({ entryId: 'entry-0', failure: toFailure(new AppError(reason)) }));
  const getEntries = () => selectOutboxEntries(store.getState());
  return { dispatch: store.dispatch, entry: getEntries()[0], getEntries };
}

test('retrying a conflicted edit sends it with the version of the reloaded item', () => {
  const write = { kind: 'updateItem', version: 2, edit: { priority: 'high' } };
  const { dispatch, entry, getEntries } = createRefusal('conflict', write);

  dispatch(retryWrite(entry));

  expect(getEntries()).toMatchObject([{ status: 'pending', write: { ...write, version: 4 } }]);
});

test('retrying a message also retries the edit that was parked with it', () => {
  const edit = { kind: 'editMessage', messageId: 'entry-0', body: 'Hello', mentions: [] };
  const { dispatch, entry, getEntries } = createRefusal('archived', message, edit);

  dispatch(retryWrite(entry));

  expect(getEntries().map(({ status }) => status)).toEqual(['pending', 'pending']);
});

test('an edited message drops the mention of someone who left the project', () => {
  const { dispatch, entry, getEntries } = createRefusal('invalidInput', message);
  const body = '@Lena Fischer and @Ravi Patel, please look';

  dispatch(resendWithBody(entry, body));

  expect(getEntries()).toMatchObject([
    { status: 'pending', write: { body, mentions: ['user-2'] } },
  ]);
});

test('a double tap on Send again queues one message', () => {
  const { dispatch, entry, getEntries } = createRefusal('invalidInput', message);

  dispatch(resendWithBody(entry, 'Hello'));
  dispatch(resendWithBody(entry, 'Hello'));

  expect(getEntries()).toHaveLength(1);
});
