import { compact, difference, uniq } from 'es-toolkit';
import { put } from 'typed-redux-saga';
import type { WorkItem } from '../../../domain/models';
import type { Thread } from '../../../domain/thread';
import { createSelector } from '../../store/createSelector';
import type { RootState } from '../../store/rootReducer';
import { selectOwnProjects } from '../../store/selectors/directory';
import { createTopicSelector, selectOpenItemIds } from '../../store/selectors/watches';
import { userRemoved, usersReceived } from '../../store/slices/directory';
import type { ItemDetails } from '../../store/slices/itemDetails';
import { forkForEach, getRepositories } from '../effects';
import { requestWithRetry } from '../requestWithRetry';

function listUserIds(item?: WorkItem, details?: ItemDetails, thread?: Thread) {
  return [
    [item?.assigneeId, item?.createdBy, item?.assignedBy],
    thread?.messages.map(message => message.authorId),
    details?.comment?.records.map(comment => comment.authorId),
    details?.status?.records.map(comment => comment.authorId),
    details?.timeEntries?.records.map(entry => entry.userId),
    details?.itemChanges?.records.map(change => change.actorId),
    details?.routeEvents?.records.flatMap(event => [event.fromUserId, event.toUserId]),
  ].flat();
}

/** Users whom a screen names but whom no colleague listener covers, such as former members. */
const selectUnlistenedUserIds = createSelector(
  [
    selectOpenItemIds,
    (state: RootState) => state.items,
    (state: RootState) => state.itemDetails,
    (state: RootState) => state.threads,
    (state: RootState) => state.shares.page.records,
    createTopicSelector('users'),
    selectOwnProjects,
  ],
  (openItemIds, { byId, conversationIds }, details, threads, shares, userTopics, projects) => {
    const userIds = [
      ...openItemIds.flatMap(id => listUserIds(byId[id], details[id], threads[id])),
      ...(conversationIds ?? []).map(id => byId[id]?.chat?.lastAuthorId),
      ...shares.map(share => share.fromUserId),
      ...userTopics.flatMap(topic => topic.userIds),
    ];
    const colleagueIds = projects.flatMap(project => project.memberIds);
    return difference(uniq(compact(userIds)), colleagueIds);
  },
);

function* fetchUser(userId: string) {
  const { directory } = yield* getRepositories();
  const user = yield* requestWithRetry(() => directory.fetchUser(userId));
  yield* put(user ? usersReceived([user]) : userRemoved(userId));
}

export function* fetchReferencedUsers() {
  yield* forkForEach(selectUnlistenedUserIds, fetchUser);
}
