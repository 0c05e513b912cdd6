import type { AppThunk } from '../store/createStore';
import { signedIn } from '../store/slices/session';

export function startSession(customToken: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repositories }) => {
    const userId = await repositories.auth.signInWithToken(customToken);
    dispatch(signedIn(userId));
  };
}
