import { PAGE_SIZE } from '../../domain/page';
import { coversTime } from '../../domain/unreadMessages';
import type { AppThunk } from '../store/createStore';
import { selectThread } from '../store/selectors/chatMessages';
import { selectOpenChatIds } from '../store/selectors/watches';
import { olderMessagesReceived } from '../store/slices/threads';

const MAX_PAGE_SIZE = 8 * PAGE_SIZE;

/** Adds one page before the oldest loaded message. */
export function loadOlderMessages(itemId: string, pageSize = PAGE_SIZE): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repositories }) => {
    const { messages, hasOlder } = selectThread(getState(), itemId);
    const [oldestMessage] = messages;
    if (oldestMessage && hasOlder) {
      const page = await repositories.chat.fetchMessagesBefore(oldestMessage, pageSize);
      dispatch(olderMessagesReceived({ itemId, beforeId: oldestMessage.id, page }));
    }
  };
}

/** Loads growing pages until the thread reaches back to `epochMs`, or the chat is closed. */
export function loadMessagesAfter(itemId: string, epochMs: number): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const needsPage = () => {
      const thread = selectThread(getState(), itemId);
      const isOpen = selectOpenChatIds(getState()).includes(itemId);
      return isOpen && thread.messages.length > 0 && !coversTime(thread, epochMs);
    };
    let pageSize = PAGE_SIZE;
    while (needsPage()) {
      await dispatch(loadOlderMessages(itemId, pageSize));
      pageSize = Math.min(2 * pageSize, MAX_PAGE_SIZE);
    }
  };
}
