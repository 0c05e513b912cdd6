import { createSelector } from '../createSelector';
import type { RootState } from '../rootReducer';
import type { WatchTopic } from '../slices/watches';

export const selectWatchedTopics = createSelector(
  [(state: RootState) => state.watches.topicsByWatcherId],
  topics => Object.values(topics),
);

export function createTopicSelector<Name extends WatchTopic['name']>(name: Name) {
  return createSelector([selectWatchedTopics], topics =>
    topics.filter((topic): topic is Extract<WatchTopic, { name: Name }> => topic.name === name),
  );
}

export const selectOpenItemIds = createSelector([createTopicSelector('item')], topics =>
  topics.map(topic => topic.itemId),
);

export const selectOpenChatIds = createSelector([createTopicSelector('chat')], topics =>
  topics.map(topic => topic.itemId),
);
