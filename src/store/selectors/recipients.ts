import type { WorkItem } from '../../../domain/models';
import { canReceiveItem, isActiveMember } from '../../../domain/rights';
import { createSelector } from '../createSelector';
import type { RootState } from '../rootReducer';
import { selectProject, selectProjectMembers } from './directory';
import { selectUserId } from './session';

const selectItemProject = (state: RootState, item: WorkItem) =>
  selectProject(state, item.projectId);
const selectItemMembers = (state: RootState, item: WorkItem) =>
  selectProjectMembers(state, item.projectId);

/** Who `item` can be routed or rejected to, by name. */
export const selectHandOverRecipients = createSelector(
  [selectItemMembers, selectItemProject, (_state: RootState, item: WorkItem) => item],
  (members, project, item) =>
    members.filter(user => project && canReceiveItem(user, project, item)),
);

/** Who `item` can be shared with, by name. */
export const selectShareRecipients = createSelector(
  [selectItemMembers, selectItemProject, selectUserId],
  (members, project, userId) =>
    members.filter(user => project && isActiveMember(user, project) && user.id !== userId),
);
