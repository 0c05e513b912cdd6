import { compact } from 'es-toolkit';
import { fork } from 'typed-redux-saga';
import type { RootState } from '../../store/rootReducer';
import { selectOrgId, selectProjectScopes } from '../../store/selectors/session';
import { organizationReceived, ownInvitationsReceived } from '../../store/slices/directory';
import { forkForEach, getRepositories } from '../effects';
import { forkListener } from '../forkListener';
import { listenToColleagues } from './colleagueListeners';
import { listenToMembers } from './memberListeners';
import { listenToProjects } from './projectListeners';
import { fetchReferencedUsers } from './referencedUsers';

/** Only a user without projects can accept an invitation. */
function selectInvitableEmails({ session: { profile } }: RootState): string[] {
  return profile?.projectIds.length === 0 ? [profile.email] : [];
}

function* listenToOrganization(orgId: string) {
  const { directory } = yield* getRepositories();
  yield* forkListener(directory.watchOrganization(orgId), organizationReceived);
  yield* forkForEach(selectProjectScopes, listenToProjects);
  yield* fork(listenToColleagues, orgId);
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
