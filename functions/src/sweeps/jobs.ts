import { z } from 'zod';
import { STATE_CATEGORIES } from '../../../domain/models';
import { createCollection } from '../core/collections';

/** `at` is the time of the change that caused the job. */
const projectJobSchema = z.object({ projectId: z.string(), at: z.number() });

const sweepJobSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('deleteItem'), itemId: z.string() }),
  z.object({ kind: z.literal('deleteUser'), userId: z.string(), orgId: z.string().nullable() }),
  z.object({ kind: z.literal('deleteOrganization'), orgId: z.string() }),
  z.object({
    kind: z.literal('revokeProjectAccess'),
    userId: z.string(),
    projectIds: z.array(z.string()),
  }),
  projectJobSchema.extend({
    kind: z.literal('handOverItems'),
    userId: z.string(),
    successorId: z.string(),
    actorId: z.string(),
    actorName: z.string(),
  }),
  projectJobSchema.extend({
    kind: z.literal('replaceState'),
    stateId: z.string(),
    replacementId: z.string(),
    actorId: z.string(),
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
