import type { WorkItem } from '../models';
import { PRIORITIES } from '../models/enums';
import type { Sort } from './prefs';

type Comparator = (left: WorkItem, right: WorkItem) => number;

/** Sorts after every real due date. */
const NO_DUE_DATE = '9999-99-99';

/** Compares code units, which is far cheaper on Hermes than `localeCompare`. */
function compareStrings(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

const compareDueDates: Comparator = (left, right) =>
  compareStrings(left.dueDate ?? NO_DUE_DATE, right.dueDate ?? NO_DUE_DATE);

const comparePriorities: Comparator = (left, right) =>
  PRIORITIES.indexOf(right.priority) - PRIORITIES.indexOf(left.priority);

const compareKeys: Comparator = (left, right) =>
  left.number - right.number || compareStrings(left.key, right.key);

const COMPARATORS: Record<Sort, Comparator> = {
  due: compareDueDates,
  priority: (left, right) => comparePriorities(left, right) || compareDueDates(left, right),
  updated: (left, right) => right.updatedAt - left.updatedAt,
};

/** Ties break by priority, then by key, so the result does not depend on the order of `items`. */
export function sortItems(items: WorkItem[], sort: Sort): WorkItem[] {
  const compareItems = COMPARATORS[sort];
  return [...items].sort(
    (left, right) =>
      compareItems(left, right) || comparePriorities(left, right) || compareKeys(left, right),
  );
}
