export const ITEM_TYPES = ['task', 'bug', 'request'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

/** In ascending order of urgency. */
export const PRIORITIES = ['low', 'medium', 'high', 'critical'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const STATE_CATEGORIES = ['open', 'inProgress', 'rejected', 'done'] as const;
export type StateCategory = (typeof STATE_CATEGORIES)[number];
