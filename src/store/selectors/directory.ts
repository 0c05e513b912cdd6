import type { User } from '../../../domain/models';
import { getFallbackName } from '../../../domain/people';
import { createSelector } from '../createSelector';
import type { RootState } from '../rootReducer';
import { selectUserId } from './session';

function sortByName(users: User[]): User[] {
  return [...users].sort((left, right) => left.displayName.localeCompare(right.displayName));
}

export const selectUsersById = (state: RootState) => state.directory.users;

/** By name. The whole organization only if `hasAllMembers` is set. */
export const selectUsers = createSelector([selectUsersById], users =>
  sortByName(Object.values(users)),
);

export const selectProjectsById = (state: RootState) => state.directory.projects;

export const selectProject = (state: RootState, projectId: string | undefined) =>
  projectId === undefined ? undefined : state.directory.projects[projectId];

export const selectUserName = ({ directory }: RootState, userId: string) =>
  directory.users[userId]?.displayName ?? getFallbackName(userId, directory.removedUserIds);

/** Every readable project by name, archived ones included. */
export const selectProjects = createSelector([selectProjectsById], projects =>
  Object.values(projects).sort((left, right) => left.name.localeCompare(right.name)),
);

/** By name, inactive members included. */
export const selectProjectMembers = createSelector(
  [selectProject, selectUsersById],
  (project, users) => sortByName(project?.memberIds.flatMap(userId => users[userId] ?? []) ?? []),
);

/** The projects that list the user as a member. An admin can read more. */
export const selectOwnProjects = createSelector(
  [selectProjects, selectUserId],
  (projects, userId) => projects.filter(project => project.memberIds.includes(userId)),
);
