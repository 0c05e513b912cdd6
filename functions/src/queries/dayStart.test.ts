import { getDayStart } from './dayStart';

test.each([
  ['2027-01-11', 'UTC', '2027-01-11T00:00Z'],
  ['2027-01-11', 'Pacific/Kiritimati', '2027-01-10T10:00Z'],
  ['2027-01-11', 'Pacific/Pago_Pago', '2027-01-11T11:00Z'],
  ['2027-01-11', 'Asia/Kathmandu', '2027-01-10T18:15Z'],
  ['2024-03-10', 'America/Los_Angeles', '2024-03-10T08:00Z'],
  ['2024-03-11', 'America/Los_Angeles', '2024-03-11T07:00Z'],
  // Midnight was skipped on the first of these days, and occurred twice on the second.
  ['2024-03-10', 'America/Havana', '2024-03-10T05:00Z'],
  ['2024-11-03', 'America/Havana', '2024-11-03T04:00Z'],
])('%s starts in %s at %s', (day, timeZone, expectedStart) => {
  expect(getDayStart(day, timeZone)).toEqual(new Date(expectedStart));
});
