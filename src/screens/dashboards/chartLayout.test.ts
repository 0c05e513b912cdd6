import { getAxisStep, getColumnCount } from './chartLayout';

test.each([
  [1, 1],
  [4, 4],
  [5, 3],
  [12, 4],
])('%i bars take %i columns where four fit', (barCount, expectedCount) => {
  expect(getColumnCount(barCount, 258, 64)).toBe(expectedCount);
});

test.each([
  [0, 1],
  [3, 2],
  [20, 10],
  [21, 20],
  [99_999, 50_000],
])('two sections reach %i with a step of %i', (maxValue, expectedStep) => {
  expect(getAxisStep(maxValue, 2)).toBe(expectedStep);
});
