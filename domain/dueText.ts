import { countDaysBetween, type CalendarDay } from './calendar';
import type { WorkItem } from './models';
import { formatCount } from './text';
import { formatShortDay } from './timeText';

type DueFields = Pick<WorkItem, 'dueDate' | 'isOpen'>;

export function isOverdue({ dueDate, isOpen }: DueFields, today: CalendarDay): boolean {
  return isOpen && dueDate !== null && dueDate < today;
}

/** "2 days late", "Today", "Tomorrow", "14 Jan" or "No due date". A done item is never late. */
export function formatDueText(item: DueFields, today: CalendarDay): string {
  if (item.dueDate === null) {
    return 'No due date';
  }
  const daysLeft = countDaysBetween(today, item.dueDate);
  if (isOverdue(item, today)) {
    return `${formatCount(-daysLeft, 'day')} late`;
  }
  return ['Today', 'Tomorrow'][daysLeft] ?? formatShortDay(item.dueDate, today);
}
