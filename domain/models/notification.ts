import { z } from 'zod';
import { ROUTE_KINDS } from './activity';
import { itemChildSchema } from './item';

export const NOTIFICATION_TYPES = ['assigned', 'mention', 'shared', 'rejected'] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

/** `notifications/{id}`. The server creates it, and its owner writes `read`. */
export const notificationSchema = itemChildSchema.extend({
  userId: z.string(),
  type: z.enum(NOTIFICATION_TYPES),
  /** Set when `type` is `assigned`. */
  cause: z.enum(ROUTE_KINDS).nullable(),
  actorId: z.string(),
  actorName: z.string(),
  itemKey: z.string(),
  itemTitle: z.string(),
  /** The note, reason, share message or chat message. Empty when there is none. */
  preview: z.string(),
  read: z.boolean(),
  at: z.number(),
});
export type ItemNotification = z.infer<typeof notificationSchema>;
