import { mapAsync, rangeRight } from 'es-toolkit';
import { AggregateField } from 'firebase-admin/firestore';
import { addDays, getDayInZone, getWeek, type CalendarDay } from '../../../domain/calendar';
import { STATE_CATEGORY_LABELS } from '../../../domain/labels';
import { STATE_CATEGORIES } from '../../../domain/models';
import type { Dashboard } from '../../../domain/operations/queries';
import { canManageProject } from '../../../domain/rights';
import { collections } from '../core/collections';
import { getOrganization } from '../core/documents';
import { withCaller } from '../core/handlers';
import { getDayStart } from './dayStart';
import { buildItemQuery, countMatches, type ItemConditions } from './itemQuery';
import { getScope, type Scope } from './scope';

const WEEK_COUNT = 4;

async function countItems(
  scope: Scope,
  conditions: ItemConditions,
  today: CalendarDay,
): Promise<number> {
  return countMatches(await buildItemQuery(scope, conditions, today));
}

function countItemsByState(scope: Scope, today: CalendarDay): Promise<Dashboard['itemsByState']> {
  if (scope.project) {
    return mapAsync(scope.project.states, async ({ id: stateId, name, category }) => ({
      stateId,
      name,
      category,
      count: await countItems(scope, { stateId }, today),
    }));
  }
  return mapAsync(STATE_CATEGORIES, async category => ({
    stateId: null,
    name: STATE_CATEGORY_LABELS[category],
    category,
    count: await countItems(scope, { stateCategory: category }, today),
  }));
}

async function sumLoggedHours(scope: Scope, day: CalendarDay): Promise<number> {
  const aggregate = await collections.timeEntries
    .where(scope.filter)
    .where('date', '==', day)
    .aggregate({ hours: AggregateField.sum('hours') })
    .get();
  return aggregate.data().hours;
}

async function countCreatedAndClosed(
  scope: Scope,
  firstDay: CalendarDay,
  timeZone: string,
): Promise<Dashboard['weeks'][number]> {
  const query = await buildItemQuery(scope, {}, firstDay);
  const startTime = getDayStart(firstDay, timeZone);
  const endTime = getDayStart(addDays(firstDay, 7), timeZone);
  const countInWeek = (field: 'createdAt' | 'closedAt') =>
    countMatches(query.where(field, '>=', startTime).where(field, '<', endTime));
  const [createdCount, closedCount] = await Promise.all([
    countInWeek('createdAt'),
    countInWeek('closedAt'),
  ]);
  return { firstDay, createdCount, closedCount };
}

export const getDashboard = withCaller<'getDashboard'>(
  async ({ projectId, timeZone }, { caller, now }) => {
    const scope = await getScope(caller, projectId);
    const organization = await getOrganization(scope.orgId);

    const today = getDayInZone(now, timeZone);
    const week = getWeek(today, organization.weekStart);
    const firstDays = rangeRight(WEEK_COUNT).map(weeksAgo => addDays(week.firstDay, -7 * weeksAgo));
    const isManager = scope.project === null || canManageProject(caller, scope.project);

    const [openCount, overdueCount, inactiveCount, itemsByState, hoursByDay, weeks] =
      await Promise.all([
        countItems(scope, { status: 'open' }, today),
        countItems(scope, { status: 'overdue' }, today),
        isManager ? countItems(scope, { status: 'inactive' }, today) : null,
        countItemsByState(scope, today),
        mapAsync(week.days, async day => ({ day, hours: await sumLoggedHours(scope, day) })),
        mapAsync(firstDays, firstDay => countCreatedAndClosed(scope, firstDay, timeZone)),
      ]);
    return { openCount, overdueCount, inactiveCount, itemsByState, hoursByDay, weeks };
  },
);
