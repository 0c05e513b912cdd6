import { delay } from 'typed-redux-saga';
import { MEMBER_PAGE_SIZE } from '../../../domain/memberSearch';
import type { User } from '../../../domain/models';
import { PAGE_SIZE, type Page } from '../../../domain/page';
import { getQueryTerms, parseSearchQuery } from '../../../domain/search';
import { createTopicSelector } from '../../store/selectors/watches';
import {
  invitationsFound,
  membersReceived,
  sentInvitationsReceived,
  usersReceived,
} from '../../store/slices/directory';
import { forkForEach, getRepositories } from '../effects';
import { forkListener } from '../forkListener';

/** The next keystroke replaces the topic, which cancels a search that is still waiting. */
const SEARCH_DEBOUNCE_MS = 200;

const createUsersAction = (page: Page<User>) => usersReceived(page.records);

function* searchMembers(orgId: string, text: string) {
  const { directory } = yield* getRepositories();
  yield* delay(SEARCH_DEBOUNCE_MS);
  yield* forkListener(directory.watchMembersByEmail(orgId, text), createUsersAction);
  const terms = getQueryTerms(parseSearchQuery(text));
  if (terms.length > 0) {
    yield* forkListener(directory.watchMembersByName(orgId, terms), createUsersAction);
  }
}

function* searchInvitations(orgId: string, text: string) {
  const { directory } = yield* getRepositories();
  yield* delay(SEARCH_DEBOUNCE_MS);
  yield* forkListener(directory.watchInvitationsByEmail(orgId, text), page =>
    invitationsFound(page.records),
  );
}

/** Members and invitations, by page or by search, so that no read covers a large organization. */
export function* listenToMembers(orgId: string) {
  const { directory } = yield* getRepositories();
  yield* forkForEach(
    createTopicSelector('members'),
    ({ filter = 'all', pageSize = MEMBER_PAGE_SIZE }) =>
      forkListener(directory.watchMembers(orgId, filter, pageSize), page =>
        membersReceived({ filter, page }),
      ),
  );
  yield* forkForEach(createTopicSelector('sentInvitations'), ({ pageSize = PAGE_SIZE }) =>
    forkListener(directory.watchSentInvitations(orgId, pageSize), sentInvitationsReceived),
  );
  yield* forkForEach(createTopicSelector('memberSearch'), ({ text }) => searchMembers(orgId, text));
  yield* forkForEach(createTopicSelector('invitationSearch'), ({ text }) =>
    searchInvitations(orgId, text),
  );
}
