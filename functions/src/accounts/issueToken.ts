import { AppError } from '../../../domain/errors';
import { requireActiveUser } from '../core/caller';
import { collections } from '../core/collections';
import type { Handler } from '../core/handlers';
import { createSessionToken } from './createSessionToken';
import { requirePasswordSignIn } from './requirePasswordSignIn';

export const issueToken: Handler<'issueToken'> = async (_input, context) => {
  const signIn = requirePasswordSignIn(context.signIn);
  const userSnapshot = await collections.users.doc(signIn.uid).get();
  if (!userSnapshot.exists) {
    throw new AppError('unverified');
  }
  const user = requireActiveUser(signIn, userSnapshot.data());
  return { customToken: await createSessionToken(user) };
};
