import { range } from 'es-toolkit';
import { MEMBER_PAGE_SIZE } from '../../domain/memberSearch';
import { getNameTerms } from '../../domain/search';
import { collections } from '../../functions/src/core/collections';
import { coalescedWritesQueued } from '../../src/store/slices/coalescedWrites';
import { storeDocuments } from '../functions/support/documents';
import { createUser } from '../support/factories';
import { waitUntil } from '../support/waitUntil';
import { startAssigneeClient } from './support/server';
import { closeSyncClients } from './support/syncClient';

afterEach(closeSyncClients);

/** `lastUser` sorts after the first page, and shares no project with the client's user. */
async function startInLargeOrganization() {
  const { team, client } = await startAssigneeClient();
  const { orgId } = team.project;
  const createMember = (name, displayName) => ({
    ...createUser({ id: `${name}-${orgId}`, orgId, displayName, projectIds: [] }),
    nameTerms: getNameTerms(displayName),
  });
  const lastUser = { ...createMember('zm', 'Zoë Müller'), active: false };
  const others = range(MEMBER_PAGE_SIZE).map(index => createMember(index, `Aaron ${index}`));
  await storeDocuments(collections.users, [...others, lastUser]);
  return { client, lastUser };
}

it('reads one page of a large organization', async () => {
  const { client, lastUser } = await startInLargeOrganization();
  client.watch({ name: 'members' });
  await client.waitForState(state => state.directory.memberPages.all);

  const { users, hasAllMembers } = client.getState().directory;
  expect(users[lastUser.id]).toBeUndefined();
  expect(hasAllMembers).toBe(false);
});

it('filters the members on the server', async () => {
  const { client, lastUser } = await startInLargeOrganization();
  client.watch({ name: 'members', filter: 'deactivated' });
  await client.waitForState(state => state.directory.memberPages.deactivated);

  expect(client.getState().directory.memberPages.deactivated.records).toEqual([lastUser.id]);
});

it.each(['muller zoe', 'zm-'])('finds a member beyond the first page by "%s"', async text => {
  const { client, lastUser } = await startInLargeOrganization();
  client.watch({ name: 'memberSearch', text });
  await client.waitForState(state => state.directory.users[lastUser.id]);

  expect(client.getState().directory.users[`0-${lastUser.orgId}`]).toBeUndefined();
});

it('replaces the search terms when the user changes their name', async () => {
  const { team, client } = await startAssigneeClient();
  const findByTerm = () =>
    collections.users
      .where('orgId', '==', team.project.orgId)
      .where('nameTerms._quinn', '==', true)
      .get();

  client.dispatch(coalescedWritesQueued([{ kind: 'displayName', value: 'Ada Quinn' }]));
  const snapshot = await waitUntil(async () => (await findByTerm()).docs[0]);

  expect(snapshot.data().displayName).toBe('Ada Quinn');
});
