import { z } from 'zod';
import { ITEM_TYPES, PRIORITIES, STATE_CATEGORIES } from './enums';
import { itemChildSchema } from './item';

export const ROUTE_KINDS = ['assign', 'route', 'reject'] as const;
export type RouteKind = (typeof ROUTE_KINDS)[number];

/** A state as it was at the time of an event, which outlives a rename or a deletion. */
const stateSnapshotSchema = z.object({ name: z.string(), category: z.enum(STATE_CATEGORIES) });

/** `routeEvents/{id}`. An item's creation is its first `assign` event. */
export const routeEventSchema = itemChildSchema.extend({
  /** Who acted. */
  fromUserId: z.string(),
  toUserId: z.string(),
  kind: z.enum(ROUTE_KINDS),
  /** The route's note or the rejection's reason. Empty when there is none. */
  reason: z.string(),
  /** The state that the item moved to, if it moved. */
  state: stateSnapshotSchema.nullable(),
  at: z.number(),
});
export type RouteEvent = z.infer<typeof routeEventSchema>;

/** `itemChanges/{id}`: one edit, with the new value of each field that it changed. */
export const itemChangeSchema = itemChildSchema.extend({
  actorId: z.string(),
  fields: z
    .object({
      title: z.string(),
      description: z.literal(true),
      type: z.enum(ITEM_TYPES),
      state: stateSnapshotSchema,
      priority: z.enum(PRIORITIES),
      dueDate: z.string().nullable(),
      estimateHours: z.number().nullable(),
    })
    .partial(),
  at: z.number(),
});
export type ItemChange = z.infer<typeof itemChangeSchema>;
