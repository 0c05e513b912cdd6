import { chunk, difference } from 'es-toolkit';
import { IN_FILTER_SIZE } from '../../../domain/limits';
import { createSelector } from '../../store/createSelector';
import {
  selectOwnProjectIds,
  selectWatchedProjectAdminIds,
  selectWatchedProjectIds,
} from '../../store/selectors/colleagues';
import { nonAdminUsersReceived, userRemoved, usersReceived } from '../../store/slices/directory';
import { forkForEach, getRepositories } from '../effects';
import { forkListener } from '../forkListener';

/** The user's own projects, plus each other project that an admin has on screen. */
const selectProjectIdChunks = createSelector(
  [selectOwnProjectIds, selectWatchedProjectIds],
  (ownProjectIds, watchedProjectIds) => [
    ...chunk(ownProjectIds, IN_FILTER_SIZE),
    ...difference(watchedProjectIds, ownProjectIds).map(projectId => [projectId]),
  ],
);

/**
 * A query on `projectIds` alone would return every admin of the organization. It excludes them, and
 * those who are members of a project on screen get a listener each.
 */
export function* listenToColleagues(orgId: string) {
  const { directory } = yield* getRepositories();
  yield* forkForEach(selectProjectIdChunks, projectIds =>
    forkListener(directory.watchNonAdminUsers(orgId, projectIds), users =>
      nonAdminUsersReceived({ projectIds, users }),
    ),
  );
  yield* forkForEach(selectWatchedProjectAdminIds, userId =>
    forkListener(
      directory.watchUser(userId),
      user => (user ? usersReceived([user]) : userRemoved(userId)),
      userRemoved(userId),
    ),
  );
}
