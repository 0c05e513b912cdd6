import { compact } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { WorkItem } from '../../../domain/models';
import { canReadProject } from '../../../domain/rights';
import { getRejectedState } from '../../../domain/workflow';
import { findUser } from '../core/documents';
import { withTransaction } from '../core/handlers';
import { getUpdatableItem } from './access';
import { handOverItem } from './handOverItem';
import { readItemCapacity, requireItemCapacity } from './openItemLimit';
import { requireNewAssignee } from './recipients';

/** The creator and the outgoing assignee of `item`, if they can still read it. */
async function getObserverIds(transaction: Transaction, item: WorkItem): Promise<string[]> {
  const users = await Promise.all([
    findUser(transaction, item.createdBy),
    findUser(transaction, item.assigneeId),
  ]);
  return compact(users)
    .filter(user => user.active && canReadProject(user, item.projectId))
    .map(user => user.id);
}

export const rejectItem = withTransaction<'rejectItem'>(async (input, context) => {
  const { caller, transaction, now } = context;
  const { toUserId, reason } = input;
  const [{ item, project }, newAssignee, capacity] = await Promise.all([
    getUpdatableItem(transaction, caller, input),
    findUser(transaction, toUserId),
    readItemCapacity(toUserId, 1),
  ]);
  requireNewAssignee(newAssignee, project, item);
  requireItemCapacity(capacity, 1, 'toUserId');
  const rejectionObserverIds = await getObserverIds(transaction, item);

  const { version } = handOverItem(transaction, item, {
    kind: 'reject',
    actor: caller,
    toUserId,
    reason,
    state: getRejectedState(project),
    rejectionObserverIds,
    now,
  });
  return { version };
});
