import { compact } from 'es-toolkit';
import type { CalendarDay } from '../calendar';
import { isOverdue } from '../dueText';
import type { WorkItem } from '../models';
import { formatNumber } from '../text';

const preventWrapping = (text: string) => text.replace(/ /g, '\u00A0');

/** "9 open · 1 overdue · 2 due today". The last two are left out when they are zero. */
export function formatInboxSummary(items: WorkItem[], today: CalendarDay): string {
  const overdueCount = items.filter(item => isOverdue(item, today)).length;
  const dueTodayCount = items.filter(item => item.dueDate === today).length;
  return compact([
    `${formatNumber(items.length)} open`,
    overdueCount > 0 && `${formatNumber(overdueCount)} overdue`,
    dueTodayCount > 0 && `${formatNumber(dueTodayCount)} due today`,
  ])
    .map(preventWrapping)
    .join(' · ');
}

/** "4 of 9 shown" */
export function formatFilteredSummary(matchCount: number, itemCount: number): string {
  return `${formatNumber(matchCount)} of ${formatNumber(itemCount)} shown`;
}
