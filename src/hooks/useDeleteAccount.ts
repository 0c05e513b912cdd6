import { useStore } from 'react-redux';
import { isRetryable, type Failure } from '../../domain/errors';
import type { RootState } from '../store/rootReducer';
import { selectUserId } from '../store/selectors/session';
import {
  accountDeletionRefused,
  accountDeletionRequested,
  sessionEnded,
} from '../store/slices/session';
import { useOperation } from './useOperation';

export function useDeleteAccount() {
  const store = useStore<RootState>();
  const { submitOperation, ...requestState } = useOperation('deleteAccount');

  async function deleteAccount(deleteOrganization: boolean): Promise<Failure | null> {
    const userId = selectUserId(store.getState());
    store.dispatch(accountDeletionRequested());
    const outcome = await submitOperation({ deleteOrganization });

    if (outcome.isSuccess) {
      if (selectUserId(store.getState()) === userId) {
        store.dispatch(sessionEnded('accountDeleted'));
      }
      return null;
    }
    // A retryable failure may be a lost reply, and then the account is deleted all the same.
    if (outcome.failure && !isRetryable(outcome.failure)) {
      store.dispatch(accountDeletionRefused());
    }
    return outcome.failure;
  }

  return { deleteAccount, ...requestState };
}
