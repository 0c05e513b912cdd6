import { randomUUID } from 'node:crypto';
import { doc, getDoc, serverTimestamp, setDoc } from 'firebase/firestore/lite';
import {
  projectSchema,
  workItemSchema,
  type CommentKind,
  type Project,
  type WorkItem,
} from '../../domain/models';
import { decodeTimestamps } from '../../domain/timestamps';
import type { Account } from './accounts';

type ItemReference = Pick<WorkItem, 'id' | 'projectId'>;

async function readDocument(reader: Account, path: string) {
  const snapshot = await getDoc(doc(reader.restFirestore, path));
  return decodeTimestamps({ ...snapshot.data(), id: snapshot.id });
}

export async function readItem(reader: Account, itemId: string): Promise<WorkItem> {
  return workItemSchema.parse(await readDocument(reader, `workItems/${itemId}`));
}

export async function readProject(reader: Account, projectId: string): Promise<Project> {
  return projectSchema.parse(await readDocument(reader, `projects/${projectId}`));
}

/** Resolves to the message's id. */
export async function sendMessage(
  author: Account,
  item: ItemReference,
  body: string,
  { mentions = [], replyToId }: { mentions?: string[]; replyToId?: string } = {},
): Promise<string> {
  const clientId = randomUUID();
  await setDoc(doc(author.restFirestore, 'workItems', item.id, 'chatMessages', clientId), {
    clientId,
    itemId: item.id,
    projectId: item.projectId,
    authorId: author.id,
    body,
    mentions,
    replyToId: replyToId ?? null,
    deleted: false,
    sentAt: serverTimestamp(),
    editedAt: null,
    updatedAt: serverTimestamp(),
  });
  return clientId;
}

/** Resolves to the comment's id. */
export async function addComment(
  author: Account,
  item: ItemReference,
  body: string,
  kind: CommentKind = 'comment',
): Promise<string> {
  const commentId = randomUUID();
  await setDoc(doc(author.restFirestore, 'comments', commentId), {
    itemId: item.id,
    projectId: item.projectId,
    authorId: author.id,
    kind,
    body,
    createdAt: serverTimestamp(),
    editedAt: null,
  });
  return commentId;
}
