import '../support/withTriggers';
import type { Role, User } from '../../../domain/models';
import { collections } from '../../../functions/src/core/collections';
import { createPin } from '../../support/factories';
import { waitUntil } from '../../support/waitUntil';
import { countOutcomes } from '../support/callOperation';
import { findDocuments, readDocument, storeDocuments } from '../support/documents';
import { readItem } from '../support/items';
import { seedItem, seedTeam } from '../support/seedTeam';
import { callOperation, readUser } from './support';

const LAST_ADMIN_FAILURE = {
  reason: 'forbidden',
  message: 'An organization needs an active admin. Make someone else an admin first.',
};

function changeRole(caller: User, user: User, role: Role) {
  return callOperation(caller, 'changeRole', { userId: user.id, role });
}

function demoteUser(caller: User, user: User) {
  return changeRole(caller, user, 'member');
}

function deactivateUser(caller: User, user: User) {
  return callOperation(caller, 'setUserActive', { userId: user.id, active: false });
}

describe('changeRole', () => {
  test('promotion to admin grants every project, archived ones too', async () => {
    const { admin, nonMember, project } = await seedTeam({ project: { archived: true } });
    await changeRole(admin, nonMember, 'admin');
    expect(await readUser(nonMember)).toEqual({
      ...nonMember,
      role: 'admin',
      projectIds: [project.id],
    });
  });

  test('demotion from admin revokes the projects without membership, and their pins', async () => {
    const { admin, lead, project } = await seedTeam();
    const pin = createPin({ userId: admin.id, projectId: project.id });
    await storeDocuments(collections.pins, [pin]);
    await changeRole(admin, lead, 'admin');

    await changeRole(lead, admin, 'lead');
    expect(await readUser(admin)).toEqual({ ...admin, role: 'lead', projectIds: [] });
    await waitUntil(async () => !(await readDocument(collections.pins, pin.id)));
  });

  test('demotion from admin to lead keeps memberships and leads', async () => {
    const { admin, lead, project } = await seedTeam();
    await changeRole(admin, lead, 'admin');
    await changeRole(admin, lead, 'lead');
    expect(await readUser(lead)).toEqual(lead);
    expect(await readDocument(collections.projects, project.id)).toEqual(project);
  });

  test('demotion to member empties leads and keeps memberships', async () => {
    const { admin, lead, project } = await seedTeam();
    await demoteUser(admin, lead);
    expect(await readUser(lead)).toEqual({ ...lead, role: 'member' });
    expect(await readDocument(collections.projects, project.id)).toEqual({
      ...project,
      leadIds: [],
      updatedAt: expect.any(Number),
    });
  });
});

describe('setUserActive', () => {
  test("keeps a deactivated user's projects and items", async () => {
    const team = await seedTeam();
    const item = await seedItem(team);

    await deactivateUser(team.admin, team.member);
    await waitUntil(async () => !(await readItem(item.id)).isAssigneeActive);

    expect(await readUser(team.member)).toEqual({ ...team.member, active: false });
    expect(await readItem(item.id)).toEqual({ ...item, isAssigneeActive: false });
  });
});

describe.each([
  ['demotion', demoteUser],
  ['deactivation', deactivateUser],
])('%s', (_, applyChange) => {
  test('is refused to a lead', async () => {
    const { lead, member } = await seedTeam();
    await expect(applyChange(lead, member)).rejects.toMatchObject({ reason: 'forbidden' });
  });

  test('is refused for a user of another organization', async () => {
    const [team, otherTeam] = await Promise.all([seedTeam(), seedTeam()]);
    await expect(applyChange(team.admin, otherTeam.lead)).rejects.toMatchObject({
      reason: 'notFound',
    });
  });

  test('is refused for the only admin', async () => {
    const { admin } = await seedTeam();
    await expect(applyChange(admin, admin)).rejects.toMatchObject(LAST_ADMIN_FAILURE);
  });

  test('is refused when the other admin is deactivated', async () => {
    const { admin, lead } = await seedTeam();
    await changeRole(admin, lead, 'admin');
    await deactivateUser(admin, lead);
    await expect(applyChange(admin, admin)).rejects.toMatchObject(LAST_ADMIN_FAILURE);
  });

  test.each(['each other', 'themselves'])(
    'by two admins of %s at once leaves one active admin',
    async target => {
      const { admin, lead: otherAdmin, organization } = await seedTeam();
      await changeRole(admin, otherAdmin, 'admin');

      const outcomes = await countOutcomes(
        target === 'each other'
          ? [applyChange(admin, otherAdmin), applyChange(otherAdmin, admin)]
          : [applyChange(admin, admin), applyChange(otherAdmin, otherAdmin)],
      );
      expect(outcomes.ok).toBe(1);
      expect(
        await findDocuments(collections.users, {
          orgId: organization.id,
          role: 'admin',
          active: true,
        }),
      ).toHaveLength(1);
    },
  );
});
