import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createCollection } from '../core/collections';

const mailJobSchema = z.object({ mailGroupId: z.string(), userId: z.string() });
export type MailJob = z.infer<typeof mailJobSchema>;

/** `mailJobs/{mailGroupId}_{uid}`, server-only: a mail that is still to be sent. */
export const mailJobs = createCollection('mailJobs', mailJobSchema);

/** Queues one mail for all of the user's notifications that carry `job.mailGroupId`. */
export function enqueueNotificationMail(transaction: Transaction, job: MailJob): void {
  transaction.set(mailJobs.doc(`${job.mailGroupId}_${job.userId}`), job);
}
