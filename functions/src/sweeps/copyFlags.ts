import type { Query, Transaction } from 'firebase-admin/firestore';
import { collections } from '../core/collections';
import { findUser } from '../core/documents';
import { runPagedTransactions, TRANSACTION_PAGE_SIZE } from './paging';

/**
 * Sets `field` on the matches of `query` to the result of `readValue`. Each page reads that value
 * in its own transaction, so jobs for opposite changes can run in any order.
 */
function copyFlag(
  query: Query<unknown>,
  field: 'isArchived' | 'isAssigneeActive',
  readValue: (transaction: Transaction) => Promise<boolean>,
): Promise<void> {
  return runPagedTransactions(async transaction => {
    const value = await readValue(transaction);
    const page = await transaction.get(
      query.where(field, '==', !value).select().limit(TRANSACTION_PAGE_SIZE),
    );
    page.forEach(snapshot => transaction.update(snapshot.ref, { [field]: value }));
    return page.size;
  });
}

/** Copies a project's `archived` to its items and time entries. */
export async function copyArchivedFlag(projectId: string): Promise<void> {
  const readIsArchived = async (transaction: Transaction) =>
    (await transaction.get(collections.projects.doc(projectId))).data()?.archived ?? false;

  for (const collection of [collections.workItems, collections.timeEntries]) {
    await copyFlag(collection.where('projectId', '==', projectId), 'isArchived', readIsArchived);
  }
}

/** False for a deleted account. */
export async function readIsActive(transaction: Transaction, userId: string): Promise<boolean> {
  return (await findUser(transaction, userId))?.active ?? false;
}

/** Copies a user's `active` to their items. Done items are included, because they can be reopened. */
export function copyActiveFlag(userId: string): Promise<void> {
  return copyFlag(
    collections.workItems.where('assigneeId', '==', userId),
    'isAssigneeActive',
    transaction => readIsActive(transaction, userId),
  );
}
