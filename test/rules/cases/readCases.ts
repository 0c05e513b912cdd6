import {
  collectionGroup,
  getDocFromServer,
  getDocsFromServer,
  query,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import { createInvitation, createShare, createUser } from '../../support/factories';
import { ACTORS, createActor, RESET_TIME } from '../support/actors';
import { ARCHIVED_PROJECT, DELETED_ITEM, OWNER_ID, toFields } from '../support/documents';
import type { Outcome, RuleCase } from '../support/ruleCase';
import { getCollectionId } from '../support/sources';
import { ACCESS_TABLE } from './accessTable';
import { CREATE_COMMENT, CREATE_MESSAGE, CREATE_READ_MARK } from './clientWrites';

/** By default, the owner gets the document at `path`. */
function createReadCase(
  expected: Outcome,
  title: string,
  path: string,
  overrides: Partial<RuleCase> = {},
): RuleCase {
  const defaults = { actor: ACTORS.owner, documents: {}, sendRequest: getDocFromServer };
  return { ...defaults, expected, title, path, ...overrides };
}

function createListRequest(...filters: QueryConstraint[]): RuleCase['sendRequest'] {
  return ({ parent }) => getDocsFromServer(query(parent, ...filters));
}

const PROFILE_PATH = `users/${OWNER_ID}`;
const INVITATION_PATH = 'invitations/invitation-1';
const ITEM_PATH = 'workItems/item-1';

const { email: invitedEmail } = createInvitation();
const listReceivedInvitations = createListRequest(where('email', '==', invitedEmail));
const listOwnMarks = createListRequest(where('userId', '==', OWNER_ID));
const invitee = createActor({ orgId: null, projectIds: [], email: invitedEmail });

const SESSION_CASES = [
  createReadCase('allowed', 'a token issued after the password reset', ITEM_PATH, {
    actor: createActor(
      { validAfter: RESET_TIME },
      { validAfter: RESET_TIME, auth_time: RESET_TIME },
    ),
  }),
  createReadCase('denied', 'a token issued before the reset and redeemed after it', ITEM_PATH, {
    actor: createActor({ validAfter: RESET_TIME }, { validAfter: 0, auth_time: RESET_TIME + 60 }),
  }),
  createReadCase('denied', 'a custom token without a validAfter claim', ITEM_PATH, {
    actor: createActor({}, { validAfter: undefined }),
  }),
  createReadCase('denied', 'a custom token whose user document is gone', ITEM_PATH, {
    documents: { [PROFILE_PATH]: null },
  }),
  createReadCase('denied', "a deactivated admin's list of invitations", INVITATION_PATH, {
    actor: createActor({ role: 'admin', active: false }),
    sendRequest: createListRequest(where('orgId', '==', 'org-1')),
  }),
];

const NO_ORGANIZATION_CASES = [
  createReadCase('allowed', "an invitee's get of their profile", PROFILE_PATH, { actor: invitee }),
  createReadCase('denied', "an invitee's get of another invitee", 'users/stranger', {
    actor: invitee,
    documents: { 'users/stranger': toFields(createUser({ id: 'stranger', orgId: null })) },
  }),
  createReadCase('denied', "an invitee's list of all invitees", PROFILE_PATH, {
    actor: invitee,
    sendRequest: createListRequest(where('orgId', '==', null)),
  }),
  createReadCase('allowed', "an invitee's list of their invitations", INVITATION_PATH, {
    actor: invitee,
    sendRequest: listReceivedInvitations,
  }),
  createReadCase('denied', "a list of invitations by the token's address alone", INVITATION_PATH, {
    actor: createActor({}, { email: invitedEmail }),
    sendRequest: listReceivedInvitations,
  }),
];

const TOP_LEVEL_PATHS = ACCESS_TABLE.map(row => row.path).filter(
  path => path.split('/').length === 2,
);

const QUERY_CASES = [
  ...TOP_LEVEL_PATHS.map(path =>
    createReadCase('denied', `an admin's unfiltered list of ${getCollectionId(path)}`, path, {
      actor: ACTORS.admin,
      sendRequest: createListRequest(),
    }),
  ),
  createReadCase('denied', 'a list of items that names one foreign project', ITEM_PATH, {
    sendRequest: createListRequest(where('projectId', 'in', ['project-1', 'project-2'])),
  }),
  createReadCase('denied', 'a list of assigned items that names no project', ITEM_PATH, {
    sendRequest: createListRequest(where('assigneeId', '==', OWNER_ID)),
  }),
  createReadCase('denied', 'a collection group query of messages', CREATE_MESSAGE.path, {
    sendRequest: ({ firestore }) => getDocsFromServer(collectionGroup(firestore, 'chatMessages')),
  }),
  createReadCase('allowed', "a removed member's list of their read marks", CREATE_READ_MARK.path, {
    actor: ACTORS.removedMember,
    sendRequest: listOwnMarks,
  }),
  createReadCase('denied', "an admin's list of a user's read marks", CREATE_READ_MARK.path, {
    actor: ACTORS.admin,
    sendRequest: listOwnMarks,
  }),
];

const ORGANIZATION_LIST_CASES = ['projects/project-1', ITEM_PATH, 'timeEntries/entry-1'].flatMap(
  path =>
    Object.entries(ACTORS).map(([actorName, actor]) =>
      createReadCase(
        actorName === 'admin' ? 'allowed' : 'denied',
        `a list of the organization's ${getCollectionId(path)} by ${actorName}`,
        path,
        { actor, sendRequest: createListRequest(where('orgId', '==', 'org-1')) },
      ),
    ),
);

const LIFECYCLE_CASES = [
  createReadCase('denied', "a removed sender's get of a share", 'shares/share-1', {
    actor: ACTORS.removedMember,
    documents: { 'shares/share-1': toFields(createShare({ fromUserId: OWNER_ID, toUserIds: [] })) },
  }),
  createReadCase('allowed', 'a get of the absent probe', `${PROFILE_PATH}/private/probe`),
  createReadCase('denied', 'a get of an unknown private document', `${PROFILE_PATH}/private/other`),
  createReadCase('allowed', 'a get of an absent comment', CREATE_COMMENT.path),
  createReadCase('allowed', 'a get of an absent message', CREATE_MESSAGE.path),
  createReadCase('denied', 'a get of a deleted item', ITEM_PATH, { documents: DELETED_ITEM }),
  createReadCase('denied', "a list of a deleted item's messages", CREATE_MESSAGE.path, {
    documents: DELETED_ITEM,
    sendRequest: createListRequest(),
  }),
  createReadCase('allowed', "a list of an archived project's messages", CREATE_MESSAGE.path, {
    documents: ARCHIVED_PROJECT,
    sendRequest: createListRequest(),
  }),
];

/** Reads that the access table, with one document and one filter a row, cannot express. */
export const READ_CASES = [
  ...SESSION_CASES,
  ...NO_ORGANIZATION_CASES,
  ...QUERY_CASES,
  ...ORGANIZATION_LIST_CASES,
  ...LIFECYCLE_CASES,
];
