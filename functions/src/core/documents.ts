import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../domain/errors';
import type { Organization, User } from '../../../domain/models';
import { collections } from './collections';

export async function findUser(
  transaction: Transaction,
  userId: string,
): Promise<User | undefined> {
  return (await transaction.get(collections.users.doc(userId))).data();
}

/** Fails with `noAccess` when the organization was deleted. */
export async function getOrganization(
  orgId: string,
  transaction?: Transaction,
): Promise<Organization> {
  const reference = collections.organizations.doc(orgId);
  const organization = (await (transaction ? transaction.get(reference) : reference.get())).data();
  if (!organization) {
    throw new AppError('noAccess');
  }
  return organization;
}
