export const PAGE_SIZE = 50;

/** The first records of a longer list, newest first. */
export interface Page<Model> {
  records: Model[];
  /** True when the query filled its limit, so that more records may exist. */
  hasMore: boolean;
}
