import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../domain/errors';
import type { User } from '../../../domain/models';
import { requireActiveUser, requireCustomSignIn } from '../core/caller';
import { collections } from '../core/collections';
import { firestore } from '../core/firebase';
import type { Handler } from '../core/handlers';
import { deleteOrganization } from '../organization/deleteOrganization';
import { isLastActiveAdmin, isOnlyMember } from '../organization/members';
import { enqueueSweep } from '../sweeps/enqueueSweep';
import { deleteAuthAccount } from './authAccounts';
import { getCodeRecordReference } from './codes/codeRecords';

async function leaveOrganization(
  transaction: Transaction,
  user: User,
  isDeletionConfirmed: boolean,
): Promise<void> {
  if (user.orgId === null) {
    return;
  }
  if (await isOnlyMember(transaction, user)) {
    if (!isDeletionConfirmed) {
      throw new AppError(
        'invalidInput',
        'You are the only member, so deleting your account also deletes the organization and everything in it.',
        'deleteOrganization',
      );
    }
    deleteOrganization(transaction, user.orgId);
  } else if (await isLastActiveAdmin(transaction, user)) {
    throw new AppError(
      'forbidden',
      'You are the only active admin. Make someone else an admin before you delete your account.',
    );
  }
}

/** Keeps no receipt: a replay finds the user document gone, and only deletes the Auth account. */
export const deleteAccount: Handler<'deleteAccount'> = async (input, context) => {
  const signIn = requireCustomSignIn(context.signIn);

  await firestore.runTransaction(async transaction => {
    const userSnapshot = await transaction.get(collections.users.doc(signIn.uid));
    if (!userSnapshot.exists) {
      return;
    }
    const user = requireActiveUser(signIn, userSnapshot.data());
    await leaveOrganization(transaction, user, input.deleteOrganization);
    transaction.delete(userSnapshot.ref);
    transaction.delete(getCodeRecordReference(user.email));
    enqueueSweep(transaction, { kind: 'deleteUser', userId: user.id });
  });

  await deleteAuthAccount(signIn.uid);
  return null;
};
