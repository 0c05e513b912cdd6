import type { AppThunk } from '../store/createStore';
import { runOperation } from './runOperation';

export interface UnverifiedAccount {
  email: string;
  password: string;
  /** Absent when the credentials come from the sign-in form. */
  displayName?: string;
}

export function resendSignUpCode(account: UnverifiedAccount): AppThunk<Promise<void>> {
  const { email, password, displayName } = account;
  return async (dispatch, _getState, { repositories }) => {
    // Repeating `signUp` gives the same reply for an address that already has a verified account.
    if (displayName !== undefined) {
      await dispatch(runOperation('signUp', { email, password, displayName }));
      return;
    }
    await repositories.auth.signInWithPassword(email, password);
    await dispatch(runOperation('resendCode', {}));
  };
}
