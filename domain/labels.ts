import type { ItemType, Priority, Role, StateCategory } from './models';

export const ROLE_LABELS: Record<Role, string> = { member: 'Member', lead: 'Lead', admin: 'Admin' };

export const ITEM_TYPE_LABELS: Record<ItemType, string> = {
  task: 'Task',
  bug: 'Bug',
  request: 'Request',
};

export const PRIORITY_LABELS: Record<Priority, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
  critical: 'Critical',
};

export const STATE_CATEGORY_LABELS: Record<StateCategory, string> = {
  open: 'Open',
  inProgress: 'In Progress',
  rejected: 'Rejected',
  done: 'Done',
};

export const INACTIVE_ASSIGNEE_LABEL = 'Unassigned (inactive)';
