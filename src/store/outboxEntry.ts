import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { failureSchema } from '../../domain/errors';
import type { WorkItem } from '../../domain/models';
import { queuedWriteSchema, type QueuedWrite } from '../../domain/queuedWrites';
import { getTargetId } from '../../domain/writeKeys';

export const outboxEntrySchema = z.object({
  /** The `clientId` of every attempt. */
  id: z.string(),
  itemId: z.string(),
  projectId: z.string(),
  /** Copied, so that an entry can still be shown after its item is gone. */
  itemKey: z.string(),
  itemTitle: z.string(),
  write: queuedWriteSchema,
  queuedAt: z.number(),
  /** The sending order, which does not depend on the device's clock. */
  sequence: z.number(),
  /**
   * - `pending`: waiting for its turn, or being sent.
   * - `postponed`: failed in transit and will be retried after a back-off.
   * - `refused`: parked until the user retries, edits or discards it.
   * - `delivered`: acknowledged, and kept until the server's copy is in the store.
   */
  status: z.enum(['pending', 'postponed', 'refused', 'delivered']),
  failedAttemptCount: z.number(),
  failure: failureSchema.nullable(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
export type NewOutboxEntry = Omit<
  OutboxEntry,
  'sequence' | 'status' | 'failedAttemptCount' | 'failure'
>;

export type OutboxItem = Pick<WorkItem, 'id' | 'projectId' | 'key' | 'title'>;

export function createOutboxEntry(
  item: OutboxItem,
  write: QueuedWrite,
  id = createUuid(),
): NewOutboxEntry {
  const { id: itemId, projectId, key: itemKey, title: itemTitle } = item;
  return { id, itemId, projectId, itemKey, itemTitle, write, queuedAt: Date.now() };
}

export function getEntryItem({ itemId, projectId, itemKey, itemTitle }: OutboxEntry): OutboxItem {
  return { id: itemId, projectId, key: itemKey, title: itemTitle };
}

/** The id of the message, comment or time entry that `entry` creates or changes. */
export function getDocumentId(entry: OutboxEntry): string {
  return getTargetId(entry.write) ?? entry.id;
}
