import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { STATE_CATEGORIES } from '../../../domain/models';
import { createCollection } from '../core/collections';

/** The actor and the time are those of the change that caused the job. */
const projectJobSchema = z.object({
  projectId: z.string(),
  actorId: z.string(),
  actorName: z.string(),
  at: z.number(),
});
export type ProjectJob = z.infer<typeof projectJobSchema>;

export const sweepJobSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('deleteItem'), itemId: z.string(), projectId: z.string() }),
  z.object({ kind: z.literal('deleteUser'), userId: z.string() }),
  z.object({ kind: z.literal('deleteOrganization'), orgId: z.string() }),
  z.object({ kind: z.literal('copyArchivedFlag'), projectId: z.string(), orgId: z.string() }),
  z.object({ kind: z.literal('copyActiveFlag'), userId: z.string(), orgId: z.string() }),
  z.object({
    kind: z.literal('revokeProjectAccess'),
    userId: z.string(),
    projectIds: z.array(z.string()),
  }),
  projectJobSchema.extend({
    kind: z.literal('handOverItems'),
    /** The items that `userId` held at removal and that are still to be handed over. */
    itemIds: z.array(z.string()),
    userId: z.string(),
    successorId: z.string(),
  }),
  projectJobSchema.extend({
    kind: z.literal('replaceState'),
    stateId: z.string(),
    replacementId: z.string(),
  }),
  projectJobSchema.extend({
    kind: z.literal('recategorizeState'),
    stateId: z.string(),
    category: z.enum(STATE_CATEGORIES),
  }),
]);

export type SweepJob = z.infer<typeof sweepJobSchema>;
export type SweepJobOf<Kind extends SweepJob['kind']> = Extract<SweepJob, { kind: Kind }>;

/** `sweepJobs/{id}`: server-only. A job's document exists until its work is complete. */
export const sweepJobs = createCollection('sweepJobs', sweepJobSchema);

function isJobOfKind<Kind extends SweepJob['kind']>(
  job: SweepJob | undefined,
  kind: Kind,
): job is SweepJobOf<Kind> {
  return job?.kind === kind;
}

/** Reads the unfinished jobs of `projectId`, so that a later change can redirect them. */
export async function getPendingJobs<Kind extends SweepJob['kind']>(
  transaction: Transaction,
  kind: Kind,
  projectId: string,
): Promise<{ reference: DocumentReference<SweepJob>; job: SweepJobOf<Kind> }[]> {
  const snapshots = await transaction.get(sweepJobs.where('projectId', '==', projectId));
  return snapshots.docs.flatMap(snapshot => {
    const job = snapshot.data();
    return isJobOfKind(job, kind) ? [{ reference: snapshot.ref, job }] : [];
  });
}

/** Reads the current version of a job, or returns null when another run has completed it. */
export async function getPendingJob<Kind extends SweepJob['kind']>(
  transaction: Transaction,
  kind: Kind,
  jobId: string,
): Promise<SweepJobOf<Kind> | null> {
  const job = (await transaction.get(sweepJobs.doc(jobId))).data();
  return isJobOfKind(job, kind) ? job : null;
}
