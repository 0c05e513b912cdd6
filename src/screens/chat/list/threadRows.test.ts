import { createMessages, MAYA } from '../../../../test/support/chatStore';
import { createMessage } from '../../../../test/support/factories';
import { buildThreadRows } from './threadRows';

const MINUTE_MS = 60_000;
const LOCAL_MIDNIGHT = new Date(2027, 0, 13).getTime();

const buildRows = (messages, options = {}) =>
  buildThreadRows(messages, {
    userId: MAYA.id,
    divider: null,
    skipsFirstMessage: false,
    ...options,
  });

/** Brackets mark the start and the end of a group. */
function formatRows(messages, options) {
  return buildRows(messages, options)
    .slice(0, -1)
    .map(row =>
      row.message ? `${row.startsGroup ? '[' : ''}${row.key}${row.endsGroup ? ']' : ''}` : row.kind,
    )
    .join(' ');
}

const createMessageAt = (id, minutesAfterMidnight, overrides = {}) =>
  createMessage({ id, sentAt: LOCAL_MIDNIGHT + minutesAfterMidnight * MINUTE_MS, ...overrides });

test('a change of author starts a group', () => {
  const messages = [...createMessages(1, 2), ...createMessages(3, 3, { authorId: MAYA.id })];
  expect(formatRows(messages)).toBe('day [m1 m2] [m3]');
});

test('a pause of five minutes starts a group', () => {
  const messages = [createMessageAt('a', 0), createMessageAt('b', 4), createMessageAt('c', 9)];
  expect(formatRows(messages)).toBe('day [a b] [c]');
});

test('local midnight starts a day', () => {
  expect(formatRows([createMessageAt('a', -1), createMessageAt('b', 0)])).toBe('day [a] day [b]');
});

test('a queued message from a slow clock does not bring back the previous day', () => {
  const reply = createMessageAt('reply', -9, {
    authorId: MAYA.id,
    sendEntry: { status: 'pending' },
  });
  expect(formatRows([createMessageAt('question', 1), reply])).toBe('day [question] [reply]');
});

test('each failed message ends a group, so that it has its own Retry', () => {
  const messages = createMessages(1, 2, { authorId: MAYA.id, sendEntry: { status: 'refused' } });
  expect(formatRows(messages)).toBe('day [m1] [m2]');
});

test('the divider splits a group', () => {
  const divider = { messageId: 'm2', label: '2 new messages' };
  expect(formatRows(createMessages(1, 3), { divider })).toBe('day [m1] divider [m2 m3]');
});

test('an older page changes none of the rows that were shown', () => {
  const messages = createMessages(1, 6);
  const rows = buildRows(messages.slice(3), { skipsFirstMessage: true });
  expect(buildRows(messages).slice(-rows.length)).toEqual(rows);
});
