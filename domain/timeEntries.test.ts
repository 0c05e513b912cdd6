import fc from 'fast-check';
import { createTimeEntry, TODAY } from '../test/support/factories';
import { addDays, getWeek, WEEK_STARTS } from './calendar';
import { getDailyCapError, getEntryDateError, getEntryLockError, getOpenDays } from './timeEntries';

describe('getOpenDays', () => {
  test.each([
    ['mon', ['2027-01-11', '2027-01-12', TODAY]],
    ['sun', ['2027-01-10', '2027-01-11', '2027-01-12', TODAY]],
  ])('runs from the week start %s to today', (weekStart, expectedDays) => {
    expect(getOpenDays(TODAY, weekStart)).toEqual(expectedDays);
  });
});

describe('getEntryDateError', () => {
  test('names the open days for a date in an earlier week', () => {
    expect(getEntryDateError('2027-01-10', TODAY, 'mon')).toBe(
      'Time can only be logged in the current week: Mon 11 Jan to Wed 13 Jan.',
    );
  });

  test('names the open days for a future date', () => {
    expect(getEntryDateError('2027-01-14', TODAY, 'mon')).toBe(
      'That day is in the future. Log time in the current week: Mon 11 Jan to Wed 13 Jan.',
    );
  });

  test('names only today on the first day of the week', () => {
    expect(getEntryDateError('2027-01-10', '2027-01-11', 'mon')).toContain(': today, Mon 11 Jan.');
  });

  test('accepts exactly the days that share the week of today and do not follow it', () => {
    const offsets = fc.tuple(fc.nat(3650), fc.integer({ min: -9, max: 9 }));
    fc.assert(
      fc.property(offsets, fc.constantFrom(...WEEK_STARTS), ([todayOffset, dateOffset], start) => {
        const today = addDays(TODAY, todayOffset);
        const date = addDays(today, dateOffset);
        const isSameWeek = getWeek(date, start).firstDay === getWeek(today, start).firstDay;
        expect(getEntryDateError(date, today, start) === null).toBe(isSameWeek && dateOffset <= 0);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('getEntryLockError', () => {
  test('locks an entry of an earlier week', () => {
    expect(getEntryLockError('2027-01-10', TODAY, 'mon')).toContain('current week');
  });

  test('allows an entry that was logged in a zone where it is already tomorrow', () => {
    expect(getEntryLockError('2027-01-14', TODAY, 'mon')).toBeNull();
  });
});

describe('getDailyCapError', () => {
  const entries = [
    createTimeEntry({ id: 'today', hours: 20 }),
    createTimeEntry({ id: 'yesterday', hours: 24, date: '2027-01-12' }),
  ];

  test('accepts a total of exactly 24 hours', () => {
    expect(getDailyCapError({ date: TODAY, hours: 4 }, entries)).toBeNull();
  });

  test('names the remaining hours', () => {
    expect(getDailyCapError({ date: TODAY, hours: 4.25 }, entries)).toBe(
      'A day holds at most 24 hours. Wed 13 Jan has 4 h left.',
    );
  });

  test('says when a day is full', () => {
    expect(getDailyCapError({ date: '2027-01-12', hours: 1 }, entries)).toContain('already full');
  });

  test('does not count the entry that an edit replaces', () => {
    expect(getDailyCapError({ id: 'today', date: TODAY, hours: 24 }, entries)).toBeNull();
  });
});
