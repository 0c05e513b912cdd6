import { chunk } from 'es-toolkit';
import { select } from 'typed-redux-saga';
import { IN_FILTER_SIZE } from '../../../domain/limits';
import type { ProjectScope } from '../../../domain/models';
import type { RootState } from '../../store/rootReducer';
import { changedProjectsReceived, projectsReceived } from '../../store/slices/directory';
import { getRepositories } from '../effects';
import { forkListener } from '../forkListener';
import { rewindCursor } from './cursor';

function* listenToProjectIds(projectIds: string[]) {
  const { directory } = yield* getRepositories();
  for (const ids of chunk(projectIds, IN_FILTER_SIZE)) {
    yield* forkListener(directory.watchProjects(ids), projectsReceived);
  }
}

/** An admin reads every project once, and afterwards only the changed and the uncached ones. */
export function* listenToProjects({ orgId, projectIds }: ProjectScope) {
  if (orgId === null) {
    return yield* listenToProjectIds(projectIds);
  }

  const { directory } = yield* getRepositories();
  const { projects, projectCursor } = yield* select((state: RootState) => state.directory);
  yield* forkListener(
    directory.watchChangedProjects(orgId, rewindCursor(projectCursor)),
    changedProjectsReceived,
  );
  if (projectCursor > 0) {
    yield* listenToProjectIds(projectIds.filter(projectId => !(projectId in projects)));
  }
}
