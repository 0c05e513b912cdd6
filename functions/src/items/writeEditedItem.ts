import type { Transaction } from 'firebase-admin/firestore';
import type { ItemChange, WorkItem } from '../../../domain/models';
import { collections } from '../core/collections';

/** Writes `item`, which already has its next version, with the activity entry for `fields`. */
export function writeEditedItem(
  transaction: Transaction,
  item: WorkItem,
  actorId: string,
  fields: ItemChange['fields'],
): void {
  const changeReference = collections.itemChanges.doc();
  transaction.set(collections.workItems.doc(item.id), item);
  transaction.create(changeReference, {
    id: changeReference.id,
    itemId: item.id,
    projectId: item.projectId,
    actorId,
    fields,
    at: item.updatedAt,
  });
}
