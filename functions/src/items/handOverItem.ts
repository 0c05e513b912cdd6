import { pick, union, without } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { moveItemToState } from '../../../domain/itemEdits';
import type { RouteKind, WorkflowState, WorkItem } from '../../../domain/models';
import { collapseWhitespace } from '../../../domain/text';
import { collections } from '../core/collections';
import { writeNotifications, type Actor } from '../notifications/writeNotifications';
import { incrementAssignmentCount } from './openItemLimit';

interface Assignment {
  kind: RouteKind;
  actor: Actor;
  /** The route's note or the rejection's reason. */
  reason?: string;
  /** The state that the item moves to, if it moves. */
  state?: WorkflowState;
  /** Who gets a `rejected` notification. The actor and the new assignee are left out. */
  rejectionObserverIds?: string[];
  /** See `NotificationEvent.bulkId`. */
  bulkId?: string;
}

export interface HandOver extends Assignment {
  toUserId: string;
  /** Defaults to true: only a sweep can assign to a user who has been deactivated. */
  isAssigneeActive?: boolean;
  now: number;
}

/** Writes `item`, which already has its new assignee, with its route event and notifications. */
export function writeAssignedItem(
  transaction: Transaction,
  item: WorkItem,
  { kind, actor, reason = '', state, rejectionObserverIds = [], bulkId }: Assignment,
): void {
  const { assigneeId, assignedAt: at } = item;
  const eventId = `${item.id}_v${item.version}`;

  transaction.set(collections.workItems.doc(item.id), item);
  transaction.create(collections.routeEvents.doc(eventId), {
    id: eventId,
    itemId: item.id,
    projectId: item.projectId,
    fromUserId: actor.id,
    toUserId: assigneeId,
    kind,
    reason,
    state: state ? pick(state, ['name', 'category']) : null,
    at,
  });
  incrementAssignmentCount(transaction, assigneeId);

  const event = { eventId, actor, item, preview: collapseWhitespace(reason), at, bulkId };
  const observerIds = without(rejectionObserverIds, assigneeId);
  writeNotifications(transaction, { ...event, type: 'assigned', cause: kind }, [assigneeId]);
  writeNotifications(transaction, { ...event, type: 'rejected' }, observerIds);
}

/**
 * Gives `item`, as read in `transaction`, to `handOver.toUserId` and returns its next version.
 * Makes no reads and no checks.
 */
export function handOverItem(
  transaction: Transaction,
  item: WorkItem,
  handOver: HandOver,
): WorkItem {
  const { kind, actor, toUserId, reason = '', state, now } = handOver;
  const movedItem = state ? moveItemToState(item, state, now) : item;
  const assignedItem: WorkItem = {
    ...movedItem,
    assigneeId: toUserId,
    isAssigneeActive: handOver.isAssigneeActive ?? true,
    assignedBy: actor.id,
    assignedAt: now,
    rejection: kind === 'reject' ? { byUserId: actor.id, reason } : movedItem.rejection,
    followerIds: union(item.followerIds, [toUserId, actor.id]),
    updatedAt: now,
    version: item.version + 1,
  };
  writeAssignedItem(transaction, assignedItem, handOver);
  return assignedItem;
}
