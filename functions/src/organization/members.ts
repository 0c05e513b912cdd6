import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../domain/errors';
import type { User } from '../../../domain/models';
import { isAdmin } from '../../../domain/rights';
import { collections } from '../core/collections';

/** An unknown `userId` and a user of another organization fail alike. */
export async function getMember(
  transaction: Transaction,
  orgId: string,
  userId: string,
): Promise<User> {
  const user = (await transaction.get(collections.users.doc(userId))).data();
  if (user?.orgId !== orgId) {
    throw new AppError('notFound', 'This person is not in your organization.');
  }
  return user;
}

/** Deactivated users count as members. */
export async function isOnlyMember(transaction: Transaction, member: User): Promise<boolean> {
  const members = collections.users.where('orgId', '==', member.orgId);
  return (await transaction.get(members.limit(2))).size === 1;
}

export async function isLastActiveAdmin(transaction: Transaction, member: User): Promise<boolean> {
  if (!isAdmin(member) || !member.active) {
    return false;
  }
  const activeAdmins = collections.users
    .where('orgId', '==', member.orgId)
    .where('role', '==', 'admin')
    .where('active', '==', true);
  return (await transaction.get(activeAdmins.limit(2))).size === 1;
}

export async function requireOtherActiveAdmin(
  transaction: Transaction,
  member: User,
): Promise<void> {
  if (await isLastActiveAdmin(transaction, member)) {
    throw new AppError(
      'forbidden',
      'An organization needs an active admin. Make someone else an admin first.',
    );
  }
}

/** Every admin's `projectIds` lists all projects, so one read replaces a read per project. */
async function findAllProjectIds(transaction: Transaction, { orgId }: User): Promise<string[]> {
  const admins = collections.users.where('orgId', '==', orgId).where('role', '==', 'admin');
  return (await transaction.get(admins.limit(1))).docs.flatMap(admin => admin.data().projectIds);
}

/** Computes `projectIds`: all projects for an admin, else the memberships. */
export async function findReadableProjectIds(
  transaction: Transaction,
  member: User,
): Promise<string[]> {
  if (isAdmin(member)) {
    return findAllProjectIds(transaction, member);
  }
  const projects = collections.projects.where('memberIds', 'array-contains', member.id);
  return (await transaction.get(projects.select())).docs.map(snapshot => snapshot.id);
}
