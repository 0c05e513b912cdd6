import { Filter, type Query } from 'firebase-admin/firestore';
import type { CalendarDay } from '../../../domain/calendar';
import type { WorkItem } from '../../../domain/models';
import type { ItemFilter } from '../../../domain/operations/queries';
import { collections } from '../core/collections';
import { completePendingSweeps } from '../sweeps/runSweep';
import type { Scope } from './scope';

export type ItemConditions = Omit<ItemFilter, 'projectId'>;

function createFilters(conditions: ItemConditions, today: CalendarDay): Filter[] {
  const filters = (['stateId', 'stateCategory', 'assigneeId'] as const)
    .filter(field => conditions[field] !== undefined)
    .map(field => Filter.where(field, '==', conditions[field]));
  if (conditions.status !== undefined) {
    filters.push(Filter.where('isOpen', '==', true));
  }
  if (conditions.status === 'overdue') {
    filters.push(Filter.where('dueDate', '<', today));
  }
  if (conditions.status === 'inactive') {
    filters.push(Filter.where('isAssigneeActive', '==', false));
  }
  return filters;
}

/**
 * Selects the items of `scope` that meet `conditions`. Dashboard counts and item lists both use
 * this query, so a count equals the length of its list.
 */
export async function buildItemQuery(
  scope: Scope,
  conditions: ItemConditions,
  today: CalendarDay,
): Promise<Query<WorkItem>> {
  if (conditions.status === 'inactive') {
    await completePendingSweeps(scope.orgId, 'copyActiveFlag');
  }
  return collections.workItems.where(Filter.and(scope.filter, ...createFilters(conditions, today)));
}

export async function countMatches(query: Query<WorkItem>): Promise<number> {
  return (await query.count().get()).data().count;
}
