import type { User } from '../../../domain/models';
import { auth } from '../core/firebase';

/**
 * A custom token can be redeemed for an hour, and gets a new `auth_time` each time. The `validAfter`
 * claim ties it to the current password instead, and persists when the ID token is refreshed.
 */
export function createSessionToken({ id, validAfter }: User): Promise<string> {
  return auth.createCustomToken(id, { validAfter });
}
