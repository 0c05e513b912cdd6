import { useMemo, useState } from 'react';
import {
  coversTime,
  formatNewMessages,
  isUnread,
  summarizeUnread,
} from '../../../../domain/unreadMessages';
import { useAppSelector } from '../../../hooks/useStore';
import { selectThread } from '../../../store/selectors/chatMessages';
import { selectUserId } from '../../../store/selectors/session';
import { selectSeenThroughAt, selectUnreadChat } from '../../../store/selectors/unreadChat';

export interface UnreadDivider {
  /** The read mark before these messages were read. */
  afterAt: number;
  /** The first new message, or null while it is older than the loaded ones. */
  messageId: string | null;
  label: string;
  /** False once the user has read all of these messages. */
  hasUnread: boolean;
}

interface UnreadRange {
  afterAt: number;
  /** Infinite until the user has read to the end. */
  throughAt: number;
}

/**
 * The latest run of messages that arrived while the user was not reading the end of the chat. It
 * stays in place after they are read, until another run begins or the chat is closed.
 */
export function useUnreadDivider(itemId: string): UnreadDivider | null {
  const userId = useAppSelector(selectUserId);
  const thread = useAppSelector(state => selectThread(state, itemId));
  const unreadAfterAt = useAppSelector(state =>
    state.readMarks.cursor !== null && selectUnreadChat(state, itemId)
      ? selectSeenThroughAt(state, itemId)
      : null,
  );
  const openRange = unreadAfterAt === null ? null : { afterAt: unreadAfterAt, throughAt: Infinity };
  const [range, setRange] = useState<UnreadRange | null>(openRange);

  const isRangeOpen = range?.throughAt === Infinity;
  if (openRange && !isRangeOpen) {
    setRange(openRange);
  } else if (!openRange && isRangeOpen) {
    setRange({ ...range, throughAt: thread.messages.at(-1)?.sentAt ?? 0 });
  }

  return useMemo(() => {
    if (!range) {
      return null;
    }
    const { afterAt, throughAt } = range;
    const messages = thread.messages.filter(message => message.sentAt <= throughAt);
    const unread = summarizeUnread({ ...thread, messages }, userId, afterAt);
    const firstMessage = coversTime(thread, afterAt)
      ? messages.find(message => isUnread(message, userId, afterAt))
      : undefined;
    return (
      unread && {
        afterAt,
        messageId: firstMessage?.id ?? null,
        label: formatNewMessages(unread),
        hasUnread: throughAt === Infinity,
      }
    );
  }, [range, thread, userId]);
}
