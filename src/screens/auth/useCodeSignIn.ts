import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import type { OperationInput } from '../../../domain/operations';
import { useRequest } from '../../hooks/useRequest';
import { useAppDispatch } from '../../hooks/useStore';
import { signInWithCode, type CodeOperationName } from '../../usecases/signInWithCode';

/** Every attempt shares one `clientId`, so a code that an interrupted attempt used still works. */
export function useCodeSignIn<Name extends CodeOperationName>(name: Name) {
  const dispatch = useAppDispatch();
  const { runRequest, isBusy, failure, clearFailure } = useRequest();
  const [clientId] = useState(() => createUuid());
  const isCodeFailure = failure?.field === 'code';

  return {
    submitCode: (input: OperationInput<Name>) =>
      runRequest(() => dispatch(signInWithCode(name, input, clientId))),
    isBusy,
    codeError: isCodeFailure ? failure.message : undefined,
    requestFailure: isCodeFailure ? null : failure,
    clearFailure,
  };
}
