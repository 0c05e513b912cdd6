import type { ChatMessage, ChatSummary } from '../../../domain/models';
import { createPreview } from '../../../domain/text';

/** Equal times are ordered by id, so the newest message does not depend on trigger order. */
function precedesLastMessage(message: ChatMessage, summary: ChatSummary): boolean {
  return message.sentAt === summary.lastSentAt
    ? message.id < summary.lastMessageId
    : message.sentAt < summary.lastSentAt;
}

/** Merging the same messages in any order, any number of times, gives the same summary. */
export function mergeChatSummary(summary: ChatSummary | null, message: ChatMessage): ChatSummary {
  const changedAt = Math.max(summary?.changedAt ?? 0, message.updatedAt);
  if (summary && precedesLastMessage(message, summary)) {
    return { ...summary, changedAt };
  }
  return {
    changedAt,
    lastMessageId: message.id,
    lastAuthorId: message.authorId,
    lastPreview: createPreview(message.body),
    lastSentAt: message.sentAt,
  };
}
