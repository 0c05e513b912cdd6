import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../domain/errors';
import { collections } from '../core/collections';

/** The query runs in `transaction`, so of two simultaneous claims of one key only one commits. */
export async function requireUnusedKey(
  transaction: Transaction,
  orgId: string,
  key: string,
): Promise<void> {
  const matches = await transaction.get(
    collections.projects.where('orgId', '==', orgId).where('key', '==', key).select(),
  );
  if (!matches.empty) {
    throw new AppError('invalidInput', `Another project already uses the key ${key}.`, 'key');
  }
}
