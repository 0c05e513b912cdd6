export const ITEM_TABS = ['comment', 'status', 'time', 'chat'] as const;
export type ItemTab = (typeof ITEM_TABS)[number];
