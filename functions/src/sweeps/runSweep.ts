import type { Timestamp } from 'firebase-admin/firestore';
import { copyActiveFlag, copyArchivedFlag } from './copyFlags';
import { deleteItemData } from './deleteItemData';
import { deleteOrganizationData } from './deleteOrganizationData';
import { deleteUserData } from './deleteUserData';
import { handOverItems } from './handOverItems';
import { sweepJobs, type SweepJob } from './jobs';
import { recategorizeState, replaceState } from './moveStateItems';
import { revokeProjectAccess } from './revokeProjectAccess';
import { removeItemFlags } from './settingFlags';

async function runJob(jobId: string, job: SweepJob, createTime: Timestamp): Promise<void> {
  switch (job.kind) {
    case 'deleteItem':
      await removeItemFlags(job.itemId, job.projectId);
      return deleteItemData(job.itemId);
    case 'deleteUser':
      return deleteUserData(job);
    case 'deleteOrganization':
      return deleteOrganizationData(job.orgId);
    case 'copyArchivedFlag':
      return copyArchivedFlag(job.projectId);
    case 'copyActiveFlag':
      return copyActiveFlag(job.userId);
    case 'revokeProjectAccess':
      return revokeProjectAccess(job, createTime);
    case 'handOverItems':
      return handOverItems(jobId);
    case 'replaceState':
      return replaceState(jobId);
    case 'recategorizeState':
      return recategorizeState(job);
  }
}

/**
 * Completes the job `jobId` and deletes it. Every job commits page by page and is idempotent, so a
 * run can be interrupted, repeated, or concurrent with another.
 */
export async function runSweep(jobId: string): Promise<void> {
  const snapshot = await sweepJobs.doc(jobId).get();
  const job = snapshot.data();
  if (job && snapshot.createTime) {
    await runJob(jobId, job, snapshot.createTime);
    await snapshot.ref.delete();
  }
}

/** Call it before a query on a copied flag, so that the result never lags behind the trigger. */
export async function completePendingSweeps(
  orgId: string,
  kind: 'copyArchivedFlag' | 'copyActiveFlag',
): Promise<void> {
  const jobs = await sweepJobs.where('orgId', '==', orgId).where('kind', '==', kind).select().get();
  for (const job of jobs.docs) {
    await runSweep(job.id);
  }
}
