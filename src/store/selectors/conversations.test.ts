import { createChatStore, createNewestPage, MAYA } from '../../../test/support/chatStore';
import { createChatSummary, createItem, createMessage } from '../../../test/support/factories';
import { queueWrite } from '../../usecases/queueWrite';
import { draftChanged, getDraftKey } from '../slices/drafts';
import { conversationsReceived } from '../slices/items';
import { newestMessagesReceived } from '../slices/threads';
import { selectConversations, selectHasMoreConversations } from './conversations';

let store;

const getConversations = () => selectConversations(store.getState());

function receiveConversations(lastSentTimes) {
  const items = lastSentTimes.map((lastSentAt, index) =>
    createItem({ number: index + 1, chat: createChatSummary({ lastSentAt }) }),
  );
  store.dispatch(conversationsReceived({ projectIds: ['project-1'], items }));
}

beforeEach(() => {
  store = createChatStore();
});

test('an item without a chat is not listed', () => {
  expect(getConversations()).toEqual([]);
});

test('conversations are ordered by their newest message', () => {
  receiveConversations([20, 30, 10]);
  expect(getConversations().map(({ item }) => item.key)).toEqual(['OPS-2', 'OPS-1', 'OPS-3']);
});

test('a draft lists a chat that has no messages', () => {
  store.dispatch(
    draftChanged({ key: getDraftKey('chat', 'item-1'), draft: { text: 'The\n22nd' } }),
  );
  expect(getConversations()).toMatchObject([{ draftPreview: 'The 22nd', lastMessage: null }]);
});

test('a queued message becomes the preview and moves its chat to the top', () => {
  receiveConversations([10, 20]);
  store.dispatch(
    queueWrite(createItem(), {
      kind: 'sendMessage',
      body: 'Queued',
      mentions: [],
      replyToId: null,
    }),
  );
  expect(getConversations()[0]).toMatchObject({
    lastMessage: { preview: 'Queued' },
    deliveryStatus: 'sending',
  });
});

test('a first message stays listed between its delivery and the chat trigger', () => {
  const page = createNewestPage([createMessage({ authorId: MAYA.id, body: 'First' })]);
  store.dispatch(newestMessagesReceived({ itemId: 'item-1', page }));
  expect(getConversations()).toMatchObject([{ lastMessage: { preview: 'First' } }]);
});

test.each([
  [49, false],
  [50, true],
])('with %i conversations loaded, selectHasMoreConversations is %s', (count, expected) => {
  receiveConversations(Array(count).fill(10));
  expect(selectHasMoreConversations(store.getState())).toBe(expected);
});
