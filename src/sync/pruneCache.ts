import { difference } from 'es-toolkit';
import { fork, put, select, takeEvery, throttle } from 'typed-redux-saga';
import { PAGE_SIZE } from '../../domain/page';
import { itemsEvicted, projectsRevoked } from '../store/events';
import type { RootState } from '../store/rootReducer';
import { selectCachedChatIds, selectEvictableItemIds } from '../store/selectors/cache';
import { selectItemDrafts } from '../store/selectors/drafts';
import { selectProjectIds } from '../store/selectors/session';
import { selectOpenChatIds, selectOpenItemIds } from '../store/selectors/watches';
import { syncConfirmed } from '../store/slices/connection';
import { itemDenied, projectsGranted } from '../store/slices/items';
import { threadClosed, threadsEvicted } from '../store/slices/threads';
import { watchStopped } from '../store/slices/watches';
import { waitForChange } from './effects';
import { parkDrafts } from './outbox/parkDrafts';

const EVICTION_INTERVAL_MS = 5000;

const selectState = (state: RootState) => state;

function* evictUnusedData() {
  const state = yield* select(selectState);
  const closedChatIds = difference(Object.keys(state.threads), selectOpenChatIds(state));
  yield* put(itemsEvicted(selectEvictableItemIds(state)));
  yield* put(threadsEvicted(difference(closedChatIds, selectCachedChatIds(state))));
  for (const itemId of closedChatIds) {
    if ((state.threads[itemId]?.messages.length ?? 0) > PAGE_SIZE) {
      yield* put(threadClosed({ itemId }));
    }
  }
}

function* evictDeniedItem({ payload: { itemId, denial } }: ReturnType<typeof itemDenied>) {
  const state = yield* select(selectState);
  const item = state.items.byId[itemId];
  if (item) {
    yield* fork(() => parkDrafts(item, denial));
  } else if (!selectOpenItemIds(state).includes(itemId)) {
    // Drafts outlive the cache, which signing out clears.
    const unknownItem = { id: itemId, projectId: '', key: 'Unknown item', title: '' };
    yield* parkDrafts(unknownItem, 'unknown');
  }
  yield* put(itemsEvicted([itemId]));
}

function* evictProjects(projectIds: string[]) {
  const state = yield* select(selectState);
  const items = Object.values(state.items.byId).filter(item => projectIds.includes(item.projectId));
  for (const item of items) {
    if (selectOpenItemIds(state).includes(item.id)) {
      yield* put(itemDenied({ itemId: item.id, denial: 'noAccess' }));
    } else if (selectItemDrafts(state, item.id).length > 0) {
      yield* parkDrafts(item, 'noAccess');
    }
  }
  yield* put(itemsEvicted(items.map(item => item.id)));
  yield* put(projectsRevoked(projectIds));
}

/** Other listeners learn of a revocation only at their next change, so the profile decides. */
function* evictRevokedProjects() {
  let projectIds = yield* select(selectProjectIds);
  while (true) {
    const nextProjectIds = yield* waitForChange(selectProjectIds, projectIds);
    const revokedIds = difference(projectIds, nextProjectIds);
    yield* put(projectsGranted(difference(nextProjectIds, projectIds)));
    projectIds = nextProjectIds;
    if (revokedIds.length > 0) {
      yield* evictProjects(revokedIds);
    }
  }
}

/** Bounds the cache and removes what the user may no longer read. Unsent work is never touched. */
export function* pruneCache() {
  yield* fork(evictRevokedProjects);
  yield* takeEvery(itemDenied.match, evictDeniedItem);
  yield* throttle(EVICTION_INTERVAL_MS, [syncConfirmed.type, watchStopped.type], evictUnusedData);
}
