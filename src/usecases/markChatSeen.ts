import type { AppThunk } from '../store/createStore';
import { selectThread } from '../store/selectors/chatMessages';
import { selectSeenThroughAt } from '../store/selectors/unreadChat';
import { coalescedWritesQueued } from '../store/slices/coalescedWrites';

/**
 * Marks the stored messages up to `throughAt` as read, on every device. The mark never passes
 * `syncedThroughAt`, after which the device may lack messages.
 */
export function markChatSeen(itemId: string, throughAt = Infinity): AppThunk {
  return (dispatch, getState) => {
    const { messages, syncedThroughAt } = selectThread(getState(), itemId);
    const latestAt = Math.min(throughAt, syncedThroughAt);
    const message = messages.filter(({ sentAt }) => sentAt <= latestAt).at(-1);
    if (message && message.sentAt > selectSeenThroughAt(getState(), itemId)) {
      const { projectId, sentAt: value } = message;
      dispatch(
        coalescedWritesQueued([
          { kind: 'readMark', itemId, projectId, field: 'seenThroughAt', value },
        ]),
      );
    }
  };
}
