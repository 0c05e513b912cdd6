import { useCallback, useEffect, useRef, useState } from 'react';
import { toFailure, type Failure } from '../../domain/errors';

/** Tracks reads that may overlap. Only the latest one reports, and only while the caller is mounted. */
export function useLatestRequest() {
  const latestRequestRef = useRef<Promise<unknown> | null>(null);
  const [isLoading, setIsLoading] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  useEffect(
    () => () => {
      latestRequestRef.current = null;
    },
    [],
  );

  const trackRequest = useCallback(
    async <Result>(request: Promise<Result>, onResult: (result: Result) => void) => {
      latestRequestRef.current = request;
      setIsLoading(true);
      setFailure(null);
      const [outcome] = await Promise.allSettled([request]);
      if (latestRequestRef.current !== request) {
        return;
      }
      setIsLoading(false);
      if (outcome.status === 'fulfilled') {
        onResult(outcome.value);
      } else {
        setFailure(toFailure(outcome.reason));
      }
    },
    [],
  );

  return { trackRequest, isLoading, failure };
}
