import type { OperationInput, OperationName } from '../../../domain/operations';
import { getStateDrafts } from '../../../domain/workflow';
import { auth } from '../../../functions/src/core/firebase';
import { createProject, TODAY } from '../../support/factories';
import { createRandomId } from '../support/seedTeam';
import {
  ACTIVE_USERS,
  ANY_ADMIN,
  AUTHOR,
  createSessionPolicy,
  createUniformPolicy,
  ITEM_UPDATERS,
  OWN_ADMIN,
  PROJECT_MANAGERS,
  PROJECT_USERS,
  type Policy,
} from './policies';
import type { Scenario, TargetIds } from './scenario';

export interface OperationRow {
  title: string;
  operation: OperationName;
  policy: Policy;
  /** Returns a valid input. Optional fields are set too, so that the property tests reach them. */
  createInput(ids: TargetIds): object;
  /** Adds what the request needs beyond the scenario's documents. */
  prepare?(scenario: Scenario): Promise<unknown>;
}

function defineRow<Name extends OperationName>(
  operation: Name,
  policy: Policy,
  createInput: (ids: TargetIds) => OperationInput<Name>,
  options: Partial<Pick<OperationRow, 'title' | 'prepare'>> = {},
): OperationRow {
  return { title: operation, operation, policy, createInput, ...options };
}

function createAuthAccounts({ callers }: Scenario) {
  return Promise.all(
    [callers.unverified, callers.passwordOnly].map(({ user }) =>
      auth.createUser({ uid: user?.id, email: user?.email }),
    ),
  );
}

const createEmail = () => `${createRandomId()}@example.test`;
const createCredentials = () => ({ email: createEmail(), password: 'correct horse' });

const NO_SESSION = createUniformPolicy('unauthenticated');
const TIME_ZONE = { timeZone: 'Europe/Berlin' };
const TIME_ENTRY = { ...TIME_ZONE, date: TODAY, hours: 1.5, note: 'Inspection' };
const INLINE_FIELDS = { priority: 'high', dueDate: '2027-03-12', estimateHours: 4 } as const;
const MANAGER_FIELDS = { title: 'Audit', description: 'Bay 2', type: 'bug' } as const;
const STATES = getStateDrafts(createProject());

const ACCOUNT_ROWS = [
  defineRow('signUp', createUniformPolicy('ok'), () => ({
    ...createCredentials(),
    displayName: 'Noor',
  })),
  defineRow('requestPasswordReset', createUniformPolicy('ok'), () => ({ email: createEmail() })),
  // No session or role replaces the mailed code.
  defineRow('verifyEmail', createUniformPolicy('wrongCode'), () => ({
    ...createCredentials(),
    code: '123456',
    displayName: 'Noor',
  })),
  defineRow('resetPassword', createUniformPolicy('wrongCode'), () => ({
    ...createCredentials(),
    code: '123456',
  })),
  defineRow(
    'resendCode',
    { ...NO_SESSION, unverified: 'ok', passwordOnly: 'forbidden' },
    () => ({}),
    { prepare: createAuthAccounts },
  ),
  defineRow(
    'issueToken',
    { ...NO_SESSION, unverified: 'unverified', passwordOnly: 'ok' },
    () => ({}),
  ),
  defineRow('deleteAccount', ACTIVE_USERS, () => ({ deleteOrganization: true })),
];

const ORGANIZATION_ROWS = [
  defineRow('createOrganization', { ...createSessionPolicy('forbidden'), invitee: 'ok' }, () => ({
    name: 'Acme Ops',
  })),
  defineRow('setWeekStart', ANY_ADMIN, () => ({ weekStart: 'sun' })),
  defineRow('inviteMembers', { ...ANY_ADMIN, foreignAdmin: 'invalidInput' }, ({ projectId }) => ({
    emails: [createEmail()],
    role: 'admin',
    projectIds: [projectId],
  })),
  defineRow('resendInvitation', OWN_ADMIN, ({ invitationId }) => ({ invitationId })),
  defineRow('revokeInvitation', OWN_ADMIN, ({ invitationId }) => ({ invitationId })),
  defineRow(
    'acceptInvitation',
    { ...createSessionPolicy('notFound'), invitee: 'ok' },
    ({ invitationId }) => ({ invitationId }),
  ),
  defineRow('changeRole', OWN_ADMIN, ({ ownerId }) => ({ userId: ownerId, role: 'admin' })),
  defineRow('setUserActive', OWN_ADMIN, ({ ownerId }) => ({ userId: ownerId, active: false })),
];

