import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { createChatSummary, createMessage, NOW } from '../../../test/support/factories';
import { mergeChatSummary } from './chatSummary';

test('an edit of an older message moves only changedAt', () => {
  const summary = createChatSummary();
  const message = createMessage({
    id: 'older',
    body: 'Edited',
    sentAt: NOW - 1,
    editedAt: NOW + 1,
  });
  expect(mergeChatSummary(summary, message)).toEqual({ ...summary, changedAt: NOW + 1 });
});

test('any order and repetition of messages gives the newest message and the latest change', () => {
  // The narrow range of `sentAt` produces ties.
  const messageFields = fc.record({
    id: fc.uuid(),
    sentAt: fc.nat(3),
    editedAt: fc.option(fc.integer({ min: 4, max: 99 })),
  });
  const threads = fc.uniqueArray(messageFields.map(createMessage), {
    minLength: 1,
    selector: message => message.id,
  });

  fc.assert(
    fc.property(threads, fc.nat(), (messages, repeatedIndex) => {
      const deliveries = [...messages, messages[repeatedIndex % messages.length]];
      expect(deliveries.reduce(mergeChatSummary, null)).toMatchObject({
        lastMessageId: sortBy(messages, ['sentAt', 'id']).pop().id,
        changedAt: Math.max(...messages.map(message => message.updatedAt)),
      });
    }),
    { seed: 1 },
  );
});
