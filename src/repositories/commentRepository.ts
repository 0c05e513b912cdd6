import {
  deleteDoc,
  doc,
  orderBy,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import {
  commentSchema,
  type CommentKind,
  type ItemAddress,
  type ItemComment,
} from '../../domain/models';
import { queryItemChildren } from './itemChildren';
import type { RepositoryContext } from './RepositoryContext';
import { fetchDocument, watchPage } from './snapshots';

export function createCommentRepository({ firestore, trackRequest }: RepositoryContext) {
  const getReference = (commentId: string) => doc(firestore, 'comments', commentId);

  return {
    watchComments: (address: ItemAddress, kind: CommentKind, pageSize: number) =>
      watchPage(
        queryItemChildren(
          firestore,
          'comments',
          address,
          where('kind', '==', kind),
          orderBy('createdAt', 'desc'),
        ),
        pageSize,
        commentSchema,
      ),

    fetchComment: (commentId: string) =>
      trackRequest(fetchDocument(getReference(commentId), commentSchema)),

    createComment: ({ id, ...fields }: Omit<ItemComment, 'createdAt' | 'editedAt'>) =>
      trackRequest(
        setDoc(getReference(id), { ...fields, createdAt: serverTimestamp(), editedAt: null }),
      ),

    editComment: (commentId: string, body: string) =>
      trackRequest(updateDoc(getReference(commentId), { body, editedAt: serverTimestamp() })),

    deleteComment: (commentId: string) => trackRequest(deleteDoc(getReference(commentId))),
  };
}
