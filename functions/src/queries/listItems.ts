import { orderBy } from 'es-toolkit';
import { FieldPath, type Query } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getDayInZone } from '../../../domain/calendar';
import { calendarDayField, idField } from '../../../domain/fields';
import type { WorkItem } from '../../../domain/models';
import type { ItemPage } from '../../../domain/operations/queries';
import { withCaller } from '../core/handlers';
import { parseCursor } from './cursors';
import { buildItemQueries, countMatches } from './itemQueries';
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

async function readMergedPage(
  queries: Query<WorkItem>[],
  { field, direction, cursorSchema }: ListOrder,
  cursor: string | null,
): Promise<ItemPage> {
  const startValues = cursor === null ? null : parseCursor(cursorSchema, cursor);
  const pages = await Promise.all(
    queries
      .map(query => query.orderBy(field, direction).orderBy(FieldPath.documentId(), direction))
      .map(query => (startValues ? query.startAfter(...startValues) : query))
      .map(query => query.limit(LIST_PAGE_SIZE + 1).get()),
  );
  const candidates = pages.flatMap(page => page.docs.map(snapshot => snapshot.data()));
  const items = orderBy(candidates, [field, 'id'], [direction]).slice(0, LIST_PAGE_SIZE);
  const lastItem = items.at(-1);
  const hasMore = lastItem && candidates.length > items.length;
  return { items, nextCursor: hasMore ? JSON.stringify([lastItem[field], lastItem.id]) : null };
}

export const listItems = withCaller<'listItems'>(
  async ({ filter, timeZone, cursor }, { caller, now }) => {
    const scope = await getScope(caller, filter.projectId);
    const queries = await buildItemQueries(scope, filter, getDayInZone(now, timeZone));
    const order = filter.status === 'overdue' ? EARLIEST_DUE_FIRST : NEWEST_FIRST;
    const [page, totalCount] = await Promise.all([
      readMergedPage(queries, order, cursor),
      countMatches(queries),
    ]);
    return { ...page, totalCount };
  },
);
