import { sortBy } from 'es-toolkit';
import type { User, WorkItem } from '../../../domain/models';
import type { QueuedWrite } from '../../../domain/queuedWrites';
import { getMessageCollection } from '../../../functions/src/core/collections';
import { auth } from '../../../functions/src/core/firebase';
import { selectAssignedItems } from '../../../src/store/selectors/items';
import { seedItem, seedTeam } from '../../functions/support/seedTeam';
import { createSyncClient, type Credentials } from './syncClient';

/** Mints a sign-in for a user whom `seedTeam` stored. */
export async function createCredentials({ id, validAfter }: User): Promise<Credentials> {
  return { id, customToken: await auth.createCustomToken(id, { validAfter }) };
}

/** Seeds a team with one item, and starts its assignee's client with the inbox synced. */
export async function startAssigneeClient(options?: Parameters<typeof createSyncClient>[1]) {
  const team = await seedTeam();
  const item = await seedItem(team);
  const client = await createSyncClient(await createCredentials(team.member), options);
  await client.waitForState(state => selectAssignedItems(state).length === 1);
  return { team, item, client };
}

export function createMessageWrite(body: string): QueuedWrite {
  return { kind: 'sendMessage', body, mentions: [], replyToId: null };
}

/** In the server's order. */
export async function readMessages(item: WorkItem) {
  const snapshot = await getMessageCollection(item.id).get();
  return sortBy(
    snapshot.docs.map(document => document.data()),
    ['sentAt', 'id'],
  );
}

export async function readMessageBodies(item: WorkItem): Promise<string[]> {
  return (await readMessages(item)).map(message => message.body);
}
