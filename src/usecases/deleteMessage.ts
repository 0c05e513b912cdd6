import { getTargetId } from '../../domain/queuedWrites';
import type { AppThunk } from '../store/createStore';
import type { OutboxItem } from '../store/outboxEntry';
import { selectMessage } from '../store/selectors/chatMessages';
import { selectRefusedEntries } from '../store/selectors/outbox';
import { writeDiscarded } from '../store/slices/outbox';
import { toastShown } from '../store/slices/toast';
import { queueWrite } from './queueWrite';

/** Discards the message's refused writes, and queues its deletion unless it was itself refused. */
export function deleteMessage(item: OutboxItem, messageId: string): AppThunk {
  return (dispatch, getState) => {
    selectRefusedEntries(getState())
      .filter(entry => entry.id === messageId || getTargetId(entry.write) === messageId)
      .forEach(entry => dispatch(writeDiscarded(entry.id)));

    if (selectMessage(getState(), item.id, messageId)?.deleted === false) {
      const refusal = dispatch(queueWrite(item, { kind: 'deleteMessage', messageId }));
      if (refusal) {
        dispatch(toastShown({ message: refusal }));
      }
    }
  };
}
