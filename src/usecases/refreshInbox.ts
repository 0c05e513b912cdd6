import { withTimeout } from 'es-toolkit';
import type { AppThunk } from '../store/createStore';
import { selectHasNetwork } from '../store/selectors/device';
import { selectUserId } from '../store/selectors/session';
import { syncConfirmed, syncRequested } from '../store/slices/connection';
import { toastShown } from '../store/slices/toast';

const REFRESH_TIMEOUT_MS = 8000;

/** Requests a sync. Resolves when the server has answered, or the user was told that it did not. */
export function refreshInbox(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repositories }) => {
    dispatch(syncRequested());
    const probeServer = () => repositories.connection.probeServer(selectUserId(getState()));
    const hasAnswered =
      selectHasNetwork(getState()) &&
      (await withTimeout(probeServer, REFRESH_TIMEOUT_MS).catch(() => false));

    dispatch(
      hasAnswered
        ? syncConfirmed(Date.now())
        : toastShown({ message: 'Could not refresh. Check your connection.' }),
    );
  };
}
