import { sortBy } from 'es-toolkit';
import type { z } from 'zod';
import type { threadSchema } from './deviceSchemas';
import type { ChatMessage } from './models';
import { PAGE_SIZE, type Page } from './page';

/** The most messages that a closed chat keeps in order to count its unread ones. */
export const BACKFILL_LIMIT = 4 * PAGE_SIZE;

/** A device's copy of the newest part of one chat. */
export type Thread = z.infer<typeof threadSchema>;

export const EMPTY_THREAD: Thread = { messages: [], hasOlder: true, syncedThroughAt: 0 };

/** Keeps the latest version of each message. Returns `messages` itself when nothing is newer. */
function mergeMessages(messages: ChatMessage[], incoming: ChatMessage[]): ChatMessage[] {
  const messagesById = new Map(messages.map(message => [message.id, message]));
  const newerMessages = incoming.filter(
    message => message.updatedAt > (messagesById.get(message.id)?.updatedAt ?? -1),
  );
  if (newerMessages.length === 0) {
    return messages;
  }
  newerMessages.forEach(message => messagesById.set(message.id, message));
  return sortBy([...messagesById.values()], ['sentAt', 'id']);
}

/** Drops the cached messages before `page` when others may be missing between the two. */
export function mergeNewestPage(thread: Thread, page: Page<ChatMessage>): Thread {
  const pageStartAt = page.records.at(-1)?.sentAt ?? 0;
  const mayHaveGap = page.hasMore && pageStartAt > thread.syncedThroughAt;
  const keptMessages = mayHaveGap
    ? thread.messages.filter(message => message.sentAt >= pageStartAt)
    : thread.messages;
  return {
    ...thread,
    messages: mergeMessages(keptMessages, page.records),
    hasOlder: page.hasMore && (thread.hasOlder || mayHaveGap),
    syncedThroughAt: Math.max(
      thread.syncedThroughAt,
      ...page.records.map(message => message.updatedAt),
    ),
  };
}

/** Ignores `page` unless the thread still starts at `beforeId`, the message it was fetched for. */
export function mergeOlderPage(thread: Thread, beforeId: string, page: Page<ChatMessage>): Thread {
  if (thread.messages[0]?.id !== beforeId) {
    return thread;
  }
  const messages = mergeMessages(thread.messages, page.records);
  return { ...thread, messages, hasOlder: page.hasMore };
}

export function mergeQuotedMessages(thread: Thread, messages: ChatMessage[]): Thread {
  return messages.length > 0
    ? { ...thread, quotedMessages: mergeMessages(thread.quotedMessages ?? [], messages) }
    : thread;
}

/** Ignores changes to messages that are older than the cached range and are not quoted. */
export function mergeChangedMessages(
  thread: Thread,
  changedMessages: ChatMessage[],
  syncedThroughAt: number,
): Thread {
  const rangeStartAt = thread.hasOlder ? (thread.messages[0]?.sentAt ?? 0) : 0;
  const quotedIds = new Set(thread.quotedMessages?.map(message => message.id));
  const changedQuotes = changedMessages.filter(message => quotedIds.has(message.id));
  const changesInRange = changedMessages.filter(message => message.sentAt >= rangeStartAt);
  return {
    ...mergeQuotedMessages(thread, changedQuotes),
    messages: mergeMessages(thread.messages, changesInRange),
    syncedThroughAt: Math.max(thread.syncedThroughAt, syncedThroughAt),
  };
}

/** Whether `latestChanges`, ordered by `updatedAt` descending, ends before reaching `thread`. */
export function mayMissChanges(thread: Thread, latestChanges: Page<ChatMessage>): boolean {
  const oldestChangeAt = latestChanges.records.at(-1)?.updatedAt ?? 0;
  return latestChanges.hasMore && oldestChangeAt > thread.syncedThroughAt;
}

/** Keeps the newest page or, in a backfilled thread, up to `BACKFILL_LIMIT` messages. */
export function trimThread(thread: Thread): Thread {
  const maxLength = thread.isBackfilled ? BACKFILL_LIMIT : PAGE_SIZE;
  return thread.messages.length > maxLength
    ? { ...thread, messages: thread.messages.slice(-maxLength), hasOlder: true, quotedMessages: [] }
    : thread;
}
