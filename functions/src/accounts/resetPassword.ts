import { delay } from 'es-toolkit';
import { AppError } from '../../../domain/errors';
import { collections } from '../core/collections';
import { auth } from '../core/firebase';
import type { Handler } from '../core/handlers';
import { saveCredentials } from './authAccounts';
import { createCodeError, redeemCode } from './codes/redeemCode';
import { createSessionToken } from './createSessionToken';
import { findUserByEmail } from './findUserByEmail';

/**
 * `auth_time` has whole seconds, so `validAfter` is the next second, and is returned once that
 * second has begun. It reads the clock itself: the old password still worked at the request's `now`.
 */
async function invalidateSignIns(userId: string): Promise<number> {
  const validAfter = Math.floor(Date.now() / 1000) + 1;
  await collections.users.doc(userId).update({ validAfter });
  await auth.revokeRefreshTokens(userId);
  await delay(Math.max(0, validAfter * 1000 - Date.now()));
  return validAfter;
}

export const resetPassword: Handler<'resetPassword'> = async (input, context) => {
  const { email, code, password } = input;
  await redeemCode({ email, purpose: 'passwordReset', code }, context);
  const user = await findUserByEmail(email);
  if (!user) {
    throw createCodeError();
  }
  if (!user.active) {
    throw new AppError('deactivated');
  }

  await saveCredentials(user, password);
  const validAfter = await invalidateSignIns(user.id);
  return { customToken: await createSessionToken({ ...user, validAfter }) };
};
