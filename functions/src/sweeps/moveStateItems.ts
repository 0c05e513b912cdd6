import { partition, pick, without } from 'es-toolkit';
import type { Query, Transaction } from 'firebase-admin/firestore';
import { findState, moveItemToState } from '../../../domain/itemEdits';
import { STATE_CATEGORIES, type WorkItem } from '../../../domain/models';
import { collections } from '../core/collections';
import { writeEditedItem } from '../items/writeEditedItem';
import { getPendingJob, type SweepJobOf } from './jobs';
import { runPagedTransactions, TRANSACTION_PAGE_SIZE } from './paging';
import { needsSuccessor, reopenForSuccessor, type MoveTarget } from './reopenForSuccessor';

export function queryStateItems(projectId: string, stateId: string): Query<WorkItem> {
  return collections.workItems.where('projectId', '==', projectId).where('stateId', '==', stateId);
}

async function findMoveTarget(
  transaction: Transaction,
  projectId: string,
  stateId: string,
): Promise<MoveTarget | null> {
  const project = (await transaction.get(collections.projects.doc(projectId))).data();
  const state = project && findState(project, stateId);
  return state ? { project, state } : null;
}

/** Reads the next page of `query`, and sets apart the items that `needsSuccessor` selects. */
async function readPage(transaction: Transaction, query: Query<WorkItem>, target: MoveTarget) {
  const page = await transaction.get(query.limit(TRANSACTION_PAGE_SIZE));
  const [formerMemberItems, otherItems] = partition(
    page.docs.map(snapshot => snapshot.data()),
    item => needsSuccessor(item, target),
  );
  return { formerMemberItems, otherItems, size: page.size };
}

/**
 * Moves the items of a deleted state to its replacement, as an edit by whoever deleted it. Each
 * page rereads the job, whose replacement changes when that state is deleted too.
 */
export function replaceState(jobId: string): Promise<void> {
  return runPagedTransactions(async transaction => {
    const job = await getPendingJob(transaction, 'replaceState', jobId);
    const target = job && (await findMoveTarget(transaction, job.projectId, job.replacementId));
    if (!target) {
      return 0;
    }

    const page = await readPage(transaction, queryStateItems(job.projectId, job.stateId), target);
    await reopenForSuccessor(transaction, page.formerMemberItems, target, job);
    for (const item of page.otherItems) {
      const updatedAt = Math.max(job.at, item.updatedAt);
      const movedItem = moveItemToState(item, target.state, updatedAt);
      writeEditedItem(
        transaction,
        { ...movedItem, updatedAt, version: item.version + 1 },
        job.actorId,
        { state: pick(target.state, ['name', 'category']) },
      );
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
    const target = await findMoveTarget(transaction, job.projectId, job.stateId);
    if (target?.state.category !== job.category) {
      return 0;
    }

    const otherCategories = without(STATE_CATEGORIES, job.category);
    const page = await readPage(
      transaction,
      queryStateItems(job.projectId, job.stateId).where('stateCategory', 'in', otherCategories),
      target,
    );
    await reopenForSuccessor(transaction, page.formerMemberItems, target, job);
    for (const item of page.otherItems) {
      const movedItem = moveItemToState(item, target.state, job.at);
      transaction.set(collections.workItems.doc(item.id), movedItem);
    }
    return page.size;
  });
}
