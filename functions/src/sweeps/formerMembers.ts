import { z } from 'zod';
import { createCollection } from '../core/collections';

/**
 * `formerMembers/{uid}`, server-only: the id of a deleted account and nothing personal, so that
 * dashboards can find the open items that are still assigned to it.
 */
export const formerMembers = createCollection('formerMembers', z.object({ orgId: z.string() }));
