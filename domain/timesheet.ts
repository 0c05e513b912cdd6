import { groupBy, orderBy } from 'es-toolkit';
import type { CalendarDay } from './calendar';
import type { TimeEntry } from './models';
import { sumHours } from './timeEntries';

type TimesheetEntry = Pick<TimeEntry, 'itemId' | 'date' | 'hours'>;

export interface DayTotal {
  day: CalendarDay;
  hours: number;
}

export interface ItemTotal {
  itemId: string;
  hours: number;
  dayTotals: DayTotal[];
}

export function sumHoursByDay(entries: TimesheetEntry[], days: CalendarDay[]): DayTotal[] {
  return days.map(day => ({ day, hours: sumHours(entries.filter(entry => entry.date === day)) }));
}

/** Most hours first. */
export function sumHoursByItem(entries: TimesheetEntry[], days: CalendarDay[]): ItemTotal[] {
  const totals = Object.entries(groupBy(entries, entry => entry.itemId)).map(
    ([itemId, itemEntries]) => ({
      itemId,
      hours: sumHours(itemEntries),
      dayTotals: sumHoursByDay(itemEntries, days),
    }),
  );
  return orderBy(totals, ['hours', 'itemId'], ['desc', 'asc']);
}
