import { v4 as createUuid } from 'uuid';
import { AppError, parseInput, toFailure } from '../../domain/errors';
import {
  operationInputs,
  type OperationInput,
  type OperationName,
  type OperationResult,
} from '../../domain/operations';
import type { AppThunk } from '../store/createStore';
import { selectIsOnline } from '../store/selectors/device';

export const CONNECTION_CHECK_INTERVAL_MS = 15_000;

/** Without this, a request on a dead connection would wait for the SDK's timeout of 70 s. */
function rejectWhenOffline<Result>(request: Promise<Result>, isOnline: () => boolean) {
  return new Promise<Result>((resolve, reject) => {
    const timer = setInterval(() => {
      if (!isOnline()) {
        reject(new AppError('offline'));
      }
    }, CONNECTION_CHECK_INTERVAL_MS);
    request.finally(() => clearInterval(timer)).then(resolve, reject);
  });
}

/** Calls a server operation that needs a connection. Rejects with an `AppError`. */
export function runOperation<Name extends OperationName>(
  name: Name,
  input: OperationInput<Name>,
  clientId = createUuid(),
): AppThunk<Promise<OperationResult<Name>>> {
  return async (_dispatch, getState, { repositories }) => {
    parseInput(operationInputs[name], input);
    const isOnline = () => selectIsOnline(getState());
    try {
      const request = repositories.operations.callOperation(name, input, clientId);
      return await rejectWhenOffline(request, isOnline);
    } catch (error) {
      const isUnreachable = toFailure(error).reason === 'server' && !isOnline();
      throw isUnreachable ? new AppError('offline') : error;
    }
  };
}
