import { isEqual } from 'es-toolkit';
import type { MessageContent } from '../../domain/messageText';
import type { AppThunk } from '../store/createStore';
import type { OutboxItem } from '../store/outboxEntry';
import type { DisplayedMessage } from '../store/selectors/chatMessages';
import { queueWrite } from './queueWrite';

/** A refused message is sent again under a new id. Returns what `queueWrite` returns. */
export function editMessage(
  item: OutboxItem,
  { id, body, mentions, replyToId, sendEntry }: DisplayedMessage,
  content: MessageContent,
): AppThunk<string | null> {
  if (sendEntry?.status === 'refused') {
    return queueWrite(item, { kind: 'sendMessage', ...content, replyToId }, { replacesId: id });
  }
  return isEqual(content, { body, mentions })
    ? () => null
    : queueWrite(item, { kind: 'editMessage', messageId: id, ...content });
}
