import { formatAge } from './formatAge';

const NOW = new Date('2027-01-07T12:00:00').getTime();

test.each([
  ['2027-01-07T12:00:30', 'just now'],
  ['2027-01-07T11:55:00', '5 min ago'],
  ['2027-01-07T09:12:00', '09:12'],
  ['2027-01-06T09:12:00', 'Yesterday, 09:12'],
])('formats %s as %j', (localTime, expectedText) => {
  expect(formatAge(new Date(localTime).getTime(), NOW, '2027-01-07')).toBe(expectedText);
});
