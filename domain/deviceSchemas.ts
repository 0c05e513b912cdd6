import { z } from 'zod';
import { DUE_PRESETS, GROUPINGS, SORTS } from './inbox/prefs';
import { chatMessageSchema } from './models';
import type { Page } from './page';

/** Schemas of data that only a device stores. Their logic is apart, so that it loads without zod. */

const dueRangeSchema = z.union([
  z.object({ kind: z.enum(DUE_PRESETS) }),
  z.object({
    kind: z.literal('custom'),
    firstDay: z.string().nullable(),
    lastDay: z.string().nullable(),
  }),
]);

/** The accepted values of one facet. An empty list accepts every item. */
const facetValuesSchema = z.array(z.string());

const filtersSchema = z.object({
  project: facetValuesSchema,
  state: facetValuesSchema,
  priority: facetValuesSchema,
  type: facetValuesSchema,
  due: dueRangeSchema.nullable(),
});

export const inboxPrefsSchema = z.object({
  groupBy: z.enum(GROUPINGS),
  sort: z.enum(SORTS),
  filters: filtersSchema,
  foldedGroupIds: z.array(z.string()),
});

export const groupHeaderSchema = z.object({
  /** Unique across groupings, and distinct from every item id. */
  id: z.string(),
  title: z.string(),
  itemCount: z.number(),
  isFolded: z.boolean(),
});

export const threadSchema = z.object({
  /** In the server's order: oldest first by `sentAt`, then by id. */
  messages: z.array(chatMessageSchema),
  hasOlder: z.boolean(),
  /** No message that was sent between `messages[0]` and this server time is missing. */
  syncedThroughAt: z.number(),
  /** Messages before `messages[0]` that a reply quotes. */
  quotedMessages: z.array(chatMessageSchema).optional(),
  /** Whether the unread count needs more than the newest page. */
  isBackfilled: z.boolean().optional(),
});

export const alertLogSchema = z.object({
  /** Every event up to this time counts as handled. */
  floorAt: z.number(),
  atById: z.record(z.string(), z.number()),
});

export function createPageSchema<Model>(schema: z.ZodType<Model>): z.ZodType<Page<Model>> {
  return z.object({ records: z.array(schema), hasMore: z.boolean() });
}
