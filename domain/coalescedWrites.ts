import { z } from 'zod';

/** Read state and preferences. They bypass the outbox, and only the latest value per key is sent. */
export const coalescedWriteSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('readMark'),
    itemId: z.string(),
    projectId: z.string(),
    field: z.enum(['seenAssignedAt', 'seenThroughAt']),
    value: z.number(),
  }),
  z.object({ kind: z.literal('notificationRead'), notificationId: z.string(), value: z.boolean() }),
  z.object({
    kind: z.literal('setting'),
    group: z.enum(['toggles', 'mutedItems', 'dismissedShares']),
    name: z.string(),
    value: z.boolean(),
  }),
  z.object({ kind: z.literal('pushToken'), value: z.string().nullable() }),
  z.object({ kind: z.literal('displayName'), value: z.string() }),
]);
export type CoalescedWrite = z.infer<typeof coalescedWriteSchema>;
