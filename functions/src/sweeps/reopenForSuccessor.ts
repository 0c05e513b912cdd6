import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import type { Project, WorkflowState, WorkItem } from '../../../domain/models';
import { handOverItem } from '../items/handOverItem';
import { enqueueNotificationMail } from '../notifications/mailJobs';
import { readIsActive } from './copyFlags';
import type { ProjectJob } from './jobs';

/** The state that a workflow change moves items to. */
export interface MoveTarget {
  project: Project;
  state: WorkflowState;
}

/** Whether the move reopens `item` although its assignee has left the project. */
export function needsSuccessor(item: WorkItem, { project, state }: MoveTarget): boolean {
  return !item.isOpen && state.category !== 'done' && !project.memberIds.includes(item.assigneeId);
}

/** The actor, unless they are an admin outside the project: then a lead, else any member. */
function getSuccessorId({ leadIds, memberIds }: Project, actorId: string): string {
  return memberIds.includes(actorId) ? actorId : (leadIds[0] ?? memberIds[0] ?? actorId);
}

/**
 * Moves `items` to the target state and gives them to a member, who gets one mail for all. It reads
 * that member, so it must precede the other writes of `transaction`.
 */
export async function reopenForSuccessor(
  transaction: Transaction,
  items: WorkItem[],
  { project, state }: MoveTarget,
  job: ProjectJob,
): Promise<void> {
  if (items.length === 0) {
    return;
  }
  const actor = { id: job.actorId, displayName: job.actorName };
  const toUserId = getSuccessorId(project, actor.id);
  const isAssigneeActive = await readIsActive(transaction, toUserId);
  const bulkId = randomUUID();
  for (const item of items) {
    const now = Math.max(job.at, item.updatedAt);
    handOverItem(transaction, item, {
      kind: 'assign',
      actor,
      toUserId,
      isAssigneeActive,
      state,
      now,
      bulkId,
    });
  }
  if (toUserId !== actor.id) {
    enqueueNotificationMail(transaction, { mailGroupId: bulkId, userId: toUserId });
  }
}
