import { AppError } from '../../../domain/errors';
import { requireActiveUser } from '../core/caller';
import { collections } from '../core/collections';
import { auth } from '../core/firebase';
import type { Handler } from '../core/handlers';
import { requirePasswordSignIn } from './requirePasswordSignIn';

export const issueToken: Handler<'issueToken'> = async (_input, context) => {
  const signIn = requirePasswordSignIn(context.signIn);
  const userSnapshot = await collections.users.doc(signIn.uid).get();
  if (!userSnapshot.exists) {
    throw new AppError('unverified');
  }
  const user = requireActiveUser(signIn, userSnapshot.data());
  return { customToken: await auth.createCustomToken(user.id) };
};
