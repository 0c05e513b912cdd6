import type { AppThunk } from '../store/createStore';
import { runOperation } from './runOperation';
import { startSession } from './startSession';

/** Exchanges a password sign-in for the custom token that rules and operations require. */
export function signIn(email: string, password: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repositories }) => {
    await repositories.auth.signInWithPassword(email, password);
    try {
      const { customToken } = await dispatch(runOperation('issueToken', {}));
      await dispatch(startSession(customToken));
    } catch (error) {
      await repositories.auth.signOut();
      throw error;
    }
  };
}
