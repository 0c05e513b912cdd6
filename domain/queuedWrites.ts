import { z } from 'zod';
import { itemEditSchema } from './itemEditSchema';
import { COMMENT_KINDS } from './models';

const messageFields = { body: z.string(), mentions: z.array(z.string()) };
const timeFields = { date: z.string(), hours: z.number(), note: z.string() };

/** Written straight to Firestore by their author. A new document's id is the outbox entry's id. */
const documentWriteSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('sendMessage'), ...messageFields, replyToId: z.string().nullable() }),
  z.object({ kind: z.literal('editMessage'), messageId: z.string(), ...messageFields }),
  z.object({ kind: z.literal('deleteMessage'), messageId: z.string() }),
  z.object({ kind: z.literal('addComment'), commentKind: z.enum(COMMENT_KINDS), body: z.string() }),
  z.object({ kind: z.literal('editComment'), commentId: z.string(), body: z.string() }),
  z.object({ kind: z.literal('deleteComment'), commentId: z.string() }),
]);
export type DocumentWrite = z.infer<typeof documentWriteSchema>;

/** Sent as the operation that `kind` names, with the outbox entry's id as `clientId`. */
const operationWriteSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('updateItem'), version: z.number(), edit: itemEditSchema }),
  z.object({ kind: z.literal('setPin'), pinned: z.boolean() }),
  z.object({ kind: z.literal('logTime'), ...timeFields }),
  z.object({ kind: z.literal('updateTimeEntry'), entryId: z.string(), ...timeFields }),
  z.object({ kind: z.literal('deleteTimeEntry'), entryId: z.string() }),
]);
export type OperationWrite = z.infer<typeof operationWriteSchema>;

/** A change to one item that can wait in the outbox. */
export const queuedWriteSchema = z.union([documentWriteSchema, operationWriteSchema]);
export type QueuedWrite = z.infer<typeof queuedWriteSchema>;

export function isDocumentWrite(write: QueuedWrite): write is DocumentWrite {
  return documentWriteSchema.options.some(option => option.shape.kind.value === write.kind);
}
