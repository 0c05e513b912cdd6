import { collection, orderBy, query, where } from 'firebase/firestore';
import type { CalendarDay } from '../../domain/calendar';
import {
  itemChangeSchema,
  routeEventSchema,
  timeEntrySchema,
  type ItemAddress,
} from '../../domain/models';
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

    watchOwnTimeEntries: (userId: string, projectIds: string[], firstDay: CalendarDay) =>
      watchQuery(
        query(
          collection(firestore, 'timeEntries'),
          where('projectId', 'in', projectIds),
          where('userId', '==', userId),
          where('date', '>=', firstDay),
        ),
        timeEntrySchema,
      ),
  };
}
