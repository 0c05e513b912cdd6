import { z } from 'zod';
import { itemChildSchema } from './item';

/** `workItems/{itemId}/chatMessages/{clientId}`, written by its author. */
export const chatMessageSchema = itemChildSchema.extend({
  clientId: z.string(),
  authorId: z.string(),
  /** Empty once deleted. */
  body: z.string(),
  mentions: z.array(z.string()),
  /** The quoted message. Its text is not copied, so deleting it also removes the quote. */
  replyToId: z.string().nullable(),
  deleted: z.boolean(),
  sentAt: z.number(),
  /** The time of the latest edit, or of the deletion. */
  editedAt: z.number().nullable(),
  /** The time of the latest write of any kind. */
  updatedAt: z.number(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

/** `readMarks/{uid}_{itemId}`, merged field by field by its owner. */
export const readMarkSchema = itemChildSchema.extend({
  userId: z.string(),
  /** The item's `assignedAt` when the user last opened it. Never decreases. */
  seenAssignedAt: z.number().default(0),
  /** The `sentAt` of the newest message that the user saw. Never decreases. */
  seenThroughAt: z.number().default(0),
  /** The server time of the latest typing signal, or null after the user stopped. */
  typingAt: z.number().nullable().default(null),
  updatedAt: z.number(),
});
export type ReadMark = z.infer<typeof readMarkSchema>;
