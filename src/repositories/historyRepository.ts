import { collection, orderBy, query, where } from 'firebase/firestore';
import type { CalendarDay } from '../../domain/calendar';
import {
  itemChangeSchema,
  routeEventSchema,
  timeEntrySchema,
  type ItemAddress,
  type ProjectScope,
} from '../../domain/models';
import { createScopeFilter } from './createScopeFilter';
import { queryItemChildren } from './itemChildren';
import type { RepositoryContext } from './RepositoryContext';
import { watchPage, watchQuery } from './snapshots';

/** Activity and time entries, which only the server writes. */
export function createHistoryRepository({ firestore }: RepositoryContext) {
  const queryNewestFirst = (collectionName: string, address: ItemAddress, orderField: string) =>
    queryItemChildren(firestore, collectionName, address, orderBy(orderField, 'desc'));

  return {
    watchRouteEvents: (address: ItemAddress, pageSize: number) =>
      watchPage(queryNewestFirst('routeEvents', address, 'at'), pageSize, routeEventSchema),

    watchItemChanges: (address: ItemAddress, pageSize: number) =>
      watchPage(queryNewestFirst('itemChanges', address, 'at'), pageSize, itemChangeSchema),

    watchTimeEntries: (address: ItemAddress, pageSize: number) =>
      watchPage(queryNewestFirst('timeEntries', address, 'date'), pageSize, timeEntrySchema),

    watchOwnTimeEntries: (userId: string, scope: ProjectScope, firstDay: CalendarDay) =>
      watchQuery(
        query(
          collection(firestore, 'timeEntries'),
          createScopeFilter(scope),
          where('userId', '==', userId),
          where('date', '>=', firstDay),
        ),
        timeEntrySchema,
      ),
  };
}
