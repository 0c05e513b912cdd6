import { uniqBy } from 'es-toolkit';
import { AppError } from '../../../domain/errors';
import { collections } from '../core/collections';
import { findUser } from '../core/documents';
import { withTransaction } from '../core/handlers';
import { enqueueNotificationMail } from '../notifications/mailJobs';
import { getManagedProject } from '../projects/access';
import { handOverItem } from './handOverItem';
import { readItemCapacity, requireItemCapacity } from './openItemLimit';
import { requireActiveMember } from './recipients';

export const reassignItems = withTransaction<'reassignItems'>(async (input, context) => {
  const { caller, transaction, clientId, now } = context;
  const { projectId, toUserId } = input;
  const selections = uniqBy(input.items, ({ itemId }) => itemId);
  const [project, newAssignee, capacity] = await Promise.all([
    getManagedProject(transaction, caller, projectId),
    findUser(transaction, toUserId),
    readItemCapacity(toUserId, selections.length),
  ]);
  requireActiveMember(newAssignee, project, 'toUserId');

  const snapshots = await transaction.getAll(
    ...selections.map(({ itemId }) => collections.workItems.doc(itemId)),
  );
  const selectedItems = selections.map(({ version }, index) => {
    const item = snapshots[index]?.data();
    if (item?.projectId !== projectId) {
      throw new AppError('notFound', 'One of these items was deleted. Nothing was reassigned.');
    }
    if (item.assigneeId !== toUserId && item.version !== version) {
      throw new AppError('conflict');
    }
    return item;
  });
  const items = selectedItems.filter(item => item.assigneeId !== toUserId);
  requireItemCapacity(capacity, items.filter(item => item.isOpen).length, 'toUserId');

  const bulkId = `${caller.id}_${clientId}`;
  for (const item of items) {
    handOverItem(transaction, item, { kind: 'assign', actor: caller, toUserId, now, bulkId });
  }
  if (items.length > 0 && toUserId !== caller.id) {
    enqueueNotificationMail(transaction, { mailGroupId: bulkId, userId: toUserId });
  }
  return { reassignedCount: items.length };
});
