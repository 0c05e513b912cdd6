import type { ReactNode } from 'react';
import type { Failure } from '../../domain/errors';
import { useAppSelector } from '../hooks/useStore';
import { selectIsOnline } from '../store/selectors/device';
import { OfflineState, ErrorState } from './ui';

interface QueryPlaceholderProps {
  failure: Failure | null;
  offlineMessage: string;
  skeleton: ReactNode;
  onRetry(): void;
}

/** The offline, error or loading state of a server query that has no result yet. */
export function QueryPlaceholder({
  failure,
  offlineMessage,
  skeleton,
  onRetry,
}: QueryPlaceholderProps) {
  const isOnline = useAppSelector(selectIsOnline);
  if (!isOnline) {
    return <OfflineState message={offlineMessage} />;
  }
  return failure ? <ErrorState message={failure.message} onRetry={onRetry} /> : skeleton;
}
