import fc from 'fast-check';
import {
  addDays,
  countDaysBetween,
  formatDay,
  getDayInZone,
  getLocalDay,
  getWeek,
  isTimeZone,
} from './calendar';

const DAY_MS = 86_400_000;
const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) });

test.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
  ['2027-03-13', 2, '2027-03-15'],
])('%s plus %d days is %s', (day, dayCount, expectedDay) => {
  expect(addDays(day, dayCount)).toBe(expectedDay);
  expect(countDaysBetween(day, expectedDay)).toBe(dayCount);
});

test('formatDay keeps the calendar day', () => {
  expect(formatDay('2027-03-12', 'ddd D MMMM')).toBe('Fri 12 March');
});

test('getLocalDay changes at local midnight', () => {
  const midnight = new Date(2027, 2, 12).getTime();
  expect([getLocalDay(midnight - 1), getLocalDay(midnight)]).toEqual(['2027-03-11', '2027-03-12']);
});

test.each([
  ['Pacific/Kiritimati', '2027-01-10T10:00Z', '2027-01-11'],
  ['Pacific/Pago_Pago', '2027-01-11T11:00Z', '2027-01-11'],
  ['Asia/Kathmandu', '2027-01-10T18:15Z', '2027-01-11'],
  // The midnights that end a 23-hour day and a 25-hour day.
  ['America/Los_Angeles', '2027-03-15T07:00Z', '2027-03-15'],
  ['Europe/Berlin', '2027-10-31T23:00Z', '2027-11-01'],
])('getDayInZone changes at midnight in %s', (timeZone, midnight, expectedDay) => {
  expect(getDayInZone(Date.parse(midnight), timeZone)).toBe(expectedDay);
  expect(getDayInZone(Date.parse(midnight) - 1, timeZone)).toBe(addDays(expectedDay, -1));
});

test.each([
  ['UTC', true],
  ['Asia/Calcutta', true],
  ['Mars/Olympus', false],
  ['', false],
])('isTimeZone(%j) is %s', (timeZone, expected) => {
  expect(isTimeZone(timeZone)).toBe(expected);
});

describe('getWeek', () => {
  test.each([
    ['mon', '2027-03-08', '2027-03-14'],
    ['sun', '2027-03-14', '2027-03-20'],
  ])('with start %s, puts the Sunday of a clock change in %s to %s', (start, firstDay, lastDay) => {
    expect(getWeek('2027-03-14', start)).toMatchObject({ firstDay, lastDay });
  });

  test.each([
    ['mon', 1],
    ['sun', 0],
  ])('with start %s, has seven consecutive days around today in every zone', (start, weekday) => {
    Intl.supportedValuesOf('timeZone').forEach((timeZone, seed) => {
      fc.assert(
        fc.property(instants, now => {
          const { firstDay, lastDay, days } = getWeek(getDayInZone(now, timeZone), start);
          const offsets = days.map(day => (Date.parse(day) - Date.parse(firstDay)) / DAY_MS);

          expect(offsets).toEqual([0, 1, 2, 3, 4, 5, 6]);
          expect(lastDay).toBe(days[6]);
          expect(new Date(firstDay).getUTCDay()).toBe(weekday);
          // The Swedish locale formats a date as YYYY-MM-DD.
          expect(days).toContain(new Date(now).toLocaleDateString('sv', { timeZone }));
        }),
        { seed, numRuns: 3 },
      );
    });
  });
});
