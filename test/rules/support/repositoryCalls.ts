import { range } from 'es-toolkit';
import { IN_FILTER_SIZE } from '../../../domain/limits';
import { PAGE_SIZE } from '../../../domain/page';
import { createRepositories } from '../../../src/repositories';
import type { FirebaseClient } from '../../../src/repositories/firebaseClient';
import type { Subscribe } from '../../../src/repositories/Subscribe';
import { createMessage, createUser, TODAY } from '../../support/factories';
import { EDIT_COMMENT, EDIT_MESSAGE, MARK_NOTIFICATION } from '../cases/clientWrites';
import { createActor } from './actors';
import { ITEM_ADDRESS, LEAD_ID, OWNER_ID, PAST } from './documents';
import type { RulesEnvironment } from './rulesEnvironment';

const PROJECT_IDS = range(IN_FILTER_SIZE).map(index => `project-${index + 1}`);
const PROJECT_SCOPE = { projectIds: PROJECT_IDS, orgId: null };
const ORGANIZATION_SCOPE = { projectIds: PROJECT_IDS, orgId: 'org-1' };

/** The owner, as a member of as many projects as one query can name. */
const REPOSITORY_USER = createActor({ projectIds: PROJECT_IDS });

/** The documents that `ARGUMENTS_BY_METHOD` refers to. */
export const REPOSITORY_DOCUMENTS = {
  ...REPOSITORY_USER.documents,
  [EDIT_MESSAGE.path]: EDIT_MESSAGE.storedFields,
  [EDIT_COMMENT.path]: EDIT_COMMENT.storedFields,
  [MARK_NOTIFICATION.path]: MARK_NOTIFICATION.storedFields,
};

const POST = { ...ITEM_ADDRESS, id: 'new-post', authorId: OWNER_ID, body: 'On my way.' };

/** Valid arguments for every repository method that reaches Firestore. */
export const ARGUMENTS_BY_METHOD: Record<string, unknown[]> = {
  'chat.watchNewestMessages': ['item-1'],
  'chat.watchEditedMessages': ['item-1', PAST],
  'chat.watchChangedMessages': ['item-1', PAST],
  'chat.fetchNewestMessages': ['item-1'],
  'chat.fetchChangedMessages': ['item-1', PAST],
  'chat.fetchMessagesBefore': [createMessage(), PAGE_SIZE],
  'chat.fetchMessage': ['item-1', 'message-1'],
  'chat.createMessage': [{ ...POST, mentions: [LEAD_ID], replyToId: 'message-1' }],
  'chat.editMessage': ['item-1', 'message-1', { body: 'Almost there.', mentions: [] }],
  'chat.deleteMessage': ['item-1', 'message-1'],
  'comments.watchComments': [ITEM_ADDRESS, 'comment', PAGE_SIZE],
  'comments.fetchComment': ['comment-1'],
  'comments.createComment': [{ ...POST, kind: 'status' }],
  'comments.editComment': ['comment-1', 'Almost there.'],
  'comments.deleteComment': ['comment-1'],
  'connection.watchLiveness': [OWNER_ID],
  'connection.probeServer': [OWNER_ID],
  'directory.watchUser': [OWNER_ID],
  'directory.fetchUser': [OWNER_ID],
  'directory.saveDisplayName': [OWNER_ID, 'Maya Lindqvist'],
  'directory.watchMembers': ['org-1', 'all', PAGE_SIZE],
  'directory.watchMembersByName': ['org-1', ['maya', 'chen']],
  'directory.watchMembersByEmail': ['org-1', 'maya'],
  'directory.watchNonAdminUsers': ['org-1', PROJECT_IDS],
  'directory.watchOrganization': ['org-1'],
  'directory.watchProjects': [PROJECT_IDS],
  'directory.watchChangedProjects': ['org-1', PAST],
  'directory.fetchProject': ['project-1'],
  'directory.watchSentInvitations': ['org-1', PAGE_SIZE],
  'directory.watchInvitationsByEmail': ['org-1', 'maya'],
  'directory.watchReceivedInvitations': [createUser().email],
  'history.watchRouteEvents': [ITEM_ADDRESS, PAGE_SIZE],
  'history.watchItemChanges': [ITEM_ADDRESS, PAGE_SIZE],
  'history.watchTimeEntries': [ITEM_ADDRESS, PAGE_SIZE],
  'history.watchOwnTimeEntries': [OWNER_ID, PROJECT_SCOPE, TODAY],
  'items.watchItem': ['item-1'],
  'items.fetchItem': ['item-1'],
  'items.fetchItemByKey': ['project-1', 'OPS-1'],
  'items.watchAssignedItems': [OWNER_ID, PROJECT_SCOPE],
  'items.watchConversations': [OWNER_ID, PROJECT_SCOPE, PAGE_SIZE],
  'items.watchPins': [OWNER_ID],
  'items.watchShares': [OWNER_ID, PAGE_SIZE],
  'notifications.watchRecent': [OWNER_ID, PAGE_SIZE],
  'notifications.watchUnread': [OWNER_ID],
  'notifications.setRead': ['notification-1', true],
  'readMarks.watchOwnMarks': [OWNER_ID, PAST],
  'readMarks.watchItemMarks': [ITEM_ADDRESS],
  'readMarks.advanceMark': [OWNER_ID, ITEM_ADDRESS, 'seenThroughAt', PAST],
  'readMarks.setTyping': [OWNER_ID, ITEM_ADDRESS, true],
  'settings.watchSettings': [OWNER_ID],
  'settings.saveSetting': [OWNER_ID, { group: 'mutedItems', name: 'item-1', value: false }],
  'settings.savePushToken': [OWNER_ID, 'token-1'],
};

/** The methods that take a `ProjectScope`, with an admin's arguments. */
export const ORGANIZATION_SCOPE_CALLS = Object.entries(ARGUMENTS_BY_METHOD)
  .filter(([, values]) => values.includes(PROJECT_SCOPE))
  .map(([method, values]) => ({
    method,
    values: values.map(value => (value === PROJECT_SCOPE ? ORGANIZATION_SCOPE : value)),
  }));

/** The real repositories on a Firestore connection alone: Auth and Functions are not available. */
export function connectRepositories(environment: RulesEnvironment) {
  const firestore = environment.getClient(REPOSITORY_USER);
  return createRepositories({ firestore } as FirebaseClient);
}

export function readFirstValue<Value>(subscribe: Subscribe<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const unsubscribe = subscribe(value => {
      unsubscribe();
      resolve(value);
    }, reject);
  });
}

/** Calls `methodPath` with `values`, and settles when the server has answered. */
export async function callMethod(
  repositories,
  methodPath: string,
  values = ARGUMENTS_BY_METHOD[methodPath],
): Promise<void> {
  const [repositoryName, methodName] = methodPath.split('.');
  const result = repositories[repositoryName][methodName](...values);
  await (typeof result === 'function' ? readFirstValue(result) : result);
}
