import { without } from 'es-toolkit';
import type { CalendarDay } from '../calendar';
import { isOverdue } from '../dueText';
import type { WorkItem } from '../models';
import { formatShortDay } from '../timeText';
import { DUE_LABELS, FACET_LABELS, type Facets, type InboxCalendar } from './facets';
import { FILTER_FACETS, type CustomDueRange, type DueRange, type InboxFilters } from './prefs';

function isDueWithin({ dueDate }: WorkItem, { firstDay, lastDay }: Omit<CustomDueRange, 'kind'>) {
  return (
    dueDate !== null &&
    (firstDay === null || dueDate >= firstDay) &&
    (lastDay === null || dueDate <= lastDay)
  );
}

function matchesDueRange(item: WorkItem, range: DueRange, { today, week }: InboxCalendar): boolean {
  switch (range.kind) {
    case 'overdue':
      return isOverdue(item, today);
    case 'today':
      return item.dueDate === today;
    case 'thisWeek':
      return isDueWithin(item, week);
    case 'noDate':
      return item.dueDate === null;
    case 'custom':
      return isDueWithin(item, range);
  }
}

/** Keeps the order of `items`. An item must match one value of every facet that has any. */
export function filterItems(
  items: WorkItem[],
  filters: InboxFilters,
  facets: Facets,
  calendar: InboxCalendar,
): WorkItem[] {
  const activeFacets = FILTER_FACETS.filter(name => filters[name].length > 0);
  return items.filter(
    item =>
      activeFacets.every(name => filters[name].includes(facets[name].getValue(item))) &&
      (filters.due === null || matchesDueRange(item, filters.due, calendar)),
  );
}

/** Drops the projects and states that are gone, which would hide items without showing a chip. */
export function removeStaleFilters(filters: InboxFilters, facets: Facets): InboxFilters {
  const getCurrentValues = (name: 'project' | 'state') =>
    filters[name].filter(value => facets[name].options.some(option => option.value === value));
  return { ...filters, project: getCurrentValues('project'), state: getCurrentValues('state') };
}

/** Sets one end of `range`. If the ends would cross, both become `day`. */
export function setDueRangeEnd(
  range: CustomDueRange,
  end: 'firstDay' | 'lastDay',
  day: CalendarDay | null,
): CustomDueRange {
  const nextRange = { ...range, [end]: day };
  const { firstDay, lastDay } = nextRange;
  const isReversed = firstDay !== null && lastDay !== null && firstDay > lastDay;
  return isReversed ? { ...range, firstDay: day, lastDay: day } : nextRange;
}

function formatDueRange(range: DueRange, today: CalendarDay): string {
  if (range.kind !== 'custom') {
    return DUE_LABELS[range.kind];
  }
  const firstDay = range.firstDay && formatShortDay(range.firstDay, today);
  const lastDay = range.lastDay && formatShortDay(range.lastDay, today);
  if (firstDay) {
    return lastDay ? `${firstDay} – ${lastDay}` : `From ${firstDay}`;
  }
  return lastDay ? `Until ${lastDay}` : 'Any day';
}

export interface FilterChip {
  id: string;
  /** "Priority: High" */
  label: string;
  /** The filters without this one. */
  remainingFilters: InboxFilters;
}

export function listFilterChips(
  filters: InboxFilters,
  facets: Facets,
  today: CalendarDay,
): FilterChip[] {
  const chips = FILTER_FACETS.flatMap(name =>
    facets[name].options
      .filter(({ value }) => filters[name].includes(value))
      .map(({ value, label }) => ({
        id: `${name}:${value}`,
        label: `${FACET_LABELS[name]}: ${label}`,
        remainingFilters: { ...filters, [name]: without(filters[name], value) },
      })),
  );
  if (filters.due) {
    chips.push({
      id: 'due',
      label: `Due: ${formatDueRange(filters.due, today)}`,
      remainingFilters: { ...filters, due: null },
    });
  }
  return chips;
}
