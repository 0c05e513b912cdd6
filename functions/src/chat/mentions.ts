import { compact, difference } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { ChatMessage, WorkItem } from '../../../domain/models';
import { FORMER_MEMBER_NAME } from '../../../domain/people';
import { isActiveMember } from '../../../domain/rights';
import { createPreview } from '../../../domain/text';
import { collections } from '../core/collections';
import { findUser } from '../core/documents';
import { storedNotifications, writeNotifications } from '../notifications/writeNotifications';

/** The users that `message` mentions and that are active members of its project. */
export async function getMentionedMemberIds(
  transaction: Transaction,
  message: ChatMessage,
): Promise<string[]> {
  if (message.deleted || message.mentions.length === 0) {
    return [];
  }
  const [projectSnapshot, ...users] = await Promise.all([
    transaction.get(collections.projects.doc(message.projectId)),
    ...message.mentions.map(userId => findUser(transaction, userId)),
  ]);
  const project = projectSnapshot.data();
  return compact(users)
    .filter(user => project && isActiveMember(user, project))
    .map(user => user.id);
}

/**
 * Notifies those of `mentionedIds` whom `message` has not notified yet, and gives its earlier
 * notifications its current text. It reads, so call it before any other write in `transaction`.
 */
export async function syncMentionNotifications(
  transaction: Transaction,
  item: WorkItem,
  message: ChatMessage,
  mentionedIds: string[],
): Promise<void> {
  if (mentionedIds.length === 0 && message.editedAt === null) {
    return;
  }
  const eventId = `${item.id}_message_${message.id}`;
  const [notificationSnapshots, author] = await Promise.all([
    transaction.get(storedNotifications.where('eventId', '==', eventId)),
    findUser(transaction, message.authorId),
  ]);
  const notifications = notificationSnapshots.docs.map(snapshot => snapshot.data());
  const preview = createPreview(message.body);

  for (const { id } of notifications.filter(notification => notification.preview !== preview)) {
    transaction.update(storedNotifications.doc(id), { preview });
  }

  const actor = author ?? { id: message.authorId, displayName: FORMER_MEMBER_NAME };
  const notifiedIds = notifications.map(notification => notification.userId);
  writeNotifications(
    transaction,
    { eventId, type: 'mention', actor, item, preview, at: message.updatedAt },
    difference(mentionedIds, notifiedIds),
  );
}
