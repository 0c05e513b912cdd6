import {
  collection,
  doc,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';
import { getUserItemId, readMarkSchema, type ItemAddress } from '../../domain/models';
import { PAGE_SIZE } from '../../domain/page';
import { queryItemChildren } from './itemChildren';
import type { RepositoryContext } from './RepositoryContext';
import { watchPage, watchQuery } from './snapshots';

export function createReadMarkRepository({ firestore, trackRequest }: RepositoryContext) {
  const readMarks = collection(firestore, 'readMarks');

  const mergeMark = (userId: string, { itemId, projectId }: ItemAddress, fields: object) =>
    trackRequest(
      setDoc(
        doc(readMarks, getUserItemId(userId, itemId)),
        { ...fields, userId, itemId, projectId, updatedAt: serverTimestamp() },
        { merge: true },
      ),
    );

  return {
    watchOwnMarks: (userId: string, afterMs: number) =>
      watchQuery(
        query(readMarks, where('userId', '==', userId), where('updatedAt', '>', new Date(afterMs))),
        readMarkSchema,
      ),

    /** The marks of the users who most recently read or typed in an item. */
    watchItemMarks: (address: ItemAddress) =>
      watchPage(
        queryItemChildren(firestore, 'readMarks', address, orderBy('updatedAt', 'desc')),
        PAGE_SIZE,
        readMarkSchema,
      ),

    /** The rules refuse a value that is earlier than the stored one. */
    advanceMark: (
      userId: string,
      address: ItemAddress,
      field: 'seenAssignedAt' | 'seenThroughAt',
      epochMs: number,
    ) => mergeMark(userId, address, { [field]: new Date(epochMs) }),

    setTyping: (userId: string, address: ItemAddress, isTyping: boolean) =>
      mergeMark(userId, address, { typingAt: isTyping ? serverTimestamp() : null }),
  };
}
