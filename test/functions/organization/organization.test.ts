import { collections } from '../../../functions/src/core/collections';
import { NOW } from '../../support/factories';
import { readDocument } from '../support/documents';
import { seedTeam } from '../support/seedTeam';
import { callOperation, readUser, seedUserWithoutOrganization } from './support';

describe('createOrganization', () => {
  test('makes the caller the admin of an empty organization', async () => {
    const user = await seedUserWithoutOrganization();
    const { orgId } = await callOperation(user, 'createOrganization', { name: ' Acme  Ops ' });

    expect(await readUser(user)).toEqual({ ...user, orgId, role: 'admin' });
    expect(await readDocument(collections.organizations, orgId)).toEqual({
      id: orgId,
      name: 'Acme Ops',
      weekStart: 'mon',
      createdAt: NOW,
    });
  });

  test('returns the same organization on a replay', async () => {
    const user = await seedUserWithoutOrganization();
    const sendRequest = () =>
      callOperation(user, 'createOrganization', { name: 'Acme Ops' }, { clientId: 'request-1' });
    const firstResult = await sendRequest();
    expect(await sendRequest()).toEqual(firstResult);
  });

  test('refuses a user who is in an organization', async () => {
    const { member } = await seedTeam();
    await expect(
      callOperation(member, 'createOrganization', { name: 'Second' }),
    ).rejects.toMatchObject({ reason: 'forbidden' });
  });
});

describe('setWeekStart', () => {
  test('changes the week start for an admin', async () => {
    const { admin, organization } = await seedTeam();
    await callOperation(admin, 'setWeekStart', { weekStart: 'sun' });
    expect(await readDocument(collections.organizations, organization.id)).toEqual({
      ...organization,
      weekStart: 'sun',
    });
  });

  test('refuses a lead', async () => {
    const { lead } = await seedTeam();
    await expect(callOperation(lead, 'setWeekStart', { weekStart: 'sun' })).rejects.toMatchObject({
      reason: 'forbidden',
    });
  });
});
