import { createTimeEntry, TODAY } from '../test/support/factories';
import { getWeek } from './calendar';
import { sumHoursByDay, sumHoursByItem } from './timesheet';

const MONDAY = '2027-01-11';

test.each(['mon', 'sun'])('hours on Monday count on Monday only, with week start %s', weekStart => {
  const entries = [1.5, 0.75].map(hours => createTimeEntry({ date: MONDAY, hours }));
  const totals = sumHoursByDay(entries, getWeek(TODAY, weekStart).days);
  expect(totals.filter(total => total.hours > 0)).toEqual([{ day: MONDAY, hours: 2.25 }]);
});

test('items are totalled by day, most hours first', () => {
  const entries = [
    createTimeEntry({ itemId: 'a', date: TODAY, hours: 2 }),
    createTimeEntry({ itemId: 'b', date: MONDAY, hours: 1 }),
    createTimeEntry({ itemId: 'b', date: TODAY, hours: 1.5 }),
  ];
  expect(sumHoursByItem(entries, [MONDAY, TODAY])).toMatchObject([
    { itemId: 'b', hours: 2.5, dayTotals: [{ hours: 1 }, { hours: 1.5 }] },
    { itemId: 'a', hours: 2, dayTotals: [{ hours: 0 }, { hours: 2 }] },
  ]);
});
