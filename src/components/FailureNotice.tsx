import { isRetryable, type Failure } from '../../domain/errors';
import { Notice } from './ui';

interface FailureNoticeProps {
  failure: Failure | null;
  onRetry(): void;
}

/** Shows a failed request, with Retry when repeating it can succeed. */
export function FailureNotice({ failure, onRetry }: FailureNoticeProps) {
  const action = failure && isRetryable(failure) ? { label: 'Retry', onPress: onRetry } : undefined;
  return <Notice kind="error" message={failure?.message} action={action} />;
}
