import type { AppThunk } from '../store/createStore';
import { quotedMessageReceived } from '../store/slices/threads';

/** Fetches a quoted message that is older than the loaded ones. A failure leaves a placeholder. */
export function loadQuotedMessage(itemId: string, messageId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repositories }) => {
    const message = await repositories.chat.fetchMessage(itemId, messageId).catch(() => null);
    if (message) {
      dispatch(quotedMessageReceived(message));
    }
  };
}
