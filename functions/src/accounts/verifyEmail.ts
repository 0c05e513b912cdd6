import { displayNameField } from '../../../domain/fields';
import { LIMITS } from '../../../domain/limits';
import type { User } from '../../../domain/models';
import { getNameTerms } from '../../../domain/search';
import { truncateText } from '../../../domain/text';
import { firestore } from '../core/firebase';
import type { Handler } from '../core/handlers';
import { findAuthAccount, saveCredentials } from './authAccounts';
import { createCodeError, redeemCode } from './codes/redeemCode';
import { createSessionToken } from './createSessionToken';
import { findUserByEmail } from './findUserByEmail';
import { storedUsers } from './storedUsers';

/** Falls back to the address for an Auth account that `signUp` did not create. */
async function getSignUpName(email: string): Promise<string> {
  const account = await findAuthAccount({ email });
  const fallbackName = truncateText(email, LIMITS.displayNameLength);
  return displayNameField.catch(fallbackName).parse(account?.displayName);
}

/** A replay gets the user that it created earlier, unless the password was reset since. */
function getOrCreateUser(profile: Pick<User, 'id' | 'email' | 'displayName'>): Promise<User> {
  return firestore.runTransaction(async transaction => {
    const existingUser = await findUserByEmail(profile.email, transaction);
    if (existingUser) {
      if (existingUser.id !== profile.id || existingUser.validAfter > 0) {
        throw createCodeError();
      }
      return existingUser;
    }

    const user: User = {
      ...profile,
      orgId: null,
      role: 'member',
      active: true,
      projectIds: [],
      validAfter: 0,
    };
    const nameTerms = getNameTerms(user.displayName);
    transaction.create(storedUsers.doc(user.id), { ...user, nameTerms });
    return user;
  });
}

export const verifyEmail: Handler<'verifyEmail'> = async (input, context) => {
  const { email, code, password } = input;
  const codeId = await redeemCode({ email, purpose: 'signUp', code }, context);
  const displayName = input.displayName ?? (await getSignUpName(email));

  // The uid must be new: a stranger's sign-in to the unverified account would survive both a
  // password change and token revocation. The code's id is new, and the same on a replay.
  const user = await getOrCreateUser({ id: codeId, email, displayName });
  await saveCredentials(user, password);
  return { customToken: await createSessionToken(user) };
};
