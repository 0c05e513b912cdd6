import { z } from 'zod';
import { createCollection } from '../core/collections';

/** `itemCounters/{projectId}`, server-only. It never decreases, so no item number is reused. */
export const itemCounters = createCollection('itemCounters', z.object({ lastNumber: z.number() }));
