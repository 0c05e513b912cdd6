import { sortBy } from 'es-toolkit';
import { createNewestPage } from './chatStore';

/** In-memory chat and read mark repositories that serve one chat. */
export function createFakeChatServer(initialMessages = []) {
  let messages = initialMessages;
  const messageListeners = new Set();
  const markListeners = new Set();

  const createSubscription = (listeners, getValue) => onValue => {
    listeners.add(onValue);
    onValue(getValue());
    return () => listeners.delete(onValue);
  };

  const watchMessages = getPage => onValue =>
    createSubscription(messageListeners, getPage)(() => onValue(getPage()));

  const getChangePage = afterMs =>
    createNewestPage(
      sortBy(messages, ['updatedAt']).filter(({ updatedAt }) => updatedAt > afterMs),
    );

  const chat = {
    watchNewestMessages: () => watchMessages(() => createNewestPage(messages)),
    watchChangedMessages: (_itemId, afterMs) => watchMessages(() => getChangePage(afterMs)),
    watchEditedMessages: () => createSubscription(new Set(), () => []),
    fetchNewestMessages: jest.fn(async () => createNewestPage(messages)),
    fetchChangedMessages: jest.fn(async (_itemId, afterMs) => getChangePage(afterMs)),
    fetchMessagesBefore: jest.fn(async ({ sentAt }, pageSize) =>
      createNewestPage(
        messages.filter(message => message.sentAt < sentAt),
        pageSize,
      ),
    ),
    fetchMessage: async (_itemId, messageId) => messages.find(({ id }) => id === messageId) ?? null,
  };
  const readMarks = {
    watchItemMarks: () => createSubscription(markListeners, () => createNewestPage([])),
    setTyping: jest.fn(async () => {}),
  };

  return {
    chat,
    readMarks,
    setMessages(nextMessages) {
      messages = nextMessages;
      messageListeners.forEach(reportPage => reportPage());
    },
    setMarks: marks => markListeners.forEach(onValue => onValue(createNewestPage(marks))),
  };
}
