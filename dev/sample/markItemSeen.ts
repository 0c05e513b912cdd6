import {
  collection,
  doc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { getUserItemId, type WorkItem } from '../../domain/models';
import type { Account } from '../client/accounts';

/** Makes the writes that the app makes when a user opens an item and its chat. */
export async function markItemSeen(account: Account, item: WorkItem): Promise<void> {
  const firestore = account.restFirestore;
  const messages = collection(firestore, 'workItems', item.id, 'chatMessages');
  const [newestMessage] = (await getDocs(query(messages, orderBy('sentAt', 'desc'), limit(1))))
    .docs;
  await setDoc(doc(firestore, 'readMarks', getUserItemId(account.id, item.id)), {
    userId: account.id,
    itemId: item.id,
    projectId: item.projectId,
    seenAssignedAt: new Date(item.assignedAt),
    ...(newestMessage && { seenThroughAt: newestMessage.get('sentAt') }),
    updatedAt: serverTimestamp(),
  });

  const notifications = await getDocs(
    query(
      collection(firestore, 'notifications'),
      where('userId', '==', account.id),
      where('itemId', '==', item.id),
    ),
  );
  await Promise.all(notifications.docs.map(({ ref }) => updateDoc(ref, { read: true })));
}
