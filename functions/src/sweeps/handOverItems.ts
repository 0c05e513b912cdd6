import { collections } from '../core/collections';
import { handOverItem } from '../items/handOverItem';
import { enqueueNotificationMail } from '../notifications/mailJobs';
import { readIsActive } from './copyFlags';
import { getPendingJob, sweepJobs } from './jobs';
import { runPagedTransactions, TRANSACTION_PAGE_SIZE } from './paging';

/**
 * Gives a removed member's open items to their successor. Each page rereads the job, whose
 * successor changes when that person is removed too. The last page queues one mail for all items.
 */
export function handOverItems(jobId: string): Promise<void> {
  return runPagedTransactions(async transaction => {
    const job = await getPendingJob(transaction, 'handOverItems', jobId);
    if (!job) {
      return 0;
    }
    const pageIds = job.itemIds.slice(0, TRANSACTION_PAGE_SIZE);
    const remainingIds = job.itemIds.slice(TRANSACTION_PAGE_SIZE);
    const snapshots = await transaction.getAll(...pageIds.map(id => collections.workItems.doc(id)));
    const isAssigneeActive = await readIsActive(transaction, job.successorId);

    for (const item of snapshots.map(snapshot => snapshot.data())) {
      if (item?.isOpen && item.assigneeId === job.userId && job.successorId !== job.userId) {
        handOverItem(transaction, item, {
          kind: 'assign',
          actor: { id: job.actorId, displayName: job.actorName },
          toUserId: job.successorId,
          isAssigneeActive,
          now: Math.max(job.at, item.updatedAt),
          bulkId: jobId,
        });
      }
    }

    if (remainingIds.length > 0) {
      transaction.set(sweepJobs.doc(jobId), { ...job, itemIds: remainingIds });
    } else {
      transaction.delete(sweepJobs.doc(jobId));
      enqueueNotificationMail(transaction, { mailGroupId: jobId, userId: job.successorId });
    }
    return pageIds.length;
  });
}
