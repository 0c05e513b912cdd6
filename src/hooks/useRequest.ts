import { useCallback, useRef, useState } from 'react';
import { toFailure, type Failure } from '../../domain/errors';

/** `failure` is null when the request was skipped because another was still running. */
export type RequestOutcome<Result> =
  { isSuccess: true; result: Result } | { isSuccess: false; failure: Failure | null };

/** Tracks the busy and failure state of one request at a time, so a double tap acts once. */
export function useRequest() {
  const isRunningRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  const runRequest = useCallback(
    async <Result>(request: () => Promise<Result>): Promise<RequestOutcome<Result>> => {
      if (isRunningRef.current) {
        return { isSuccess: false, failure: null };
      }
      isRunningRef.current = true;
      setIsBusy(true);
      setFailure(null);
      try {
        return { isSuccess: true, result: await request() };
      } catch (error) {
        setFailure(toFailure(error));
        return { isSuccess: false, failure: toFailure(error) };
      } finally {
        isRunningRef.current = false;
        setIsBusy(false);
      }
    },
    [],
  );
  const clearFailure = useCallback(() => setFailure(null), []);

  return { runRequest, isBusy, failure, clearFailure };
}
