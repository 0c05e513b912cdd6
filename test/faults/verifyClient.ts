import { deepEqual } from 'node:assert';
import { isEqual } from 'es-toolkit';
import { getUserItemId, type WorkItem } from '../../domain/models';
import { collections } from '../../functions/src/core/collections';
import type { RootState } from '../../src/store/rootReducer';
import { selectPinnedItemIds } from '../../src/store/selectors/pins';
import { selectUnreadChat } from '../../src/store/selectors/unreadChat';
import { loadOlderMessages } from '../../src/usecases/loadOlderMessages';
import { findDocuments, readDocument } from '../functions/support/documents';
import { waitUntil } from '../support/waitUntil';
import { readMessages } from '../sync/support/server';
import type { SimulatedUser } from './simulatedUser';

/** Waits for `selector` to return `expected`, and fails with the difference if it never does. */
async function assertConvergence(
  { client }: SimulatedUser,
  selector: (state: RootState) => unknown,
  expected: unknown,
) {
  await Promise.allSettled([client.waitForState(state => isEqual(selector(state), expected))]);
  deepEqual(selector(client.getState()), expected);
}

/** Resolves once the chat trigger has handled the item's latest change. */
export async function waitForChatSummary(item: WorkItem) {
  const changedAt = Math.max(0, ...(await readMessages(item)).map(message => message.updatedAt));
  await waitUntil(
    async () =>
      ((await readDocument(collections.workItems, item.id)).chat?.changedAt ?? 0) === changedAt,
    { timeoutMs: 600_000 },
  );
}

export async function verifyPins(simulatedUser: SimulatedUser) {
  const pins = await findDocuments(collections.pins, { userId: simulatedUser.user.id });
  const expectedIds = pins.map(pin => pin.itemId).sort();
  await assertConvergence(
    simulatedUser,
    state => [...selectPinnedItemIds(state)].sort(),
    expectedIds,
  );
}

/** Opens `item`, and compares its fields, unread count and whole chat with the server's. */
export async function verifyItemView(simulatedUser: SimulatedUser, item: WorkItem) {
  const { user, client } = simulatedUser;
  const itemId = item.id;
  const messages = await readMessages(item);
  const mark = await readDocument(collections.readMarks, getUserItemId(user.id, itemId));
  const unreadCount = messages.filter(
    ({ authorId, deleted, sentAt }) =>
      authorId !== user.id && !deleted && sentAt > (mark?.seenThroughAt ?? 0),
  ).length;
  // A late trigger can still add a follower, so that field is left out.
  const omitFollowers = (fields?: WorkItem) => ({ ...fields, followerIds: [] });

  client.watch({ name: 'item', itemId }, 'itemScreen');
  await assertConvergence(
    simulatedUser,
    state => omitFollowers(state.items.byId[itemId]),
    omitFollowers(await readDocument(collections.workItems, itemId)),
  );
  await assertConvergence(
    simulatedUser,
    state => selectUnreadChat(state, itemId)?.label ?? '0',
    unreadCount < 50 ? String(unreadCount) : '50+',
  );

  client.watch({ name: 'chat', itemId }, 'chatTab');
  await waitUntil(async () => {
    await client.dispatch(loadOlderMessages(itemId));
    return client.getState().threads[itemId]?.hasOlder === false;
  });
  await assertConvergence(simulatedUser, state => state.threads[itemId].messages, messages);
}
