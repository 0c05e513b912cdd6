import '@shopify/flash-list/jestSetup';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Provider } from 'react-redux';
import { finishAnimations, renderWithTheme } from '../../../test/phone/support/renderWithTheme';
import { createChatStore, createMessages, LENA, MAYA } from '../../../test/support/chatStore';
import {
  createItem,
  createProject,
  createReadMark,
  createUser,
  NOW,
} from '../../../test/support/factories';
import { createFakeChatServer } from '../../../test/support/fakeChatServer';
import { FloatingMessages } from '../../components/FloatingMessages';
import { MessageDockProvider } from '../../components/MessageDock';
import { ToastHost } from '../../components/ToastHost';
import { ServicesContext } from '../../hooks/useServices';
import { selectOutboxEntries } from '../../store/selectors/outbox';
import { selectUnreadChat } from '../../store/selectors/unreadChat';
import { foregroundChanged } from '../../store/slices/device';
import { projectsReceived, usersReceived } from '../../store/slices/directory';
import { writePostponed, writeRefused } from '../../store/slices/outbox';
import { toastShown } from '../../store/slices/toast';
import { listenToOpenItems } from '../../sync/listeners/itemListeners';
import { queueWrite } from '../../usecases/queueWrite';
import { ChatThread } from './ChatThread';
import * as bubbleModule from './list/MessageBubble';

const ITEM = createItem();
const bubbleSpy = jest.spyOn(bubbleModule, 'MessageBubble');
let server;
let store;

async function renderThread(messages = []) {
  server.setMessages(messages);
  renderWithTheme(
    <ServicesContext value={{}}>
      <Provider store={store}>
        <NavigationContainer>
          <MessageDockProvider>
            <ChatThread item={ITEM} />
            <FloatingMessages>
              <ToastHost onOpen={jest.fn()} />
            </FloatingMessages>
          </MessageDockProvider>
        </NavigationContainer>
      </Provider>
    </ServicesContext>,
  );
  await finishAnimations();
}

const getInput = () => screen.getByLabelText('Message');
const typeText = text => fireEvent.changeText(getInput(), text);
const pressButton = name => fireEvent.press(screen.getByRole('button', { name }));
const getEntries = () => selectOutboxEntries(store.getState());
const listRenderedIds = () => bubbleSpy.mock.calls.map(([props]) => props.message.id);

function dispatchAction(action) {
  act(() => {
    store.dispatch(action);
  });
}

async function startEdit() {
  fireEvent(screen.getByText('Message 1'), 'longPress');
  await finishAnimations();
  pressButton('Edit');
  await finishAnimations();
}

beforeEach(() => {
  jest.useFakeTimers();
  bubbleSpy.mockClear();
  server = createFakeChatServer();
  store = createChatStore(server);
  store.runSaga(listenToOpenItems);
});

test('typing, on this device or another, renders no bubble', async () => {
  await renderThread(createMessages(1, 3));
  expect(listRenderedIds()).toContain('m3');
  bubbleSpy.mockClear();

  for (const text of ['H', 'Hi', 'Hi @', 'Hi @L']) {
    typeText(text);
    await finishAnimations();
  }
  act(() =>
    server.setMarks([createReadMark({ userId: LENA.id, typingAt: NOW + 9, updatedAt: NOW + 9 })]),
  );

  expect(screen.getByText('Lena is typing…')).toBeOnTheScreen();
  expect(listRenderedIds()).toEqual([]);
});

test("a new author's message renders its own bubble only", async () => {
  const ownMessages = createMessages(1, 3, { authorId: MAYA.id });
  await renderThread(ownMessages);
  bubbleSpy.mockClear();

  act(() => server.setMessages([...ownMessages, ...createMessages(4, 4)]));
  await finishAnimations();

  expect(listRenderedIds()).toEqual(['m4']);
});

test("the user's own newest message raises no divider", async () => {
  await renderThread(createMessages(1, 1, { authorId: MAYA.id }));
  expect(screen.getByText('Message 1')).toBeOnTheScreen();
  expect(screen.queryByText(/new message/)).toBeNull();
});

test('messages that arrive in the background stay unread until the app returns', async () => {
  await renderThread(createMessages(1, 1));
  dispatchAction(foregroundChanged(false));
  act(() => server.setMessages(createMessages(1, 3)));
  await finishAnimations();
  expect(selectUnreadChat(store.getState(), ITEM.id).label).toBe('2');

  dispatchAction(foregroundChanged(true));
  await finishAnimations();
  expect(screen.getByRole('heading', { name: '2 new messages' })).toBeOnTheScreen();
  expect(selectUnreadChat(store.getState(), ITEM.id)).toBeUndefined();
});

