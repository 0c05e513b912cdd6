import { sumBy } from 'es-toolkit';
import { Filter, type Query } from 'firebase-admin/firestore';
import type { CalendarDay } from '../../../domain/calendar';
import type { WorkItem } from '../../../domain/models';
import type { ItemFilter } from '../../../domain/operations/queries';
import { collections } from '../core/collections';
import { getInactiveAssigneeIds } from './inactiveAssignees';
import { chunkProjectIds } from './projectChunks';
import type { Scope } from './scope';

export type ItemConditions = Omit<ItemFilter, 'projectId'>;

/** A caller adds two sort orders, or the two bounds of a time range. */
const CALLER_CLAUSE_COUNT = 2;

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
  return filters;
}

/**
 * Returns disjoint queries that together select the items of `scope` that meet `conditions`.
 * Dashboard counts and item lists both use them, so a count equals the length of its list.
 */
export async function buildItemQueries(
  scope: Scope,
  conditions: ItemConditions,
  today: CalendarDay,
): Promise<Query<WorkItem>[]> {
  const buildForAssignee = (assigneeId: string | undefined) => {
    const filters = createFilters({ ...conditions, assigneeId }, today);
    return chunkProjectIds(scope.projectIds, filters.length + CALLER_CLAUSE_COUNT).map(ids =>
      collections.workItems.where(Filter.and(Filter.where('projectId', 'in', ids), ...filters)),
    );
  };

  if (conditions.status !== 'inactive') {
    return buildForAssignee(conditions.assigneeId);
  }
  const inactiveIds = await getInactiveAssigneeIds(scope);
  return inactiveIds
    .filter(id => conditions.assigneeId === undefined || id === conditions.assigneeId)
    .flatMap(buildForAssignee);
}

export async function countMatches(queries: Query<WorkItem>[]): Promise<number> {
  const aggregates = await Promise.all(queries.map(query => query.count().get()));
  return sumBy(aggregates, aggregate => aggregate.data().count);
}
