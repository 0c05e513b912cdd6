import { union } from 'es-toolkit';
import { AppError } from '../../../domain/errors';
import { collapseWhitespace } from '../../../domain/text';
import { collections } from '../core/collections';
import { findUser } from '../core/documents';
import { withTransaction } from '../core/handlers';
import { writeNotifications } from '../notifications/writeNotifications';
import { getUnarchivedItem } from './access';
import { requireActiveMember } from './recipients';

export const shareItem = withTransaction<'shareItem'>(async (input, context) => {
  const { caller, transaction, now } = context;
  const { itemId, toUserIds, message } = input;
  const { item, project } = await getUnarchivedItem(transaction, caller, itemId);
  if (toUserIds.includes(caller.id)) {
    throw new AppError('invalidInput', 'You cannot share an item with yourself.', 'toUserIds');
  }
  const recipients = await Promise.all(toUserIds.map(userId => findUser(transaction, userId)));
  recipients.forEach(recipient => requireActiveMember(recipient, project, 'toUserIds'));

  const shareReference = collections.shares.doc();
  transaction.create(shareReference, {
    id: shareReference.id,
    itemId,
    projectId: project.id,
    fromUserId: caller.id,
    toUserIds,
    message,
    at: now,
  });
  transaction.update(collections.workItems.doc(itemId), {
    followerIds: union(item.followerIds, [...toUserIds, caller.id]),
  });
  const preview = collapseWhitespace(message);
  writeNotifications(
    transaction,
    { eventId: shareReference.id, type: 'shared', actor: caller, item, preview, at: now },
    toUserIds,
  );
  return null;
});
