import { where, type QueryConstraint } from 'firebase/firestore';
import * as factories from '../../support/factories';
import type { ActorName } from '../support/actors';
import { createProjectFields, OWNER_ID, toFields, type Fields } from '../support/documents';
import * as writes from './clientWrites';

export type Operation = 'get' | 'list' | 'create' | 'update' | 'delete';

export interface AccessRow {
  /** A document of the collection that belongs to the owner. */
  path: string;
  storedFields: Fields;
  /** The narrowest filter that a `list` could be allowed with. */
  filter?: QueryConstraint;
  /** Valid contents for a `create` and an `update`. Both default to `storedFields`. */
  createFields?: Fields;
  updateFields?: Fields;
  /** Every other combination of operation and actor is expected to be denied. */
  allowed: Partial<Record<Operation, ActorName[]>>;
}

const PROJECT_USERS: ActorName[] = ['member', 'owner', 'lead', 'admin'];
const ORGANIZATION_USERS: ActorName[] = [...PROJECT_USERS, 'colleague', 'removedMember'];
const AUTHOR: ActorName[] = ['owner'];
/** Personal documents stay with their owner after a removal from the project. */
const OWNER: ActorName[] = ['owner', 'removedMember'];

const PROJECT_READS = { get: PROJECT_USERS, list: PROJECT_USERS };
const BY_PROJECT = where('projectId', '==', 'project-1');
const BY_ORGANIZATION = where('orgId', '==', 'org-1');
const BY_OWNER = where('userId', '==', OWNER_ID);

function createReadOnlyRow(path: string, storedFields: Fields): AccessRow {
  return { path, storedFields, filter: BY_PROJECT, allowed: PROJECT_READS };
}

function getTarget(update: { path: string; storedFields: Fields; fields: Fields }) {
  return { path: update.path, storedFields: update.storedFields, updateFields: update.fields };
}

const CLIENT_ROWS: AccessRow[] = [
  {
    path: 'organizations/org-1',
    storedFields: toFields(factories.createOrganization()),
    allowed: { get: ORGANIZATION_USERS },
  },
  {
    ...getTarget(writes.RENAME_USER),
    filter: BY_ORGANIZATION,
    allowed: {
      get: [...ORGANIZATION_USERS, 'deactivated'],
      list: ORGANIZATION_USERS,
      update: OWNER,
    },
  },
  {
    ...getTarget(writes.UPDATE_SETTINGS),
    allowed: { get: OWNER, create: OWNER, update: OWNER },
  },
  {
    ...getTarget(writes.UPDATE_SETTINGS),
    path: `users/${OWNER_ID}/private/probe`,
    allowed: { get: OWNER },
  },
  {
    path: 'invitations/invitation-1',
    storedFields: toFields(factories.createInvitation({ email: factories.createUser().email })),
    filter: BY_ORGANIZATION,
    allowed: { get: [...OWNER, 'admin'], list: ['admin'] },
  },
  createReadOnlyRow('projects/project-1', createProjectFields()),
  createReadOnlyRow('workItems/item-1', toFields(factories.createItem())),
  createReadOnlyRow('routeEvents/event-1', toFields(factories.createRouteEvent())),
  createReadOnlyRow('itemChanges/change-1', toFields(factories.createItemChange())),
  createReadOnlyRow('timeEntries/entry-1', toFields(factories.createTimeEntry())),
  {
    ...getTarget(writes.EDIT_MESSAGE),
    createFields: writes.CREATE_MESSAGE.fields,
    allowed: { ...PROJECT_READS, create: AUTHOR, update: AUTHOR },
  },
  {
    ...getTarget(writes.EDIT_COMMENT),
    filter: BY_PROJECT,
    createFields: writes.CREATE_COMMENT.fields,
    allowed: { ...PROJECT_READS, create: AUTHOR, update: AUTHOR, delete: AUTHOR },
  },
  {
    ...getTarget(writes.UPDATE_READ_MARK),
    filter: BY_PROJECT,
    createFields: writes.CREATE_READ_MARK.fields,
    allowed: {
      get: [...PROJECT_USERS, ...OWNER],
      list: PROJECT_USERS,
      create: AUTHOR,
      update: AUTHOR,
    },
  },
  {
    ...getTarget(writes.MARK_NOTIFICATION),
    filter: BY_OWNER,
    allowed: { get: OWNER, list: OWNER, update: OWNER },
  },
  {
    path: `pins/${factories.createPin().id}`,
    storedFields: toFields(factories.createPin()),
    filter: BY_OWNER,
    allowed: { get: OWNER, list: OWNER },
  },
  {
    // Sent by the lead to the owner.
    path: 'shares/share-1',
    storedFields: toFields(factories.createShare()),
    filter: where('toUserIds', 'array-contains', OWNER_ID),
    allowed: { get: [...OWNER, 'lead'], list: OWNER },
  },
];

/** Collections that only the functions use. */
const SERVER_COLLECTIONS = [
  'assignmentCounters',
  'codeMailCounters',
  'invitationMailLogs',
  'itemCounters',
  'mailJobs',
  'receipts',
  'searchTerms',
  'sweepJobs',
  'verificationCodes',
];

/** Each document carries the id and the fields by which other collections grant access. */
const SERVER_ROWS: AccessRow[] = SERVER_COLLECTIONS.map(collectionId => ({
  path: `${collectionId}/${OWNER_ID}`,
  storedFields: { userId: OWNER_ID, orgId: 'org-1', projectId: 'project-1' },
  filter: BY_PROJECT,
  allowed: {},
}));

export const ACCESS_TABLE = [...CLIENT_ROWS, ...SERVER_ROWS];
