import { createChatStore, createMessages, MAYA } from '../../../test/support/chatStore';
import {
  createChatSummary,
  createItem,
  createReadMark,
  NOW,
} from '../../../test/support/factories';
import { createFakeChatServer } from '../../../test/support/fakeChatServer';
import { selectThread } from '../../store/selectors/chatMessages';
import { selectUnreadChat } from '../../store/selectors/unreadChat';
import { itemReceived } from '../../store/slices/items';
import { ownMarksReceived } from '../../store/slices/readMarks';
import { threadClosed, threadsEvicted } from '../../store/slices/threads';
import { catchUpChats } from './catchUpChats';

let server;
let store;

const getUnreadLabel = () => selectUnreadChat(store.getState(), 'item-1')?.label;

/** Stores `messages`, reports the item's new chat summary and waits for the fetches. */
async function changeChat(messages) {
  server.setMessages(messages);
  const changedAt = Math.max(...messages.map(message => message.updatedAt));
  store.dispatch(itemReceived(createItem({ chat: createChatSummary({ changedAt }) })));
  await jest.runAllTimersAsync();
}

beforeEach(() => {
  jest.useFakeTimers();
  server = createFakeChatServer();
  store = createChatStore(server);
  store.runSaga(catchUpChats);
});

test('a cached chat fetches only its changes', async () => {
  await changeChat(createMessages(1, 2));
  await changeChat(createMessages(1, 3));

  expect(getUnreadLabel()).toBe('3');
  expect(server.chat.fetchNewestMessages).toHaveBeenCalledTimes(1);
});

test('a page of unread messages needs no older page', async () => {
  await changeChat(createMessages(1, 5000));

  expect(getUnreadLabel()).toBe('50+');
  expect(server.chat.fetchMessagesBefore).not.toHaveBeenCalled();
});

test.each([
  ['own', { authorId: MAYA.id }],
  ['deleted', { deleted: true }],
])(
  'the count is exact behind two pages of %s messages, also after trimming',
  async (_kind, overrides) => {
    store.dispatch(ownMarksReceived([createReadMark({ seenThroughAt: NOW + 497 })]));
    await changeChat([...createMessages(1, 500), ...createMessages(501, 600, overrides)]);
    store.dispatch(threadClosed({ itemId: 'item-1' }));

    expect(getUnreadLabel()).toBe('3');
    expect(server.chat.fetchMessagesBefore).toHaveBeenCalledTimes(2);
  },
);

test('beyond 200 messages the count is shown as a lower bound', async () => {
  await changeChat([
    ...createMessages(1, 5),
    ...createMessages(6, 900, { authorId: MAYA.id }),
    ...createMessages(901, 902),
  ]);

  expect(getUnreadLabel()).toBe('2+');
  expect(server.chat.fetchMessagesBefore).toHaveBeenCalledTimes(3);
});

test('a chat that is evicted while its changes are fetched is loaded whole', async () => {
  const messages = [1, 2, 3].flatMap(number =>
    createMessages(number, number, { sentAt: NOW + number * 60_000 }),
  );
  await changeChat(messages.slice(0, 2));

  const change = changeChat(messages);
  store.dispatch(threadsEvicted(['item-1']));
  await change;

  expect(selectThread(store.getState(), 'item-1').messages).toEqual(messages);
});

test('a read mark from another device clears the count', async () => {
  await changeChat(createMessages(1, 2));
  store.dispatch(ownMarksReceived([createReadMark({ seenThroughAt: NOW + 2 })]));

  expect(getUnreadLabel()).toBeUndefined();
});
