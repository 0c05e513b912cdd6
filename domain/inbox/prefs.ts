import { z } from 'zod';

export const GROUPINGS = ['none', 'project', 'state', 'priority', 'due'] as const;
export type Grouping = (typeof GROUPINGS)[number];

export const SORTS = ['due', 'priority', 'updated'] as const;
export type Sort = (typeof SORTS)[number];

export const FILTER_FACETS = ['project', 'state', 'priority', 'type'] as const;
export type FilterFacet = (typeof FILTER_FACETS)[number];

export const DUE_PRESETS = ['overdue', 'today', 'thisWeek', 'noDate'] as const;

/** A preset moves with the calendar. A custom range includes both days, and null leaves it open. */
const dueRangeSchema = z.union([
  z.object({ kind: z.enum(DUE_PRESETS) }),
  z.object({
    kind: z.literal('custom'),
    firstDay: z.string().nullable(),
    lastDay: z.string().nullable(),
  }),
]);
export type DueRange = z.infer<typeof dueRangeSchema>;
export type CustomDueRange = Extract<DueRange, { kind: 'custom' }>;

/** The accepted values of one facet. An empty list accepts every item. */
const facetValuesSchema = z.array(z.string());

const filtersSchema = z.object({
  project: facetValuesSchema,
  state: facetValuesSchema,
  priority: facetValuesSchema,
  type: facetValuesSchema,
  due: dueRangeSchema.nullable(),
});
export type InboxFilters = z.infer<typeof filtersSchema>;

export const NO_FILTERS: InboxFilters = {
  project: [],
  state: [],
  priority: [],
  type: [],
  due: null,
};

export const inboxPrefsSchema = z.object({
  groupBy: z.enum(GROUPINGS),
  sort: z.enum(SORTS),
  filters: filtersSchema,
  foldedGroupIds: z.array(z.string()),
});
export type InboxPrefs = z.infer<typeof inboxPrefsSchema>;
