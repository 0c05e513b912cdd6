import type { OperationInput } from '../../domain/operations';
import type { AppThunk } from '../store/createStore';
import { runOperation } from './runOperation';
import { startSession } from './startSession';

export type CodeOperationName = 'verifyEmail' | 'resetPassword';

/** A code works once, so a retry succeeds only with the `clientId` of the first attempt. */
export function signInWithCode<Name extends CodeOperationName>(
  name: Name,
  input: OperationInput<Name>,
  clientId: string,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const { customToken } = await dispatch(runOperation(name, input, clientId));
    await dispatch(startSession(customToken));
  };
}
