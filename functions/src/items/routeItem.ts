import { findUser } from '../core/documents';
import { withTransaction } from '../core/handlers';
import { getUpdatableItem } from './access';
import { handOverItem } from './handOverItem';
import { readItemCapacity, requireItemCapacity } from './openItemLimit';
import { requireNewAssignee } from './recipients';
import { requireSelectableState } from './requireSelectableState';

export const routeItem = withTransaction<'routeItem'>(async (input, context) => {
  const { caller, transaction, now } = context;
  const { toUserId, stateId, note } = input;
  const [{ item, project }, newAssignee, capacity] = await Promise.all([
    getUpdatableItem(transaction, caller, input),
    findUser(transaction, toUserId),
    readItemCapacity(toUserId, 1),
  ]);
  requireNewAssignee(newAssignee, project, item);

  const changesState = stateId !== null && stateId !== item.stateId;
  const state = changesState ? requireSelectableState(project, stateId, 'stateId') : undefined;
  if ((state?.category ?? item.stateCategory) !== 'done') {
    requireItemCapacity(capacity, 1, 'toUserId');
  }

  const { version } = handOverItem(transaction, item, {
    kind: 'route',
    actor: caller,
    toUserId,
    reason: note,
    state,
    now,
  });
  return { version };
});
