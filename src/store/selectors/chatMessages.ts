import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ChatMessage } from '../../../domain/models';
import { EMPTY_THREAD } from '../../../domain/thread';
import { createSelector } from '../createSelector';
import type { OutboxEntry } from '../outboxEntry';
import type { RootState } from '../rootReducer';
import { createEntrySelector, type OutboxEntryOf } from './outbox';
import { selectUserId } from './session';

/** A stored or queued message, with the user's queued edits applied. */
export interface DisplayedMessage extends Omit<ChatMessage, 'clientId' | 'updatedAt'> {
  /** Set until the server's copy is in the store. `sentAt` is then this device's time. */
  sendEntry?: OutboxEntry;
  /** The latest queued edit or deletion. */
  changeEntry?: OutboxEntry;
}

export type DeliveryStatus = 'sending' | 'sent' | 'notSent';

const DELIVERY_STATUSES: Record<OutboxEntry['status'], DeliveryStatus> = {
  pending: 'sending',
  postponed: 'notSent',
  refused: 'notSent',
  delivered: 'sent',
};

/** The outbox entry that decides the delivery status of `message`. */
export function getDeliveryEntry(message: DisplayedMessage): OutboxEntry | undefined {
  return message.sendEntry ?? message.changeEntry;
}

export function getDeliveryStatus(message: DisplayedMessage): DeliveryStatus {
  return DELIVERY_STATUSES[getDeliveryEntry(message)?.status ?? 'delivered'];
}

type ChatEntry = OutboxEntryOf<'sendMessage' | 'editMessage' | 'deleteMessage'>;

export const selectChatEntries = createEntrySelector('sendMessage', 'editMessage', 'deleteMessage');

// Memoized, so that a message keeps its identity and its bubble is not rendered again.
const applyEntry = weakMapMemoize(
  (
    entry: ChatEntry,
    authorId: string,
    message?: DisplayedMessage,
  ): DisplayedMessage | undefined => {
    const { id, itemId, projectId, write, queuedAt } = entry;
    if (write.kind === 'sendMessage') {
      const { body, mentions, replyToId } = write;
      const fields = { id, itemId, projectId, authorId, body, mentions, replyToId };
      return (
        message ?? { ...fields, deleted: false, sentAt: queuedAt, editedAt: null, sendEntry: entry }
      );
    }
    if (!message || entry.status === 'refused') {
      return message;
    }
    const content =
      write.kind === 'editMessage'
        ? { body: write.body, mentions: write.mentions }
        : { body: '', mentions: [], deleted: true };
    return { ...message, ...content, editedAt: queuedAt, changeEntry: entry };
  },
);

/** The stored messages in the server's order, then the queued ones in the order typed. */
export function overlayChatEntries(
  storedMessages: ChatMessage[],
  entries: ChatEntry[],
  userId: string,
): DisplayedMessage[] {
  if (entries.length === 0) {
    return storedMessages;
  }
  const messagesById = new Map<string, DisplayedMessage>(
    storedMessages.map(message => [message.id, message]),
  );
  for (const entry of entries) {
    const messageId = entry.write.kind === 'sendMessage' ? entry.id : entry.write.messageId;
    const message = applyEntry(entry, userId, messagesById.get(messageId));
    if (message) {
      messagesById.set(messageId, message);
    }
  }
  return [...messagesById.values()];
}

export const selectThread = (state: RootState, itemId: string) =>
  state.threads[itemId] ?? EMPTY_THREAD;

export const selectMessages = createSelector(
  [
    (state: RootState, itemId: string) => selectThread(state, itemId).messages,
    selectChatEntries,
    selectUserId,
    (_state: RootState, itemId: string) => itemId,
  ],
  (messages, entries, userId, itemId) => {
    const itemEntries = entries.filter(entry => entry.itemId === itemId);
    return overlayChatEntries(messages, itemEntries, userId);
  },
);

/** Also finds a quoted message that is older than the loaded ones. */
export function selectMessage(
  state: RootState,
  itemId: string,
  messageId: string,
): DisplayedMessage | undefined {
  const hasId = ({ id }: { id: string }) => id === messageId;
  return (
    selectMessages(state, itemId).find(hasId) ??
    selectThread(state, itemId).quotedMessages?.find(hasId)
  );
}
