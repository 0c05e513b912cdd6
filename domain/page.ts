import { z } from 'zod';

export const PAGE_SIZE = 50;

/** The first records of a longer list, newest first. */
export interface Page<Model> {
  records: Model[];
  /** True when the query filled its limit, so that more records may exist. */
  hasMore: boolean;
}

export function createPageSchema<Model>(schema: z.ZodType<Model>): z.ZodType<Page<Model>> {
  return z.object({ records: z.array(schema), hasMore: z.boolean() });
}
