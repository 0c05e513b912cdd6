import { difference } from 'es-toolkit';
import { createSelector } from '../createSelector';
import type { RootState } from '../rootReducer';
import { selectOwnProjects, selectProjectsById } from './directory';
import { selectUserId } from './session';
import { selectWatchedTopics } from './watches';

export const selectOwnProjectIds = createSelector([selectOwnProjects], projects =>
  projects.map(project => project.id).sort(),
);

/** The projects whose members a screen shows. An admin need not be one of them. */
export const selectWatchedProjectIds = createSelector(
  [selectWatchedTopics, (state: RootState) => state.items.byId],
  (topics, items) =>
    topics.flatMap(topic => {
      if (topic.name === 'item') {
        return items[topic.itemId]?.projectId ?? [];
      }
      return topic.name === 'projectUsers' ? topic.projectId : [];
    }),
);

/** Selects the other members of the given projects that `watchNonAdminUsers` has left out. */
function createAdminIdsSelector(selectProjectIds: (state: RootState) => string[]) {
  return createSelector(
    [
      selectProjectIds,
      selectProjectsById,
      (state: RootState) => state.directory.nonAdminIdsByProjectId,
      selectUserId,
    ],
    (projectIds, projects, nonAdminIdsByProjectId, userId) =>
      projectIds.flatMap(projectId => {
        const memberIds = projects[projectId]?.memberIds ?? [];
        const nonAdminIds = nonAdminIdsByProjectId[projectId];
        return nonAdminIds ? difference(memberIds, [...nonAdminIds, userId]) : [];
      }),
  );
}

export const selectOwnProjectAdminIds = createAdminIdsSelector(selectOwnProjectIds);

export const selectWatchedProjectAdminIds = createAdminIdsSelector(selectWatchedProjectIds);
