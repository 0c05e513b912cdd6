import type { DocumentReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

const prefetchedSnapshots = new WeakMap<Transaction, DocumentSnapshot<unknown>[]>();

/** Reads `references` in one round trip for `getDocument`. Call it first in each attempt. */
export async function prefetchDocuments(
  transaction: Transaction,
  references: DocumentReference<unknown>[],
): Promise<void> {
  prefetchedSnapshots.set(transaction, await transaction.getAll(...references));
}

export async function getDocument<Model>(
  transaction: Transaction,
  reference: DocumentReference<Model>,
): Promise<Model | undefined> {
  const snapshot = prefetchedSnapshots
    .get(transaction)
    ?.find(({ ref }) => ref.path === reference.path);
  return ((snapshot as DocumentSnapshot<Model>) ?? (await transaction.get(reference))).data();
}
