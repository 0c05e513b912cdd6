import { ERROR_MESSAGES } from '../../domain/errors';
import { LIMITS, PIN_LIMIT_MESSAGE } from '../../domain/limits';
import type { WorkItem } from '../../domain/models';
import type { AppThunk } from '../store/createStore';
import { createOutboxEntry } from '../store/outboxEntry';
import type { RootState } from '../store/rootReducer';
import { selectProject } from '../store/selectors/directory';
import { selectIsPinned, selectPinnedItemIds } from '../store/selectors/pins';
import { itemFound } from '../store/slices/items';
import { writeQueued } from '../store/slices/outbox';
import { toastShown } from '../store/slices/toast';
import { queueWrite } from './queueWrite';

function getPinRefusal(state: RootState, item: WorkItem): string | null {
  if (selectProject(state, item.projectId)?.archived) {
    return ERROR_MESSAGES.archived;
  }
  return selectPinnedItemIds(state).length >= LIMITS.pinsPerUser ? PIN_LIMIT_MESSAGE : null;
}

/** Pins or unpins `item`, and offers Undo. */
export function setPinned(item: WorkItem, pinned: boolean): AppThunk {
  return (dispatch, getState) => {
    if (selectIsPinned(getState(), item.id) === pinned) {
      return;
    }
    const refusal =
      (pinned && getPinRefusal(getState(), item)) ||
      dispatch(queueWrite(item, { kind: 'setPin', pinned }));
    if (refusal) {
      dispatch(toastShown({ message: refusal }));
      return;
    }
    dispatch(itemFound(item));
    const undo = writeQueued(createOutboxEntry(item, { kind: 'setPin', pinned: !pinned }));
    dispatch(
      toastShown({
        message: `${item.key} ${pinned ? 'pinned' : 'unpinned'}`,
        button: { label: 'Undo', action: undo },
      }),
    );
  };
}
