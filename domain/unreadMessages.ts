import type { ChatMessage } from './models';
import { PAGE_SIZE } from './page';
import { BACKFILL_LIMIT, type Thread } from './thread';

export interface UnreadChat {
  /** The exact count below 50. A trailing "+" marks a lower bound, as in "50+". */
  label: string;
  hasMention: boolean;
}

export function isUnread(
  { sentAt, authorId, deleted }: Pick<ChatMessage, 'sentAt' | 'authorId' | 'deleted'>,
  userId: string,
  seenThroughAt: number,
): boolean {
  return sentAt > seenThroughAt && authorId !== userId && !deleted;
}

/** Whether `thread` reaches back far enough to hold every message that was sent after `epochMs`. */
export function coversTime(thread: Thread, epochMs: number): boolean {
  return !thread.hasOlder || (thread.messages[0]?.sentAt ?? Infinity) <= epochMs;
}

function listUnreadMessages(thread: Thread, userId: string, seenThroughAt: number) {
  return thread.messages.filter(message => isUnread(message, userId, seenThroughAt));
}

/** Returns null when `thread` holds no unread message. */
export function summarizeUnread(
  thread: Thread,
  userId: string,
  seenThroughAt: number,
): UnreadChat | null {
  const messages = listUnreadMessages(thread, userId, seenThroughAt);
  if (messages.length === 0) {
    return null;
  }
  const isExact = messages.length < PAGE_SIZE && coversTime(thread, seenThroughAt);
  return {
    label: isExact ? `${messages.length}` : `${Math.min(messages.length, PAGE_SIZE)}+`,
    hasMention: messages.some(message => message.mentions.includes(userId)),
  };
}

/** Whether own or deleted messages fill so much of `thread` that the count needs an older page. */
export function needsBackfill(thread: Thread, userId: string, seenThroughAt: number): boolean {
  return (
    !coversTime(thread, seenThroughAt) &&
    thread.messages.length < BACKFILL_LIMIT &&
    listUnreadMessages(thread, userId, seenThroughAt).length < PAGE_SIZE
  );
}

/** "1 new message" or "50+ new messages". */
export function formatNewMessages({ label }: UnreadChat): string {
  return `${label} new ${label === '1' ? 'message' : 'messages'}`;
}
