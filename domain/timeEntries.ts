import { sumBy } from 'es-toolkit';
import { formatDay, getWeek, type CalendarDay, type WeekStart } from './calendar';
import { formatHours } from './hours';
import { LIMITS } from './limits';
import type { TimeEntry } from './models';

/** Each `get…Error` function returns a message for the user, or null when the rule holds. */

const DAY_LABEL_FORMAT = 'ddd D MMM';

/** The days that accept time: the current week up to and including `today`. */
export function getOpenDays(today: CalendarDay, weekStart: WeekStart): CalendarDay[] {
  return getWeek(today, weekStart).days.filter(day => day <= today);
}

function describeOpenDays(today: CalendarDay, weekStart: WeekStart): string {
  const { firstDay } = getWeek(today, weekStart);
  const todayLabel = formatDay(today, DAY_LABEL_FORMAT);
  return firstDay === today
    ? `today, ${todayLabel}`
    : `${formatDay(firstDay, DAY_LABEL_FORMAT)} to ${todayLabel}`;
}

/** Checks the `date` of a new or edited entry. */
export function getEntryDateError(
  date: CalendarDay,
  today: CalendarDay,
  weekStart: WeekStart,
): string | null {
  if (getOpenDays(today, weekStart).includes(date)) {
    return null;
  }
  const openDays = describeOpenDays(today, weekStart);
  return date > today
    ? `That day is in the future. Log time in the current week: ${openDays}.`
    : `Time can only be logged in the current week: ${openDays}.`;
}

/** Checks that a stored entry of `date` can still be edited or deleted. */
export function getEntryLockError(
  date: CalendarDay,
  today: CalendarDay,
  weekStart: WeekStart,
): string | null {
  return getWeek(today, weekStart).days.includes(date)
    ? null
    : `Only entries in the current week can be changed: ${describeOpenDays(today, weekStart)}.`;
}

export function sumHours(entries: readonly Pick<TimeEntry, 'hours'>[]): number {
  return sumBy(entries, entry => entry.hours);
}

/**
 * Checks `entry` against the daily cap. `userEntries` are its author's entries on any items and
 * days. For an edit, `entry.id` names the one that it replaces.
 */
export function getDailyCapError(
  entry: Pick<TimeEntry, 'date' | 'hours'> & { id?: string },
  userEntries: readonly Pick<TimeEntry, 'id' | 'date' | 'hours'>[],
): string | null {
  const loggedHours = sumHours(
    userEntries.filter(({ id, date }) => date === entry.date && id !== entry.id),
  );
  const remainingHours = LIMITS.hoursPerDay - loggedHours;
  if (entry.hours <= remainingHours) {
    return null;
  }
  const dayLabel = formatDay(entry.date, DAY_LABEL_FORMAT);
  const remainder =
    remainingHours > 0 ? `has ${formatHours(remainingHours)} left` : 'is already full';
  return `A day holds at most ${LIMITS.hoursPerDay} hours. ${dayLabel} ${remainder}.`;
}
