import { isRetryable } from '../../domain/errors';
import { toAppError } from './firebaseErrors';
import type { Subscribe } from './Subscribe';

const STALL_TIMEOUT_MS = 4000;

export type RequestMonitor = ReturnType<typeof createRequestMonitor>;

/** Reports requests that stall or fail in transit, which suggests a dead connection. */
export function createRequestMonitor() {
  const handlers = new Set<() => void>();
  const reportStall = () => handlers.forEach(handler => handler());

  const watchStalls: Subscribe<void> = handler => {
    handlers.add(handler);
    return () => handlers.delete(handler);
  };

  /** Resolves like `request`, and rejects only with an `AppError`. */
  async function trackRequest<Result>(request: Promise<Result>): Promise<Result> {
    const stallTimer = setTimeout(reportStall, STALL_TIMEOUT_MS);
    try {
      return await request;
    } catch (error) {
      const appError = toAppError(error);
      if (isRetryable(appError)) {
        reportStall();
      }
      throw appError;
    } finally {
      clearTimeout(stallTimer);
    }
  }

  return { trackRequest, watchStalls };
}
