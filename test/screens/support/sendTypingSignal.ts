import { doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';
import type { Account } from '../../../dev/client/accounts';
import { getUserItemId, type WorkItem } from '../../../domain/models';

export async function sendTypingSignal(author: Account, item: Pick<WorkItem, 'id' | 'projectId'>) {
  await setDoc(
    doc(author.restFirestore, 'readMarks', getUserItemId(author.id, item.id)),
    {
      userId: author.id,
      itemId: item.id,
      projectId: item.projectId,
      typingAt: serverTimestamp(),
      updatedAt: serverTimestamp(),
    },
    { merge: true },
  );
}
