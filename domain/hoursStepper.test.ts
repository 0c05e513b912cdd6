import { stepHours } from './hoursStepper';

test.each([
  ['1', 1, 1.25],
  ['1,5', -1, 1.25],
  ['1h 30m', 1, 1.75],
  ['0.25', -1, 0.25],
  ['24', 1, 24],
  ['99', -1, 24],
  ['', 1, 0.25],
])('stepping "%s" by %d gives %d', (text, direction, expectedHours) => {
  expect(stepHours(text, direction)).toBe(expectedHours);
});
