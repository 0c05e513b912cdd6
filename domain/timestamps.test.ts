import { cloneDeepWith } from 'es-toolkit';
import fc from 'fast-check';
import { createChatSummary, createItem, NOW } from '../test/support/factories';
import { decodeTimestamps, encodeTimestamps } from './timestamps';

/** The real Timestamp is a class instance, which `decodeTimestamps` tells apart from a map. */
class Timestamp {
  constructor(epochMs) {
    this.toMillis = () => epochMs;
  }
}

test('encodes `at` and fields ending in `At`, in nested maps too', () => {
  expect(encodeTimestamps({ at: NOW, chat: { changedAt: 0 } })).toEqual({
    at: new Date(NOW),
    chat: { changedAt: new Date(0) },
  });
});

test('leaves nulls and other fields unencoded', () => {
  const fields = { closedAt: null, validAfter: 5, format: 1, followerIds: ['user-1'] };
  expect(encodeTimestamps(fields)).toEqual(fields);
});

test('rounds a fraction of a millisecond down', () => {
  expect(decodeTimestamps({ sentAt: new Timestamp(NOW + 0.9) })).toEqual({ sentAt: NOW });
});

test('decodes a stored item to the item that was encoded', () => {
  const instants = fc.integer({ min: 0, max: Date.UTC(2100, 0) });
  fc.assert(
    fc.property(instants, fc.option(instants), (lastSentAt, closedAt) => {
      const item = createItem({ closedAt, chat: createChatSummary({ lastSentAt }) });
      const storedFields = cloneDeepWith(encodeTimestamps(item), value =>
        value instanceof Date ? new Timestamp(value.getTime()) : undefined,
      );
      expect(decodeTimestamps(storedFields)).toEqual(item);
    }),
    { seed: 1 },
  );
});