const PROJECT_ROWS = [
  defineRow(
    'createProject',
    { ...ANY_ADMIN, foreignAdmin: 'invalidInput', otherLead: 'ok', lead: 'ok' },
    ({ recipientId }) => ({ name: 'Quality', key: 'QA', memberIds: [recipientId] }),
  ),
  defineRow('updateProject', PROJECT_MANAGERS, ({ projectId }) => ({
    projectId,
    name: 'Quality',
    key: 'QA',
  })),
  defineRow('setProjectArchived', PROJECT_MANAGERS, ({ projectId }) => ({
    projectId,
    archived: true,
  })),
  defineRow('addProjectMembers', PROJECT_MANAGERS, ({ projectId, recipientId }) => ({
    projectId,
    userIds: [recipientId],
  })),
  defineRow('removeProjectMember', PROJECT_MANAGERS, ({ projectId, ownerId, recipientId }) => ({
    projectId,
    userId: ownerId,
    successorId: recipientId,
  })),
  defineRow('setProjectLead', PROJECT_MANAGERS, ({ projectId, recipientId }) => ({
    projectId,
    userId: recipientId,
    isLead: true,
  })),
  defineRow('saveWorkflow', PROJECT_MANAGERS, ({ projectId }) => ({
    projectId,
    baseStates: STATES,
    states: STATES.filter(state => state.id !== 'inProgress'),
    replacements: { inProgress: 'open' },
  })),
];

const ITEM_ROWS = [
  defineRow('createItem', PROJECT_MANAGERS, ({ projectId, recipientId }) => ({
    ...INLINE_FIELDS,
    ...MANAGER_FIELDS,
    projectId,
    assigneeId: recipientId,
  })),
  defineRow('updateItem', ITEM_UPDATERS, ({ itemId }) => ({
    itemId,
    version: 1,
    edit: { ...INLINE_FIELDS, stateId: 'done' },
  })),
  ...Object.entries(MANAGER_FIELDS).map(([field, value]) =>
    defineRow(
      'updateItem',
      PROJECT_MANAGERS,
      ({ itemId }) => ({ itemId, version: 1, edit: { [field]: value } }),
      { title: `updateItem of the ${field}` },
    ),
  ),
  defineRow('routeItem', ITEM_UPDATERS, ({ itemId, recipientId }) => ({
    itemId,
    version: 1,
    toUserId: recipientId,
    stateId: 'inProgress',
    note: 'Yours now',
  })),
  defineRow('rejectItem', ITEM_UPDATERS, ({ itemId, recipientId }) => ({
    itemId,
    version: 1,
    toUserId: recipientId,
    reason: 'Missing spec',
  })),
  defineRow('reassignItems', PROJECT_MANAGERS, ({ projectId, itemId, recipientId }) => ({
    projectId,
    items: [{ itemId, version: 1 }],
    toUserId: recipientId,
  })),
  defineRow('deleteItem', PROJECT_MANAGERS, ({ itemId }) => ({ itemId })),
  defineRow('shareItem', PROJECT_USERS, ({ itemId, recipientId }) => ({
    itemId,
    toUserIds: [recipientId],
    message: 'Your view?',
  })),
  defineRow('setPin', PROJECT_USERS, ({ itemId }) => ({ itemId, pinned: true })),
  defineRow('logTime', PROJECT_USERS, ({ itemId }) => ({ ...TIME_ENTRY, itemId })),
  defineRow('updateTimeEntry', AUTHOR, ({ entryId }) => ({ ...TIME_ENTRY, entryId })),
  defineRow('deleteTimeEntry', AUTHOR, ({ entryId }) => ({ ...TIME_ZONE, entryId })),
];

const QUERY_ROWS = [
  defineRow('searchItems', ACTIVE_USERS, () => ({ query: 'sensor', cursor: null })),
  defineRow('listItems', PROJECT_USERS, ({ projectId }) => ({
    ...TIME_ZONE,
    filter: { projectId, stateId: 'open', assigneeId: 'user-1', status: 'overdue' },
    cursor: null,
  })),
  defineRow(
    'listItems',
    ANY_ADMIN,
    () => ({ ...TIME_ZONE, filter: { projectId: null, stateCategory: 'open' }, cursor: null }),
    { title: 'listItems of the organization' },
  ),
  defineRow('getDashboard', PROJECT_USERS, ({ projectId }) => ({ ...TIME_ZONE, projectId })),
  defineRow('getDashboard', ANY_ADMIN, () => ({ ...TIME_ZONE, projectId: null }), {
    title: 'getDashboard of the organization',
  }),
];

export const OPERATION_TABLE = [
  ...ACCOUNT_ROWS,
  ...ORGANIZATION_ROWS,
  ...PROJECT_ROWS,
  ...ITEM_ROWS,
  ...QUERY_ROWS,
];
