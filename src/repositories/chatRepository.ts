import {
  collection,
  doc,
  documentId,
  endBefore,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  updateDoc,
  where,
} from 'firebase/firestore';
import type { MessageContent } from '../../domain/messageText';
import { chatMessageSchema, type ChatMessage } from '../../domain/models';
import { PAGE_SIZE } from '../../domain/page';
import type { RepositoryContext } from './RepositoryContext';
import { fetchDocument, fetchPage, watchPage, watchQuery } from './snapshots';

type NewMessage = MessageContent &
  Pick<ChatMessage, 'id' | 'itemId' | 'projectId' | 'authorId' | 'replyToId'>;

export function createChatRepository({ firestore, trackRequest }: RepositoryContext) {
  const getCollection = (itemId: string) =>
    collection(firestore, 'workItems', itemId, 'chatMessages');
  const getReference = (itemId: string, messageId: string) => doc(getCollection(itemId), messageId);
  const queryNewestFirst = (itemId: string) =>
    query(getCollection(itemId), orderBy('sentAt', 'desc'), orderBy(documentId(), 'desc'));
  const queryAfter = (itemId: string, field: 'editedAt' | 'updatedAt', epochMs: number) =>
    query(getCollection(itemId), where(field, '>', new Date(epochMs)));

  const updateMessage = (itemId: string, messageId: string, fields: Partial<ChatMessage>) =>
    trackRequest(
      updateDoc(getReference(itemId, messageId), {
        ...fields,
        editedAt: serverTimestamp(),
        updatedAt: serverTimestamp(),
      }),
    );

  return {
    watchNewestMessages: (itemId: string) =>
      watchPage(queryNewestFirst(itemId), PAGE_SIZE, chatMessageSchema),

    watchEditedMessages: (itemId: string, afterMs: number) =>
      watchQuery(queryAfter(itemId, 'editedAt', afterMs), chatMessageSchema),

    /** A `where` filter would drop a message with a pending write, and a full page would look short. */
    watchChangedMessages: (itemId: string, afterMs: number) =>
      watchPage(
        query(getCollection(itemId), orderBy('updatedAt', 'desc'), endBefore(new Date(afterMs))),
        PAGE_SIZE,
        chatMessageSchema,
      ),

    fetchNewestMessages: (itemId: string) =>
      trackRequest(fetchPage(queryNewestFirst(itemId), PAGE_SIZE, chatMessageSchema)),

    fetchChangedMessages: (itemId: string, afterMs: number) =>
      trackRequest(
        fetchPage(queryAfter(itemId, 'updatedAt', afterMs), PAGE_SIZE, chatMessageSchema),
      ),

    fetchMessagesBefore({ itemId, sentAt, id }: ChatMessage, pageSize = PAGE_SIZE) {
      const source = query(queryNewestFirst(itemId), startAfter(new Date(sentAt), id));
      return trackRequest(fetchPage(source, pageSize, chatMessageSchema));
    },

    fetchMessage: (itemId: string, messageId: string) =>
      trackRequest(fetchDocument(getReference(itemId, messageId), chatMessageSchema)),

    createMessage: ({ id, ...fields }: NewMessage) =>
      trackRequest(
        setDoc(getReference(fields.itemId, id), {
          ...fields,
          clientId: id,
          deleted: false,
          sentAt: serverTimestamp(),
          editedAt: null,
          updatedAt: serverTimestamp(),
        }),
      ),

    editMessage: (itemId: string, messageId: string, { body, mentions }: MessageContent) =>
      updateMessage(itemId, messageId, { body, mentions }),

    /** Blanks the message, so a deletion reaches other devices the way an edit does. */
    deleteMessage: (itemId: string, messageId: string) =>
      updateMessage(itemId, messageId, { body: '', mentions: [], deleted: true }),
  };
}
