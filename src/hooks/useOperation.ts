import { isEqual } from 'es-toolkit';
import { useCallback, useRef } from 'react';
import { v4 as createUuid } from 'uuid';
import type { OperationInput, OperationName } from '../../domain/operations';
import { runOperation } from '../usecases/runOperation';
import { useRequest } from './useRequest';
import { useAppDispatch } from './useStore';

/**
 * Submits the operation `name` from a form. Retrying unchanged input reuses its `clientId`, so a
 * request whose reply was lost acts once.
 */
export function useOperation<Name extends OperationName>(name: Name) {
  const dispatch = useAppDispatch();
  const { runRequest, ...requestState } = useRequest();
  const attemptRef = useRef<{ input: OperationInput<Name>; clientId: string } | null>(null);

  const submitOperation = useCallback(
    (input: OperationInput<Name>) =>
      runRequest(async () => {
        if (!attemptRef.current || !isEqual(attemptRef.current.input, input)) {
          attemptRef.current = { input, clientId: createUuid() };
        }
        const result = await dispatch(runOperation(name, input, attemptRef.current.clientId));
        attemptRef.current = null;
        return result;
      }),
    [dispatch, name, runRequest],
  );

  return { submitOperation, ...requestState };
}
