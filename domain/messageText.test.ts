import fc from 'fast-check';
import { createUser } from '../test/support/factories';
import { isEmojiOnly, isRightToLeft, messageContentSchema, parseMessageText } from './messageText';

const parseText = text =>
  parseMessageText(text, [createUser({ displayName: 'Maya Chen' })], ['OPS']);
const listMarkup = text => parseText(text).filter(span => span.kind !== 'text');

test.each([
  ['See https://example.test/a?b=1.', { kind: 'url', url: 'https://example.test/a?b=1' }],
  ['(http://intranet/wiki)', { kind: 'url', url: 'http://intranet/wiki' }],
  ['www.example.com', { kind: 'url', url: 'https://www.example.com' }],
  ['https://example.test/OPS-7', { kind: 'url', url: 'https://example.test/OPS-7' }],
  ['Blocked by OPS-7.', { kind: 'itemKey', itemKey: 'OPS-7' }],
  ['见ops-12', { kind: 'itemKey', itemKey: 'OPS-12' }],
  ['Thanks @maya chen!', { kind: 'mention', text: '@maya chen' }],
])('%j has one marked span', (text, expectedSpan) => {
  expect(listMarkup(text)).toMatchObject([expectedSpan]);
});

test.each([
  'ftp://example.com/file',
  'file:///tmp/report',
  'intray://settings',
  'mailto:maya@example.com',
  '<b>bold</b> **bold**',
  'at main (setup.py:12)',
  'UTF-8 LOOPS-7 OPS-7b OPS-0',
  '@Lena Berg',
])('%j stays text', text => {
  expect(listMarkup(text)).toEqual([]);
});

test('the spans always join to the original text', () => {
  const fragment = fc.constantFrom(
    'https://a.example/',
    'OPS-7',
    '@Maya Chen',
    ' ',
    '\n',
    '😀',
    '@',
  );
  fc.assert(
    fc.property(fc.array(fragment), fragments => {
      const text = fragments.join('');
      expect(
        parseText(text)
          .map(span => span.text)
          .join(''),
      ).toBe(text);
    }),
    { seed: 1 },
  );
});

test.each([
  ['👍🏽', true],
  ['👨‍👩‍👧🇳🇿❤️', true],
  ['😀😀😀😀', false],
  ['ok 👍', false],
  ['1', false],
])('isEmojiOnly(%j) is %s', (text, expected) => {
  expect(isEmojiOnly(text)).toBe(expected);
});

test.each([
  ['مرحبا OPS-7', true],
  ['14:00 שלום', true],
  ['Hello שלום', false],
])('isRightToLeft(%j) is %s', (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});

test.each([
  ['1,000 letters', 'a'.repeat(1000), 0, true],
  ['1,001 letters', 'a'.repeat(1001), 0, false],
  ['500 emoji', '😀'.repeat(500), 0, true],
  ['501 emoji', '😀'.repeat(501), 0, false],
  ['20 mentions', 'Hello', 20, true],
  ['21 mentions', 'Hello', 21, false],
])('messageContentSchema judges %s as the rules do', (_name, body, mentionCount, isValid) => {
  const mentions = Array.from({ length: mentionCount }, (_, index) => `user-${index}`);
  expect(messageContentSchema.safeParse({ body, mentions }).success).toBe(isValid);
});
