import { filterAsync } from 'es-toolkit';
import { collections } from '../core/collections';
import { formerMembers } from '../sweeps/formerMembers';
import type { Scope } from './scope';

async function hasOpenItems(userId: string): Promise<boolean> {
  const items = await collections.workItems
    .where('assigneeId', '==', userId)
    .where('isOpen', '==', true)
    .select()
    .limit(1)
    .get();
  return !items.empty;
}

/** The deactivated and deleted users of `scope` who still hold open items. */
export async function getInactiveAssigneeIds({ orgId, project }: Scope): Promise<string[]> {
  const inactiveUsers = collections.users.where('orgId', '==', orgId).where('active', '==', false);
  const inactiveMembers = project
    ? inactiveUsers.where('projectIds', 'array-contains', project.id)
    : inactiveUsers;
  const userSnapshots = await Promise.all([
    inactiveMembers.select().get(),
    formerMembers.where('orgId', '==', orgId).select().get(),
  ]);
  const userIds = userSnapshots.flatMap(users => users.docs.map(user => user.id));
  return filterAsync(userIds, hasOpenItems);
}
