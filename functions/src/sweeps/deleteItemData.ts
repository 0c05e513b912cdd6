import type { Query } from 'firebase-admin/firestore';
import { collections, getMessageCollection } from '../core/collections';
import { searchTerms } from '../search/searchTerms';
import { deleteMatches } from './paging';

/** Documents that users see outside the item come first, so they disappear soonest. */
const ITEM_CHILD_COLLECTIONS: Query<unknown>[] = [
  collections.pins,
  collections.notifications,
  collections.shares,
  collections.timeEntries,
  collections.comments,
  collections.routeEvents,
  collections.itemChanges,
  collections.readMarks,
  searchTerms,
];

/** Deletes every document that refers to `itemId`. */
export async function deleteItemData(itemId: string): Promise<void> {
  for (const collection of ITEM_CHILD_COLLECTIONS) {
    await deleteMatches(collection.where('itemId', '==', itemId));
  }
  await deleteMatches(getMessageCollection(itemId));
}
