import type { Transaction } from 'firebase-admin/firestore';
import { sweepJobs, type SweepJob } from './jobs';

/** Schedules work over many documents. Call it in the transaction of the change that causes it. */
export function enqueueSweep(transaction: Transaction, job: SweepJob): void {
  transaction.create(sweepJobs.doc(), job);
}