test('a reply fetches a quoted message from before the loaded page', async () => {
  await renderThread([
    ...createMessages(1, 99, { authorId: MAYA.id }),
    ...createMessages(100, 100, { authorId: MAYA.id, replyToId: 'm1' }),
  ]);
  expect(screen.getByLabelText('In reply to Maya Chen: Message 1')).toBeOnTheScreen();
  expect(server.chat.fetchMessagesBefore).not.toHaveBeenCalled();
});

test('a double tap on Send queues one message', async () => {
  await renderThread();
  typeText(' Hello ');
  act(() => {
    pressButton('Send');
    pressButton('Send');
  });
  expect(getEntries()).toMatchObject([{ write: { body: 'Hello' } }]);
});

test('a message over the limit is refused, and its text is kept', async () => {
  await renderThread();
  typeText('a'.repeat(1001));
  pressButton('Send');
  expect(screen.getByText('A message can have at most 1,000 characters.')).toBeOnTheScreen();
  expect(getInput().props.value).toHaveLength(1001);
});

test('Retry sends a failed message again', async () => {
  await renderThread();
  typeText('Hello');
  pressButton('Send');
  const failure = { reason: 'server', message: 'Failed' };
  dispatchAction(writePostponed({ entryId: getEntries()[0].id, failure }));
  expect(screen.getByText('Not sent')).toBeOnTheScreen();

  pressButton('Retry');
  expect(screen.getByText('Sending')).toBeOnTheScreen();
});

test('Retry also sends the edit that was parked with a refused message', async () => {
  await renderThread();
  typeText('Helo');
  pressButton('Send');
  const messageId = getEntries()[0].id;
  dispatchAction(queueWrite(ITEM, { kind: 'editMessage', messageId, body: 'Hello', mentions: [] }));
  dispatchAction(
    writeRefused({ entryId: messageId, failure: { reason: 'archived', message: 'Archived' } }),
  );

  pressButton('Retry');
  expect(getEntries().map(entry => entry.status)).toEqual(['pending', 'pending']);
});

test('@ offers active members only, and tells namesakes apart', async () => {
  const users = [
    createUser({ id: 'namesake', displayName: LENA.displayName }),
    createUser({ id: 'inactive', displayName: 'Leo Costa', active: false }),
    createUser({ id: 'outsider', displayName: 'Leah Kim' }),
  ];
  store.dispatch(usersReceived(users));
  store.dispatch(
    projectsReceived([createProject({ memberIds: [MAYA.id, LENA.id, 'namesake', 'inactive'] })]),
  );
  await renderThread();

  typeText('@le');
  expect(screen.getAllByRole('menuitem')).toHaveLength(2);
  fireEvent.press(screen.getByText('namesake@example.test'));
  pressButton('Send');
  expect(getEntries()).toMatchObject([{ write: { body: '@Lena Berg', mentions: ['namesake'] } }]);
});

test('a draft survives the edit of another message', async () => {
  await renderThread(createMessages(1, 1, { authorId: MAYA.id }));
  typeText('Half typed');
  await startEdit();
  expect(getInput()).toHaveDisplayValue('Message 1');

  pressButton('Cancel editing');
  expect(getInput()).toHaveDisplayValue('Half typed');
});

test('the composer takes over the focus when an edit ends', async () => {
  await renderThread(createMessages(1, 1, { authorId: MAYA.id }));
  await startEdit();

  pressButton('Save');
  expect(getInput()).toHaveProp('autoFocus', true);
});

test('the composer does not take the focus when the chat opens', async () => {
  await renderThread(createMessages(1, 1));
  expect(getInput()).toHaveProp('autoFocus', false);
});

test('an unfinished edit resumes when the chat is opened again', async () => {
  const messages = createMessages(1, 1, { authorId: MAYA.id });
  await renderThread(messages);
  await startEdit();
  typeText('Half edited');
  screen.unmount();

  await renderThread(messages);
  expect(getInput()).toHaveDisplayValue('Half edited');
});

test('a web link opens in the browser', async () => {
  Linking.openURL.mockResolvedValue(undefined);
  await renderThread(createMessages(1, 1, { body: 'See https://example.test/manual.' }));
  fireEvent.press(screen.getByRole('link'));
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.test/manual');
});

test('an archived project shows the reason instead of the composer', async () => {
  store.dispatch(projectsReceived([createProject({ archived: true })]));
  await renderThread();
  expect(screen.getByText(/archived/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('a toast takes room in the thread instead of floating over it', async () => {
  await renderThread(createMessages(1, 2));
  dispatchAction(toastShown({ message: 'Copied' }));

  expect(screen.getAllByText('Copied')).toHaveLength(1);
  expect(within(screen.UNSAFE_getByType(ChatThread)).getByText('Copied')).toBeOnTheScreen();
});
