import { createItem, createProject, TODAY } from '../../test/support/factories';
import { getWeek } from '../calendar';
import { createFacets } from './facets';
import { filterItems, listFilterChips, setDueRangeEnd } from './filters';
import { NO_FILTERS } from './prefs';

const calendar = { today: TODAY, week: getWeek(TODAY, 'mon') };
const facets = createFacets([createProject()], calendar);
const [lastSunday, monday, sunday, nextMonday] = [
  '2027-01-10',
  '2027-01-11',
  '2027-01-17',
  '2027-01-18',
];
const items = [lastSunday, monday, TODAY, sunday, nextMonday, null].map(dueDate =>
  createItem({ dueDate }),
);

describe.each([
  ['Due: Overdue', { kind: 'overdue' }, [lastSunday, monday]],
  ['Due: Today', { kind: 'today' }, [TODAY]],
  ['Due: This week', { kind: 'thisWeek' }, [monday, TODAY, sunday]],
  ['Due: No due date', { kind: 'noDate' }, [null]],
  ['Due: 11 Jan – 13 Jan', { kind: 'custom', firstDay: monday, lastDay: TODAY }, [monday, TODAY]],
  ['Due: From 17 Jan', { kind: 'custom', firstDay: sunday, lastDay: null }, [sunday, nextMonday]],
  ['Due: Until 10 Jan', { kind: 'custom', firstDay: null, lastDay: lastSunday }, [lastSunday]],
] as const)('%s', (label, due, expectedDays) => {
  const filters = { ...NO_FILTERS, due };

  test('matches the days in its range', () => {
    const matches = filterItems(items, filters, facets, calendar);
    expect(matches.map(item => item.dueDate)).toEqual(expectedDays);
  });

  test('has a chip that removes it', () => {
    expect(listFilterChips(filters, facets, TODAY)).toMatchObject([
      { label, remainingFilters: NO_FILTERS },
    ]);
  });
});

test('a first day after the last day moves the last day along', () => {
  const range = { kind: 'custom', firstDay: null, lastDay: monday } as const;
  expect(setDueRangeEnd(range, 'firstDay', sunday)).toMatchObject({
    firstDay: sunday,
    lastDay: sunday,
  });
});
