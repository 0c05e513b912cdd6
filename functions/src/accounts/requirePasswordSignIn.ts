import { AppError } from '../../../domain/errors';
import type { SignIn } from '../core/caller';

export function requirePasswordSignIn(signIn: SignIn | null): SignIn {
  if (signIn?.provider !== 'password') {
    throw new AppError('unauthenticated');
  }
  return signIn;
}
