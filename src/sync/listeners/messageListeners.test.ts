import { createChatStore, createMessages, createNewestPage } from '../../../test/support/chatStore';
import { NOW } from '../../../test/support/factories';
import { createFakeChatServer } from '../../../test/support/fakeChatServer';
import { selectThread } from '../../store/selectors/chatMessages';
import { selectIsCaughtUp } from '../../store/selectors/presence';
import { threadReloaded } from '../../store/slices/threads';
import { listenToMessages } from './messageListeners';

const CACHED_MESSAGES = createMessages(1, 30);

/** Opens a chat of which the device holds `CACHED_MESSAGES`. */
function openCachedChat(serverMessages) {
  const server = createFakeChatServer(serverMessages);
  jest.spyOn(server.chat, 'watchNewestMessages');
  const store = createChatStore(server);
  const page = createNewestPage(CACHED_MESSAGES);
  store.dispatch(threadReloaded({ itemId: 'item-1', page, syncedThroughAt: NOW + 30 }));
  store.runSaga(listenToMessages, 'item-1');
  return { server, store, getThread: () => selectThread(store.getState(), 'item-1') };
}

test('a cached chat receives the missing messages without reading the newest page', () => {
  const { server, getThread } = openCachedChat(createMessages(1, 35));
  expect(getThread().messages).toEqual(createMessages(1, 35));
  expect(server.chat.watchNewestMessages).not.toHaveBeenCalled();
});

test('an unchanged cached chat is caught up', () => {
  const { store } = openCachedChat(CACHED_MESSAGES);
  expect(selectIsCaughtUp(store.getState(), 'item-1')).toBe(true);
});

test('an edit of a cached message arrives', () => {
  const { server, getThread } = openCachedChat(CACHED_MESSAGES);
  const editedMessages = createMessages(1, 1, { body: 'Edited', editedAt: NOW + 99 });
  server.setMessages([...editedMessages, ...createMessages(2, 30)]);
  expect(getThread().messages[0].body).toBe('Edited');
});

test('overlapping pages of changes keep the whole thread', () => {
  const { server, getThread } = openCachedChat(createMessages(1, 70));
  server.setMessages(createMessages(1, 110));
  expect(getThread()).toMatchObject({ messages: createMessages(1, 110), hasOlder: false });
});

test('more than a page of changes at once leaves no gap in the thread', () => {
  const { getThread } = openCachedChat(createMessages(1, 200));
  expect(getThread()).toMatchObject({ messages: createMessages(151, 200), hasOlder: true });
});

test('the thread stays live after more than a page of changes', () => {
  const { server, getThread } = openCachedChat(createMessages(1, 200));
  server.setMessages(createMessages(1, 201));
  expect(getThread().messages).toEqual(createMessages(151, 201));
});
