import { AppError } from '../../../domain/errors';
import { LIMITS, PIN_LIMIT_MESSAGE } from '../../../domain/limits';
import { getUserItemId } from '../../../domain/models';
import { collections } from '../core/collections';
import { withTransaction } from '../core/handlers';
import { getUnarchivedItem } from './access';

export const setPin = withTransaction<'setPin'>(async ({ itemId, pinned }, context) => {
  const { caller, transaction, now } = context;
  const pinReference = collections.pins.doc(getUserItemId(caller.id, itemId));
  if (!pinned) {
    // No item check: a pin of an archived, deleted or unreadable item must stay removable.
    transaction.delete(pinReference);
    return { pinnedAt: null };
  }

  const { project } = await getUnarchivedItem(transaction, caller, itemId);
  const userPins = await transaction.get(collections.pins.where('userId', '==', caller.id));
  const existingPin = userPins.docs.find(snapshot => snapshot.id === pinReference.id)?.data();
  if (existingPin) {
    return { pinnedAt: existingPin.pinnedAt };
  }
  if (userPins.size >= LIMITS.pinsPerUser) {
    throw new AppError('limitReached', PIN_LIMIT_MESSAGE);
  }

  transaction.create(pinReference, {
    id: pinReference.id,
    itemId,
    projectId: project.id,
    userId: caller.id,
    pinnedAt: now,
  });
  return { pinnedAt: now };
});
