import { mapValues } from 'es-toolkit';
import type { WriteBatch } from 'firebase-admin/firestore';
import type { User } from '../../../domain/models';
import { collections } from '../../../functions/src/core/collections';
import { firestore } from '../../../functions/src/core/firebase';
import * as factories from '../../support/factories';
import type { CallOptions } from '../support/callOperation';
import { createRandomId } from '../support/seedTeam';

/** A user whose session is refused is an admin, so that nothing else can cause the refusal. */
const USER_FIELDS = {
  admin: { role: 'admin' },
  staleSignIn: { role: 'admin', validAfter: factories.NOW / 1000 + 1 },
  deactivated: { role: 'admin', active: false },
  lead: { role: 'lead' },
  /** A member who has the role `lead`, but does not lead this project. */
  otherLead: { role: 'lead' },
  /** Holds the item and logged its time entry. */
  owner: {},
  member: {},
  /** The person that requests name. Never a caller. */
  recipient: { role: 'lead' },
  /** Still holds a done item, with a time entry. */
  removedMember: { projectIds: [] },
  colleague: { projectIds: [] },
  /** Has an invitation and no organization. */
  invitee: { orgId: null, projectIds: [] },
} satisfies Record<string, Partial<User>>;

/** Adds an organization to `batch`. Every id of its documents begins with the returned `orgId`. */
function addOrganization(batch: WriteBatch) {
  const orgId = createRandomId();
  const projectId = `${orgId}-project`;
  const add = (collection, model) => {
    batch.set(collection.doc(model.id), model);
    return model;
  };

  const users = mapValues(USER_FIELDS, (fields, name): User =>
    add(
      collections.users,
      factories.createUser({ id: `${orgId}-${name}`, orgId, projectIds: [projectId], ...fields }),
    ),
  );
  const { lead, otherLead, owner, member, recipient, removedMember, invitee } = users;
  const memberIds = [lead, otherLead, owner, member, recipient].map(user => user.id);
  const project = factories.createProject({ id: projectId, orgId, memberIds, leadIds: [lead.id] });
  const invitation = factories.createInvitation({
    id: `${orgId}-invitation`,
    orgId,
    email: invitee.email,
  });
  add(collections.organizations, factories.createOrganization({ id: orgId }));
  add(collections.projects, project);
  add(collections.invitations, invitation);

  function addItemWithEntry({ id: userId }: User, stateCategory: 'open' | 'done') {
    const itemId = `${userId}-item`;
    const entryId = `${userId}-entry`;
    const itemFields = { id: itemId, assigneeId: userId, stateCategory, loggedHours: 1 };
    const entryFields = { id: entryId, itemId, userId, hours: 1 };
    add(collections.workItems, factories.createItem({ ...itemFields, orgId, projectId }));
    add(collections.timeEntries, factories.createTimeEntry({ ...entryFields, orgId, projectId }));
    return { itemId, entryId };
  }

  const ids = {
    ...addItemWithEntry(owner, 'open'),
    projectId,
    invitationId: invitation.id,
    ownerId: owner.id,
    recipientId: recipient.id,
  };
  return {
    orgId,
    users,
    ids,
    removedMemberIds: { ...ids, ...addItemWithEntry(removedMember, 'done') },
  };
}

/** The ids that a request can name. */
export type TargetIds = ReturnType<typeof addOrganization>['ids'];

export interface Caller {
  /** Null when signed out. */
  user: Pick<User, 'id' | 'email'> | null;
  signIn: CallOptions['signIn'];
  targetIds: TargetIds;
}

/** Stores two organizations of the same shape. Every caller targets the one with `orgId`. */
export async function seedScenario() {
  const batch = firestore.batch();
  const { orgId, users, ids, removedMemberIds } = addOrganization(batch);
  const foreign = addOrganization(batch);
  await batch.commit();

  const createCaller = (user: Caller['user'], signIn = {}, targetIds = ids): Caller => ({
    user: user && { id: user.id, email: user.email },
    signIn,
    targetIds,
  });
  const passwordSignIn = { provider: 'password' };
  const callers = {
    signedOut: createCaller(null),
    unverified: createCaller(factories.createUser({ id: createRandomId() }), passwordSignIn),
    passwordOnly: createCaller(users.admin, passwordSignIn),
    staleSignIn: createCaller(users.staleSignIn),
    deactivated: createCaller(users.deactivated),
    invitee: createCaller(users.invitee),
    foreignAdmin: createCaller(foreign.users.admin),
    colleague: createCaller(users.colleague),
    removedMember: createCaller(users.removedMember, {}, removedMemberIds),
    member: createCaller(users.member),
    otherLead: createCaller(users.otherLead),
    owner: createCaller(users.owner),
    lead: createCaller(users.lead),
    admin: createCaller(users.admin),
  };
  return { orgId, callers, ids, foreignIds: foreign.ids };
}

export type Scenario = Awaited<ReturnType<typeof seedScenario>>;
export type CallerName = keyof Scenario['callers'];
