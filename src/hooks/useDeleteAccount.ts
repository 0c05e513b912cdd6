import type { Store } from '@reduxjs/toolkit';
import { useStore } from 'react-redux';
import { isRetryable, type Failure } from '../../domain/errors';
import type { RootState } from '../store/rootReducer';
import { selectUserId } from '../store/selectors/session';
import { sessionEnded } from '../store/slices/session';
import { useOperation } from './useOperation';

/**
 * The server deletes the profile before it replies, so the profile listener can end the session
 * first, as `unauthenticated`. Subscribers run before sagas, so the reason is corrected before
 * `runSession` reads it to decide what to erase. Returns a function that cancels the correction.
 */
function attributeSessionEndToDeletion(store: Store<RootState>): () => void {
  const unsubscribe = store.subscribe(() => {
    const { status, endReason } = store.getState().session;
    if (status === 'ending') {
      unsubscribe();
      if (endReason === 'unauthenticated') {
        store.dispatch(sessionEnded('accountDeleted'));
      }
    }
  });
  return unsubscribe;
}

export function useDeleteAccount() {
  const store = useStore<RootState>();
  const { submit, ...requestState } = useOperation('deleteAccount');

  async function deleteAccount(deleteOrganization: boolean): Promise<Failure | null> {
    const userId = selectUserId(store.getState());
    const cancelAttribution = attributeSessionEndToDeletion(store);
    const outcome = await submit({ deleteOrganization });

    if (outcome.isSuccess) {
      if (selectUserId(store.getState()) === userId) {
        store.dispatch(sessionEnded('accountDeleted'));
      }
      return null;
    }
    // A retryable failure may be a lost reply, and then the account is deleted all the same.
    if (!outcome.failure || !isRetryable(outcome.failure)) {
      cancelAttribution();
    }
    return outcome.failure;
  }

  return { deleteAccount, ...requestState };
}
