import { uniq } from 'es-toolkit';
import { encodeTimestamps } from '../../../domain/timestamps';
import { collections, getMessageCollection } from '../core/collections';
import { firestore } from '../core/firebase';
import { mergeChatSummary } from './chatSummary';
import { getMentionedMemberIds, syncMentionNotifications } from './mentions';

/**
 * Updates the item's chat summary, its followers and the mention notifications from one message.
 * It reads the stored message instead of the event's copy, so a repeated, late or reordered event
 * cannot restore old text.
 */
export function syncChatMessage(itemId: string, messageId: string): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const [itemSnapshot, messageSnapshot] = await Promise.all([
      transaction.get(collections.workItems.doc(itemId)),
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
    );
  });
}
