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

/** Calls a server operation that needs a connection. Rejects with an `AppError`. */
export function runOperation<Name extends OperationName>(
  name: Name,
  input: OperationInput<Name>,
  clientId = createUuid(),
): AppThunk<Promise<OperationResult<Name>>> {
  return async (_dispatch, getState, { repositories }) => {
    parseInput(operationInputs[name], input);
    try {
      return await repositories.operations.callOperation(name, input, clientId);
    } catch (error) {
      const isUnreachable = toFailure(error).reason === 'server' && !selectIsOnline(getState());
      throw isUnreachable ? new AppError('offline') : error;
    }
  };
}
