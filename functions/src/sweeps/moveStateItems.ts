import { pick, without } from 'es-toolkit';
import type { Query, Transaction } from 'firebase-admin/firestore';
import { findState, moveItemToState } from '../../../domain/itemEdits';
import { STATE_CATEGORIES, type WorkflowState, type WorkItem } from '../../../domain/models';
import { collections } from '../core/collections';
import { getPendingJob, type SweepJobOf } from './jobs';
import { runPagedTransactions, TRANSACTION_PAGE_SIZE } from './paging';

export function queryStateItems(projectId: string, stateId: string): Query<WorkItem> {
  return collections.workItems.where('projectId', '==', projectId).where('stateId', '==', stateId);
}

async function findCurrentState(
  transaction: Transaction,
  projectId: string,
  stateId: string,
): Promise<WorkflowState | undefined> {
  const project = (await transaction.get(collections.projects.doc(projectId))).data();
  return project && findState(project, stateId);
}

/**
 * Moves the items of a deleted state to its replacement, as an edit by whoever deleted it. Each
 * page rereads the job, whose replacement changes when that state is deleted too.
 */
export function replaceState(jobId: string): Promise<void> {
  return runPagedTransactions(async transaction => {
    const job = await getPendingJob(transaction, 'replaceState', jobId);
    const state = job && (await findCurrentState(transaction, job.projectId, job.replacementId));
    if (!state) {
      return 0;
    }
    const page = await transaction.get(
      queryStateItems(job.projectId, job.stateId).limit(TRANSACTION_PAGE_SIZE),
    );
    for (const snapshot of page.docs) {
      const item = snapshot.data();
      const at = Math.max(job.at, item.updatedAt);
      transaction.set(snapshot.ref, {
        ...moveItemToState(item, state, at),
        updatedAt: at,
        version: item.version + 1,
      });
      const changeReference = collections.itemChanges.doc();
      transaction.create(changeReference, {
        id: changeReference.id,
        itemId: item.id,
        projectId: item.projectId,
        actorId: job.actorId,
        fields: { state: pick(state, ['name', 'category']) },
        at,
      });
    }
    return page.size;
  });
}

/**
 * Copies a state's new category to its items, and stops when a later change supersedes it. The
 * items stay in their state, so their versions, and edits queued against them, stay valid.
 */
export function recategorizeState(job: SweepJobOf<'recategorizeState'>): Promise<void> {
  return runPagedTransactions(async transaction => {
    const state = await findCurrentState(transaction, job.projectId, job.stateId);
    if (state?.category !== job.category) {
      return 0;
    }
    const page = await transaction.get(
      queryStateItems(job.projectId, job.stateId)
        .where('stateCategory', 'in', without(STATE_CATEGORIES, state.category))
        .limit(TRANSACTION_PAGE_SIZE),
    );
    for (const snapshot of page.docs) {
      transaction.set(snapshot.ref, moveItemToState(snapshot.data(), state, job.at));
    }
    return page.size;
  });
}
