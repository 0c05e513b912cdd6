import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { AppError } from '../../../domain/errors';
import { LIMITS } from '../../../domain/limits';
import { formatCount } from '../../../domain/text';
import { collections, createCollection } from '../core/collections';

/**
 * `assignmentCounters/{uid}`, server-only: how many assignments the user has ever received. It is
 * an upper bound on their open items, so the count query runs only when the limit is in reach.
 */
export const assignmentCounters = createCollection(
  'assignmentCounters',
  z.object({ assignmentCount: z.number() }),
);

export function incrementAssignmentCount(transaction: Transaction, userId: string): void {
  transaction.set(
    assignmentCounters.doc(userId),
    { assignmentCount: FieldValue.increment(1) },
    { merge: true },
  );
}

/**
 * How many more open items `userId` can take, up to `requestedCount`. Reads outside any
 * transaction, so assignments to one person take no read locks and never queue behind each other.
 * Simultaneous assignments can therefore exceed the limit by their own number.
 */
export async function readItemCapacity(userId: string, requestedCount: number): Promise<number> {
  const counter = (await assignmentCounters.doc(userId).get()).data();
  if ((counter?.assignmentCount ?? 0) + requestedCount <= LIMITS.openItemsPerAssignee) {
    return requestedCount;
  }
  const aggregate = await collections.workItems
    .where('assigneeId', '==', userId)
    .where('isOpen', '==', true)
    .limit(LIMITS.openItemsPerAssignee)
    .count()
    .get();
  return Math.min(requestedCount, LIMITS.openItemsPerAssignee - aggregate.data().count);
}

export function requireItemCapacity(capacity: number, openItemCount: number, field: string): void {
  if (openItemCount > capacity) {
    const limit = formatCount(LIMITS.openItemsPerAssignee, 'open item');
    throw new AppError(
      'limitReached',
      `One person can hold at most ${limit}. Close or reassign some of theirs first.`,
      field,
    );
  }
}
