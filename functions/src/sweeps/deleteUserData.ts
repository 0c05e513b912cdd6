import { FieldValue, type Query } from 'firebase-admin/firestore';
import { collections, getSettingsReference } from '../core/collections';
import { firestore } from '../core/firebase';
import { receipts } from '../core/handlers';
import { assignmentCounters } from '../items/openItemLimit';
import { writeProjectFields } from '../projects/writeProject';
import { copyActiveFlag } from './copyFlags';
import type { SweepJobOf } from './jobs';
import { deleteMatches, readPages } from './paging';
import { queryReceivedShares, removeShareRecipient } from './shareRecipients';

const OWNED_COLLECTIONS: Query<unknown>[] = [
  collections.notifications,
  collections.pins,
  collections.readMarks,
  receipts,
];

function removeFromProjects(userId: string): Promise<void> {
  const memberships = collections.projects.where('memberIds', 'array-contains', userId);
  return firestore.runTransaction(async transaction => {
    for (const project of (await transaction.get(memberships.select())).docs) {
      writeProjectFields(transaction, project.id, {
        memberIds: FieldValue.arrayRemove(userId),
        leadIds: FieldValue.arrayRemove(userId),
      });
    }
  });
}

/** Deletes what was private to a deleted user. Their items, messages and other history stay. */
export async function deleteUserData({ userId }: SweepJobOf<'deleteUser'>): Promise<void> {
  await removeFromProjects(userId);
  await copyActiveFlag(userId);
  await getSettingsReference(userId).delete();
  await assignmentCounters.doc(userId).delete();
  for (const collection of OWNED_COLLECTIONS) {
    await deleteMatches(collection.where('userId', '==', userId));
  }
  for await (const shares of readPages(queryReceivedShares(userId))) {
    await Promise.all(shares.map(share => removeShareRecipient(share.id, userId)));
  }
}
