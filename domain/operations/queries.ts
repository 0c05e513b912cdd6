import { z } from 'zod';
import { idField, searchQueryField, timeZoneField } from '../fields';
import { STATE_CATEGORIES, type WorkItem } from '../models';

/** Selects items for both a dashboard count and the list that the count opens. */
const itemFilterSchema = z
  .strictObject({
    /** Null means every unarchived project of the organization, and is for admins only. */
    projectId: idField.nullable(),
    stateId: idField.optional(),
    stateCategory: z.enum(STATE_CATEGORIES).optional(),
    assigneeId: idField.optional(),
    /** `inactive` selects open items whose assignee is deactivated or has deleted their account. */
    status: z.enum(['open', 'overdue', 'inactive']).optional(),
  })
  .refine(filter => filter.stateId === undefined || filter.stateCategory === undefined, {
    message: 'Filter by a state or by a category, not both.',
    path: ['stateCategory'],
  });
export type ItemFilter = z.infer<typeof itemFilterSchema>;

export const dashboardSchema = z.object({
  openCount: z.number(),
  overdueCount: z.number(),
  /** Null unless the caller manages the project. */
  inactiveCount: z.number().nullable(),
  /** One row per state. For the organization, one row per category, with a null `stateId`. */
  itemsByState: z.array(
    z.object({
      stateId: z.string().nullable(),
      name: z.string(),
      category: z.enum(STATE_CATEGORIES),
      count: z.number(),
    }),
  ),
  /** The seven days of the current week. */
  hoursByDay: z.array(z.object({ day: z.string(), hours: z.number() })),
  /** Four weeks, oldest first, ending with the current one. */
  weeks: z.array(
    z.object({ firstDay: z.string(), createdCount: z.number(), closedCount: z.number() }),
  ),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

const cursorField = z.string().max(2000).nullable().default(null);

export const queryInputs = {
  /** Reads per page are bounded, so a page can be short or empty while `nextCursor` is set. */
  searchItems: z.strictObject({ query: searchQueryField, cursor: cursorField }),
  /** Newest first, or earliest due date first for the status `overdue`. */
  listItems: z.strictObject({
    filter: itemFilterSchema,
    timeZone: timeZoneField,
    cursor: cursorField,
  }),
  /** `projectId` is null for the organization. */
  getDashboard: z.strictObject({ projectId: idField.nullable(), timeZone: timeZoneField }),
};

export interface ItemPage {
  items: WorkItem[];
  /** Opaque. Null on the last page. */
  nextCursor: string | null;
}

export interface QueryResults {
  searchItems: ItemPage;
  listItems: ItemPage & { totalCount: number };
  getDashboard: Dashboard;
}
