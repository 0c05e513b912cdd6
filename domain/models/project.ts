import { z } from 'zod';
import { STATE_CATEGORIES } from './enums';

const workflowStateSchema = z.object({
  /** Unique within its project only. */
  id: z.string(),
  name: z.string(),
  category: z.enum(STATE_CATEGORIES),
  order: z.number(),
});
export type WorkflowState = z.infer<typeof workflowStateSchema>;

/** `projects/{id}` */
export const projectSchema = z.object({
  id: z.string(),
  /** Equals `id`, so projects are queried and guarded like the documents inside them. */
  projectId: z.string(),
  orgId: z.string(),
  key: z.string(),
  name: z.string(),
  memberIds: z.array(z.string()),
  leadIds: z.array(z.string()),
  /** Sorted by `order`. */
  states: z.array(workflowStateSchema),
  archived: z.boolean(),
  /** Set with the first item. From then on `key` is fixed. */
  hasItems: z.boolean(),
  /** The server timestamp of the latest write. */
  updatedAt: z.number(),
});
export type Project = z.infer<typeof projectSchema>;

/** The projects that one query on a device covers. */
export interface ProjectScope {
  projectIds: string[];
  /** Set for an admin, whose query names the organization instead of `projectIds`. */
  orgId: string | null;
}
