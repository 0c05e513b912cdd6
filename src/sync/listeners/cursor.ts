const OVERLAP_MS = 5000;

/** A server timestamp precedes its commit, so a query that resumes from one must overlap it. */
export function rewindCursor(epochMs: number): number {
  return Math.max(0, epochMs - OVERLAP_MS);
}
