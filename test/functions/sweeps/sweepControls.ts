import { sortBy } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import { sweepJobs } from '../../../functions/src/sweeps/jobs';
import { runSweep } from '../../../functions/src/sweeps/runSweep';

export const JOB_ORDERS = ['oldest first', 'newest first'] as const;

type JobOrder = (typeof JOB_ORDERS)[number];

/** Runs every pending job twice. Not for a test file that imports `withTriggers`. */
export async function runPendingJobs(
  collection: Query<unknown>,
  runJob: (jobId: string) => Promise<void>,
  order: JobOrder,
) {
  const jobs = sortBy((await collection.get()).docs, [job => job.createTime.valueOf()]);
  for (const job of order === 'oldest first' ? jobs : jobs.reverse()) {
    await runJob(job.id);
    await runJob(job.id);
  }
}

export function runPendingSweeps(order: JobOrder = 'oldest first') {
  return runPendingJobs(sweepJobs, runSweep, order);
}

/** Makes call number `callNumber` of `target[method]` reject, as a crash at that point would. */
export function interruptAtCall(target, method, callNumber) {
  const originalMethod = target[method];
  const spy = jest.spyOn(target, method).mockImplementation(function (...args) {
    if (spy.mock.calls.length < callNumber) {
      return originalMethod.apply(this, args);
    }
    spy.mockRestore();
    return Promise.reject(new Error('Interrupted'));
  });
}
