import { range } from 'es-toolkit';
import { launchDisconnectedApp } from '../../test/support/disconnectedApp';
import { createItem, createUser } from '../../test/support/factories';
import { selectRefusedEntries } from '../store/selectors/outbox';
import { draftChanged, getDraftKey, getEditDraftKey } from '../store/slices/drafts';
import { itemDenied, itemReceived } from '../store/slices/items';
import { profileReceived } from '../store/slices/session';
import { RECENT_ITEM_LIMIT, watchStarted, watchStopped } from '../store/slices/watches';
import { queueWrite } from '../usecases/queueWrite';

const item = createItem();
const itemDeletion = itemDenied({ itemId: item.id, denial: 'deleted' });

/** Opens 150 other items after `actions`, and returns the ids that stay cached. */
async function listCachedIdsAfter(inboxItems, ...actions) {
  const app = await launchDisconnectedApp(new Map(), { isStreamOpen: true });
  await app.signInWithInbox(inboxItems);
  const openings = range(150).flatMap(index => [
    itemReceived(createItem({ id: `opened-${index}` })),
    watchStarted({ watcherId: 'screen', topic: { name: 'item', itemId: `opened-${index}` } }),
    watchStopped('screen'),
  ]);
  await app.dispatchAndSave(itemReceived(item), ...actions, ...openings);
  await jest.advanceTimersByTimeAsync(10_000);
  return Object.keys(app.store.getState().items.byId);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('keeps only the most recently opened items', async () => {
  const expectedIds = range(150 - RECENT_ITEM_LIMIT, 150).map(index => `opened-${index}`);

  expect(await listCachedIdsAfter([])).toEqual(expectedIds);
});

it('keeps an inbox item that was never opened', async () => {
  expect(await listCachedIdsAfter([item])).toContain(item.id);
});

it.each([
  ['a draft', draftChanged({ key: getDraftKey('comment', item.id), draft: { text: 'Half' } })],
  [
    'an unfinished message edit',
    draftChanged({ key: getEditDraftKey('message-1', item.id), draft: { text: 'Half' } }),
  ],
  ['a queued write', queueWrite(item, { kind: 'deleteComment', commentId: 'comment-1' })],
])('keeps an item that has %s', async (_name, action) => {
  expect(await listCachedIdsAfter([], action)).toContain(item.id);
});

it('moves the draft of a deleted item to the outbox once its screen closes', async () => {
  const app = await launchDisconnectedApp(new Map(), { isStreamOpen: true });
  await app.signInWithInbox([item]);
  await app.dispatchAndSave(
    watchStarted({ watcherId: 'screen', topic: { name: 'item', itemId: item.id } }),
    draftChanged({ key: getDraftKey('chat', item.id), draft: { text: 'Half' } }),
    itemDeletion,
  );
  expect(selectRefusedEntries(app.store.getState())).toEqual([]);

  await app.dispatchAndSave(watchStopped('screen'));

  expect(selectRefusedEntries(app.store.getState())).toMatchObject([
    { write: { body: 'Half' }, failure: { reason: 'notFound' } },
  ]);
});

describe('the drafts of an unreadable item', () => {
  const saveDraft = key => draftChanged({ key, draft: { text: 'Half' } });

  async function listRefusedEntriesAfter(inboxItems, ...actions) {
    const app = await launchDisconnectedApp(new Map(), { isStreamOpen: true });
    await app.signInWithInbox(inboxItems);
    await app.dispatchAndSave(...actions);
    return selectRefusedEntries(app.store.getState());
  }

  it('include an unfinished message edit', async () => {
    const draft = saveDraft(getEditDraftKey('message-1', item.id));

    expect(await listRefusedEntriesAfter([item], draft, itemDeletion)).toMatchObject([
      { write: { kind: 'editMessage', messageId: 'message-1', body: 'Half' } },
    ]);
  });

  it('reach the outbox although the item is not cached', async () => {
    const draft = saveDraft(getDraftKey('status', item.id));

    expect(await listRefusedEntriesAfter([], draft, itemDeletion)).toMatchObject([
      { write: { commentKind: 'status', body: 'Half' }, failure: { reason: 'notFound' } },
    ]);
  });

  it('reach the outbox once when the project of an open item is revoked', async () => {
    const entries = await listRefusedEntriesAfter(
      [item],
      watchStarted({ watcherId: 'screen', topic: { name: 'item', itemId: item.id } }),
      saveDraft(getDraftKey('chat', item.id)),
      profileReceived(createUser({ projectIds: [] })),
      watchStopped('screen'),
    );

    expect(entries).toMatchObject([{ failure: { reason: 'noAccess' } }]);
  });
});
