import {
  createChatStore,
  createMessages,
  createNewestPage,
  MAYA,
} from '../../../test/support/chatStore';
import { createItem, createMessage, NOW } from '../../../test/support/factories';
import { deleteMessage } from '../../usecases/deleteMessage';
import { editMessage } from '../../usecases/editMessage';
import { markChatSeen } from '../../usecases/markChatSeen';
import { queueWrite } from '../../usecases/queueWrite';
import { writePostponed, writeRefused } from '../slices/outbox';
import { messagesChanged, newestMessagesReceived } from '../slices/threads';
import { getDeliveryStatus, selectMessages } from './chatMessages';
import { selectOutboxEntries } from './outbox';
import { selectSeenThroughAt } from './unreadChat';

const ITEM = createItem();
const FAILURE = { reason: 'server', message: 'Failed' };
let store;

const receiveMessages = messages =>
  store.dispatch(newestMessagesReceived({ itemId: ITEM.id, page: createNewestPage(messages) }));
const queueMessage = (id, body) =>
  store.dispatch(
    queueWrite(ITEM, { kind: 'sendMessage', body, mentions: [], replyToId: null }, { id }),
  );
const getMessages = () => selectMessages(store.getState(), ITEM.id);
const listBubbles = () => getMessages().map(message => [message.body, getDeliveryStatus(message)]);
const editFirstMessage = body =>
  store.dispatch(editMessage(ITEM, getMessages()[0], { body, mentions: [] }));

beforeEach(() => {
  store = createChatStore();
});

test('a reply from a clock that is 10 minutes slow is below the question', () => {
  receiveMessages([createMessage({ body: 'Question', sentAt: Date.now() + 10 * 60_000 })]);
  queueMessage('a', 'Reply');
  expect(listBubbles()).toEqual([
    ['Question', 'sent'],
    ['Reply', 'sending'],
  ]);
});

test('a server copy that precedes the acknowledgement gives one bubble', () => {
  queueMessage('a', 'Hello');
  receiveMessages([createMessage({ id: 'a', body: 'Hello', authorId: MAYA.id })]);
  expect(listBubbles()).toEqual([['Hello', 'sent']]);
});

test('a postponed message is shown as not sent', () => {
  queueMessage('a', 'Hello');
  store.dispatch(writePostponed({ entryId: 'a', failure: FAILURE }));
  expect(listBubbles()).toEqual([['Hello', 'notSent']]);
});

test('an edit applies to a message that is still queued', () => {
  queueMessage('a', 'Helo');
  editFirstMessage('Hello');
  expect(listBubbles()).toEqual([['Hello', 'sending']]);
});

test('an edit that changes nothing is not queued', () => {
  receiveMessages(createMessages(1, 1, { authorId: MAYA.id }));
  editFirstMessage('Message 1');
  expect(selectOutboxEntries(store.getState())).toEqual([]);
});

test("a refused edit leaves the server's text", () => {
  receiveMessages(createMessages(1, 1, { authorId: MAYA.id }));
  editFirstMessage('Changed');
  store.dispatch(writeRefused({ entryId: getMessages()[0].changeEntry.id, failure: FAILURE }));
  expect(listBubbles()).toEqual([['Message 1', 'sent']]);
});

test('editing a refused message replaces it', () => {
  queueMessage('a', 'Refused');
  store.dispatch(writeRefused({ entryId: 'a', failure: FAILURE }));
  editFirstMessage('Corrected');
  expect(listBubbles()).toEqual([['Corrected', 'sending']]);
});

test('deleting a stored message blanks it at once', () => {
  receiveMessages(createMessages(1, 1, { authorId: MAYA.id }));
  store.dispatch(deleteMessage(ITEM, 'm1'));
  expect(getMessages()).toMatchObject([{ body: '', deleted: true }]);
});

test('deleting a refused message discards it and its edits', () => {
  queueMessage('a', 'Helo');
  editFirstMessage('Hello');
  store.dispatch(writeRefused({ entryId: 'a', failure: FAILURE }));
  store.dispatch(deleteMessage(ITEM, 'a'));
  expect(selectOutboxEntries(store.getState())).toEqual([]);
});

test('the read mark does not pass messages that the device has not fetched', () => {
  receiveMessages(createMessages(1, 2));
  store.dispatch(
    messagesChanged({ itemId: ITEM.id, messages: createMessages(9, 9, { authorId: MAYA.id }) }),
  );
  store.dispatch(markChatSeen(ITEM.id));
  expect(selectSeenThroughAt(store.getState(), ITEM.id)).toBe(NOW + 2);
});
