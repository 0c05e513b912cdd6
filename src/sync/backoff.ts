const MAX_BACKOFF_MS = 60_000;

/** Doubles `initialMs` for each of `retryCount` earlier retries, up to a minute. */
export function getBackoffMs(retryCount: number, initialMs = 1000): number {
  return Math.min(initialMs * 2 ** retryCount, MAX_BACKOFF_MS);
}
