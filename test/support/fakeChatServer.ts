import { createNewestPage } from './chatStore';

/** In-memory chat and read mark repositories that serve one chat. */
export function createFakeChatServer(initialMessages = []) {
  let messages = initialMessages;
  const pageListeners = new Set();
  const markListeners = new Set();

  const createSubscription = (listeners, getValue) => onValue => {
    listeners.add(onValue);
    onValue(getValue());
    return () => listeners.delete(onValue);
  };

  const chat = {
    watchNewestMessages: () => createSubscription(pageListeners, () => createNewestPage(messages)),
    watchEditedMessages: () => createSubscription(new Set(), () => []),
    fetchNewestMessages: jest.fn(async () => createNewestPage(messages)),
    fetchChangedMessages: jest.fn(async (_itemId, afterMs) =>
      createNewestPage(messages.filter(message => message.updatedAt > afterMs)),
    ),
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
      pageListeners.forEach(onValue => onValue(createNewestPage(messages)));
    },
    setMarks: marks => markListeners.forEach(onValue => onValue(createNewestPage(marks))),
  };
}
