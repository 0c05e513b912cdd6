import { sortBy } from 'es-toolkit';
import { sweepJobs } from '../../../functions/src/sweeps/jobs';
import { runSweep } from '../../../functions/src/sweeps/runSweep';

export const JOB_ORDERS = ['oldest first', 'newest first'] as const;

/** Runs every pending job twice. Use it only in a test file that imports `withoutTriggers`. */
export async function runPendingSweeps(order: (typeof JOB_ORDERS)[number] = 'oldest first') {
  const jobs = sortBy((await sweepJobs.get()).docs, [job => job.createTime.valueOf()]);
  for (const job of order === 'oldest first' ? jobs : jobs.reverse()) {
    await runSweep(job.id);
    await runSweep(job.id);
  }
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
