import { createMessages, createNewestPage } from '../test/support/chatStore';
import { createMessage, NOW } from '../test/support/factories';
import {
  EMPTY_THREAD,
  mergeChangedMessages,
  mergeNewestPage,
  mergeOlderPage,
  mergeQuotedMessages,
  trimThread,
} from './thread';

const loadThread = (messageCount, thread = EMPTY_THREAD) =>
  mergeNewestPage(thread, createNewestPage(createMessages(1, messageCount)));

const editMessage = number =>
  createMessages(number, number, { body: 'Edited', editedAt: NOW + 999 });

describe('mergeNewestPage', () => {
  test('orders messages by server time, then by id', () => {
    const records = [
      createMessage({ id: 'b', sentAt: 2 }),
      createMessage({ id: 'a', sentAt: 2 }),
      createMessage({ id: 'c', sentAt: 1 }),
    ];
    const thread = mergeNewestPage(EMPTY_THREAD, { records, hasMore: false });
    expect(thread.messages.map(message => message.id)).toEqual(['c', 'a', 'b']);
  });

  test('keeps the cached messages that an overlapping page continues', () => {
    expect(loadThread(70, loadThread(30))).toMatchObject({
      messages: createMessages(1, 70),
      hasOlder: false,
    });
  });

  test('drops the cached messages before a gap', () => {
    expect(loadThread(200, loadThread(30))).toMatchObject({
      messages: createMessages(151, 200),
      hasOlder: true,
    });
  });

  test('a message that was stored out of turn does not hide a gap', () => {
    const thread = mergeChangedMessages(loadThread(30), createMessages(200, 200), 0);
    expect(loadThread(200, thread).messages).toEqual(createMessages(151, 200));
  });

  test('a complete thread that grows to exactly one page has nothing older', () => {
    expect(loadThread(50, loadThread(49)).hasOlder).toBe(false);
  });

  test('a stale page does not undo an edit', () => {
    const thread = mergeChangedMessages(loadThread(3), editMessage(2), 0);
    expect(loadThread(3, thread).messages[1].body).toBe('Edited');
  });

  test('a repeated page keeps the identity of the message list', () => {
    const thread = loadThread(3);
    expect(loadThread(3, thread).messages).toBe(thread.messages);
  });
});

describe('mergeOlderPage', () => {
  const olderPage = createNewestPage(createMessages(1, 10));

  test('prepends the page', () => {
    expect(mergeOlderPage(loadThread(60), 'm11', olderPage)).toMatchObject({
      messages: createMessages(1, 60),
      hasOlder: false,
    });
  });

  test('ignores a page that would leave a gap', () => {
    const thread = loadThread(200);
    expect(mergeOlderPage(thread, 'm11', olderPage)).toBe(thread);
  });
});

describe('mergeChangedMessages', () => {
  test('ignores an edit before the cached range', () => {
    const thread = loadThread(60);
    expect(mergeChangedMessages(thread, editMessage(2), 0).messages).toBe(thread.messages);
  });

  test('applies an edit to a quoted message before the cached range', () => {
    const thread = mergeQuotedMessages(loadThread(60), createMessages(2, 2));
    expect(mergeChangedMessages(thread, editMessage(2), 0).quotedMessages).toEqual(editMessage(2));
  });
});

describe('trimThread', () => {
  const thread = { messages: createMessages(1, 300), hasOlder: false, syncedThroughAt: NOW + 300 };

  test('keeps the newest page', () => {
    expect(trimThread(thread)).toMatchObject({
      messages: createMessages(251, 300),
      hasOlder: true,
    });
  });

  test('keeps four pages of a backfilled thread', () => {
    expect(trimThread({ ...thread, isBackfilled: true }).messages).toHaveLength(200);
  });
});
