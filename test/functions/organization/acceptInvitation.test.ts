import { LIMITS } from '../../../domain/limits';
import type { User } from '../../../domain/models';
import { collections } from '../../../functions/src/core/collections';
import { projectHandlers } from '../../../functions/src/projects/handlers';
import { createOperationCaller } from '../support/callOperation';
import { readDocument } from '../support/documents';
import { createRandomId, seedTeam, type Team } from '../support/seedTeam';
import {
  callOperation,
  EXPIRY_TIME,
  inviteAddress,
  readUser,
  seedUserWithoutOrganization,
} from './support';

const NOT_FOUND = { reason: 'notFound' };

let team: Team;
let invitee: User;

beforeEach(async () => {
  [team, invitee] = await Promise.all([seedTeam(), seedUserWithoutOrganization()]);
});

function acceptInvitation(input: { invitationId: string }, now?: number) {
  return callOperation(invitee, 'acceptInvitation', input, { now });
}

describe('acceptInvitation', () => {
  test("grants the invitation's role and projects, and deletes it", async () => {
    const orgId = team.organization.id;
    const projectIds = [team.project.id];
    const input = await inviteAddress(team, invitee.email, { role: 'lead', projectIds });

    expect(await acceptInvitation(input, EXPIRY_TIME - 1)).toEqual({ orgId });
    expect(await readUser(invitee)).toEqual({ ...invitee, orgId, role: 'lead', projectIds });
    expect(await readDocument(collections.projects, team.project.id)).toEqual({
      ...team.project,
      memberIds: [...team.project.memberIds, invitee.id],
      updatedAt: expect.any(Number),
    });
    expect(await readDocument(collections.invitations, input.invitationId)).toBeUndefined();
  });

  test('lets an admin read every project without joining it', async () => {
    await acceptInvitation(await inviteAddress(team, invitee.email, { role: 'admin' }));
    expect(await readUser(invitee)).toMatchObject({ role: 'admin', projectIds: [team.project.id] });
    expect(await readDocument(collections.projects, team.project.id)).toEqual(team.project);
  });

  test('refuses an invitation after 14 days, and says whom to ask', async () => {
    const input = await inviteAddress(team, invitee.email);
    await expect(acceptInvitation(input, EXPIRY_TIME)).rejects.toThrow(
      'This invitation has expired. Ask Ada Okafor to send it again.',
    );
  });

  test('refuses a revoked invitation', async () => {
    const input = await inviteAddress(team, invitee.email);
    await callOperation(team.admin, 'revokeInvitation', input);
    await expect(acceptInvitation(input)).rejects.toMatchObject(NOT_FOUND);
  });

  test("refuses another address's invitation", async () => {
    const input = await inviteAddress(team, `other.${invitee.email}`);
    await expect(acceptInvitation(input)).rejects.toMatchObject(NOT_FOUND);
  });

  test('refuses the invitation of a deleted organization', async () => {
    const input = await inviteAddress(team, invitee.email);
    await collections.organizations.doc(team.organization.id).delete();
    await expect(acceptInvitation(input)).rejects.toMatchObject(NOT_FOUND);
  });

  test('refuses to exceed the member limit of a project, and names it', async () => {
    const input = await inviteAddress(team, invitee.email, { projectIds: [team.project.id] });
    const memberIds = Array.from({ length: LIMITS.membersPerProject }, createRandomId);
    await collections.projects.doc(team.project.id).update({ memberIds });
    await expect(acceptInvitation(input)).rejects.toMatchObject({
      reason: 'limitReached',
      message: expect.stringContaining(team.project.name),
    });
  });
});

describe('acceptInvitation by a user who has an organization', () => {
  let previousOrgId: string;

  beforeEach(async () => {
    previousOrgId = (await callOperation(invitee, 'createOrganization', { name: 'Solo' })).orgId;
  });

  test('replaces an organization without colleagues or projects', async () => {
    await acceptInvitation(await inviteAddress(team, invitee.email));
    expect(await readUser(invitee)).toMatchObject({ orgId: team.organization.id, role: 'member' });
    expect(await readDocument(collections.organizations, previousOrgId)).toBeUndefined();
  });

  test('is refused when it has a project', async () => {
    const callProjectOperation = createOperationCaller(projectHandlers);
    await callProjectOperation(invitee, 'createProject', {
      name: 'Own',
      key: 'OWN',
      memberIds: [],
    });
    await expect(acceptInvitation(await inviteAddress(team, invitee.email))).rejects.toMatchObject({
      reason: 'forbidden',
    });
  });

  test('is refused when it has another member', async () => {
    const colleague = await seedUserWithoutOrganization();
    await collections.users.doc(colleague.id).update({ orgId: previousOrgId });
    await expect(acceptInvitation(await inviteAddress(team, invitee.email))).rejects.toMatchObject({
      reason: 'forbidden',
    });
  });
});
