import type { WorkItem } from '../../../domain/models';
import type { RootState } from '../rootReducer';
import { selectUserId } from './session';

/** Whether someone else assigned `item` to the user, who has not opened it since. */
export function selectIsNew(state: RootState, item: WorkItem): boolean {
  const userId = selectUserId(state);
  const { byItemId, cursor } = state.readMarks;
  const areMarksLoaded = cursor !== null;
  return (
    areMarksLoaded &&
    item.isOpen &&
    item.assigneeId === userId &&
    item.assignedBy !== userId &&
    item.assignedAt > (byItemId[item.id]?.seenAssignedAt ?? 0)
  );
}
