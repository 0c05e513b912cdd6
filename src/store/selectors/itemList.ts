import { findState } from '../../../domain/itemEdits';
import type { WorkItem } from '../../../domain/models';
import { canManageProject } from '../../../domain/rights';
import type { RootState } from '../rootReducer';

/** Whether the user can create, edit, delete and reassign the items of `projectId`. */
export function selectCanManageItems(
  { directory, session }: RootState,
  projectId: string,
): boolean {
  const project = directory.projects[projectId];
  return (
    !!session.profile &&
    !!project &&
    !project.archived &&
    canManageProject(session.profile, project)
  );
}

/** Whether the server has yet to move `item` after a workflow change or a member's removal. */
export function selectIsAwaitingSweep({ directory }: RootState, item: WorkItem): boolean {
  const project = directory.projects[item.projectId];
  if (!project) {
    return false;
  }
  const category = findState(project, item.stateId)?.category;
  // A deleted account is not in the directory, and keeps its items.
  const hasRemovedAssignee =
    item.assigneeId in directory.users && !project.memberIds.includes(item.assigneeId);
  return category !== item.stateCategory || (item.isOpen && hasRemovedAssignee);
}
