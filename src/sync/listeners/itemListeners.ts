import { createAction } from '@reduxjs/toolkit';
import { takeEvery } from 'typed-redux-saga';
import type { RootState } from '../../store/rootReducer';
import { selectOpenItemIds, selectWatchedTopics } from '../../store/selectors/watches';
import { itemDetailsReceived } from '../../store/slices/itemDetails';
import { itemReceived } from '../../store/slices/items';
import { forkForEach, getRepositories } from '../effects';
import { forkListener } from '../forkListener';
import { listenToChat } from './chatListeners';
import { reportItemDenial } from './reportItemDenial';

const itemReadRefused = createAction<string>('items/itemReadRefused');

/** The watched parts of cached items, each with the project id that its query needs. */
function selectItemPartTopics(state: RootState) {
  return selectWatchedTopics(state).flatMap(topic => {
    if (!('itemId' in topic) || topic.name === 'item') {
      return [];
    }
    const item = state.items.byId[topic.itemId];
    return item ? [{ ...topic, projectId: item.projectId }] : [];
  });
}

function* listenToItemPart(topic: ReturnType<typeof selectItemPartTopics>[number]) {
  const { comments, history } = yield* getRepositories();
  const { itemId } = topic;
  switch (topic.name) {
    case 'chat':
      yield* listenToChat(topic);
      break;
    case 'comments':
      yield* forkListener(comments.watchComments(topic, topic.kind, topic.pageSize), page =>
        itemDetailsReceived({ itemId, [topic.kind]: page }),
      );
      break;
    case 'timeEntries':
      yield* forkListener(history.watchTimeEntries(topic, topic.pageSize), timeEntries =>
        itemDetailsReceived({ itemId, timeEntries }),
      );
      break;
    case 'activity':
      yield* forkListener(history.watchRouteEvents(topic, topic.pageSize), routeEvents =>
        itemDetailsReceived({ itemId, routeEvents }),
      );
      yield* forkListener(history.watchItemChanges(topic, topic.pageSize), itemChanges =>
        itemDetailsReceived({ itemId, itemChanges }),
      );
      break;
  }
}

export function* listenToOpenItems() {
  const { items } = yield* getRepositories();
  yield* takeEvery(itemReadRefused.match, ({ payload: itemId }) => reportItemDenial(itemId));
  yield* forkForEach(selectOpenItemIds, itemId =>
    forkListener(
      items.watchItem(itemId),
      item => (item ? itemReceived(item) : itemReadRefused(itemId)),
      itemReadRefused(itemId),
    ),
  );
  yield* forkForEach(selectItemPartTopics, listenToItemPart);
}
