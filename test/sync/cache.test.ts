import { collections } from '../../functions/src/core/collections';
import { selectIsOnline } from '../../src/store/selectors/device';
import { selectAssignedItems, selectItemDenial } from '../../src/store/selectors/items';
import { selectOutboxEntries } from '../../src/store/selectors/outbox';
import { draftChanged, getDraftKey } from '../../src/store/slices/drafts';
import { sessionEnded } from '../../src/store/slices/session';
import { waitUntil } from '../support/waitUntil';
import {
  createCredentials,
  createMessageWrite,
  readMessageBodies,
  readMessages,
  startAssigneeClient,
} from './support/server';
import { closeSyncClients } from './support/syncClient';

afterEach(closeSyncClients);

const readStorage = client => [...client.storage.values.values()].join('\n');

describe('the cached inbox', () => {
  it('is untouched by the empty snapshots of an unreachable server', async () => {
    const { team, item, client } = await startAssigneeClient();
    await client.waitForStoredText(item.title);
    await client.waitForStoredText(team.project.name);

    client.proxy.setMode('refuse');
    await client.restart();
    await client.waitForState(state => !selectIsOnline(state));

    expect(selectAssignedItems(client.getState())).toEqual([item]);
  });

  it('loses an item that was reassigned while the app was closed', async () => {
    const { team, item, client } = await startAssigneeClient();
    await client.waitForStoredText(item.title);
    await client.killApp();
    await collections.workItems.doc(item.id).update({ assigneeId: team.lead.id, version: 2 });

    await client.restart();
    await client.waitForState(state => state.items.assignedIds?.length === 0);

    expect(selectAssignedItems(client.getState())).toEqual([]);
  });
});

describe('signing out with unsent work', () => {
  async function signOutWithQueuedMessage() {
    const { team, item, client } = await startAssigneeClient();
    client.setNetwork(false);
    client.queueWrite(item, createMessageWrite('From the first user'));
    client.dispatch(sessionEnded(null));
    await client.waitForState(state => state.session.status === 'signedOut');
    client.setNetwork(true);
    return { team, item, client };
  }

  it('removes the cache from storage', async () => {
    const { team, client } = await signOutWithQueuedMessage();

    expect(readStorage(client)).not.toContain(team.organization.id);
  });

  it('neither shows nor sends that work as the next user', async () => {
    const { team, item, client } = await signOutWithQueuedMessage();

    await client.signIn(await createCredentials(team.otherMember));
    client.queueWrite(item, createMessageWrite('From the second user'));
    await client.waitForOutbox();

    expect(JSON.stringify(client.getState())).not.toContain('From the first user');
    expect(await readMessageBodies(item)).toEqual(['From the second user']);
  });

  it('sends that work when its author signs in again', async () => {
    const { team, item, client } = await signOutWithQueuedMessage();

    await client.signIn(await createCredentials(team.member));
    await client.waitForOutbox();

    expect(await readMessages(item)).toMatchObject([{ authorId: team.member.id }]);
  });
});

describe('lost access', () => {
  const setProjectIds = (user, projectIds) => collections.users.doc(user.id).update({ projectIds });

  it('removes a revoked project from the store and from storage', async () => {
    const { team, item, client } = await startAssigneeClient();
    await client.waitForStoredText(item.title);

    await setProjectIds(team.member, []);
    await waitUntil(() => !readStorage(client).includes(item.title));

    expect(readStorage(client)).not.toContain(team.project.name);
    expect(JSON.stringify(client.getState())).not.toContain(item.title);
  });

  it('clears the denial of an item when its project is granted again', async () => {
    const { team, item, client } = await startAssigneeClient();
    client.watch({ name: 'item', itemId: item.id });
    await setProjectIds(team.member, []);
    await client.waitForState(state => selectItemDenial(state, item.id) === 'noAccess');

    await setProjectIds(team.member, [team.project.id]);
    await client.waitForState(state => state.session.profile.projectIds.length === 1);

    expect(selectItemDenial(client.getState(), item.id)).toBeNull();
  });

  it('moves the draft of a revoked item to the outbox', async () => {
    const { team, item, client } = await startAssigneeClient();
    client.dispatch(draftChanged({ key: getDraftKey('chat', item.id), draft: { text: 'Half a' } }));

    await setProjectIds(team.member, []);
    await client.waitForState(state => selectAssignedItems(state).length === 0);

    expect(selectOutboxEntries(client.getState())).toMatchObject([
      { status: 'refused', write: { body: 'Half a' }, failure: { reason: 'noAccess' } },
    ]);
  });

  it('signs a deactivated user out and clears their cache', async () => {
    const { team, item, client } = await startAssigneeClient();
    await client.waitForStoredText(item.title);

    await collections.users.doc(team.member.id).update({ active: false });
    await client.waitForState(state => state.session.status === 'signedOut');

    expect(client.getState().session.endReason).toBe('deactivated');
    expect(readStorage(client)).not.toContain(item.title);
  });
});
