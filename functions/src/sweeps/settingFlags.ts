import { forEachAsync } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { idField } from '../../../domain/fields';
import type { FlagGroup } from '../../../domain/models';
import { canReadProject } from '../../../domain/rights';
import { collections, getSettingsReference } from '../core/collections';
import { firestore } from '../core/firebase';
import { readPages } from './paging';

const CONCURRENT_USER_COUNT = 50;

async function readFlagIds(userId: string, group: FlagGroup): Promise<string[]> {
  const settings = (await getSettingsReference(userId).get()).data();
  return Object.keys(settings?.[group] ?? {});
}

/** Writes only when the user has one of `ids`, so it creates no settings document. */
export async function removeFlags(userId: string, group: FlagGroup, ids: string[]): Promise<void> {
  const flagIds = (await readFlagIds(userId, group)).filter(id => ids.includes(id));
  if (flagIds.length > 0) {
    await getSettingsReference(userId).update(
      Object.fromEntries(flagIds.map(id => [`${group}.${id}`, FieldValue.delete()])),
    );
  }
}

/**
 * Removes the mutes of a deleted item and the dismissals of its shares, which must still exist.
 * Flags are not indexed, so it reads the settings of every user of the project.
 */
export async function removeItemFlags(itemId: string, projectId: string): Promise<void> {
  const shares = await collections.shares.where('itemId', '==', itemId).get();
  for (const share of shares.docs) {
    await forEachAsync(share.data().toUserIds, userId =>
      removeFlags(userId, 'dismissedShares', [share.id]),
    );
  }

  const projectUsers = collections.users.where('projectIds', 'array-contains', projectId);
  for await (const users of readPages(projectUsers)) {
    await forEachAsync(users, user => removeFlags(user.id, 'mutedItems', [itemId]), {
      concurrency: CONCURRENT_USER_COUNT,
    });
  }
}

/** Removes the user's mutes of items that are deleted or that the user cannot read now. */
export async function removeUnreadableMutes(userId: string): Promise<void> {
  // The security rules cannot check map keys, so a key may not be a valid document id.
  const itemIds = (await readFlagIds(userId, 'mutedItems')).filter(
    id => idField.safeParse(id).success,
  );
  const user = (await collections.users.doc(userId).get()).data();
  if (!user || itemIds.length === 0) {
    return;
  }

  const items = await firestore.getAll(...itemIds.map(id => collections.workItems.doc(id)), {
    fieldMask: ['projectId'],
  });
  const unreadableItems = items.filter(item => !canReadProject(user, item.get('projectId')));
  await removeFlags(
    userId,
    'mutedItems',
    unreadableItems.map(item => item.id),
  );
}
