import { createChatStore, createMessages, LENA, MAYA } from '../../../test/support/chatStore';
import { createItem, createReadMark, NOW } from '../../../test/support/factories';
import { createFakeChatServer } from '../../../test/support/fakeChatServer';
import { selectThread } from '../../store/selectors/chatMessages';
import { selectSeenText, selectTypingText } from '../../store/selectors/presence';
import { networkChanged } from '../../store/slices/device';
import { messageTyped } from '../../store/slices/presence';
import { queueWrite } from '../../usecases/queueWrite';
import { listenToChat } from './chatListeners';
import { TYPING_INTERVAL_MS, TYPING_TIMEOUT_MS } from './typingSignals';

let server;
let store;
let task;

const getTypingText = () => selectTypingText(store.getState(), 'item-1');
const signalTyping = (typingAt, userId = LENA.id) =>
  server.setMarks([createReadMark({ userId, typingAt, updatedAt: typingAt })]);

beforeEach(() => {
  jest.useFakeTimers();
  server = createFakeChatServer();
  store = createChatStore(server);
  task = store.runSaga(listenToChat, { itemId: 'item-1', projectId: 'project-1' });
});

describe("another user's typing", () => {
  test('expires by itself', async () => {
    signalTyping(NOW);
    expect(getTypingText()).toBe('Lena is typing…');
    await jest.advanceTimersByTimeAsync(TYPING_TIMEOUT_MS);
    expect(getTypingText()).toBeNull();
  });

  test('is extended by each signal', async () => {
    signalTyping(NOW);
    await jest.advanceTimersByTimeAsync(TYPING_TIMEOUT_MS - 1);
    signalTyping(NOW + 1);
    await jest.advanceTimersByTimeAsync(TYPING_TIMEOUT_MS - 1);
    expect(getTypingText()).toBe('Lena is typing…');
  });

  test('ends with their message', () => {
    signalTyping(NOW);
    server.setMessages(createMessages(1, 1));
    expect(getTypingText()).toBeNull();
  });

  test('is not inferred from an old signal on a mark that changed otherwise', () => {
    server.setMarks([createReadMark({ userId: LENA.id, typingAt: NOW - 1, updatedAt: NOW })]);
    expect(getTypingText()).toBeNull();
  });
});

describe("the user's own typing", () => {
  test('is not shown to them', () => {
    signalTyping(NOW, MAYA.id);
    expect(getTypingText()).toBeNull();
  });

  test('is sent once per interval', async () => {
    for (let elapsedMs = 0; elapsedMs < 3 * TYPING_INTERVAL_MS; elapsedMs += 100) {
      store.dispatch(messageTyped('item-1'));
      await jest.advanceTimersByTimeAsync(100);
    }
    expect(server.readMarks.setTyping).toHaveBeenCalledTimes(3);
  });

  test.each([
    ['offline', networkChanged(false)],
    [
      'once the message is queued',
      queueWrite(createItem(), { kind: 'sendMessage', body: 'Ok', mentions: [], replyToId: null }),
    ],
  ])('is not sent %s', async (_name, action) => {
    store.dispatch(messageTyped('item-1'));
    store.dispatch(action);
    await jest.runAllTimersAsync();
    expect(server.readMarks.setTyping).not.toHaveBeenCalled();
  });
});

test('"Seen by" follows the newest message', () => {
  server.setMarks([createReadMark({ userId: LENA.id, seenThroughAt: NOW + 1 })]);
  server.setMessages(createMessages(1, 1, { authorId: MAYA.id }));
  expect(selectSeenText(store.getState(), 'item-1')).toBe('Seen by Lena');
  server.setMessages(createMessages(1, 2, { authorId: MAYA.id }));
  expect(selectSeenText(store.getState(), 'item-1')).toBeNull();
});

test('a snapshot without changes leaves the state as it is', () => {
  server.setMessages(createMessages(1, 3));
  const state = store.getState();
  server.setMessages(createMessages(1, 3));
  expect(store.getState()).toBe(state);
});

test('closing a chat trims it to one page', () => {
  server.setMessages(createMessages(1, 40));
  server.setMessages(createMessages(1, 80));
  task.cancel();
  expect(selectThread(store.getState(), 'item-1').messages).toEqual(createMessages(31, 80));
});
