import { without } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import type { Share } from '../../../domain/models';
import { collections } from '../core/collections';
import { firestore } from '../core/firebase';

export function queryReceivedShares(userId: string): Query<Share> {
  return collections.shares.where('toUserIds', 'array-contains', userId);
}

/** The share stays for its other recipients, and is deleted with its last one. */
export function removeShareRecipient(shareId: string, userId: string): Promise<void> {
  const reference = collections.shares.doc(shareId);
  return firestore.runTransaction(async transaction => {
    const share = (await transaction.get(reference)).data();
    const toUserIds = without(share?.toUserIds ?? [], userId);
    if (toUserIds.length > 0) {
      transaction.update(reference, { toUserIds });
    } else {
      transaction.delete(reference);
    }
  });
}
