import { z } from 'zod';
import { itemChildSchema } from './item';

/** `pins/{uid}_{itemId}` */
export const pinSchema = itemChildSchema.extend({
  userId: z.string(),
  pinnedAt: z.number(),
});
export type Pin = z.infer<typeof pinSchema>;

/** `timeEntries/{clientId}` */
export const timeEntrySchema = itemChildSchema.extend({
  orgId: z.string(),
  userId: z.string(),
  date: z.string(),
  hours: z.number(),
  note: z.string(),
  /** Copied from the project by a sweep, for queries. */
  isArchived: z.boolean(),
  createdAt: z.number(),
});
export type TimeEntry = z.infer<typeof timeEntrySchema>;

export const COMMENT_KINDS = ['comment', 'status'] as const;
export type CommentKind = (typeof COMMENT_KINDS)[number];

/** `comments/{clientId}`, written by its author. */
export const commentSchema = itemChildSchema.extend({
  authorId: z.string(),
  kind: z.enum(COMMENT_KINDS),
  body: z.string(),
  createdAt: z.number(),
  editedAt: z.number().nullable(),
});
export type ItemComment = z.infer<typeof commentSchema>;

/** `shares/{id}` */
export const shareSchema = itemChildSchema.extend({
  fromUserId: z.string(),
  toUserIds: z.array(z.string()),
  message: z.string(),
  at: z.number(),
});
export type Share = z.infer<typeof shareSchema>;
