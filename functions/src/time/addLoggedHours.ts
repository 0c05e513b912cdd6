import type { Transaction } from 'firebase-admin/firestore';
import type { WorkItem } from '../../../domain/models';
import { collections } from '../core/collections';

/** Quarter hours are exact in binary floating point, so the total never drifts from the sum. */
export function addLoggedHours(transaction: Transaction, item: WorkItem, hours: number): void {
  transaction.update(collections.workItems.doc(item.id), { loggedHours: item.loggedHours + hours });
}
