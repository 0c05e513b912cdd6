import { setImmediate as nextTick } from 'node:timers/promises';
import { range } from 'es-toolkit';
import { collections } from '../../functions/src/core/collections';
import { selectIsLive, selectIsOnline } from '../../src/store/selectors/device';
import { selectAssignedItems } from '../../src/store/selectors/items';
import { storeDocuments } from '../functions/support/documents';
import { createRandomId, createTeamItem, seedTeam } from '../functions/support/seedTeam';
import { createListenerCounter } from './support/listenerCounter';
import {
  createCredentials,
  createMessageWrite,
  readMessageBodies,
  startAssigneeClient,
} from './support/server';
import { closeSyncClients, createSyncClient } from './support/syncClient';

afterEach(closeSyncClients);

async function countListeners(projectCount, itemCount) {
  const team = await seedTeam();
  const projectIds = range(projectCount).map(createRandomId);
  const items = range(itemCount).map(index =>
    createTeamItem(team, { projectId: projectIds[index % projectCount] }),
  );
  await storeDocuments(collections.users, [{ ...team.member, projectIds }]);
  await storeDocuments(collections.workItems, items);
  await storeDocuments(
    collections.projects,
    projectIds.map(id => ({ ...team.project, id, projectId: id })),
  );

  const { counts, instrumentRepositories } = createListenerCounter();
  const credentials = await createCredentials(team.member);
  const client = await createSyncClient(credentials, { instrumentRepositories });
  await client.waitForState(state => selectAssignedItems(state).length === itemCount);
  const { activeListeners } = counts;

  // The emulator scans whole collections, so leftover items would slow every later suite.
  await client.killApp();
  const batch = collections.workItems.firestore.batch();
  items.forEach(item => batch.delete(collections.workItems.doc(item.id)));
  await batch.commit();
  return activeListeners;
}

it('uses the same 14 listeners for 20 items in one project and 2,000 items in 30', async () => {
  expect([await countListeners(1, 20), await countListeners(30, 2000)]).toEqual([14, 14]);
});

it('neither doubles listeners nor restarts per flap when the network flaps 20 times', async () => {
  const { counts, instrumentRepositories } = createListenerCounter();
  const { item, client } = await startAssigneeClient({ instrumentRepositories });
  const initialListenerCount = counts.activeListeners;

  client.queueWrite(item, createMessageWrite('Sent once'));
  for (const hasNetwork of range(20).flatMap(() => [false, true])) {
    client.setNetwork(hasNetwork);
    await nextTick();
  }
  await client.waitForOutbox();
  await client.waitForState(selectIsLive);

  expect(counts.activeListeners).toBe(initialListenerCount);
  expect(counts.streamRestarts).toBeLessThan(5);
  expect(await readMessageBodies(item)).toEqual(['Sent once']);
});

it('goes offline on a connection that carries nothing, and recovers by itself', async () => {
  const { item, client } = await startAssigneeClient();
  client.proxy.setMode('blackhole');
  client.queueWrite(item, createMessageWrite('Delayed'));
  await client.waitForState(state => !selectIsOnline(state));

  client.proxy.setMode('pass');
  await client.waitForState(selectIsOnline);
  await client.waitForOutbox();

  expect(await readMessageBodies(item)).toEqual(['Delayed']);
});
