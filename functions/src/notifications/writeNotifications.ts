import { uniq, without } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import {
  notificationSchema,
  type NotificationType,
  type RouteKind,
  type User,
  type WorkItem,
} from '../../../domain/models';
import { createCollection } from '../core/collections';
import { enqueueNotificationMail } from './mailJobs';

export type Actor = Pick<User, 'id' | 'displayName'>;

export interface NotificationEvent {
  /** Unique among all hand-overs, shares and messages. */
  eventId: string;
  type: NotificationType;
  cause?: RouteKind;
  actor: Actor;
  item: WorkItem;
  preview: string;
  at: number;
  /**
   * Set for part of a bulk operation. No mail is queued then: the operation ends by calling
   * `enqueueNotificationMail` with this value as `mailGroupId`.
   */
  bulkId?: string;
}

/** `notifications`, with the fields that only the server uses. */
export const storedNotifications = createCollection(
  'notifications',
  notificationSchema.extend({ eventId: z.string(), mailGroupId: z.string() }),
);

/**
 * Notifies each of `userIds` except the actor, and queues mail for every type but `shared`. Ids
 * are deterministic, so one event gives one person one notification.
 */
export function writeNotifications(
  transaction: Transaction,
  { eventId, type, cause, actor, item, preview, at, bulkId }: NotificationEvent,
  userIds: string[],
): void {
  for (const userId of without(uniq(userIds), actor.id)) {
    const reference = storedNotifications.doc(`${eventId}_${userId}`);
    transaction.create(reference, {
      id: reference.id,
      itemId: item.id,
      projectId: item.projectId,
      userId,
      type,
      cause: cause ?? null,
      actorId: actor.id,
      actorName: actor.displayName,
      itemKey: item.key,
      itemTitle: item.title,
      preview,
      read: false,
      at,
      eventId,
      mailGroupId: bulkId ?? eventId,
    });
    if (type !== 'shared' && bulkId === undefined) {
      enqueueNotificationMail(transaction, { mailGroupId: eventId, userId });
    }
  }
}
