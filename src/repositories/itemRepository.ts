import { collection, doc, orderBy, query, where } from 'firebase/firestore';
import { pinSchema, shareSchema, workItemSchema, type ProjectScope } from '../../domain/models';
import { createScopeFilter } from './createScopeFilter';
import type { RepositoryContext } from './RepositoryContext';
import { fetchDocument, fetchPage, watchDocument, watchPage, watchQuery } from './snapshots';

export function createItemRepository({ firestore, trackRequest }: RepositoryContext) {
  const items = collection(firestore, 'workItems');

  return {
    watchItem: (itemId: string) => watchDocument(doc(items, itemId), workItemSchema),

    fetchItem: (itemId: string) => trackRequest(fetchDocument(doc(items, itemId), workItemSchema)),

    async fetchItemByKey(projectId: string, key: string) {
      const source = query(items, where('projectId', '==', projectId), where('key', '==', key));
      const { records } = await trackRequest(fetchPage(source, 1, workItemSchema));
      return records[0] ?? null;
    },

    watchAssignedItems: (userId: string, scope: ProjectScope) =>
      watchQuery(
        query(
          items,
          createScopeFilter(scope),
          where('assigneeId', '==', userId),
          where('isOpen', '==', true),
        ),
        workItemSchema,
      ),

    /** Items that the user follows and that have a chat, by newest message. */
    watchConversations: (userId: string, scope: ProjectScope, pageSize: number) =>
      watchPage(
        query(
          items,
          createScopeFilter(scope),
          where('followerIds', 'array-contains', userId),
          orderBy('chat.lastSentAt', 'desc'),
        ),
        pageSize,
        workItemSchema,
      ),

    watchPins: (userId: string) =>
      watchQuery(query(collection(firestore, 'pins'), where('userId', '==', userId)), pinSchema),

    watchShares: (userId: string, pageSize: number) =>
      watchPage(
        query(
          collection(firestore, 'shares'),
          where('toUserIds', 'array-contains', userId),
          orderBy('at', 'desc'),
        ),
        pageSize,
        shareSchema,
      ),
  };
}
