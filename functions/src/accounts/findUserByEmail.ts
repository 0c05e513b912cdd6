import type { Transaction } from 'firebase-admin/firestore';
import type { User } from '../../../domain/models';
import { collections } from '../core/collections';

/** Returns the user who verified `email`. */
export async function findUserByEmail(
  email: string,
  transaction?: Transaction,
): Promise<User | undefined> {
  const query = collections.users.where('email', '==', email).limit(1);
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs[0]?.data();
}
