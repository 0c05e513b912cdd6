import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../domain/errors';
import { LIMITS } from '../../../domain/limits';
import { MEMBER_LIMIT_MESSAGE } from '../../../domain/operations/projects';
import { collections } from '../core/collections';

/** Fails on `field` unless each of `userIds`, at least one, is an active user of `orgId`. */
export async function requireActiveColleagues(
  transaction: Transaction,
  orgId: string,
  userIds: string[],
  field: string,
): Promise<void> {
  const snapshots = await transaction.getAll(...userIds.map(id => collections.users.doc(id)));
  for (const user of snapshots.map(snapshot => snapshot.data())) {
    if (user?.orgId !== orgId) {
      throw new AppError('invalidInput', 'Choose people from your organization.', field);
    }
    if (!user.active) {
      throw new AppError('invalidInput', `${user.displayName} has been deactivated.`, field);
    }
  }
}

export function requireMemberCapacity(memberIds: string[], field: string): void {
  if (memberIds.length > LIMITS.membersPerProject) {
    throw new AppError('limitReached', MEMBER_LIMIT_MESSAGE, field);
  }
}

export function grantProjectAccess(
  transaction: Transaction,
  projectId: string,
  userIds: string[],
): void {
  for (const userId of userIds) {
    transaction.update(collections.users.doc(userId), {
      projectIds: FieldValue.arrayUnion(projectId),
    });
  }
}
