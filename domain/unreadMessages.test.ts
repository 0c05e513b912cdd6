import fc from 'fast-check';
import { createMessages, createNewestPage, LENA, MAYA } from '../test/support/chatStore';
import { NOW } from '../test/support/factories';
import { EMPTY_THREAD, mergeNewestPage } from './thread';
import { summarizeUnread } from './unreadMessages';

const summarizeNewestPage = (messages, seenThroughAt = 0) =>
  summarizeUnread(
    mergeNewestPage(EMPTY_THREAD, createNewestPage(messages)),
    MAYA.id,
    seenThroughAt,
  );

test.each([
  [1, '1'],
  [49, '49'],
  [50, '50+'],
  [300, '50+'],
])('%i unread messages are labelled %s', (unreadCount, expectedLabel) => {
  const summary = summarizeNewestPage(createMessages(1, 500), NOW + 500 - unreadCount);
  expect(summary.label).toBe(expectedLabel);
});

test.each([
  ['own', { authorId: MAYA.id }],
  ['deleted', { deleted: true }],
])('%s messages are not unread', (_kind, overrides) => {
  expect(summarizeNewestPage(createMessages(1, 3, overrides))).toBeNull();
});

test('only an unread mention is flagged', () => {
  const messages = [...createMessages(1, 1, { mentions: [MAYA.id] }), ...createMessages(2, 2)];
  expect(summarizeNewestPage(messages).hasMention).toBe(true);
  expect(summarizeNewestPage(messages, NOW + 1).hasMention).toBe(false);
});

test('a label without "+" is the true count, and one with "+" is a lower bound', () => {
  const fields = fc.record({ authorId: fc.constantFrom(MAYA.id, LENA.id), deleted: fc.boolean() });
  fc.assert(
    fc.property(
      fc.array(fields, { maxLength: 150, size: 'max' }),
      fc.nat(150),
      (fieldList, seenCount) => {
        const messages = fieldList.flatMap((overrides, index) =>
          createMessages(index + 1, index + 1, overrides),
        );
        const trueCount = messages
          .slice(seenCount)
          .filter(message => message.authorId === LENA.id && !message.deleted).length;
        const label = summarizeNewestPage(messages, NOW + seenCount)?.label ?? '0+';
        return label.endsWith('+') ? parseInt(label, 10) <= trueCount : Number(label) === trueCount;
      },
    ),
    { seed: 1 },
  );
});
