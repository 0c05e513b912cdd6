import type { Query, Timestamp } from 'firebase-admin/firestore';
import { collections } from '../core/collections';
import type { SweepJobOf } from './jobs';
import { readPages, writeMatches } from './paging';
import { removeFlags, removeUnreadableMutes } from './settingFlags';
import { queryReceivedShares, removeShareRecipient } from './shareRecipients';

/** A read mark is rewritten in place, so its latest write decides its age. */
const OWNED_COLLECTIONS: [Query<unknown>, 'createTime' | 'updateTime'][] = [
  [collections.notifications, 'createTime'],
  [collections.pins, 'createTime'],
  [collections.readMarks, 'updateTime'],
];

/**
 * Deletes the user's notifications, pins, read marks, mutes and received shares in `projectIds`.
 * Those committed after `revokeTime` stay: the user has regained access since.
 */
export async function revokeProjectAccess(
  { userId, projectIds }: SweepJobOf<'revokeProjectAccess'>,
  revokeTime: Timestamp,
): Promise<void> {
  await removeUnreadableMutes(userId);

  for (const projectId of projectIds) {
    for (const [collection, timeProperty] of OWNED_COLLECTIONS) {
      const query = collection.where('userId', '==', userId).where('projectId', '==', projectId);
      await writeMatches(query, (batch, snapshot) => {
        if (snapshot[timeProperty] <= revokeTime) {
          batch.delete(snapshot.ref);
        }
      });
    }

    const receivedShares = queryReceivedShares(userId).where('projectId', '==', projectId);
    for await (const shares of readPages(receivedShares)) {
      const revokedShares = shares.filter(share => share.createTime <= revokeTime);
      await removeFlags(
        userId,
        'dismissedShares',
        revokedShares.map(share => share.id),
      );
      await Promise.all(revokedShares.map(share => removeShareRecipient(share.id, userId)));
    }
  }
}
