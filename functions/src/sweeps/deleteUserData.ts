import { FieldValue, type Query } from 'firebase-admin/firestore';
import { collections, getSettingsReference } from '../core/collections';
import { firestore } from '../core/firebase';
import { receipts } from '../core/handlers';
import { assignmentCounters } from '../items/openItemLimit';
import { formerMembers } from './formerMembers';
import type { SweepJobOf } from './jobs';
import { deleteMatches, readPages, writeMatches } from './paging';
import { queryReceivedShares, removeShareRecipient } from './shareRecipients';

const OWNED_COLLECTIONS: Query<unknown>[] = [
  collections.notifications,
  collections.pins,
  collections.readMarks,
  receipts,
];

/** Writes nothing for a deleted organization, whose own sweep may already have run. */
function recordFormerMember(userId: string, orgId: string): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const organization = await transaction.get(collections.organizations.doc(orgId));
    if (organization.exists) {
      transaction.set(formerMembers.doc(userId), { orgId });
    }
  });
}

/** Deletes what was private to a deleted user. Their items, messages and other history stay. */
export async function deleteUserData({ userId, orgId }: SweepJobOf<'deleteUser'>): Promise<void> {
  if (orgId !== null) {
    await recordFormerMember(userId, orgId);
  }
  await writeMatches(
    collections.projects.where('memberIds', 'array-contains', userId),
    (batch, project) =>
      batch.update(project.ref, {
        memberIds: FieldValue.arrayRemove(userId),
        leadIds: FieldValue.arrayRemove(userId),
      }),
  );
  await getSettingsReference(userId).delete();
  await assignmentCounters.doc(userId).delete();
  for (const collection of OWNED_COLLECTIONS) {
    await deleteMatches(collection.where('userId', '==', userId));
  }
  for await (const shares of readPages(queryReceivedShares(userId))) {
    await Promise.all(shares.map(share => removeShareRecipient(share.id, userId)));
  }
}
