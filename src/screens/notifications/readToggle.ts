import type { IconName } from '../../components/ui';

/** The label and icon of the control that reverses `isRead`. */
export function getReadToggle(isRead: boolean): { label: string; icon: IconName } {
  return isRead
    ? { label: 'Mark as unread', icon: 'mail-unread-outline' }
    : { label: 'Mark as read', icon: 'checkmark-done-outline' };
}
