import { toFailure } from '../../../domain/errors';
import type { ChatMessage, ItemComment } from '../../../domain/models';
import type { DocumentWrite } from '../../../domain/queuedWrites';
import type { Repositories } from '../../repositories';
import { getDocumentId, type OutboxEntry } from '../../store/outboxEntry';

function writeDocument(
  { chat, comments }: Repositories,
  { id, itemId, projectId }: OutboxEntry,
  write: DocumentWrite,
  authorId: string,
): Promise<void> {
  const identity = { id, itemId, projectId, authorId };
  switch (write.kind) {
    case 'sendMessage': {
      const { body, mentions, replyToId } = write;
      return chat.createMessage({ ...identity, body, mentions, replyToId });
    }
    case 'editMessage':
      return chat.editMessage(itemId, write.messageId, write);
    case 'deleteMessage':
      return chat.deleteMessage(itemId, write.messageId);
    case 'addComment':
      return comments.createComment({ ...identity, kind: write.commentKind, body: write.body });
    case 'editComment':
      return comments.editComment(write.commentId, write.body);
    case 'deleteComment':
      return comments.deleteComment(write.commentId);
  }
}

/** Reads the server's copy of the document that `entry` writes. */
export function fetchWrittenDocument(
  { chat, comments }: Repositories,
  entry: OutboxEntry,
): Promise<ChatMessage | ItemComment | null> {
  const { itemId, write } = entry;
  const documentId = getDocumentId(entry);
  return write.kind === 'sendMessage' || 'messageId' in write
    ? chat.fetchMessage(itemId, documentId)
    : comments.fetchComment(documentId);
}

async function isAlreadyApplied(repositories: Repositories, entry: OutboxEntry, userId: string) {
  const { kind } = entry.write;
  if (kind !== 'sendMessage' && kind !== 'addComment' && kind !== 'deleteMessage') {
    return false;
  }
  const document = await fetchWrittenDocument(repositories, entry);
  if (document?.authorId !== userId) {
    return false;
  }
  return kind !== 'deleteMessage' || ('deleted' in document && document.deleted);
}

/**
 * After a lost acknowledgement the write is repeated, and the rules refuse the repeat because it
 * would overwrite. So a refusal counts only if the server does not hold the result.
 */
export async function sendDocumentWrite(
  repositories: Repositories,
  entry: OutboxEntry,
  write: DocumentWrite,
  userId: string,
): Promise<void> {
  try {
    await writeDocument(repositories, entry, write, userId);
  } catch (error) {
    const isDenied = toFailure(error).reason === 'noAccess';
    if (!isDenied || !(await isAlreadyApplied(repositories, entry, userId))) {
      throw error;
    }
  }
}
