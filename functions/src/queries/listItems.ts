import { FieldPath, type Query } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getDayInZone } from '../../../domain/calendar';
import { calendarDayField, idField } from '../../../domain/fields';
import type { WorkItem } from '../../../domain/models';
import type { ItemPage } from '../../../domain/operations/queries';
import { withCaller } from '../core/handlers';
import { parseCursor } from './cursors';
import { buildItemQuery, countMatches } from './itemQuery';
import { getScope } from './scope';

export const LIST_PAGE_SIZE = 50;

/** The latest time that a Firestore timestamp can hold. */
const MAX_TIMESTAMP_MS = Date.UTC(9999, 11, 31);

interface ListOrder {
  field: 'createdAt' | 'dueDate';
  direction: 'asc' | 'desc';
  /** Parses a cursor, `[item[field], item.id]`, into the arguments of `startAfter`. */
  cursorSchema: z.ZodType<[Date | string, string]>;
}

const timestampField = z
  .int()
  .min(0)
  .max(MAX_TIMESTAMP_MS)
  .transform(epochMs => new Date(epochMs));

const NEWEST_FIRST: ListOrder = {
  field: 'createdAt',
  direction: 'desc',
  cursorSchema: z.tuple([timestampField, idField]),
};

const EARLIEST_DUE_FIRST: ListOrder = {
  field: 'dueDate',
  direction: 'asc',
  cursorSchema: z.tuple([calendarDayField, idField]),
};

async function readPage(
  query: Query<WorkItem>,
  { field, direction, cursorSchema }: ListOrder,
  cursor: string | null,
): Promise<ItemPage> {
  const sortedQuery = query.orderBy(field, direction).orderBy(FieldPath.documentId(), direction);
  const pageQuery =
    cursor === null ? sortedQuery : sortedQuery.startAfter(...parseCursor(cursorSchema, cursor));
  const page = await pageQuery.limit(LIST_PAGE_SIZE + 1).get();
  const items = page.docs.slice(0, LIST_PAGE_SIZE).map(snapshot => snapshot.data());
  const lastItem = items.at(-1);
  const hasMore = lastItem && page.size > items.length;
  return { items, nextCursor: hasMore ? JSON.stringify([lastItem[field], lastItem.id]) : null };
}

export const listItems = withCaller<'listItems'>(
  async ({ filter, timeZone, cursor }, { caller, now }) => {
    const scope = await getScope(caller, filter.projectId);
    const query = await buildItemQuery(scope, filter, getDayInZone(now, timeZone));
    const order = filter.status === 'overdue' ? EARLIEST_DUE_FIRST : NEWEST_FIRST;
    const [page, totalCount] = await Promise.all([
      readPage(query, order, cursor),
      countMatches(query),
    ]);
    return { ...page, totalCount };
  },
);
