import { compact, difference, union } from 'es-toolkit';
import { put } from 'typed-redux-saga';
import type { WorkItem } from '../../../domain/models';
import type { Thread } from '../../../domain/thread';
import { createSelector } from '../../store/createSelector';
import type { RootState } from '../../store/rootReducer';
import { selectOwnProjectAdminIds } from '../../store/selectors/colleagues';
import { selectOwnProjects, selectUsersById } from '../../store/selectors/directory';
import { createTopicSelector, selectOpenItemIds } from '../../store/selectors/watches';
import { userRemoved, usersReceived } from '../../store/slices/directory';
import type { ItemDetails } from '../../store/slices/itemDetails';
import { forkForEach, getRepositories } from '../effects';
import { requestWithRetry } from '../requestWithRetry';

function listAuthorIds({ messages, quotedMessages = [] }: Thread): string[] {
  return [...messages, ...quotedMessages].map(message => message.authorId);
}

function listUserIds(item?: WorkItem, details?: ItemDetails, thread?: Thread) {
  return [
    [item?.assigneeId, item?.createdBy, item?.assignedBy, item?.rejection?.byUserId],
    thread && listAuthorIds(thread),
    details?.comment?.records.map(comment => comment.authorId),
    details?.status?.records.map(comment => comment.authorId),
    details?.timeEntries?.records.map(entry => entry.userId),
    details?.itemChanges?.records.map(change => change.actorId),
    details?.routeEvents?.records.flatMap(event => [event.fromUserId, event.toUserId]),
  ].flat();
}

const selectDisplayedUserIds = createSelector(
  [
    selectOpenItemIds,
    (state: RootState) => state.items,
    (state: RootState) => state.itemDetails,
    (state: RootState) => state.threads,
    (state: RootState) => state.presence.chats,
    (state: RootState) => state.shares.page.records,
    createTopicSelector('users'),
  ],
  (openItemIds, { byId, conversationIds }, details, threads, openChats, shares, userTopics) =>
    compact([
      ...openItemIds.flatMap(id => listUserIds(byId[id], details[id], threads[id])),
      ...Object.values(openChats).flatMap(chat => chat.marks?.map(mark => mark.userId)),
      ...(conversationIds ?? []).map(id => byId[id]?.chat?.lastAuthorId),
      ...shares.map(share => share.fromUserId),
      ...userTopics.flatMap(topic => topic.userIds),
    ]),
);

/** Authors in cached chats who have never been read. Such a chat may first be opened offline. */
const selectUnknownAuthorIds = createSelector(
  [
    (state: RootState) => state.threads,
    selectUsersById,
    (state: RootState) => state.directory.removedUserIds,
  ],
  (threads, users, removedUserIds) =>
    difference(Object.values(threads).flatMap(listAuthorIds), [
      ...Object.keys(users),
      ...removedUserIds,
    ]),
);

/** Users whom no standing listener covers, such as admins and former project members. */
const selectUnlistenedUserIds = createSelector(
  [selectDisplayedUserIds, selectUnknownAuthorIds, selectOwnProjects, selectOwnProjectAdminIds],
  (displayedIds, authorIds, projects, adminIds) => {
    const memberIds = projects.flatMap(project => project.memberIds);
    return union(adminIds, difference([...displayedIds, ...authorIds], memberIds));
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
