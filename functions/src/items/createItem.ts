import { uniq } from 'es-toolkit';
import type { WorkItem } from '../../../domain/models';
import { getFirstOpenState } from '../../../domain/workflow';
import { collections } from '../core/collections';
import { findUser } from '../core/documents';
import { withTransaction } from '../core/handlers';
import { getManagedProject } from '../projects/access';
import { writeProjectFields } from '../projects/writeProject';
import { writeSearchTerms } from '../search/searchTerms';
import { writeAssignedItem } from './handOverItem';
import { itemCounters } from './itemCounters';
import { readItemCapacity, requireItemCapacity } from './openItemLimit';
import { requireActiveMember } from './recipients';

export const createItem = withTransaction<'createItem'>(async (input, context) => {
  const { caller, transaction, now } = context;
  const counterReference = itemCounters.doc(input.projectId);
  const [project, assignee, counterSnapshot, capacity] = await Promise.all([
    getManagedProject(transaction, caller, input.projectId),
    findUser(transaction, input.assigneeId),
    transaction.get(counterReference),
    readItemCapacity(input.assigneeId, 1),
  ]);
  requireActiveMember(assignee, project, 'assigneeId');
  requireItemCapacity(capacity, 1, 'assigneeId');

  const number = (counterSnapshot.data()?.lastNumber ?? 0) + 1;
  const state = getFirstOpenState(project);
  const item: WorkItem = {
    ...input,
    id: collections.workItems.doc().id,
    orgId: project.orgId,
    number,
    key: `${project.key}-${number}`,
    stateId: state.id,
    stateCategory: state.category,
    isOpen: true,
    isArchived: false,
    isAssigneeActive: true,
    assignedBy: caller.id,
    assignedAt: now,
    rejection: null,
    loggedHours: 0,
    followerIds: uniq([input.assigneeId, caller.id]),
    chat: null,
    createdBy: caller.id,
    createdAt: now,
    updatedAt: now,
    closedAt: null,
    version: 1,
  };

  writeAssignedItem(transaction, item, { kind: 'assign', actor: caller });
  writeSearchTerms(transaction, item);
  transaction.set(counterReference, { lastNumber: number });
  if (!project.hasItems) {
    writeProjectFields(transaction, project.id, { hasItems: true });
  }
  return { itemId: item.id, key: item.key };
});
