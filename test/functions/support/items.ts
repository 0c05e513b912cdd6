import type { User, WorkItem } from '../../../domain/models';
import { collections } from '../../../functions/src/core/collections';
import { itemHandlers } from '../../../functions/src/items/handlers';
import { queryHandlers } from '../../../functions/src/queries/handlers';
import { createOperationCaller } from './callOperation';
import { findDocuments, readDocument } from './documents';

export const callItems = createOperationCaller(itemHandlers);

export function readItem(itemId: string) {
  return readDocument(collections.workItems, itemId);
}

export function findNotifications(itemId: string) {
  return findDocuments(collections.notifications, { itemId });
}

/** The input fields that name `item` at its version. */
export function toVersionedInput(item: WorkItem) {
  return { itemId: item.id, version: item.version };
}

export async function searchItemIds(user: User, query: string): Promise<string[]> {
  const page = await createOperationCaller(queryHandlers)(user, 'searchItems', {
    query,
    cursor: null,
  });
  return page.items.map(item => item.id);
}
