import type { Action } from '@reduxjs/toolkit';
import { put, take } from 'typed-redux-saga';
import type { RootState } from '../../store/rootReducer';
import { selectFetchedItemIds } from '../../store/selectors/cache';
import { selectProjectScopes } from '../../store/selectors/session';
import { syncRequested } from '../../store/slices/connection';
import { inboxViewChanged } from '../../store/slices/inboxView';
import {
  assignedItemsReceived,
  conversationsReceived,
  itemReceived,
} from '../../store/slices/items';
import { pinsReceived } from '../../store/slices/pins';
import { sharesReceived } from '../../store/slices/shares';
import { forkForEach, getRepositories } from '../effects';
import { forkListener } from '../forkListener';
import { requestWithRetry } from '../requestWithRetry';
import { reportItemDenial } from './reportItemDenial';

function selectConversationQueries(state: RootState) {
  const pageSize = state.items.conversationPageSize;
  return selectProjectScopes(state).map(scope => ({ scope, pageSize }));
}

/** True for a sync, and for the opening of a segment that lists items without a listener. */
function isRefreshAction(action: Action): boolean {
  const segment = inboxViewChanged.match(action) && action.payload.segment;
  return syncRequested.match(action) || segment === 'shared' || segment === 'pinned';
}

function* fetchItemOnEachRefresh(itemId: string) {
  const { items } = yield* getRepositories();
  while (true) {
    const item = yield* requestWithRetry(() => items.fetchItem(itemId));
    if (item) {
      yield* put(itemReceived(item));
    } else {
      yield* reportItemDenial(itemId);
    }
    yield* take(isRefreshAction);
  }
}

/** The items on Home and in Chats. The number of listeners is independent of the item count. */
export function* listenToInbox(userId: string) {
  const repository = (yield* getRepositories()).items;
  yield* forkForEach(selectProjectScopes, scope =>
    forkListener(repository.watchAssignedItems(userId, scope), items =>
      assignedItemsReceived({ projectIds: scope.projectIds, items }),
    ),
  );
  yield* forkForEach(selectConversationQueries, ({ scope, pageSize }) =>
    forkListener(repository.watchConversations(userId, scope, pageSize), page =>
      conversationsReceived({ projectIds: scope.projectIds, items: page.records }),
    ),
  );
  yield* forkListener(repository.watchPins(userId), pinsReceived);
  yield* forkForEach(
    state => [state.shares.pageSize],
    pageSize => forkListener(repository.watchShares(userId, pageSize), sharesReceived),
  );
  yield* forkForEach(selectFetchedItemIds, fetchItemOnEachRefresh);
}
