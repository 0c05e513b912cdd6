import { collection, doc, orderBy, query, updateDoc, where } from 'firebase/firestore';
import { notificationSchema } from '../../domain/models';
import type { RepositoryContext } from './RepositoryContext';
import { watchPage, watchQuery } from './snapshots';

const WITH_LOCAL_WRITES = { includeLocalWrites: true };

export function createNotificationRepository({ firestore, trackRequest }: RepositoryContext) {
  const notifications = collection(firestore, 'notifications');
  const queryOwn = (userId: string) => query(notifications, where('userId', '==', userId));

  return {
    watchRecent: (userId: string, pageSize: number) =>
      watchPage(
        query(queryOwn(userId), orderBy('at', 'desc')),
        pageSize,
        notificationSchema,
        WITH_LOCAL_WRITES,
      ),

    watchUnread: (userId: string) =>
      watchQuery(
        query(queryOwn(userId), where('read', '==', false)),
        notificationSchema,
        WITH_LOCAL_WRITES,
      ),

    setRead: (notificationId: string, read: boolean) =>
      trackRequest(updateDoc(doc(notifications, notificationId), { read })),
  };
}
