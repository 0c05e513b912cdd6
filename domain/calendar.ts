import { memoize } from 'es-toolkit';
import moment from 'moment';

/** A date without a time zone, as `YYYY-MM-DD`. Days compare correctly as strings. */
export type CalendarDay = string;

export const WEEK_STARTS = ['mon', 'sun'] as const;
export type WeekStart = (typeof WEEK_STARTS)[number];

export interface Week {
  firstDay: CalendarDay;
  lastDay: CalendarDay;
  days: CalendarDay[];
}

const DAY_FORMAT = 'YYYY-MM-DD';

/** `Date.parse` reads a day as midnight UTC, many times faster than moment's own parser. */
const parseDay = (day: CalendarDay) => moment.utc(Date.parse(day));

export function addDays(day: CalendarDay, dayCount: number): CalendarDay {
  return parseDay(day).add(dayCount, 'days').format(DAY_FORMAT);
}

/** Positive when `laterDay` follows `earlierDay`. */
export function countDaysBetween(earlierDay: CalendarDay, laterDay: CalendarDay): number {
  return parseDay(laterDay).diff(parseDay(earlierDay), 'days');
}

/** Formats `day` with a moment format string. */
export function formatDay(day: CalendarDay, format: string): string {
  return parseDay(day).format(format);
}

/** The day of `epochMs` in the time zone of this device. */
export function getLocalDay(epochMs: number): CalendarDay {
  return moment(epochMs).format(DAY_FORMAT);
}

/** The day of `epochMs` in the IANA zone `timeZone`. */
export function getDayInZone(epochMs: number, timeZone: string): CalendarDay {
  const date = new Date(epochMs).toLocaleDateString('en-US', { timeZone });
  return moment.utc(date, 'M/D/YYYY').format(DAY_FORMAT);
}

export function getLocalTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function isTimeZone(timeZone: string): boolean {
  try {
    getDayInZone(0, timeZone);
    return true;
  } catch {
    return false;
  }
}

// Memoized, because selectors ask for the week once per time entry on every action.
const getWeekFrom = memoize((firstDay: CalendarDay): Week => ({
  firstDay,
  lastDay: addDays(firstDay, 6),
  days: Array.from({ length: 7 }, (_, index) => addDays(firstDay, index)),
}));

/** The week that contains `day`. */
export function getWeek(day: CalendarDay, weekStart: WeekStart): Week {
  const firstWeekday = weekStart === 'mon' ? 1 : 0;
  return getWeekFrom(addDays(day, -((parseDay(day).day() - firstWeekday + 7) % 7)));
}
