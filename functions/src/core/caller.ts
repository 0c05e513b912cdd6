import { AppError } from '../../../domain/errors';
import type { User } from '../../../domain/models';
import { isAdmin } from '../../../domain/rights';

/** The claims of a verified ID token that operations use. */
export interface SignIn {
  uid: string;
  /** `custom` once the server has issued a token; `password` before that. */
  provider: string;
  /** Epoch seconds. */
  authTime: number;
  /** The user's `validAfter` when the custom token was issued. Absent for a password sign-in. */
  validAfter?: number;
}

export function requireCustomSignIn(signIn: SignIn | null): SignIn {
  if (signIn?.provider !== 'custom') {
    throw new AppError('unauthenticated');
  }
  return signIn;
}

function isSignInCurrent({ provider, authTime, validAfter }: SignIn, user: User): boolean {
  const credentialTime = provider === 'custom' ? validAfter : authTime;
  return credentialTime !== undefined && credentialTime >= user.validAfter;
}

/** An ID token outlives deactivation and password resets, so the user document decides. */
export function requireActiveUser(signIn: SignIn, user: User | undefined): User {
  if (!user || !isSignInCurrent(signIn, user)) {
    throw new AppError('unauthenticated');
  }
  if (!user.active) {
    throw new AppError('deactivated');
  }
  return user;
}

export function requireOrgId(caller: User): string {
  if (caller.orgId === null) {
    throw new AppError('noAccess');
  }
  return caller.orgId;
}

/** Returns the id of the organization that `caller` administers. */
export function requireAdminOrgId(caller: User): string {
  const orgId = requireOrgId(caller);
  if (!isAdmin(caller)) {
    throw new AppError('forbidden', 'Only an admin can do that.');
  }
  return orgId;
}
