import { without } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../domain/errors';
import type { Project, User } from '../../../domain/models';
import type { ParsedInput } from '../../../domain/operations';
import { isActiveMember, isAdmin } from '../../../domain/rights';
import { collections } from '../core/collections';
import { findUser } from '../core/documents';
import { withTransaction, type WriteContext } from '../core/handlers';
import { readItemCapacity, requireItemCapacity } from '../items/openItemLimit';
import { enqueueSweep } from '../sweeps/enqueueSweep';
import { getPendingJobs } from '../sweeps/jobs';
import { getManagedProject } from './access';
import { writeProjectFields } from './writeProject';

type Removal = ParsedInput<'removeProjectMember'>;

async function getSuccessor(
  transaction: Transaction,
  project: Project,
  { userId, successorId }: Removal,
): Promise<User> {
  if (successorId === null) {
    throw new AppError('invalidInput', 'Choose who takes over their open items.', 'successorId');
  }
  const successor = await findUser(transaction, successorId);
  if (!successor || successor.id === userId || !isActiveMember(successor, project)) {
    throw new AppError(
      'invalidInput',
      'Choose another active member of this project.',
      'successorId',
    );
  }
  return successor;
}

/** The member's open items include those that an unfinished job has yet to hand to them. */
async function scheduleHandOver(
  project: Project,
  removal: Removal,
  { caller, transaction, now }: WriteContext,
): Promise<void> {
  const { projectId, userId } = removal;
  const [openItems, pendingJobs] = await Promise.all([
    transaction.get(
      collections.workItems
        .where('projectId', '==', projectId)
        .where('assigneeId', '==', userId)
        .where('isOpen', '==', true)
        .select(),
    ),
    getPendingJobs(transaction, 'handOverItems', projectId),
  ]);
  const outgoingJobs = pendingJobs.filter(({ job }) => job.userId === userId);
  const incomingJobs = pendingJobs.filter(({ job }) => job.successorId === userId);
  const scheduledItemIds = new Set(outgoingJobs.flatMap(({ job }) => job.itemIds));
  const itemIds = openItems.docs.map(item => item.id).filter(id => !scheduledItemIds.has(id));
  const itemCount = [...itemIds, ...incomingJobs.flatMap(({ job }) => job.itemIds)].length;
  if (itemCount === 0) {
    return;
  }

  const successor = await getSuccessor(transaction, project, removal);
  requireItemCapacity(await readItemCapacity(successor.id, itemCount), itemCount, 'successorId');

  for (const { reference, job } of incomingJobs) {
    transaction.set(reference, { ...job, successorId: successor.id });
  }
  if (itemIds.length > 0) {
    enqueueSweep(transaction, {
      kind: 'handOverItems',
      projectId,
      itemIds,
      userId,
      successorId: successor.id,
      actorId: caller.id,
      actorName: caller.displayName,
      at: now,
    });
  }
}

export const removeProjectMember = withTransaction<'removeProjectMember'>(
  async (removal, context) => {
    const { projectId, userId } = removal;
    const { caller, transaction } = context;
    const project = await getManagedProject(transaction, caller, projectId);
    if (!project.memberIds.includes(userId)) {
      throw new AppError('notFound', 'This person is not a member of the project.', 'userId');
    }
    const user = await findUser(transaction, userId);
    await scheduleHandOver(project, removal, context);

    writeProjectFields(transaction, projectId, {
      memberIds: without(project.memberIds, userId),
      leadIds: without(project.leadIds, userId),
    });
    // An admin reads every project of the organization, as a member or not.
    if (user && !isAdmin(user)) {
      transaction.update(collections.users.doc(userId), {
        projectIds: without(user.projectIds, projectId),
      });
      enqueueSweep(transaction, { kind: 'revokeProjectAccess', userId, projectIds: [projectId] });
    }
    return null;
  },
);
