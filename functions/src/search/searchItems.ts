import { compact, mapAsync } from 'es-toolkit';
import { z } from 'zod';
import { idField } from '../../../domain/fields';
import { parseSearchQuery, rankMatches } from '../../../domain/search';
import { collections } from '../core/collections';
import { withCaller } from '../core/handlers';
import { parseCursor } from '../queries/cursors';
import { buildLookups, type Lookup } from './lookups';

const PAGE_SIZE = 25;

/** With the caller's user document and a full page of items, a request makes at most 100 reads. */
const MAX_TERMS_READS = 100 - 1 - PAGE_SIZE;

const cursorSchema = z.strictObject({
  lookupIndex: z.int().nonnegative(),
  /** The last terms document read from that lookup. */
  afterId: idField.nullable(),
});
type Cursor = z.infer<typeof cursorSchema>;

const FIRST_PAGE_CURSOR: Cursor = { lookupIndex: 0, afterId: null };

/** Pages through `lookups` until the page is full or its reads are used up. */
async function findCandidates(
  lookups: Lookup[],
  startCursor: Cursor,
): Promise<{ itemIds: string[]; nextCursor: Cursor | null }> {
  const itemIds: string[] = [];
  let { lookupIndex, afterId } = startCursor;
  let readCount = 0;

  while (itemIds.length < PAGE_SIZE && readCount < MAX_TERMS_READS) {
    const lookup = lookups[lookupIndex];
    if (!lookup) {
      break;
    }
    const limit = Math.min(PAGE_SIZE, MAX_TERMS_READS - readCount);
    const query = afterId === null ? lookup.query : lookup.query.startAfter(afterId);
    const snapshots = (await query.limit(limit).get()).docs;
    // Firestore bills a query without results as one read.
    readCount += Math.max(snapshots.length, 1);

    for (const snapshot of snapshots) {
      if (itemIds.length === PAGE_SIZE) {
        return { itemIds, nextCursor: { lookupIndex, afterId } };
      }
      if (!lookup.isDuplicate(snapshot)) {
        itemIds.push(snapshot.get('itemId'));
      }
      afterId = snapshot.id;
    }
    if (snapshots.length < limit) {
      lookupIndex += 1;
      afterId = null;
    }
  }
  return { itemIds, nextCursor: lookupIndex < lookups.length ? { lookupIndex, afterId } : null };
}

export const searchItems = withCaller<'searchItems'>(async ({ query, cursor }, { caller }) => {
  const searchQuery = parseSearchQuery(query);
  const { itemIds, nextCursor } = await findCandidates(
    buildLookups(caller, searchQuery),
    cursor === null ? FIRST_PAGE_CURSOR : parseCursor(cursorSchema, cursor),
  );
  const snapshots = await mapAsync(itemIds, itemId => collections.workItems.doc(itemId).get());
  return {
    items: rankMatches(compact(snapshots.map(snapshot => snapshot.data())), searchQuery),
    nextCursor: nextCursor && JSON.stringify(nextCursor),
  };
});
