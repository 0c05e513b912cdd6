import { filterAsync } from 'es-toolkit';
import { collections } from '../core/collections';
import { formerMembers } from '../sweeps/formerMembers';

async function hasOpenItems(userId: string): Promise<boolean> {
  const items = await collections.workItems
    .where('assigneeId', '==', userId)
    .where('isOpen', '==', true)
    .select()
    .limit(1)
    .get();
  return !items.empty;
}

/** The deactivated and deleted users of `orgId` who still hold open items. */
export async function getInactiveAssigneeIds(orgId: string): Promise<string[]> {
  const userSnapshots = await Promise.all([
    collections.users.where('orgId', '==', orgId).where('active', '==', false).select().get(),
    formerMembers.where('orgId', '==', orgId).select().get(),
  ]);
  const userIds = userSnapshots.flatMap(users => users.docs.map(user => user.id));
  return filterAsync(userIds, hasOpenItems);
}
