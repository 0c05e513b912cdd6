import { FirebaseAuthError, type UserIdentifier, type UserRecord } from 'firebase-admin/auth';
import type { User } from '../../../domain/models';
import { auth } from '../core/firebase';

/**
 * Any client can create an Auth account or edit its own, so an Auth account proves nothing about
 * its address. An address is verified when a user document holds it.
 */

export async function findAuthAccount(identifier: UserIdentifier): Promise<UserRecord | undefined> {
  const { users } = await auth.getUsers([identifier]);
  return users[0];
}

/** Succeeds when the account is already deleted. */
export async function deleteAuthAccount(uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) {
      throw error;
    }
  }
}

/** Makes `user.email` and `password` sign in as `user`, deleting any other holder of the address. */
export async function saveCredentials(user: User, password: string): Promise<void> {
  const [ownAccount, addressHolder] = await Promise.all([
    findAuthAccount({ uid: user.id }),
    findAuthAccount({ email: user.email }),
  ]);
  if (addressHolder && addressHolder.uid !== user.id) {
    await deleteAuthAccount(addressHolder.uid);
  }

  const credentials = { email: user.email, emailVerified: true, password };
  if (ownAccount) {
    await auth.updateUser(user.id, credentials);
  } else {
    await auth.createUser({ uid: user.id, ...credentials });
  }
}
