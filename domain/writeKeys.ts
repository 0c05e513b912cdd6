import type { CoalescedWrite } from './coalescedWrites';
import type { QueuedWrite } from './queuedWrites';

export function getCoalescingKey(write: CoalescedWrite): string {
  switch (write.kind) {
    case 'readMark':
      return `${write.field}:${write.itemId}`;
    case 'notificationRead':
      return `${write.kind}:${write.notificationId}`;
    case 'setting':
      return `${write.group}:${write.name}`;
    case 'pushToken':
    case 'displayName':
      return write.kind;
  }
}

/** The id of the existing message, comment or time entry that `write` changes, if any. */
export function getTargetId(write: QueuedWrite): string | null {
  if ('messageId' in write) {
    return write.messageId;
  }
  if ('commentId' in write) {
    return write.commentId;
  }
  return 'entryId' in write ? write.entryId : null;
}
