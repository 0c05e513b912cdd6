import { httpsCallable } from 'firebase/functions';
import {
  getOperationArea,
  type OperationInput,
  type OperationName,
  type OperationResult,
} from '../../domain/operations';
import type { RepositoryContext } from './RepositoryContext';

export function createOperationRepository({ functions, trackRequest }: RepositoryContext) {
  return {
    async callOperation<Name extends OperationName>(
      operation: Name,
      input: OperationInput<Name>,
      clientId: string,
    ): Promise<OperationResult<Name>> {
      const area = getOperationArea(operation);
      const callable = httpsCallable<unknown, OperationResult<Name>>(functions, area);
      // The SDK would send an undefined field as null. JSON serialization omits it.
      const body: unknown = JSON.parse(JSON.stringify({ operation, clientId, input }));
      return (await trackRequest(callable(body))).data;
    },
  };
}
