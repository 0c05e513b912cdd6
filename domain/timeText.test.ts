import { TODAY } from '../test/support/factories';
import { formatDayAndTime, formatRecentTime } from './timeText';

const getLocalMorning = day => new Date(`${day}T09:12`).getTime();

test.each([
  [TODAY, '09:12'],
  ['2027-01-12', 'Yesterday, 09:12'],
  ['2027-01-08', 'Fri 8 Jan, 09:12'],
  ['2026-12-31', 'Thu 31 Dec 2026, 09:12'],
])('formatDayAndTime on %s is %s', (day, expected) => {
  expect(formatDayAndTime(getLocalMorning(day), TODAY)).toBe(expected);
});

test.each([
  [TODAY, '09:12'],
  ['2027-01-07', 'Thu'],
  ['2027-01-06', '6 Jan'],
])('formatRecentTime on %s is %s', (day, expected) => {
  expect(formatRecentTime(getLocalMorning(day), TODAY)).toBe(expected);
});
