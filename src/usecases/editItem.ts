import { findState, type ItemEdit } from '../../domain/itemEdits';
import type { Project, WorkItem } from '../../domain/models';
import { getFirstOpenState } from '../../domain/workflow';
import type { AppThunk } from '../store/createStore';
import { createOutboxEntry } from '../store/outboxEntry';
import { writeQueued } from '../store/slices/outbox';
import { toastShown } from '../store/slices/toast';
import { queueWrite } from './queueWrite';

/** Only Reject leads to the rejected state, so an item that was closed from it reopens instead. */
function createUndoButton(item: WorkItem, project: Project, version: number) {
  const wasRejected = item.stateCategory === 'rejected';
  const stateId = wasRejected ? getFirstOpenState(project).id : item.stateId;
  const entry = createOutboxEntry(item, { kind: 'updateItem', version, edit: { stateId } });
  return { label: wasRejected ? 'Reopen' : 'Undo', action: writeQueued(entry) };
}

/** Queues an in-line edit. `version` is the one seen when its chooser opened. Closing offers Undo. */
export function editItem(
  item: WorkItem,
  project: Project,
  version: number,
  edit: ItemEdit,
): AppThunk {
  return dispatch => {
    const refusal = dispatch(queueWrite(item, { kind: 'updateItem', version, edit }));
    const nextState = edit.stateId === undefined ? undefined : findState(project, edit.stateId);
    if (refusal) {
      dispatch(toastShown({ message: refusal }));
    } else if (item.isOpen && nextState?.category === 'done') {
      const button = createUndoButton(item, project, version);
      dispatch(toastShown({ message: `${item.key} moved to ${nextState.name}`, button }));
    }
  };
}
