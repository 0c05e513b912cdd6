import type { z } from 'zod';
import type { inboxPrefsSchema } from '../deviceSchemas';

export const GROUPINGS = ['none', 'project', 'state', 'priority', 'due'] as const;
export type Grouping = (typeof GROUPINGS)[number];

export const SORTS = ['due', 'priority', 'updated'] as const;
export type Sort = (typeof SORTS)[number];

export const FILTER_FACETS = ['project', 'state', 'priority', 'type'] as const;
export type FilterFacet = (typeof FILTER_FACETS)[number];

export const DUE_PRESETS = ['overdue', 'today', 'thisWeek', 'noDate'] as const;

/** A preset moves with the calendar. A custom range includes both days, and null leaves it open. */
export type DueRange = NonNullable<InboxFilters['due']>;
export type CustomDueRange = Extract<DueRange, { kind: 'custom' }>;

export type InboxFilters = InboxPrefs['filters'];

export const NO_FILTERS: InboxFilters = {
  project: [],
  state: [],
  priority: [],
  type: [],
  due: null,
};

export type InboxPrefs = z.infer<typeof inboxPrefsSchema>;
