import { chunk, mapValues } from 'es-toolkit';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { selectThread } from '../../src/store/selectors/chatMessages';
import { listenToChat } from '../../src/sync/listeners/chatListeners';
import { loadOlderMessages } from '../../src/usecases/loadOlderMessages';
import { ITEM_ADDRESS, PAST, toFields } from '../rules/support/documents';
import { connectRepositories } from '../rules/support/repositoryCalls';
import { createRulesEnvironment } from '../rules/support/rulesEnvironment';
import { createChatStore } from '../support/chatStore';
import { createMessage } from '../support/factories';
import { waitUntil } from '../support/waitUntil';

// Three messages share each `sentAt`, so that a page boundary falls between equal times.
const MESSAGES = Array.from({ length: 5000 }, (_, index) =>
  createMessage({
    id: `m${String(index).padStart(4, '0')}`,
    sentAt: PAST + Math.floor((index + 1) / 3),
  }),
);

let environment;
let store;
let task;
let reads;

const getMessages = () => selectThread(store.getState(), ITEM_ADDRESS.itemId).messages;

/** Appends the message count of each result of `chatRepository` to `reads`. */
function recordReads(chatRepository) {
  return mapValues(chatRepository, (method, methodName) => (...methodArguments) => {
    const recordResult = result => {
      reads.push({ methodName, messageCount: [result.records ?? result].flat().length });
      return result;
    };
    const request = method(...methodArguments);
    return methodName.startsWith('watch')
      ? (onValue, onError) => request(value => onValue(recordResult(value)), onError)
      : request.then(recordResult);
  });
}

beforeAll(async () => {
  // No trigger runs in this emulator project, so the messages can be stored in bulk.
  environment = await createRulesEnvironment();
  await environment.resetDocuments({});
  const adminApp = initializeApp({ projectId: environment.projectId }, 'longThread');
  const firestore = getFirestore(adminApp);
  for (const messages of chunk(MESSAGES, 500)) {
    const batch = firestore.batch();
    messages.forEach(message =>
      batch.set(firestore.doc(`workItems/item-1/chatMessages/${message.id}`), toFields(message)),
    );
    await batch.commit();
  }
  await firestore.terminate();
  await deleteApp(adminApp);
});
afterAll(() => environment.close());

beforeEach(async () => {
  reads = [];
  const repositories = connectRepositories(environment);
  store = createChatStore({ ...repositories, chat: recordReads(repositories.chat) });
  task = store.runSaga(listenToChat, ITEM_ADDRESS);
  await waitUntil(() => reads.some(read => read.methodName === 'watchEditedMessages'));
});
afterEach(() => task.cancel());

test('opening a 5,000-message thread reads at most 60 messages', () => {
  expect(getMessages()).toEqual(MESSAGES.slice(-50));
  expect(reads.reduce((total, read) => total + read.messageCount, 0)).toBeLessThanOrEqual(60);
});

test('older pages neither skip nor repeat messages with equal times', async () => {
  await store.dispatch(loadOlderMessages(ITEM_ADDRESS.itemId));
  await store.dispatch(loadOlderMessages(ITEM_ADDRESS.itemId));
  expect(getMessages()).toEqual(MESSAGES.slice(-150));
});

test('a pending write does not make a full page of changes look complete', async () => {
  const { chat } = connectRepositories(environment);
  const pages = [];
  const unsubscribe = chat.watchChangedMessages(ITEM_ADDRESS.itemId, 0)(page => pages.push(page));
  await waitUntil(() => pages.length > 0);

  // The rules refuse an empty body, so the edit is pending for one round trip and changes nothing.
  const edit = chat.editMessage(ITEM_ADDRESS.itemId, 'm4999', { body: '', mentions: [] });
  await expect(edit).rejects.toMatchObject({ reason: 'noAccess' });
  await waitUntil(() => pages.length > 1);
  unsubscribe();
  expect(pages.filter(page => !page.hasMore)).toEqual([]);
});
