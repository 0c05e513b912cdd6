import { AppError } from '../../../domain/errors';
import { findState } from '../../../domain/itemEdits';
import type { Project, WorkflowState } from '../../../domain/models';

/** Returns the state that an edit or a route moves to. Only a reject enters the rejected state. */
export function requireSelectableState(
  project: Project,
  stateId: string,
  field: string,
): WorkflowState {
  const state = findState(project, stateId);
  if (!state) {
    throw new AppError('invalidInput', 'That state no longer exists. Choose another.', field);
  }
  if (state.category === 'rejected') {
    throw new AppError('invalidInput', 'To reject this item, use Reject and give a reason.', field);
  }
  return state;
}
