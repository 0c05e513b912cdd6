import type { AppThunk } from '../store/createStore';
import type { OutboxItem } from '../store/outboxEntry';
import { selectMessage } from '../store/selectors/chatMessages';
import { draftsRemoved, getEditDraftKey } from '../store/slices/drafts';
import { toastShown } from '../store/slices/toast';
import { discardRefusedWrites } from './discardRefusedWrites';
import { queueWrite } from './queueWrite';

/** Discards the message's unsent text, and queues its deletion unless it was itself refused. */
export function deleteMessage(item: OutboxItem, messageId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(discardRefusedWrites(messageId));
    dispatch(draftsRemoved([getEditDraftKey(messageId, item.id)]));

    if (selectMessage(getState(), item.id, messageId)?.deleted === false) {
      const refusal = dispatch(queueWrite(item, { kind: 'deleteMessage', messageId }));
      if (refusal) {
        dispatch(toastShown({ message: refusal }));
      }
    }
  };
}
