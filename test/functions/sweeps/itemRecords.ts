import { getUserItemId } from '../../../domain/models';
import { collections, getMessageCollection } from '../../../functions/src/core/collections';
import { firestore } from '../../../functions/src/core/firebase';
import { writeSearchTerms } from '../../../functions/src/search/searchTerms';
import * as factories from '../../support/factories';
import { storeDocuments } from '../support/documents';

/** Stores one document of every kind that `user` can have on `item`, and its search terms. */
export async function seedItemRecords(item, user) {
  const scope = { id: getUserItemId(user.id, item.id), itemId: item.id, projectId: item.projectId };
  const owned = { ...scope, userId: user.id };
  const authored = { ...scope, authorId: user.id };
  await Promise.all([
    storeDocuments(collections.pins, [factories.createPin(owned)]),
    storeDocuments(collections.readMarks, [factories.createReadMark(owned)]),
    storeDocuments(collections.notifications, [factories.createNotification(owned)]),
    storeDocuments(collections.timeEntries, [factories.createTimeEntry(owned)]),
    storeDocuments(collections.shares, [factories.createShare({ ...scope, toUserIds: [user.id] })]),
    storeDocuments(collections.comments, [factories.createComment(authored)]),
    storeDocuments(collections.routeEvents, [factories.createRouteEvent(scope)]),
    storeDocuments(collections.itemChanges, [factories.createItemChange(scope)]),
    storeDocuments(getMessageCollection(item.id), [factories.createMessage(authored)]),
    firestore.runTransaction(async transaction => writeSearchTerms(transaction, item)),
  ]);
}

/** The sorted names of the collections with a document whose path or fields hold `id`. */
export async function findCollectionsWith(id) {
  const queries = [
    ...(await firestore.listCollections()),
    firestore.collectionGroup('chatMessages'),
    firestore.collectionGroup('private'),
  ];
  const results = await Promise.all(queries.map(query => query.get()));
  const hasId = snapshot => JSON.stringify([snapshot.ref.path, snapshot.data()]).includes(id);
  return results.flatMap(result => result.docs.find(hasId)?.ref.parent.id ?? []).sort();
}

/** The collections of `seedItemRecords` that outlive their user's access. */
export const HISTORY_COLLECTIONS = [
  'chatMessages',
  'comments',
  'itemChanges',
  'routeEvents',
  'timeEntries',
];
