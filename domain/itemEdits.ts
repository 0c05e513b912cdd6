import type { z } from 'zod';
import type { itemEditSchema } from './itemEditSchema';
import type { Project, WorkItem, WorkflowState } from './models';

/** `title`, `description` and `type` need `canManageProject`; the rest need `canUpdateItem`. */
export type ItemEdit = z.infer<typeof itemEditSchema>;

export function findState(project: Project, stateId: string): WorkflowState | undefined {
  return project.states.find(state => state.id === stateId);
}

/** Returns `item` in `state`, with every field that derives from the state. */
export function moveItemToState(item: WorkItem, state: WorkflowState, now: number): WorkItem {
  const isOpen = state.category !== 'done';
  return {
    ...item,
    stateId: state.id,
    stateCategory: state.category,
    isOpen,
    closedAt: isOpen ? null : (item.closedAt ?? now),
    rejection: state.category === 'rejected' ? item.rejection : null,
  };
}

/**
 * Returns `item` with `edit` applied, for both the server and the optimistic view. The caller
 * validates the edit and sets `version`. An `edit.stateId` that `project` lacks is ignored.
 */
export function applyItemEdit(
  item: WorkItem,
  edit: ItemEdit,
  project: Project,
  now: number,
): WorkItem {
  const { stateId, ...fields } = edit;
  const editedItem = { ...item, ...fields, updatedAt: now };
  const state = stateId === undefined ? undefined : findState(project, stateId);
  return state ? moveItemToState(editedItem, state, now) : editedItem;
}
