import { retry, uniq } from 'es-toolkit';
import { GrpcStatus, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { encodeTimestamps } from '../../../domain/timestamps';
import { collections, getMessageCollection } from '../core/collections';
import { firestore } from '../core/firebase';
import { mergeChatSummary } from './chatSummary';
import { getMentionedMemberIds, syncMentionNotifications } from './mentions';

/** Each conflict means that another write of the item succeeded. */
const MAX_CONFLICT_COUNT = 100;

const conflictSchema = z.object({ code: z.literal(GrpcStatus.FAILED_PRECONDITION) });

async function applyMessage(transaction: Transaction, itemId: string, messageId: string) {
  // A precondition guards the item. Read locks would deadlock the triggers of a burst of messages.
  const [itemSnapshot, messageSnapshot] = await Promise.all([
    collections.workItems.doc(itemId).get(),
    transaction.get(getMessageCollection(itemId).doc(messageId)),
  ]);
  const item = itemSnapshot.data();
  const message = messageSnapshot.data();
  if (!item || !message) {
    return;
  }

  const mentionedIds = await getMentionedMemberIds(transaction, message);
  await syncMentionNotifications(transaction, item, message, mentionedIds);
  transaction.update(
    itemSnapshot.ref,
    encodeTimestamps({
      chat: mergeChatSummary(item.chat, message),
      followerIds: uniq([...item.followerIds, message.authorId, ...mentionedIds]).sort(),
    }),
    { lastUpdateTime: itemSnapshot.updateTime },
  );
}

/**
 * Updates the item's chat summary, its followers and the mention notifications from one message.
 * It reads the stored message instead of the event's copy, so a repeated, late or reordered event
 * cannot restore old text.
 */
export function syncChatMessage(itemId: string, messageId: string): Promise<void> {
  return retry(
    () => firestore.runTransaction(transaction => applyMessage(transaction, itemId, messageId)),
    { retries: MAX_CONFLICT_COUNT, shouldRetry: error => conflictSchema.safeParse(error).success },
  );
}
