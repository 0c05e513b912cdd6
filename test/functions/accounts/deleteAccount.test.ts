import '../support/withTriggers';
import type { User } from '../../../domain/models';
import { findAuthAccount } from '../../../functions/src/accounts/authAccounts';
import { collections } from '../../../functions/src/core/collections';
import { createProfile } from '../../support/team';
import { waitUntil } from '../../support/waitUntil';
import { readDocument } from '../support/documents';
import { seedItem, seedTeam } from '../support/seedTeam';
import { callOperation, createVerifiedUser } from './support';

function deleteAccount(user: User, deleteOrganization = false) {
  return callOperation(user, 'deleteAccount', { deleteOrganization });
}

async function seedSingleMemberTeam() {
  const team = await seedTeam();
  const colleagues = [team.lead, team.member, team.otherMember, team.nonMember];
  await Promise.all(colleagues.map(user => collections.users.doc(user.id).delete()));
  return team;
}

describe('deleteAccount', () => {
  test('deletes the user document and the Auth account', async () => {
    const user = await createVerifiedUser();
    await deleteAccount(user);
    expect(await readDocument(collections.users, user.id)).toBeUndefined();
    expect(await findAuthAccount({ email: user.email })).toBeUndefined();
  });

  test('succeeds again after a lost reply', async () => {
    const user = await createVerifiedUser();
    await deleteAccount(user);
    expect(await deleteAccount(user)).toBeNull();
  });

  test('frees the address for a new account', async () => {
    const profile = createProfile();
    const user = await createVerifiedUser(profile);
    await deleteAccount(user);
    expect((await createVerifiedUser(profile)).id).not.toBe(user.id);
  });

  test('removes the user from projects and keeps their history', async () => {
    const team = await seedTeam();
    const item = await seedItem(team, { createdBy: team.lead.id });
    await deleteAccount(team.lead);

    const readProject = () => readDocument(collections.projects, team.project.id);
    await waitUntil(async () => (await readProject())?.leadIds.length === 0);
    expect((await readProject())?.memberIds).toEqual([team.member.id, team.otherMember.id]);
    expect(await readDocument(collections.workItems, item.id)).toEqual(item);
  });

  test('refuses the last active admin of an organization with other members', async () => {
    const { admin, lead } = await seedTeam();
    await collections.users.doc(lead.id).update({ role: 'admin', active: false });
    await expect(deleteAccount(admin, true)).rejects.toMatchObject({ reason: 'forbidden' });
  });

  test('keeps an organization that has another admin, even when deletion is confirmed', async () => {
    const { admin, lead, organization } = await seedTeam();
    await collections.users.doc(lead.id).update({ role: 'admin' });
    await deleteAccount(admin, true);
    expect(await readDocument(collections.organizations, organization.id)).toEqual(organization);
  });

  test('asks the only member to confirm deleting the organization', async () => {
    const { admin } = await seedSingleMemberTeam();
    await expect(deleteAccount(admin)).rejects.toMatchObject({ field: 'deleteOrganization' });
    expect(await readDocument(collections.users, admin.id)).toEqual(admin);
  });

  test("deletes the only member's organization with its contents", async () => {
    const team = await seedSingleMemberTeam();
    const item = await seedItem(team);
    await deleteAccount(team.admin, true);

    await waitUntil(async () => !(await readDocument(collections.projects, team.project.id)));
    expect(await readDocument(collections.organizations, team.organization.id)).toBeUndefined();
    expect(await readDocument(collections.workItems, item.id)).toBeUndefined();
  });
});
