import moment from 'moment';
import { countDaysBetween, formatDay, getLocalDay, type CalendarDay } from './calendar';

/** "14 Jan", with the year when it is not the year of `today`. */
export function formatShortDay(day: CalendarDay, today: CalendarDay): string {
  return formatDay(
    day,
    formatDay(day, 'YYYY') === formatDay(today, 'YYYY') ? 'D MMM' : 'D MMM YYYY',
  );
}

/** "Fri 8 Jan" */
export function formatDayWithWeekday(day: CalendarDay, today: CalendarDay): string {
  return `${formatDay(day, 'ddd')} ${formatShortDay(day, today)}`;
}

/** "Today", "Yesterday" or "Fri 8 Jan". */
export function formatDayHeading(day: CalendarDay, today: CalendarDay): string {
  return ['Today', 'Yesterday'][countDaysBetween(day, today)] ?? formatDayWithWeekday(day, today);
}

/** "09:12" */
export function formatClockTime(epochMs: number): string {
  return moment(epochMs).format('HH:mm');
}

/** "09:12" today, "Wed" within the past six days, and "14 Jan" before that. */
export function formatRecentTime(epochMs: number, today: CalendarDay): string {
  const day = getLocalDay(epochMs);
  const ageInDays = countDaysBetween(day, today);
  if (ageInDays <= 0) {
    return formatClockTime(epochMs);
  }
  return ageInDays < 7 ? formatDay(day, 'ddd') : formatShortDay(day, today);
}

/** "09:12" today, and otherwise "Yesterday, 09:12" or "Fri 8 Jan, 09:12". */
export function formatDayAndTime(epochMs: number, today: CalendarDay): string {
  const day = getLocalDay(epochMs);
  const clockTime = formatClockTime(epochMs);
  return day >= today ? clockTime : `${formatDayHeading(day, today)}, ${clockTime}`;
}
