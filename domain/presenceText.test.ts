import { formatSeenBy, formatTyping } from './presenceText';

const NAMES = ['Lena Berg', 'Leo Costa', 'Maya Chen', 'Ravi Shah'];

test.each([
  [0, null],
  [1, 'Lena is typing…'],
  [2, 'Lena and Leo are typing…'],
])('formatTyping with %i names', (nameCount, expectedText) => {
  expect(formatTyping(NAMES.slice(0, nameCount))).toBe(expectedText);
});

test.each([
  [0, null],
  [3, 'Seen by Lena, Leo and Maya'],
  [4, 'Seen by Lena, Leo and 2 others'],
])('formatSeenBy with %i names', (nameCount, expectedText) => {
  expect(formatSeenBy(NAMES.slice(0, nameCount))).toBe(expectedText);
});
