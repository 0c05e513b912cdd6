import type { Failure } from '../../../domain/errors';
import { FailureNotice } from '../../components/FailureNotice';
import { Notice } from '../../components/ui';

interface CodeRequestFailureProps {
  failure: Failure | null;
  onRetry(): void;
  onEnterCode(): void;
}

/** A rate limit leaves the previous code valid, so that failure still leads to the code screen. */
export function CodeRequestFailure({ failure, onRetry, onEnterCode }: CodeRequestFailureProps) {
  if (failure?.reason !== 'limitReached') {
    return <FailureNotice failure={failure} onRetry={onRetry} />;
  }
  return (
    <Notice
      kind="warning"
      message={failure.message}
      action={{ label: 'I have a code', onPress: onEnterCode }}
    />
  );
}
