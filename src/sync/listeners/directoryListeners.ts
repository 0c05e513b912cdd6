import { chunk, compact, difference } from 'es-toolkit';
import { fork } from 'typed-redux-saga';
import { IN_FILTER_SIZE } from '../../../domain/limits';
import { createSelector } from '../../store/createSelector';
import type { RootState } from '../../store/rootReducer';
import { selectOwnProjects } from '../../store/selectors/directory';
import { selectOrgId, selectProjectScopes } from '../../store/selectors/session';
import { selectWatchedTopics } from '../../store/selectors/watches';
import {
  organizationReceived,
  ownInvitationsReceived,
  usersReceived,
} from '../../store/slices/directory';
import { forkForEach, getRepositories } from '../effects';
import { forkListener } from '../forkListener';
import { listenToMembers } from './memberListeners';
import { listenToProjects } from './projectListeners';
import { fetchReferencedUsers } from './referencedUsers';

const selectOwnProjectIds = createSelector([selectOwnProjects], projects =>
  projects.map(project => project.id).sort(),
);

/** The user's own projects, plus each other project that an admin has on screen. */
function selectColleagueProjectChunks(state: RootState): string[][] {
  const ownProjectIds = selectOwnProjectIds(state);
  const watchedProjectIds = selectWatchedTopics(state).flatMap(topic => {
    if (topic.name === 'item') {
      return state.items.byId[topic.itemId]?.projectId ?? [];
    }
    return topic.name === 'projectUsers' ? topic.projectId : [];
  });
  return [
    ...chunk(ownProjectIds, IN_FILTER_SIZE),
    ...difference(watchedProjectIds, ownProjectIds).map(projectId => [projectId]),
  ];
}

/** Only a user without projects can accept an invitation. */
function selectInvitableEmails({ session: { profile } }: RootState): string[] {
  return profile?.projectIds.length === 0 ? [profile.email] : [];
}

function* listenToOrganization(orgId: string) {
  const { directory } = yield* getRepositories();
  yield* forkListener(directory.watchOrganization(orgId), organizationReceived);
  yield* forkForEach(selectProjectScopes, listenToProjects);
  yield* forkForEach(selectColleagueProjectChunks, projectIds =>
    forkListener(directory.watchProjectUsers(orgId, projectIds), usersReceived),
  );
  yield* fork(listenToMembers, orgId);
  yield* fork(fetchReferencedUsers);
}

export function* listenToDirectory() {
  const { directory } = yield* getRepositories();
  yield* forkForEach(state => compact([selectOrgId(state)]), listenToOrganization);
  yield* forkForEach(selectInvitableEmails, email =>
    forkListener(directory.watchReceivedInvitations(email), ownInvitationsReceived),
  );
}
